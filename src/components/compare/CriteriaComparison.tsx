import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comparison } from '@/api/types';
import { Card, ProgressBar, Text } from '@/components/ui';
import { CRITERIA } from '@/lib/scores';
import { spacing } from '@/theme';

/** Each criterion's two scores, as bars that grow outward from the middle. */
export function CriteriaComparison({ comparison }: { comparison: Comparison }): ReactElement {
  return (
    <Card style={styles.card}>
      {CRITERIA.map(({ key, label }) => {
        const scoreA = comparison.gradeA[key];
        const scoreB = comparison.gradeB[key];
        return (
          <View key={key} accessible aria-label={`${label}: A ${scoreA}, B ${scoreB}`}>
            <Text variant="bodySmall" align="center">
              {label}
            </Text>
            <View style={styles.row}>
              <ScoreHalf score={scoreA} isHigher={scoreA > scoreB} isLeft />
              <ScoreHalf score={scoreB} isHigher={scoreB > scoreA} isLeft={false} />
            </View>
          </View>
        );
      })}
    </Card>
  );
}

interface ScoreHalfProps {
  score: number;
  isHigher: boolean;
  isLeft: boolean;
}

function ScoreHalf({ score, isHigher, isLeft }: ScoreHalfProps): ReactElement {
  return (
    <View style={[styles.half, isLeft && styles.leftHalf]}>
      <ProgressBar
        value={score / 100}
        color={isHigher ? 'success' : 'neutralFill'}
        reversed={isLeft}
        style={styles.bar}
      />
      <Text
        variant={isHigher ? 'label' : 'bodySmall'}
        color={isHigher ? 'text' : 'textSecondary'}
        align={isLeft ? 'left' : 'right'}
        style={styles.score}
      >
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingVertical: spacing.md },
  row: { flexDirection: 'row', gap: 6 },
  half: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  leftHalf: { flexDirection: 'row-reverse' },
  bar: { flex: 1 },
  score: { minWidth: 26 },
});

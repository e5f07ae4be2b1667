import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ProgressBar, Text, useIsLargeText } from '@/components/ui';
import { getScoreColor } from '@/lib/scores';
import { spacing } from '@/theme';

interface ScoreBarProps {
  label: string;
  /** From 0 to 100. */
  score: number;
  /** Secondary text after the label, such as "12 grades". */
  detail?: string;
}

export function ScoreBar({ label, score, detail }: ScoreBarProps): ReactElement {
  const isStacked = useIsLargeText();
  return (
    <View
      accessible
      role="meter"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={score}
      aria-valuetext={[`${score} out of 100`, detail].filter(Boolean).join(', ')}
      style={[styles.row, isStacked && styles.stackedRow]}
    >
      <Text
        variant="bodySmall"

        style={isStacked ? styles.stackedLabel : styles.label}
      >
        {label}
        {detail ? <Text variant="caption" color="textSecondary">{`  ${detail}`}</Text> : null}
      </Text>
      <ProgressBar value={score / 100} color={getScoreColor(score)} style={styles.bar} />
      <Text variant="label" align="right" style={styles.score}>
        {score}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', columnGap: spacing.sm },
  stackedRow: { flexWrap: 'wrap' },
  label: { width: '42%', minWidth: 126 },
  stackedLabel: { width: '100%' },
  bar: { flex: 1 },
  score: { minWidth: 26 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CRITERIA, type CriterionKey } from '@/lib/scores';
import { spacing } from '@/theme';

import { ScoreBar } from './ScoreBar';

interface CriteriaBarsProps {
  grade: Record<CriterionKey, number>;
}

/** One ScoreBar for each of a grade's six criteria. */
export function CriteriaBars({ grade }: CriteriaBarsProps): ReactElement {
  return (
    <View style={styles.list}>
      {CRITERIA.map(({ key, label }) => (
        <ScoreBar key={key} label={label} score={grade[key]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ list: { gap: spacing.sm } });

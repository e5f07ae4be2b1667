import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Comparison } from '@/api/types';
import { Icon, ListRow } from '@/components/ui';
import { formatDateTime } from '@/lib/format';
import { colors, radii } from '@/theme';

const OUTCOMES = {
  win: { label: 'Won', icon: 'trophy', color: 'success', background: 'successSubtle' },
  tie: { label: 'Tied', icon: 'reorder-two', color: 'warning', background: 'warningSubtle' },
  loss: { label: 'Lost', icon: 'arrow-down', color: 'textSecondary', background: 'track' },
} as const;

interface ComparisonRowProps {
  comparison: Comparison;
  /** The thumbnail whose outcome the row reports. */
  thumbnailId: string;
}

export function ComparisonRow({ comparison, thumbnailId }: ComparisonRowProps): ReactElement {
  const { gradeA, gradeB, winner } = comparison;
  const slot = comparison.thumbAId === thumbnailId ? 'A' : 'B';
  const [ownGrade, otherGrade] = slot === 'A' ? [gradeA, gradeB] : [gradeB, gradeA];
  const outcome = winner === 'tie' ? OUTCOMES.tie : OUTCOMES[winner === slot ? 'win' : 'loss'];

  return (
    <ListRow
      leading={
        <View style={[styles.icon, { backgroundColor: colors[outcome.background] }]}>
          <Icon name={outcome.icon} color={outcome.color} />
        </View>
      }
      title={`${outcome.label}, ${ownGrade.overall} to ${otherGrade.overall}`}
      subtitle={formatDateTime(comparison.createdAt)}
      onPress={() => router.push(`/comparisons/${comparison.id}`)}
    />
  );
}

const styles = StyleSheet.create({
  icon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

import { router } from 'expo-router';
import type { ReactElement } from 'react';

import type { Comparison } from '@/api/types';
import { IconCircle, ListRow } from '@/components/ui';
import { formatDateTime } from '@/lib/format';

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
        <IconCircle
          name={outcome.icon}
          diameter={40}
          color={outcome.color}
          background={outcome.background}
        />
      }
      title={`${outcome.label}, ${ownGrade.overall} to ${otherGrade.overall}`}
      subtitle={formatDateTime(comparison.createdAt)}
      onPress={() => router.push(`/comparisons/${comparison.id}`)}
    />
  );
}

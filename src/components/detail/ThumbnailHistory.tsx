import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { useIsOnline } from '@/api/network';
import type { GradeSummary, ThumbnailDetail } from '@/api/types';
import { GradeBadge } from '@/components/score';
import { ListRow } from '@/components/ui';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { formatDateTime } from '@/lib/format';

import { ComparisonRow } from './ComparisonRow';
import { HistorySection } from './HistorySection';

interface ThumbnailHistoryProps {
  thumbnail: ThumbnailDetail;
  /** Only `latestGrade` is known, because the thumbnail came from a cached list. */
  isPartial: boolean;
}

export function ThumbnailHistory({ thumbnail, isPartial }: ThumbnailHistoryProps): ReactElement {
  const isOnline = useIsOnline();
  const { getPlatformName } = useCatalogNames();
  const { latestGrade, grades, comparisons } = thumbnail;

  return (
    <>
      <HistorySection title="Grade history">
        {!latestGrade && grades.length === 0 && (
          <ListRow
            title="Not graded yet"
            subtitle="Grade it for a score and tips before you post."
          />
        )}
        {isPartial && latestGrade && (
          <GradeRow
            grade={latestGrade}
            subtitle={isOnline ? 'Latest grade' : 'Latest grade. Go online for the full history.'}
          />
        )}
        {grades.map((grade) => (
          <GradeRow
            key={grade.id}
            grade={grade}
            subtitle={`${formatDateTime(grade.createdAt)} · ${getPlatformName(grade.platform)}`}
          />
        ))}
      </HistorySection>
      {comparisons.length > 0 && (
        <HistorySection title="Comparisons">
          {comparisons.map((comparison) => (
            <ComparisonRow key={comparison.id} comparison={comparison} thumbnailId={thumbnail.id} />
          ))}
        </HistorySection>
      )}
    </>
  );
}

function GradeRow({ grade, subtitle }: { grade: GradeSummary; subtitle: string }): ReactElement {
  return (
    <ListRow
      leading={<GradeBadge letter={grade.letter} score={grade.overall} size="medium" />}
      title={`${grade.overall} / 100`}
      subtitle={subtitle}
      onPress={() => router.push(`/grades/${grade.id}`)}
    />
  );
}

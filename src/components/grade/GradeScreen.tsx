import type { ReactElement } from 'react';

import { useConfig } from '@/api/config';
import { useThumbnail } from '@/api/thumbnails';
import { QueryFallback, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, sizes, spacing } from '@/theme';

import { GRADE_TITLE, GradeForm } from './GradeForm';

interface GradeScreenProps {
  thumbnailId?: string;
  /** Submits `thumbnailId` without showing the form. */
  startsImmediately: boolean;
}

/** Loads what the form's defaults depend on, then shows it. */
export function GradeScreen({ thumbnailId, startsImmediately }: GradeScreenProps): ReactElement {
  const configQuery = useConfig();
  const thumbnailQuery = useThumbnail(thumbnailId);
  const { data: thumbnail, isPlaceholderData } = thumbnailQuery;
  // A re-grade repeats the last grade's platform and brand note, which placeholder data lacks.
  const isThumbnailReady = thumbnail ? !(isPlaceholderData && thumbnail.latestGrade) : !thumbnailId;

  if (configQuery.data && isThumbnailReady) {
    return (
      <GradeForm
        config={configQuery.data}
        initialThumbnail={thumbnail}
        startsImmediately={startsImmediately}
      />
    );
  }
  return (
    <Screen title={GRADE_TITLE}>
      <QueryFallback
        query={configQuery.data ? thumbnailQuery : configQuery}
        skeleton={
          <SkeletonGroup style={{ gap: spacing.lg }}>
            <Skeleton aspectRatio={3 / 2} radius={radii.frame} />
            <Skeleton height={sizes.control} radius={radii.control} />
            <Skeleton height={sizes.control} radius={radii.control} />
          </SkeletonGroup>
        }
      />
    </Screen>
  );
}

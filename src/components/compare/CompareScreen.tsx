import type { ReactElement } from 'react';

import { useThumbnail } from '@/api/thumbnails';
import { QueryFallback, Screen, Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/theme';

import { COMPARE_TITLE, CompareForm } from './CompareForm';

/** Loads the thumbnail that starts in slot A, if there is one, then shows the form. */
export function CompareScreen({ thumbAId }: { thumbAId?: string }): ReactElement {
  const thumbnailQuery = useThumbnail(thumbAId);

  if (thumbnailQuery.data || !thumbAId) {
    return <CompareForm initialThumbnail={thumbnailQuery.data} />;
  }
  return (
    <Screen title={COMPARE_TITLE}>
      <QueryFallback
        query={thumbnailQuery}
        skeleton={
          <SkeletonGroup style={{ gap: spacing.lg }}>
            <Skeleton aspectRatio={3 / 2} radius={radii.frame} />
            <Skeleton aspectRatio={3 / 2} radius={radii.frame} />
          </SkeletonGroup>
        }
      />
    </Screen>
  );
}

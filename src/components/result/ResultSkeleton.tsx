import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/theme';

/** A framed image above two blocks: the shape of the result and of its headline editor. */
export function ResultSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your thumbnail" style={styles.group}>
      <Skeleton width="100%" aspectRatio={3 / 2} radius={radii.frame} />
      <Skeleton height={64} radius={radii.card} />
      <Skeleton height={120} radius={radii.card} />
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
});

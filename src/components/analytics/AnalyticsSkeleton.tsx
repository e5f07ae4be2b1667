import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThumbnailCardSkeleton } from '@/components/thumbnail';
import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { spacing } from '@/theme';

export function AnalyticsSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your analytics" style={styles.stack}>
      <Card style={styles.stack}>
        <Skeleton width="35%" height={16} />
        <Skeleton height={182} />
      </Card>
      <View style={styles.row}>
        <ThumbnailCardSkeleton style={styles.cell} />
        <ThumbnailCardSkeleton style={styles.cell} />
      </View>
      <Card style={styles.stack}>
        <Skeleton width="35%" height={16} />
        <Skeleton height={10} />
        <Skeleton height={10} />
        <Skeleton height={10} />
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  stack: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  cell: { flex: 1 },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThumbnailFrame } from '@/components/thumbnail';
import { Card, Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, spacing } from '@/theme';

const TAG_WIDTHS = [96, 84, 64];

export function DetailSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading thumbnail" style={styles.group}>
      <ThumbnailFrame />
      <View style={styles.row}>
        {TAG_WIDTHS.map((width) => (
          <Skeleton key={width} width={width} height={32} radius={radii.pill} />
        ))}
      </View>
      <Skeleton height={64} radius={radii.control} />
      <HistoryRowSkeleton />
    </SkeletonGroup>
  );
}

function HistoryRowSkeleton(): ReactElement {
  return (
    <Card style={styles.row}>
      <Skeleton width={40} height={40} radius={radii.pill} />
      <View style={styles.lines}>
        <Skeleton width="30%" height={12} />
        <Skeleton width="60%" height={10} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lines: { flex: 1, gap: spacing.sm },
});

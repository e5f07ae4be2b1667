import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Skeleton, SkeletonGroup } from '@/components/ui';
import { radii, sizes, spacing } from '@/theme';

const FIELD_HEIGHTS = [sizes.control, sizes.control, 64, 240];

export function GenerateSkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading the form" style={styles.form}>
      {FIELD_HEIGHTS.map((height, index) => (
        <View key={index} style={styles.field}>
          <Skeleton width="40%" height={16} />
          <Skeleton height={height} radius={radii.control} />
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  field: { gap: spacing.md },
});

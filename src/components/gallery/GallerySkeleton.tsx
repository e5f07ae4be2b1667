import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { ThumbnailCardSkeleton } from '@/components/thumbnail';
import { SkeletonGroup } from '@/components/ui';

const COLUMN_ASPECT_RATIOS = [
  [16 / 9, 9 / 16, 16 / 9],
  [1, 16 / 9, 16 / 9, 16 / 9],
];

export function GallerySkeleton(): ReactElement {
  return (
    <SkeletonGroup label="Loading your gallery" style={styles.grid}>
      {COLUMN_ASPECT_RATIOS.map((aspectRatios, columnIndex) => (
        <View key={columnIndex} style={styles.column}>
          {aspectRatios.map((aspectRatio, rowIndex) => (
            <ThumbnailCardSkeleton key={rowIndex} aspectRatio={aspectRatio} />
          ))}
        </View>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', gap: 10 },
  column: { flex: 1, gap: 10 },
});

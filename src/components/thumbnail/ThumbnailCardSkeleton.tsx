import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { Skeleton } from '@/components/ui';
import { colors, radii, spacing } from '@/theme';

import { THUMBNAIL_CARD_PADDING } from './ThumbnailCard';

interface ThumbnailCardSkeletonProps {
  aspectRatio?: number;
  style?: StyleProp<ViewStyle>;
}

export function ThumbnailCardSkeleton({
  aspectRatio = 16 / 9,
  style,
}: ThumbnailCardSkeletonProps): ReactElement {
  return (
    <View style={[styles.card, style]}>
      <Skeleton width="100%" aspectRatio={aspectRatio} />
      <Skeleton width="75%" height={10} />
      <Skeleton width="40%" height={10} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.sm,
    padding: THUMBNAIL_CARD_PADDING,
    paddingBottom: THUMBNAIL_CARD_PADDING + spacing.xs,
    borderRadius: radii.frame,
    backgroundColor: colors.surface,
  },
});

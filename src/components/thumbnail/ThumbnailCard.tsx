import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { GradeSummary, Thumbnail } from '@/api/types';
import { GradeBadge } from '@/components/score';
import { Text, Touchable, useFontScale, useIsLargeText } from '@/components/ui';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { useIsNarrowWindow } from '@/hooks/useIsNarrowWindow';
import { describeLetter } from '@/lib/scores';
import { imageArea, imageCard, spacing } from '@/theme';

import { getThumbnailTitle } from './getThumbnailTitle';
import { StoredImage } from './StoredImage';

export const THUMBNAIL_CARD_PADDING = 6;
/** Keeps the caption legible under a narrow image of fixed height. */
const MIN_IMAGE_AREA_WIDTH = 120;
/** An image narrower than this ratio is letterboxed instead of filling the screen's height. */
const MIN_ASPECT_RATIO = 0.5;

interface ThumbnailCardProps {
  thumbnail: Thumbnail;
  /** Defaults to the thumbnail's title. */
  title?: string;
  /** Defaults to the platform's name. */
  subtitle?: string;
  /** Defaults to the thumbnail's latest grade. */
  grade?: GradeSummary;
  /** For a horizontal row: fixes the image's height, and the card's width follows. */
  imageHeight?: number;
  /** Letterboxes the image in an area of this ratio, so that adjacent cards align. */
  areaAspectRatio?: number;
  onPress: (thumbnail: Thumbnail) => void;
  style?: StyleProp<ViewStyle>;
}

export const ThumbnailCard = memo(function ThumbnailCard({
  thumbnail,
  title = getThumbnailTitle(thumbnail),
  subtitle,
  grade = thumbnail.latestGrade,
  imageHeight,
  areaAspectRatio,
  onPress,
  style,
}: ThumbnailCardProps): ReactElement {
  const { getPlatformName } = useCatalogNames();
  const minAreaWidth = MIN_IMAGE_AREA_WIDTH * useFontScale();
  const isLargeText = useIsLargeText();
  const lineCount = useIsNarrowWindow() || isLargeText ? 2 : 1;
  const detail = subtitle ?? getPlatformName(thumbnail.platform);
  const gradeLabel = grade ? `grade ${describeLetter(grade.letter)}` : 'not graded';
  const aspectRatio = thumbnail.width / thumbnail.height;
  const minAspectRatio = imageHeight ? minAreaWidth / imageHeight : MIN_ASPECT_RATIO;
  const areaRatio = areaAspectRatio ?? Math.max(aspectRatio, minAspectRatio);
  const isLetterboxed = areaRatio !== aspectRatio;
  const width = imageHeight && imageHeight * areaRatio + 2 * THUMBNAIL_CARD_PADDING;

  return (
    <Touchable
      aria-label={`${title}, ${detail}, ${gradeLabel}`}
      onPress={() => onPress(thumbnail)}
      style={[styles.card, { width }, style]}
    >
      <View style={[imageArea, { aspectRatio: areaRatio }]}>
        {isLetterboxed && (
          <StoredImage imageKey={thumbnail.previewKey} blurRadius={16} style={styles.backdrop} />
        )}
        <StoredImage
          imageKey={thumbnail.previewKey}
          contentFit="contain"
          style={StyleSheet.absoluteFill}
        />
      </View>
      <View style={styles.caption}>
        <View style={styles.captionText}>
          <Text variant="captionStrong" numberOfLines={lineCount}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={lineCount}>
            {detail}
          </Text>
        </View>
        {grade && <GradeBadge letter={grade.letter} score={grade.overall} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: { ...imageCard, padding: THUMBNAIL_CARD_PADDING },
  // The overhang hides the blur's transparent edge.
  backdrop: { position: 'absolute', inset: -spacing.xxl, opacity: 0.55 },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: THUMBNAIL_CARD_PADDING,
    paddingLeft: 2,
  },
  captionText: { flex: 1 },
});

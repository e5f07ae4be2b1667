import { memo, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { GradeSummary, Thumbnail } from '@/api/types';
import { GradeBadge } from '@/components/score';
import { Text, Touchable } from '@/components/ui';
import { useCatalogNames } from '@/hooks/useCatalogNames';
import { describeLetter } from '@/lib/scores';
import { colors, radii, shadows, spacing } from '@/theme';

import { getThumbnailTitle } from './getThumbnailTitle';
import { StoredImage } from './StoredImage';

export const THUMBNAIL_CARD_PADDING = 6;
/** Keeps the caption legible under a narrow image of fixed height. */
const MIN_CARD_WIDTH = 132;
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
  const detail = subtitle ?? getPlatformName(thumbnail.platform);
  const gradeLabel = grade ? `grade ${describeLetter(grade.letter)}` : 'not graded';
  const aspectRatio = thumbnail.width / thumbnail.height;
  const areaStyle = imageHeight
    ? { height: imageHeight }
    : { aspectRatio: areaAspectRatio ?? Math.max(aspectRatio, MIN_ASPECT_RATIO) };
  const width =
    imageHeight && Math.max(imageHeight * aspectRatio + 2 * THUMBNAIL_CARD_PADDING, MIN_CARD_WIDTH);

  return (
    <Touchable
      aria-label={`${title}, ${detail}, ${gradeLabel}`}
      onPress={() => onPress(thumbnail)}
      style={[styles.card, { width }, style]}
    >
      <StoredImage
        imageKey={thumbnail.previewKey}
        contentFit="contain"
        style={[styles.image, areaStyle]}
      />
      <View style={styles.caption}>
        <View style={styles.captionText}>
          <Text variant="captionStrong" numberOfLines={1}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary" numberOfLines={1}>
            {detail}
          </Text>
        </View>
        {grade && <GradeBadge letter={grade.letter} score={grade.overall} />}
      </View>
    </Touchable>
  );
});

const styles = StyleSheet.create({
  card: {
    padding: THUMBNAIL_CARD_PADDING,
    borderRadius: radii.frame,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
  image: { width: '100%', borderRadius: radii.image, backgroundColor: colors.track },
  caption: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingTop: THUMBNAIL_CARD_PADDING,
    paddingLeft: 2,
  },
  captionText: { flex: 1 },
});

import type { ReactElement, ReactNode } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import type { Thumbnail } from '@/api/types';
import { FadeIn, FrameDecoration, Text, Touchable, useFontScale } from '@/components/ui';
import { colors, imageArea, imageCard, shadows, spacing } from '@/theme';

import { FramePlaceholder, type PlaceholderVariant } from './FramePlaceholder';
import { getThumbnailTitle } from './getThumbnailTitle';
import { StoredImage } from './StoredImage';

const DEFAULT_ASPECT_RATIO = 16 / 9;
const DEFAULT_MAX_HEIGHT_FRACTION = 0.42;
const FRAME_PADDING = spacing.sm;
/** At the default text size. A narrower image is centered above its caption. */
const MIN_CAPTION_WIDTH = 96;

interface ThumbnailFrameProps {
  thumbnail?: Pick<Thumbnail, 'title' | 'width' | 'height' | 'imageKey' | 'previewKey'>;
  /** Width divided by height; used without `thumbnail`. */
  aspectRatio?: number;
  placeholder?: PlaceholderVariant;
  /** Fills the image area, above the thumbnail if there is one. */
  children?: ReactNode;
  caption?: string;
  captionDetail?: string;
  /** Adds a FrameDecoration. */
  decorated?: boolean;
  /** In degrees. */
  rotation?: number;
  /** The image's maximum height. The frame narrows to keep the aspect ratio. */
  maxHeight?: number;
  /** Overhangs the bottom-right corner. */
  badge?: ReactNode;
  onPress?: () => void;
  /** The accessible name of the `onPress` action. */
  pressLabel?: string;
  style?: StyleProp<ViewStyle>;
}

/** A screen's main image, at its true aspect ratio. */
export function ThumbnailFrame({
  thumbnail,
  aspectRatio: fallbackAspectRatio = DEFAULT_ASPECT_RATIO,
  placeholder,
  children,
  caption,
  captionDetail,
  decorated = false,
  rotation = 0,
  maxHeight,
  badge,
  onPress,
  pressLabel = 'View full screen',
  style,
}: ThumbnailFrameProps): ReactElement {
  const { height: windowHeight } = useWindowDimensions();
  const aspectRatio = thumbnail ? thumbnail.width / thumbnail.height : fallbackAspectRatio;
  const maxImageWidth = (maxHeight ?? windowHeight * DEFAULT_MAX_HEIGHT_FRACTION) * aspectRatio;
  const minCaptionWidth = MIN_CAPTION_WIDTH * useFontScale();
  const maxContentWidth = Math.max(maxImageWidth, caption ? minCaptionWidth : 0);

  const frame = (
    <View style={[styles.frame, { transform: [{ rotate: `${rotation}deg` }] }]}>
      <View style={[styles.container, { maxWidth: maxImageWidth }]}>
        <View style={[imageArea, { aspectRatio }]}>
          {thumbnail && (
            <StoredImage
              imageKey={thumbnail.imageKey}
              previewKey={thumbnail.previewKey}
              label={getThumbnailTitle(thumbnail)}
              loadingIndicator={
                <FadeIn aria-hidden>
                  <ActivityIndicator color={colors.accent} />
                </FadeIn>
              }
              style={StyleSheet.absoluteFill}
            />
          )}
          {!thumbnail && placeholder && <FramePlaceholder variant={placeholder} />}
          {children}
        </View>
      </View>
      {caption || captionDetail ? <FrameCaption text={caption} detail={captionDetail} /> : null}
      {decorated && <FrameDecoration />}
    </View>
  );

  return (
    <View
      style={[
        styles.container,
        { maxWidth: maxContentWidth + 2 * FRAME_PADDING },
        decorated && styles.decorationInset,
        style,
      ]}
    >
      {onPress ? (
        <Touchable aria-label={pressLabel} onPress={() => onPress()}>
          {frame}
        </Touchable>
      ) : (
        frame
      )}
      {badge ? <View style={styles.badge}>{badge}</View> : null}
    </View>
  );
}

function FrameCaption({ text, detail }: { text?: string; detail?: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <Text variant="frameCaption" numberOfLines={2} style={styles.captionText}>
        {text}
      </Text>
      {detail ? (
        <Text variant="caption" color="textSecondary" style={styles.captionText}>
          {detail}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { width: '100%', alignSelf: 'center' },
  decorationInset: { marginTop: spacing.sm },
  frame: { ...imageCard, padding: FRAME_PADDING, boxShadow: shadows.raised },
  caption: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    paddingHorizontal: spacing.xs,
  },
  captionText: { flexShrink: 1 },
  badge: { position: 'absolute', right: -spacing.xs, bottom: -spacing.xxxl },
});

import type { ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { HeadlinePosition, Thumbnail } from '@/api/types';
import { StoredImage, ThumbnailFrame } from '@/components/thumbnail';
import { Icon, Text } from '@/components/ui';
import { isHeadlineChanged, type HeadlineValues } from '@/lib/headline';
import { countCharacters, normalizeMultilineText } from '@/lib/text';
import { colors, radii, spacing } from '@/theme';

import { POSITION_ALIGNMENTS } from './PositionPicker';

const FRAME_HEIGHT_FRACTION = 0.28;
const BLUR_RADIUS = 24;
const MAX_LINE_COUNT = 4;
const MAX_LARGE_TEXT_LENGTH = 24;

interface HeadlinePreviewProps {
  thumbnail: Thumbnail;
  control: Control<HeadlineValues>;
}

/**
 * Shows the thumbnail, and a sketch of the layout once the form differs from it. The text-free
 * background stays on the server, so the sketch blurs the old headline away.
 */
export function HeadlinePreview({ thumbnail, control }: HeadlinePreviewProps): ReactElement {
  const { height } = useWindowDimensions();
  const [text, position] = useWatch({ control, name: ['text', 'position'] });
  const isChanged = isHeadlineChanged(thumbnail, { text, position });

  return (
    <View style={styles.container}>
      <ThumbnailFrame thumbnail={thumbnail} maxHeight={height * FRAME_HEIGHT_FRACTION}>
        {isChanged && (
          <View aria-hidden style={styles.overlay}>
            <StoredImage
              imageKey={thumbnail.previewKey}
              blurRadius={BLUR_RADIUS}
              style={StyleSheet.absoluteFill}
            />
            {position === 'none' ? (
              <EmptySketch />
            ) : (
              <TextSketch
                position={position}
                text={text}
                isNarrow={thumbnail.height > thumbnail.width}
              />
            )}
          </View>
        )}
      </ThumbnailFrame>
      <Text variant="caption" color="textSecondary" align="center">
        {isChanged ? 'A rough sketch. Apply it to see the real thing.' : 'How it looks now.'}
      </Text>
    </View>
  );
}

function EmptySketch(): ReactElement {
  return (
    <View style={[styles.sketch, styles.centered]}>
      <View style={[styles.region, styles.centered]}>
        <Icon name="image-outline" size={24} color="textInverse" />
        <Text variant="frameCaption" color="textInverse" align="center" allowFontScaling={false}>
          Just the picture
        </Text>
      </View>
    </View>
  );
}

interface TextSketchProps {
  position: HeadlinePosition;
  text: string;
  isNarrow: boolean;
}

function TextSketch({ position, text, isNarrow }: TextSketchProps): ReactElement {
  const isBeside = position === 'left' || position === 'right';
  const isLarge = !isNarrow && countCharacters(text) <= MAX_LARGE_TEXT_LENGTH;
  return (
    <View style={[styles.sketch, POSITION_ALIGNMENTS[position]]}>
      <View style={[styles.region, isBeside && styles.sideRegion]}>
        <Text
          variant={isLarge ? 'heading' : 'frameCaption'}
          color="textInverse"
          align={isBeside ? position : 'center'}
          numberOfLines={MAX_LINE_COUNT}
          adjustsFontSizeToFit
          allowFontScaling={false}
        >
          {normalizeMultilineText(text) || 'Your headline'}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.sm },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.track },
  sketch: { flex: 1, padding: spacing.sm },
  centered: { alignItems: 'center', justifyContent: 'center' },
  region: {
    maxWidth: '100%',
    maxHeight: '100%',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.frame,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textInverse,
    backgroundColor: colors.imageScrim,
  },
  sideRegion: { maxWidth: '85%' },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { PositionChoice } from '@/lib/headline';
import { normalizeMultilineText } from '@/lib/text';
import { colors, radii, spacing } from '@/theme';

import { POSITION_ALIGNMENTS } from './PositionPicker';

const MAX_LINE_COUNT = 4;

interface HeadlineRegionProps {
  position: PositionChoice;
  text: string;
}

/** Dims the current image and outlines where the new headline goes. The server draws the real one. */
export function HeadlineRegion({ position, text }: HeadlineRegionProps): ReactElement {
  if (position === 'none') {
    return (
      <View aria-hidden style={[styles.scrim, styles.centered]}>
        <Text variant="frameCaption" color="textInverse" align="center" allowFontScaling={false}>
          Just the picture
        </Text>
      </View>
    );
  }

  const isBeside = position === 'left' || position === 'right';
  return (
    <View aria-hidden style={[styles.scrim, POSITION_ALIGNMENTS[position]]}>
      <View style={[styles.region, isBeside ? styles.sideRegion : styles.fullWidthRegion]}>
        <Text
          variant="subheading"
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
  scrim: { position: 'absolute', inset: 0, padding: spacing.sm, backgroundColor: colors.scrim },
  centered: { alignItems: 'center', justifyContent: 'center' },
  region: {
    justifyContent: 'center',
    maxHeight: '100%',
    padding: spacing.sm,
    overflow: 'hidden',
    borderRadius: radii.frame,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.textInverse,
    backgroundColor: colors.inverseSurface,
  },
  sideRegion: { width: '62%', minHeight: '64%' },
  fullWidthRegion: { width: '100%', minHeight: '36%' },
});

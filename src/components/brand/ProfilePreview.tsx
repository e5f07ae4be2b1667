import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { CompositionId, MoodId, StyleProfileInput } from '@/api/types';

import { BrandFontText } from './BrandFontText';
import { selectPreviewColors } from './previewColors';

const DEFAULT_FONT_ID = 'poppins';

/** A backdrop for each mood, in the 160 × 90 view box. */
const MOOD_PATHS: Record<MoodId, string> = {
  energetic: 'M122 0h16L98 90H82ZM146 0h9l-40 90h-9ZM160 8v14l-30 68h-7Z',
  calm: 'M0 78q20-8 40 0t40 0 40 0 40 0v12H0Z',
  warm: 'M0 90v-8q50-12 86-4 38-26 74-14v26Z',
  playful:
    'M96 12a5 5 0 1 0 .1 0ZM148 8a7 7 0 1 0 .1 0ZM14 74a4 4 0 1 0 .1 0ZM70 76a9 9 0 1 0 .1 0ZM150 62a4 4 0 1 0 .1 0ZM30 4a3 3 0 1 0 .1 0Z',
  dramatic: 'M112 0h16l32 70v20H84Z',
  adventurous: 'M0 90V80l22-8 24 9 30-12 18 6 26-26 18 16 22-12v37Z',
  professional: 'M100 90V62h12v28ZM116 90V48h12v42ZM132 90V34h12v56ZM148 90V20h12v70ZM0 86h96v4H0Z',
  mysterious: 'M160 0v90H70q34-8 40-38T160 0ZM0 0h44Q12 4 0 20Z',
};

interface CompositionLayout {
  /** The subject's position and scale in the view box. */
  subject: string;
  headline: ViewStyle;
  /** The headline's font size as a fraction of the preview's width. */
  fontScale: number;
}

const LEFT: ViewStyle = { justifyContent: 'center', alignItems: 'flex-start' };
const TOP: ViewStyle = { justifyContent: 'flex-start', alignItems: 'center' };

const COMPOSITION_LAYOUTS: Record<CompositionId, CompositionLayout> = {
  'rule-of-thirds': { subject: 'translate(126 90)', headline: LEFT, fontScale: 0.1 },
  centered: { subject: 'translate(80 90) scale(0.66)', headline: TOP, fontScale: 0.085 },
  'close-up': { subject: 'translate(130 122) scale(1.8)', headline: LEFT, fontScale: 0.095 },
  'wide-scene': { subject: 'translate(134 90) scale(0.45)', headline: LEFT, fontScale: 0.115 },
  'split-screen': { subject: 'translate(122 90) scale(1.15)', headline: LEFT, fontScale: 0.08 },
  minimal: { subject: 'translate(140 90) scale(0.36)', headline: LEFT, fontScale: 0.065 },
};

interface ProfilePreviewProps {
  profile: Omit<StyleProfileInput, 'name'>;
}

/** A 16:9 sketch of a profile's colors, fonts, mood and composition. It fills its parent's width. */
export function ProfilePreview({ profile }: ProfilePreviewProps): ReactElement {
  const [width, setWidth] = useState(0);
  const colors = selectPreviewColors(profile.colors);
  const layout = COMPOSITION_LAYOUTS[profile.composition];
  const [firstFontId = DEFAULT_FONT_ID, lastFontId = firstFontId] = profile.fonts;
  const fontSize = width * layout.fontScale;

  return (
    <View
      aria-hidden
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={[styles.preview, { backgroundColor: colors.background }]}
    >
      <Svg viewBox="0 0 160 90" width="100%" height="100%">
        {profile.composition === 'split-screen' && (
          <Path d="M88 0h72v90H80Z" fill={colors.pattern} opacity={0.45} />
        )}
        <Path d={MOOD_PATHS[profile.mood]} fill={colors.pattern} opacity={0.7} />
        <G transform={layout.subject} fill={colors.subject} stroke={colors.background}>
          <Circle cy={-44} r={14} />
          <Path d="M-25 2v-6a25 23 0 0 1 50 0v6Z" />
        </G>
      </Svg>
      {width > 0 && (
        <View style={[styles.headline, layout.headline, { padding: width * 0.05 }]}>
          <BrandFontText fontId={firstFontId} size={fontSize} color={colors.firstLine}>
            Your next
          </BrandFontText>
          <BrandFontText fontId={lastFontId} size={fontSize} color={colors.lastLine}>
            big video
          </BrandFontText>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 16 / 9, overflow: 'hidden' },
  headline: { position: 'absolute', inset: 0 },
});

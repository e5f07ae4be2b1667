import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import type { CompositionId, MoodId, StyleProfileInput } from '@/api/types';
import { colors as themeColors } from '@/theme';
import { brandSwatches } from '@/theme/brand';

import { HeadlineSample } from './HeadlineSample';

/** They follow the profile's own colors, so that the scene always has three different ones. */
const FALLBACK_COLORS = [brandSwatches.Black, themeColors.neutralFill, brandSwatches.Yellow];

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

/** The subject's position and scale in the view box, to the right of the headline. */
const SUBJECT_TRANSFORMS: Record<CompositionId, string> = {
  'rule-of-thirds': 'translate(116 90)',
  centered: 'translate(127 90) scale(0.85)',
  'close-up': 'translate(130 122) scale(1.8)',
  'wide-scene': 'translate(134 90) scale(0.45)',
  'split-screen': 'translate(126 90) scale(1.15)',
  minimal: 'translate(140 90) scale(0.36)',
};

interface ProfilePreviewProps {
  profile: Omit<StyleProfileInput, 'name'>;
}

/** A profile's real headline over a 16:9 sketch of its scene. It fills its parent's width. */
export function ProfilePreview({ profile }: ProfilePreviewProps): ReactElement {
  const { colors, fonts, mood, composition } = profile;
  const [backgroundColor, patternColor, subjectColor] = new Set([...colors, ...FALLBACK_COLORS]);

  return (
    <View aria-hidden style={[styles.preview, { backgroundColor }]}>
      <Svg viewBox="0 0 160 90" width="100%" height="100%">
        {composition === 'split-screen' && (
          <Path d="M102 0h58v90H94Z" fill={patternColor} opacity={0.45} />
        )}
        <Path d={MOOD_PATHS[mood]} fill={patternColor} opacity={0.7} />
        <G transform={SUBJECT_TRANSFORMS[composition]} fill={subjectColor} stroke={backgroundColor}>
          <Circle cy={-44} r={14} />
          <Path d="M-25 2v-6a25 23 0 0 1 50 0v6Z" />
        </G>
      </Svg>
      <HeadlineSample colors={colors} fonts={fonts} />
    </View>
  );
}

const styles = StyleSheet.create({
  preview: { width: '100%', aspectRatio: 16 / 9, overflow: 'hidden' },
});

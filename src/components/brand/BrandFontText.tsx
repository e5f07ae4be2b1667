import { useFonts } from 'expo-font';
import type { ReactElement } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { FontId } from '@/api/types';
import { colors } from '@/theme';
import { brandFonts } from '@/theme/brand';

interface BrandFontTextProps {
  fontId: FontId;
  size: number;
  color?: string;
  children: string;
}

/** One decorative line in a headline font, which loads when it is first shown. */
export function BrandFontText(props: BrandFontTextProps): ReactElement {
  // useFonts reads its argument only on mount.
  return <FontLoadingText key={props.fontId} {...props} />;
}

function FontLoadingText({
  fontId,
  size,
  color = colors.text,
  children,
}: BrandFontTextProps): ReactElement {
  const { family, source, scale } = brandFonts[fontId];
  const [isLoaded, error] = useFonts({ [family]: source });
  const fontSize = size * scale;

  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      numberOfLines={1}
      style={[
        // The tall line keeps native text from clipping glyphs; the margin cancels its extra height.
        { color, fontSize, lineHeight: size * 2, marginVertical: -size * 0.36 },
        // Slanted glyphs overhang their advance width.
        { paddingHorizontal: size * 0.1 },
        isLoaded && { fontFamily: family },
        !isLoaded && !error && styles.hidden,
      ]}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0 },
});

import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, textStyles, type ColorName, type TextVariant } from '@/theme';

// Headings are already large, so they scale less than body text, as the system's own do.
const LARGE_FONT_SIZE = 19;
const MAX_LARGE_FONT_SCALE = 1.4;
const MAX_FONT_SCALE = 2;

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

export function Text({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...props
}: TextProps): ReactElement {
  const textStyle = textStyles[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={
        textStyle.fontSize >= LARGE_FONT_SIZE ? MAX_LARGE_FONT_SCALE : MAX_FONT_SCALE
      }
      {...props}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}

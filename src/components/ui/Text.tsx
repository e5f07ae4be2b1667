import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { colors, textStyles, type ColorName, type TextVariant } from '@/theme';

import { useFontScaleForSize } from './fontScale';

export interface TextProps extends Omit<NativeTextProps, 'maxFontSizeMultiplier'> {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
}

/**
 * Text that follows the system's text size. It applies the multiplier itself, because iOS and
 * Android scale along different curves and the layouts need the one that `useFontScale` reports.
 */
export function Text({
  variant = 'body',
  color = 'text',
  align,
  allowFontScaling = true,
  style,
  ...props
}: TextProps): ReactElement {
  const textStyle = textStyles[variant];
  const { fontSize, lineHeight } = { ...textStyle, ...StyleSheet.flatten(style) };
  const fontScale = useFontScaleForSize(fontSize);

  return (
    <NativeText
      {...props}
      allowFontScaling={false}
      style={[
        textStyle,
        { color: colors[color], textAlign: align },
        style,
        allowFontScaling && { fontSize: fontSize * fontScale, lineHeight: lineHeight * fontScale },
      ]}
    />
  );
}

import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { colors, textStyles, type ColorName, type TextVariant } from '@/theme';

import { useMaxFontScale } from './fontScale';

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
  const maxFontScale = useMaxFontScale(textStyle.fontSize);
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      {...props}
      style={[textStyle, { color: colors[color], textAlign: align }, style]}
    />
  );
}

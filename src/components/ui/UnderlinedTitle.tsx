import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing, textStyles } from '@/theme';

import { useFontScaleForSize } from './fontScale';
import { Text } from './Text';

interface UnderlinedTitleProps {
  children: string;
  variant?: 'display' | 'title';
  style?: StyleProp<ViewStyle>;
}

export function UnderlinedTitle({
  children,
  variant = 'title',
  style,
}: UnderlinedTitleProps): ReactElement {
  const textStyle = textStyles[variant];
  const lineHeight = textStyle.lineHeight * useFontScaleForSize(textStyle.fontSize);

  return (
    <View style={[styles.container, style]}>
      <View style={[styles.underline, { bottom: lineHeight * 0.09, height: lineHeight * 0.34 }]} />
      <Text variant={variant} role="heading">
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'flex-start', maxWidth: '100%' },
  underline: {
    position: 'absolute',
    left: -spacing.xs,
    right: -spacing.xs,
    backgroundColor: colors.highlight,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, spacing } from '@/theme';

import { useMaxTitleFontScale } from './fontScale';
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
  const maxFontScale = useMaxTitleFontScale();

  return (
    <View style={[styles.container, style]}>
      <View style={styles.underline} />
      <Text variant={variant} role="heading" maxFontSizeMultiplier={maxFontScale}>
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
    bottom: '9%',
    height: '34%',
    backgroundColor: colors.highlight,
  },
});

import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors as themeColors, radii } from '@/theme';

export function ColorStrip({ colors }: { colors: string[] }): ReactElement {
  return (
    <View aria-hidden style={styles.strip}>
      {colors.map((color, index) => (
        <View key={index} style={[styles.segment, { backgroundColor: color }]} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    height: 32,
    overflow: 'hidden',
    borderRadius: radii.frame,
    // Keeps a white segment visible on the card.
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: themeColors.track,
  },
  segment: { flex: 1 },
});

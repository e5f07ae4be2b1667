import { useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, Path, Pattern, Rect } from 'react-native-svg';

import { colors } from '@/theme';

/** The checkerboard behind an image, which shows where it is transparent. */
export function TransparencyGrid(): ReactElement {
  const patternId = useId();
  return (
    <View aria-hidden style={styles.grid}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={20} height={20} patternUnits="userSpaceOnUse">
            <Path d="M0 0h10v20h10V10H0Z" fill={colors.track} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { position: 'absolute', inset: 0, backgroundColor: colors.surface },
});

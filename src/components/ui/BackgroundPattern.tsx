import { memo, useId, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, Path, Pattern, Rect } from 'react-native-svg';

import { colors } from '@/theme';

const TILES = {
  dots: { size: 16, shape: <Circle cx={8} cy={8} r={1} fill={colors.backgroundDot} /> },
  checkerboard: { size: 20, shape: <Path d="M0 0h10v20h10V10H0Z" fill={colors.track} /> },
};

/** Fills its parent with a repeating tile. */
export const BackgroundPattern = memo(function BackgroundPattern({
  variant,
}: {
  variant: keyof typeof TILES;
}): ReactElement {
  const patternId = useId();
  const { size, shape } = TILES[variant];

  return (
    <View aria-hidden style={styles.layer}>
      <Svg width="100%" height="100%">
        <Defs>
          <Pattern id={patternId} width={size} height={size} patternUnits="userSpaceOnUse">
            {shape}
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});

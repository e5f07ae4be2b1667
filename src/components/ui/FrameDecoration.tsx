import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { colors } from '@/theme';

const WIDTH = 84;
const HEIGHT = 24;
const OUTLINE = 'M2 0H83L81 4L84 8L81 12L84 16L81 20L83 24H1L3 20L0 16L3 12L0 8L3 4Z';

/** The strip of tape centered on its parent's top edge. `scale` multiplies its dimensions. */
export function FrameDecoration({ scale = 1 }: { scale?: number }): ReactElement {
  return (
    <View aria-hidden style={[styles.strip, { top: (-HEIGHT / 2) * scale }]}>
      <Svg width={WIDTH * scale} height={HEIGHT * scale} viewBox={`0 0 ${WIDTH} ${HEIGHT}`}>
        <Path d={OUTLINE} fill={colors.frameDecoration} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: {
    position: 'absolute',
    alignSelf: 'center',
    transform: [{ rotate: '-3deg' }],
    pointerEvents: 'none',
  },
});

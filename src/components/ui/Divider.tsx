import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { colors } from '@/theme';

/** A dashed horizontal rule. It uses SVG because iOS cannot dash a single border side. */
export function Divider({ style }: { style?: StyleProp<ViewStyle> }): ReactElement {
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height={1}>
        <Line x1={0} y1={0.5} x2="100%" y2={0.5} stroke={colors.border} strokeDasharray="3 3" />
      </Svg>
    </View>
  );
}

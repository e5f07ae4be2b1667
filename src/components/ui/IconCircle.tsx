import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, type ColorName } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconCircleProps {
  name: IconName;
  diameter?: number;
  color?: ColorName;
  background?: ColorName;
}

export function IconCircle({
  name,
  diameter = 48,
  color = 'accent',
  background = 'accentSubtle',
}: IconCircleProps): ReactElement {
  return (
    <View
      style={[
        styles.circle,
        { width: diameter, height: diameter, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={name} size={diameter / 2} color={color} allowFontScaling={false} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill },
});

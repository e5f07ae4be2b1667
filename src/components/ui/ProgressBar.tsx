import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durations, useAnimatedTarget } from '@/lib/motion';
import { colors, radii, type ColorName } from '@/theme';

const HEIGHT = 8;

interface ProgressBarProps {
  /** The filled fraction, from 0 to 1. */
  value: number;
  color?: ColorName;
  trackColor?: ColorName;
  /** The accessible name. Without it the bar is decorative. */
  label?: string;
  /** Fills from right to left. */
  reversed?: boolean;
  /** When false, the bar mounts already filled. */
  animated?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function ProgressBar({
  value,
  color = 'accent',
  trackColor = 'track',
  label,
  reversed = false,
  animated = true,
  style,
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(Math.max(value, 0), 1) * 100);
  const filledPercent = useAnimatedTarget(percent, durations.long, animated ? 0 : percent);
  const fillStyle = useAnimatedStyle(() => ({ width: `${filledPercent.get()}%` }));

  return (
    <View
      accessible={Boolean(label)}
      aria-hidden={!label}
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[
        styles.track,
        { backgroundColor: colors[trackColor] },
        reversed && styles.reversed,
        style,
      ]}
    >
      <Animated.View
        style={[
          styles.fill,
          { backgroundColor: colors[color] },
          percent > 0 && styles.minimumFill,
          fillStyle,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: HEIGHT, borderRadius: radii.pill, overflow: 'hidden' },
  reversed: { alignItems: 'flex-end' },
  fill: { height: '100%', borderRadius: radii.pill },
  minimumFill: { minWidth: HEIGHT },
});

import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { interpolateColor, useAnimatedStyle } from 'react-native-reanimated';

import { durations, useAnimatedTarget } from '@/lib/motion';
import { colors, radii, shadows, sizes } from '@/theme';

import { Touchable } from './Touchable';

const TRACK_WIDTH = 44;
const TRACK_PADDING = 3;
const THUMB_SIZE = 20;
const THUMB_OFFSET = TRACK_WIDTH - THUMB_SIZE - 2 * TRACK_PADDING;

interface SwitchProps {
  /** The accessible name. */
  label: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
}

export function Switch({ label, value, onValueChange, disabled }: SwitchProps): ReactElement {
  const progress = useAnimatedTarget(value ? 1 : 0, durations.short);
  const trackStyle = useAnimatedStyle(() => ({
    backgroundColor: interpolateColor(progress.get(), [0, 1], [colors.neutralFill, colors.accent]),
  }));
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: progress.get() * THUMB_OFFSET }],
  }));

  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      haptic="selection"
      onPress={() => onValueChange(!value)}
      style={styles.touchTarget}
    >
      <Animated.View style={[styles.track, disabled && styles.disabled, trackStyle]}>
        <Animated.View style={[styles.thumb, thumbStyle]} />
      </Animated.View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchTarget: { width: TRACK_WIDTH, height: sizes.touchTarget, justifyContent: 'center' },
  track: { padding: TRACK_PADDING, borderRadius: radii.pill },
  disabled: { opacity: 0.45 },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
});

import { useId, type ReactElement, type ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

import { playHaptic, type HapticType } from '@/lib/haptics';
import { durations } from '@/lib/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);
const PRESSED_SCALE_REDUCTION = 0.03;
const PRESSED_OPACITY_REDUCTION = 0.15;
const DOUBLE_TAP_INTERVAL_MS = 300;

export interface TouchableProps extends Omit<
  PressableProps,
  'style' | 'children' | 'onPressIn' | 'onPressOut'
> {
  /** `opacity` and `transform` are overridden by the press animation. */
  style?: StyleProp<ViewStyle>;
  /** Plays on each press, before `onPress`. */
  haptic?: HapticType;
  children?: ReactNode;
}

let lastPress: { id: string; time: number } | undefined;

function recordPress(id: string): void {
  lastPress = { id, time: performance.now() };
}

function isDoubleTap(id: string): boolean {
  return lastPress?.id === id && performance.now() - lastPress.time < DOUBLE_TAP_INTERVAL_MS;
}

/** A Pressable that scales down while it is pressed. A button ignores a double tap's second press. */
export function Touchable({
  role = 'button',
  haptic,
  onPress,
  style,
  ...props
}: TouchableProps): ReactElement {
  const id = useId();
  const pressProgress = useSharedValue(0);
  const pressStyle = useAnimatedStyle(() => ({
    opacity: 1 - pressProgress.get() * PRESSED_OPACITY_REDUCTION,
    transform: [{ scale: 1 - pressProgress.get() * PRESSED_SCALE_REDUCTION }],
  }));

  return (
    <AnimatedPressable
      {...props}
      role={role}
      onPress={(event) => {
        // The second press can arrive before the first one has disabled or covered the button.
        if (role === 'button' && isDoubleTap(id)) return;
        recordPress(id);
        if (haptic) playHaptic(haptic);
        onPress?.(event);
      }}
      onPressIn={() => pressProgress.set(withTiming(1, { duration: durations.press }))}
      onPressOut={() => pressProgress.set(withTiming(0, { duration: durations.short }))}
      style={[style, pressStyle]}
    />
  );
}

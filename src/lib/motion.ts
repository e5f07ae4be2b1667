// Reanimated's timing functions jump to their target when the system asks for reduced motion.
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  useSharedValue,
  withDelay,
  withRepeat,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';

/** Animation durations in milliseconds. */
export const durations = {
  press: 100,
  short: 200,
  medium: 320,
  long: 600,
  pulse: 900,
  stagger: 50,
} as const;

const easeOut = Easing.out(Easing.cubic);

interface EntranceOptions {
  duration?: number;
  delay?: number;
  /** When false, the progress starts at 1. */
  animated?: boolean;
}

/** Returns a value that runs from 0 to 1 once, after the component mounts. */
export function useEntranceProgress({
  duration = durations.medium,
  delay = 0,
  animated = true,
}: EntranceOptions = {}): SharedValue<number> {
  const progress = useSharedValue(animated ? 0 : 1);
  useEffect(() => {
    if (animated) progress.set(withDelay(delay, withTiming(1, { duration, easing: easeOut })));
  }, [animated, delay, duration, progress]);
  return progress;
}

/** Returns a value that oscillates between 0 and 1 while the component is mounted. */
export function useLoopProgress(duration: number = durations.pulse): SharedValue<number> {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withRepeat(withTiming(1, { duration }), -1, true));
    return () => cancelAnimation(progress);
  }, [duration, progress]);
  return progress;
}

/** Returns a value that starts at `initialValue` and animates to each new `target`. */
export function useAnimatedTarget(
  target: number,
  duration: number,
  initialValue: number = target,
): SharedValue<number> {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    if (value.get() !== target) value.set(withTiming(target, { duration, easing: easeOut }));
    return () => cancelAnimation(value);
  }, [duration, target, value]);
  return value;
}

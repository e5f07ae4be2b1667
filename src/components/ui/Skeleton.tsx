import type { ReactElement } from 'react';
import {
  View,
  type DimensionValue,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/lib/motion';
import { colors, radii } from '@/theme';

const OPACITY_RANGE = 0.45;

interface SkeletonProps {
  width?: DimensionValue;
  height?: DimensionValue;
  aspectRatio?: number;
  radius?: number;
  style?: StyleProp<ViewStyle>;
}

/** A block in the shape of content that is loading. */
export function Skeleton({
  width,
  height,
  aspectRatio,
  radius = radii.image,
  style,
}: SkeletonProps): ReactElement {
  return (
    <View
      style={[
        { width, height, aspectRatio, borderRadius: radius, backgroundColor: colors.track },
        style,
      ]}
    />
  );
}

interface SkeletonGroupProps extends ViewProps {
  /** The accessible name, such as "Loading your gallery". */
  label?: string;
}

/** Pulses the skeletons inside it and exposes them as one progress indicator. */
export function SkeletonGroup({
  label = 'Loading',
  style,
  ...props
}: SkeletonGroupProps): ReactElement {
  const progress = useLoopProgress();
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() * OPACITY_RANGE }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={label}
      aria-busy
      {...props}
      style={[style, pulseStyle]}
    />
  );
}

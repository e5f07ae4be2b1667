import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { durations, useEntranceProgress } from '@/lib/motion';

const ENTRANCE_OFFSET = 8;
const MAX_STAGGER_INDEX = 6;

interface FadeInProps extends ViewProps {
  /** The item's index in a list, which staggers the start. */
  index?: number;
}

export function FadeIn({ index = 0, style, ...props }: FadeInProps): ReactElement {
  const progress = useEntranceProgress({
    delay: Math.min(index, MAX_STAGGER_INDEX) * durations.stagger,
  });
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: (1 - progress.get()) * ENTRANCE_OFFSET }],
  }));
  return <Animated.View {...props} style={[style, entranceStyle]} />;
}

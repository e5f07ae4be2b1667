import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { Icon } from '@/components/ui';
import { useLoopProgress } from '@/lib/motion';
import { colors, placeholderArea } from '@/theme';

const LOOP_DURATION_MS = 1600;

export type PlaceholderVariant = 'loading' | 'empty';

/** Fills a ThumbnailFrame that has no image. */
export function FramePlaceholder({ variant }: { variant: PlaceholderVariant }): ReactElement {
  if (variant === 'loading') return <LoadingPlaceholder />;
  return (
    <View style={[styles.fill, placeholderArea]}>
      <Icon name="image-outline" size={48} color="neutralFill" allowFontScaling={false} />
    </View>
  );
}

function LoadingPlaceholder(): ReactElement {
  const progress = useLoopProgress(LOOP_DURATION_MS);
  const gradientStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: `${interpolate(progress.get(), [0, 1], [-40, 40])}%` }],
  }));
  const iconStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(progress.get(), [0, 1], [0.92, 1.1]) }],
  }));

  return (
    <View style={styles.fill}>
      <Animated.View style={[StyleSheet.absoluteFill, gradientStyle]}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id="loadingGradient" x1="0" y1="0" x2="1" y2="0">
              <Stop offset="0" stopColor={colors.track} />
              <Stop offset="0.5" stopColor={colors.accentSubtle} />
              <Stop offset="1" stopColor={colors.track} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill="url(#loadingGradient)" />
        </Svg>
      </Animated.View>
      <Animated.View style={iconStyle}>
        <Icon name="sparkles" size={44} color="accent" allowFontScaling={false} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

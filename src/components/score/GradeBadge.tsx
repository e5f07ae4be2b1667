import { useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { interpolate, useAnimatedStyle } from 'react-native-reanimated';

import { Text, useIconScale } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import { durations, useEntranceProgress } from '@/lib/motion';
import { describeLetter, getScoreColor } from '@/lib/scores';
import { colors, fontFamilies, radii, shadows, type ColorName } from '@/theme';

const ROTATION_DEGREES = -9;
const ENTRANCE_DELAY_MS = 250;
const COMPACT_SIZES = {
  small: { diameter: 30, fontSize: 12 },
  medium: { diameter: 40, fontSize: 16 },
} as const;

interface GradeBadgeProps {
  letter: string;
  /** The overall score, which selects the color. */
  score: number;
  size?: 'small' | 'medium' | 'large';
  /** Plays the large badge's entrance, with a haptic. */
  animated?: boolean;
  /** Multiplies the large badge's dimensions. Unlike a transform, it keeps a capture sharp. */
  scale?: number;
}

export function GradeBadge({
  letter,
  score,
  size = 'small',
  animated = false,
  scale = 1,
}: GradeBadgeProps): ReactElement {
  const iconScale = useIconScale();
  const color = getScoreColor(score);
  if (size === 'large') {
    return <LargeBadge letter={letter} color={color} animated={animated} scale={scale} />;
  }

  const diameter = COMPACT_SIZES[size].diameter * iconScale;
  const fontSize = COMPACT_SIZES[size].fontSize * iconScale;
  return (
    <View
      accessible
      role="img"
      aria-label={`Grade ${describeLetter(letter)}`}
      style={[styles.compact, { width: diameter, height: diameter, borderColor: colors[color] }]}
    >
      <Text
        color={color}
        allowFontScaling={false}
        style={[styles.compactLetter, { fontSize, lineHeight: fontSize * 1.5 }]}
      >
        {letter}
      </Text>
    </View>
  );
}

interface LargeBadgeProps {
  letter: string;
  color: ColorName;
  animated: boolean;
  scale: number;
}

function LargeBadge({ letter, color, animated, scale }: LargeBadgeProps): ReactElement {
  const progress = useEntranceProgress({ delay: ENTRANCE_DELAY_MS, animated });
  const entranceStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [
      { scale: interpolate(progress.get(), [0, 0.85, 1], [2, 0.94, 1]) },
      { rotate: `${interpolate(progress.get(), [0, 1], [-24, ROTATION_DEGREES])}deg` },
    ],
  }));

  useEffect(() => {
    if (!animated) return undefined;
    const timeoutId = setTimeout(
      () => playHaptic('impact'),
      ENTRANCE_DELAY_MS + durations.medium / 2,
    );
    return () => clearTimeout(timeoutId);
  }, [animated]);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={`Grade ${describeLetter(letter)}`}
      style={[
        styles.large,
        { width: 92 * scale, height: 92 * scale, padding: 4 * scale },
        entranceStyle,
      ]}
    >
      <View
        style={[
          styles.outerRing,
          { padding: 2 * scale, borderWidth: 3 * scale, borderColor: colors[color] },
        ]}
      >
        <View style={[styles.innerRing, { borderWidth: 1.5 * scale, borderColor: colors[color] }]}>
          <Text
            variant="display"
            color={color}
            allowFontScaling={false}
            style={{ fontSize: 34 * scale, lineHeight: 50 * scale }}
          >
            {letter}
          </Text>
        </View>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  compact: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.surface,
    transform: [{ rotate: `${ROTATION_DEGREES}deg` }],
  },
  compactLetter: { fontFamily: fontFamilies.bold },
  large: {
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    boxShadow: shadows.raised,
  },
  outerRing: { flex: 1, borderRadius: radii.pill },
  innerRing: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
});

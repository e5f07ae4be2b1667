import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Card, Icon, Text, useAnnouncement } from '@/components/ui';
import { useLoopProgress } from '@/lib/motion';
import { colors, radii, spacing } from '@/theme';

const MARKER_SIZE = 24;
const RING_SIZE = 20;

interface ProgressChecklistProps {
  steps: readonly string[];
  /** The steps before this index are complete. */
  activeIndex: number;
}

export function ProgressChecklist({ steps, activeIndex }: ProgressChecklistProps): ReactElement {
  const activeStep = steps[activeIndex];
  useAnnouncement(activeStep);

  return (
    <Card
      accessible
      role="progressbar"
      aria-label={`Step ${activeIndex + 1} of ${steps.length}: ${activeStep}`}
      style={styles.card}
    >
      {steps.map((step, index) => (
        <View key={step} style={styles.row}>
          <View style={styles.marker}>
            {index < activeIndex && (
              <Icon
                name="checkmark-circle"
                size={MARKER_SIZE}
                color="success"
                allowFontScaling={false}
              />
            )}
            {index === activeIndex && <ActiveMarker />}
            {index > activeIndex && <View style={styles.ring} />}
          </View>
          <Text
            variant={index === activeIndex ? 'label' : 'bodySmall'}
            color={index > activeIndex ? 'textSecondary' : 'text'}
            style={styles.label}
          >
            {index === activeIndex ? `${step}…` : step}
          </Text>
        </View>
      ))}
    </Card>
  );
}

/** The pulsing dot of a running step. */
export function ActiveMarker(): ReactElement {
  const progress = useLoopProgress();
  const pulseStyle = useAnimatedStyle(() => ({ transform: [{ scale: 1 - progress.get() * 0.4 }] }));
  return (
    <View style={[styles.ring, styles.activeRing]}>
      <Animated.View style={[styles.dot, pulseStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  marker: {
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  ring: {
    width: RING_SIZE,
    height: RING_SIZE,
    padding: 2,
    borderRadius: radii.pill,
    borderWidth: 1.5,
    borderColor: colors.controlBorder,
  },
  activeRing: { borderColor: colors.accent },
  dot: { flex: 1, borderRadius: radii.pill, backgroundColor: colors.accent },
  label: { flex: 1 },
});

import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import type { TrendPoint } from '@/api/types';
import { Text, useFontScale } from '@/components/ui';
import { playHaptic } from '@/lib/haptics';
import {
  calculateTrendLayout,
  findNearestIndex,
  formatTrendPeriod,
  formatTrendPoint,
  summarizeTrend,
} from '@/lib/trend';
import { colors, radii, spacing } from '@/theme';

import { TrendPlot } from './TrendPlot';

const CHART_HEIGHT = 144;
const PLOT_INSET = { right: 8, top: 12, bottom: 10 };
/** At the default text size. */
const SCORE_AXIS_WIDTH = 32;
const ACCESSIBILITY_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** A line chart whose points are selected by a tap, a horizontal drag or a screen reader. */
export function TrendChart({ trend }: { trend: readonly TrendPoint[] }): ReactElement {
  const axisWidth = SCORE_AXIS_WIDTH * useFontScale();
  const [width, setWidth] = useState(0);
  const [selection, setSelection] = useState<TrendPoint>();
  // The latest point is selected by default, and again when a refresh replaces the selected one.
  const selectedIndex =
    selection && trend.includes(selection) ? trend.indexOf(selection) : trend.length - 1;
  const selectedPoint = trend[selectedIndex];
  const selectedLabel = selectedPoint && formatTrendPoint(selectedPoint);

  const area = {
    left: axisWidth,
    top: PLOT_INSET.top,
    width: width - axisWidth - PLOT_INSET.right,
    height: CHART_HEIGHT - PLOT_INSET.top - PLOT_INSET.bottom,
  };
  const layout = calculateTrendLayout(trend, area);
  const selectedFraction = selectedIndex / Math.max(1, trend.length - 1);

  function selectIndex(index: number): void {
    if (index === selectedIndex || !trend[index]) return;
    playHaptic('selection');
    setSelection(trend[index]);
  }

  const handleTouch = ({ x }: { x: number }): void => selectIndex(findNearestIndex(layout, x));
  const gesture = Gesture.Race(
    Gesture.Pan().activeOffsetX([-spacing.sm, spacing.sm]).runOnJS(true).onUpdate(handleTouch),
    Gesture.Tap().runOnJS(true).onEnd(handleTouch),
  );

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        accessible
        // iOS gives the adjustable trait, which VoiceOver's swipes need, to no `role` value.
        accessibilityRole="adjustable"
        aria-label={summarizeTrend(trend)}
        aria-valuetext={selectedLabel}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          selectIndex(selectedIndex + (nativeEvent.actionName === 'increment' ? 1 : -1))
        }
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {/* The spacers keep the tooltip above the selected point and inside the chart. */}
        <View style={[styles.tooltipRow, { paddingLeft: axisWidth - PLOT_INSET.right }]}>
          <View style={{ flexGrow: selectedFraction }} />
          <Text variant="captionStrong" color="textInverse" style={styles.tooltip}>
            {selectedLabel}
          </Text>
          <View style={{ flexGrow: 1 - selectedFraction }} />
        </View>
        <View style={styles.plot}>
          {width > 0 && (
            <TrendPlot
              layout={layout}
              area={area}
              selectedIndex={selectedIndex}
              width={width}
              height={CHART_HEIGHT}
            />
          )}
        </View>
        <View style={[styles.dateAxis, { paddingLeft: axisWidth }]}>
          {formatTrendPeriod(trend).map((label, index) => (
            <Text key={index} variant="caption" color="textSecondary" style={styles.date}>
              {label}
            </Text>
          ))}
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  tooltipRow: { flexDirection: 'row' },
  tooltip: {
    flexShrink: 1,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.image,
    backgroundColor: colors.inverseSurface,
  },
  date: { flexShrink: 1 },
  plot: { height: CHART_HEIGHT },
  dateAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingRight: PLOT_INSET.right,
  },
});

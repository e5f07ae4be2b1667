import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MonthlyActivity } from '@/api/types';
import { REDUCED_FONT_SCALE, Text } from '@/components/ui';
import { formatCount } from '@/lib/format';
import { colors, radii, spacing } from '@/theme';

import { ChartCard } from './ChartCard';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;
const SERIES = [
  { key: 'thumbnailCount', label: 'Thumbnails', color: colors.accent },
  { key: 'gradeCount', label: 'Grades', color: colors.neutralFill },
] as const;

function formatMonth(month: string, pattern: string): string {
  return format(parse(month, 'yyyy-MM', new Date()), pattern);
}

function summarizeMonth({ month, thumbnailCount, gradeCount }: MonthlyActivity): string {
  const counts = `${formatCount(thumbnailCount, 'thumbnail')}, ${formatCount(gradeCount, 'grade')}`;
  return `${formatMonth(month, 'MMMM')}: ${counts}`;
}

export function MonthlyActivityCard({ months }: { months: MonthlyActivity[] }): ReactElement {
  const maxCount = Math.max(1, ...months.flatMap((month) => SERIES.map(({ key }) => month[key])));

  return (
    <ChartCard title="Monthly activity">
      <View style={styles.chart}>
        {months.map((activity) => (
          <View
            key={activity.month}
            accessible
            role="img"
            aria-label={summarizeMonth(activity)}
            style={styles.month}
          >
            <View style={styles.bars}>
              {SERIES.map(({ key, color }) => (
                <ActivityBar key={key} count={activity[key]} maxCount={maxCount} color={color} />
              ))}
            </View>
            <Text
              variant="caption"
              color="textSecondary"
              align="center"
              maxFontSizeMultiplier={REDUCED_FONT_SCALE}
            >
              {formatMonth(activity.month, 'MMM')}
            </Text>
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {SERIES.map(({ key, label, color }) => (
          <View key={key} style={styles.legendItem}>
            <View style={[styles.swatch, { backgroundColor: color }]} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

interface ActivityBarProps {
  count: number;
  maxCount: number;
  color: string;
}

function ActivityBar({ count, maxCount, color }: ActivityBarProps): ReactElement {
  const height = Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);
  return (
    <View style={styles.barColumn}>
      {count > 0 && (
        <Text variant="captionStrong" allowFontScaling={false} style={styles.count}>
          {count}
        </Text>
      )}
      <View style={[styles.bar, { height, backgroundColor: count > 0 ? color : colors.track }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', alignItems: 'flex-end' },
  month: { flex: 1, gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 2 },
  barColumn: { alignItems: 'center' },
  count: { fontSize: 10 },
  bar: { width: 14, borderTopLeftRadius: radii.image, borderTopRightRadius: radii.image },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  legendItem: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});

import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { MonthlyActivity } from '@/api/types';
import { ProgressBar, Text, useFontScale, useIsLargeText } from '@/components/ui';
import { formatCount } from '@/lib/format';
import { colors, radii, spacing } from '@/theme';

import { ChartCard } from './ChartCard';

const MAX_BAR_HEIGHT = 88;
const MIN_BAR_HEIGHT = 2;
/** The width of a three-digit count at the default text size. */
const COUNT_WIDTH = 22;
const SERIES = [
  { key: 'thumbnailCount', label: 'Thumbnails', color: 'accent' },
  { key: 'gradeCount', label: 'Grades', color: 'neutralFill' },
] as const;

function formatMonth(month: string, pattern: string): string {
  return format(parse(month, 'yyyy-MM', new Date()), pattern);
}

function summarizeMonth({ month, thumbnailCount, gradeCount }: MonthlyActivity): string {
  const counts = `${formatCount(thumbnailCount, 'thumbnail')}, ${formatCount(gradeCount, 'grade')}`;
  return `${formatMonth(month, 'MMMM')}: ${counts}`;
}

/** A bar chart with a column for each month, or a row for each when the text is large. */
export function MonthlyActivityCard({ months }: { months: MonthlyActivity[] }): ReactElement {
  const isLargeText = useIsLargeText();
  const maxCount = Math.max(1, ...months.flatMap((month) => SERIES.map(({ key }) => month[key])));
  const MonthBars = isLargeText ? MonthRow : MonthColumn;

  return (
    <ChartCard title="Monthly activity">
      <View style={isLargeText ? styles.rows : styles.columns}>
        {months.map((activity) => (
          <View
            key={activity.month}
            accessible
            role="img"
            aria-label={summarizeMonth(activity)}
            style={!isLargeText && styles.column}
          >
            <MonthBars activity={activity} maxCount={maxCount} />
          </View>
        ))}
      </View>
      <View aria-hidden style={styles.legend}>
        {SERIES.map(({ key, label, color }) => (
          <View key={key} style={styles.line}>
            <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </ChartCard>
  );
}

interface MonthBarsProps {
  activity: MonthlyActivity;
  maxCount: number;
}

function MonthColumn({ activity, maxCount }: MonthBarsProps): ReactElement {
  return (
    <>
      <View style={styles.bars}>
        {SERIES.map(({ key, color }) => {
          const count = activity[key];
          const height = Math.max(MIN_BAR_HEIGHT, (count / maxCount) * MAX_BAR_HEIGHT);
          const backgroundColor = colors[count > 0 ? color : 'track'];
          return (
            <View key={key} style={styles.barColumn}>
              {count > 0 && (
                <Text variant="captionStrong" style={styles.count}>
                  {count}
                </Text>
              )}
              <View style={[styles.bar, { height, backgroundColor }]} />
            </View>
          );
        })}
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        {formatMonth(activity.month, 'MMM')}
      </Text>
    </>
  );
}

function MonthRow({ activity, maxCount }: MonthBarsProps): ReactElement {
  const minWidth = COUNT_WIDTH * useFontScale();

  return (
    <>
      <Text variant="bodySmall">{formatMonth(activity.month, 'MMMM')}</Text>
      {SERIES.map(({ key, color }) => (
        <View key={key} style={styles.line}>
          <ProgressBar value={activity[key] / maxCount} color={color} style={styles.rowBar} />
          <Text variant="captionStrong" align="right" style={{ minWidth }}>
            {activity[key]}
          </Text>
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', alignItems: 'flex-end' },
  column: { flex: 1, gap: spacing.xs },
  bars: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'center', gap: 2 },
  barColumn: { alignItems: 'center' },
  count: { fontSize: 10 },
  bar: { width: 14, borderTopLeftRadius: radii.image, borderTopRightRadius: radii.image },
  rows: { gap: spacing.sm },
  rowBar: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  legend: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.lg,
  },
  swatch: { width: 8, height: 8, borderRadius: radii.pill },
});

import { isSameDay } from 'date-fns/isSameDay';
import { isToday } from 'date-fns/isToday';

import type { TrendPoint } from '@/api/types';

import { formatCount, formatDate, formatTime } from './format';

const MAX_SCORE = 100;
const TICK_INTERVAL = 20;
/** The axis reaches at least this low, so that small differences do not look large. */
const MAX_AXIS_MINIMUM = 50;
const AXIS_MARGIN = 5;

export interface PlotArea {
  left: number;
  top: number;
  width: number;
  height: number;
}

export interface TrendLayout {
  points: { x: number; y: number }[];
  ticks: { score: number; y: number }[];
}

/** Positions `trend` in `area`: evenly spaced in time order, on an axis that ends at 100. */
export function calculateTrendLayout(trend: readonly TrendPoint[], area: PlotArea): TrendLayout {
  const lowestScore = Math.min(...trend.map((point) => point.overall));
  const axisMinimum = Math.max(0, Math.min(MAX_AXIS_MINIMUM, lowestScore - AXIS_MARGIN));
  const getY = (score: number): number =>
    area.top + ((MAX_SCORE - score) / (MAX_SCORE - axisMinimum)) * area.height;
  const pointInterval = area.width / Math.max(1, trend.length - 1);
  const tickCount = Math.floor((MAX_SCORE - axisMinimum) / TICK_INTERVAL) + 1;

  return {
    points: trend.map((point, index) => ({
      x: area.left + index * pointInterval,
      y: getY(point.overall),
    })),
    ticks: Array.from({ length: tickCount }, (_, index) => {
      const score = MAX_SCORE - index * TICK_INTERVAL;
      return { score, y: getY(score) };
    }),
  };
}

/** Returns the index of the point whose horizontal position is nearest to `x`. */
export function findNearestIndex({ points }: TrendLayout, x: number): number {
  const distances = points.map((point) => Math.abs(point.x - x));
  return distances.indexOf(Math.min(...distances));
}

/** Returns the change from the first point to the last, or undefined with fewer than two. */
export function calculateTrendChange(
  trend: readonly TrendPoint[],
): { difference: number; label: string } | undefined {
  const [first] = trend;
  const last = trend.at(-1);
  if (!first || !last || first === last) return undefined;

  const difference = last.overall - first.overall;
  const period = isToday(first.createdAt) ? 'today' : `since ${formatDate(first.createdAt)}`;
  const amount =
    difference === 0 ? 'Steady' : `${difference > 0 ? '+' : '−'}${Math.abs(difference)}`;
  return { difference, label: `${amount} ${period}` };
}

/** Describes the chart for screen readers. */
export function summarizeTrend(trend: readonly TrendPoint[]): string {
  const scores = trend.map((point) => point.overall);
  const gradeCount = trend.reduce((sum, point) => sum + point.gradeCount, 0);
  const range = `lowest ${Math.min(...scores)}, highest ${Math.max(...scores)}`;
  return `Score trend of ${formatCount(gradeCount, 'grade')}: from ${scores[0]} to ${scores.at(-1)}, ${range}`;
}

/** Returns the labels of the time axis's two ends: dates, or times when both fall on one day. */
export function formatTrendPeriod(trend: readonly TrendPoint[]): string[] {
  const [first] = trend;
  const last = trend.at(-1);
  if (!first || !last) return [];
  const formatLabel = isSameDay(first.createdAt, last.createdAt) ? formatTime : formatDate;
  return [formatLabel(first.createdAt), formatLabel(last.createdAt)];
}

/** Formats a point as "91 · Jan 11", or as "91 average · Jan 11" if it merges several grades. */
export function formatTrendPoint(point: TrendPoint): string {
  const score = point.gradeCount > 1 ? `${point.overall} average` : point.overall;
  return `${score} · ${formatDate(point.createdAt)}`;
}

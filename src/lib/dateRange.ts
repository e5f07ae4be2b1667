import { endOfDay } from 'date-fns/endOfDay';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import { formatDate } from './format';

/** A range that ends today and spans `dayCount` calendar days. */
export interface PresetDateRange {
  label: string;
  dayCount: number;
}

/** A range that includes both days in full. */
export interface CustomDateRange {
  startDate: Date;
  endDate: Date;
}

export type DateRange = PresetDateRange | CustomDateRange;

export const PRESET_DATE_RANGES: readonly PresetDateRange[] = [
  { label: 'Today', dayCount: 1 },
  { label: 'Last 7 days', dayCount: 7 },
  { label: 'Last 30 days', dayCount: 30 },
];

export function isCustomDateRange(range: DateRange | undefined): range is CustomDateRange {
  return range !== undefined && 'startDate' in range;
}

/** Converts `range` to inclusive RFC 3339 bounds, with days in the device's time zone. */
export function getDateBounds(range: DateRange, now = new Date()): { from: string; to?: string } {
  if (!isCustomDateRange(range)) {
    return { from: startOfDay(subDays(now, range.dayCount - 1)).toISOString() };
  }
  return {
    from: startOfDay(range.startDate).toISOString(),
    to: endOfDay(range.endDate).toISOString(),
  };
}

export function formatDateRange(range: DateRange): string {
  if (!isCustomDateRange(range)) return range.label;
  if (isSameDay(range.startDate, range.endDate)) return formatDate(range.startDate);
  return `${formatDate(range.startDate)} – ${formatDate(range.endDate)}`;
}

/** Sets one end of `range`, and moves the other end to `date` if the two would cross. */
export function setRangeDate(
  range: CustomDateRange,
  field: keyof CustomDateRange,
  date: Date,
): CustomDateRange {
  const updated = { ...range, [field]: date };
  return updated.startDate > updated.endDate ? { startDate: date, endDate: date } : updated;
}

import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';

type DateInput = Date | string;

/** Formats `date` as "Jan 11", with the year when it is not the current one. */
export function formatDate(date: DateInput): string {
  return format(date, isThisYear(date) ? 'MMM d' : 'MMM d, yyyy');
}

/** Formats `date` as "Today", "Yesterday" or "Jan 11". */
export function formatRelativeDate(date: DateInput): string {
  if (isToday(date)) return 'Today';
  if (isYesterday(date)) return 'Yesterday';
  return formatDate(date);
}

/** Formats the time of `date` in the device's locale: "9:12 AM" or "09:12". */
export function formatTime(date: DateInput): string {
  return new Date(date).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
}

/** Formats `date` as "Today, 9:12 AM". */
export function formatDateTime(date: DateInput): string {
  return `${formatRelativeDate(date)}, ${formatTime(date)}`;
}

/** Formats `count` with a regular English noun: "1 grade", "2 grades". */
export function formatCount(count: number, noun: string): string {
  return `${count.toLocaleString('en-US')} ${noun}${count === 1 ? '' : 's'}`;
}

export function formatDimensions(width: number, height: number): string {
  return `${width} × ${height}`;
}

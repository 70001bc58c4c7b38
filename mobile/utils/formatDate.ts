import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { parseISO } from 'date-fns/parseISO';

// parseISO reads a calendar date as local midnight, so no time zone shifts it to another day.

/** Returns the local calendar date of `date` as YYYY-MM-DD. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Formats a calendar date or a timestamp as `8 Jan 2027`. */
export function formatDate(isoText: string): string {
  return format(parseISO(isoText), 'd MMM yyyy');
}

/** Formats like `formatDate`, without the year if it is the current one. */
export function formatShortDate(isoText: string): string {
  const date = parseISO(isoText);
  return isThisYear(date) ? format(date, 'd MMM') : formatDate(isoText);
}

export function formatTime(timestamp: string): string {
  return format(parseISO(timestamp), 'HH:mm');
}

/** Formats `timestamp` as `8 Jan, 09:52`. */
export function formatDateTime(timestamp: string): string {
  return `${formatShortDate(timestamp)}, ${formatTime(timestamp)}`;
}

import { formatDate } from '../../../utils/formatDate';

/**
 * Formats `timestamp` as `8 Jan 2027, 09:52 UTC`, so that a report reads the same from every phone
 * and agrees with its verification page.
 */
export function formatUtcTime(timestamp: string): string {
  const [date = '', hours, minutes] = new Date(timestamp).toISOString().split(/[T:]/);
  return `${formatDate(date)}, ${hours}:${minutes} UTC`;
}

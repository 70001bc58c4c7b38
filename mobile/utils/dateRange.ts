import { endOfMonth } from 'date-fns/endOfMonth';
import { endOfYear } from 'date-fns/endOfYear';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';
import { subDays } from 'date-fns/subDays';
import { subMonths } from 'date-fns/subMonths';

import { formatDate, toCalendarDate } from './formatDate';

/** Inclusive calendar dates, YYYY-MM-DD. */
export interface DateRange {
  from: string;
  to: string;
}

interface DatePreset {
  label: string;
  getBounds: (today: Date) => [Date, Date];
}

export const DATE_PRESETS = {
  today: { label: 'Today', getBounds: (today) => [today, today] },
  last7Days: { label: 'Last 7 days', getBounds: (today) => [subDays(today, 6), today] },
  thisMonth: {
    label: 'This month',
    getBounds: (today) => [startOfMonth(today), endOfMonth(today)],
  },
  lastMonth: {
    label: 'Last month',
    getBounds: (today) => [startOfMonth(subMonths(today, 1)), endOfMonth(subMonths(today, 1))],
  },
  last90Days: { label: 'Last 90 days', getBounds: (today) => [subDays(today, 89), today] },
  thisYear: { label: 'This year', getBounds: (today) => [startOfYear(today), endOfYear(today)] },
} satisfies Record<string, DatePreset>;

export type DatePresetName = keyof typeof DATE_PRESETS;

/** A range with the way that the user chose it. */
export interface DateSelection extends DateRange {
  preset: DatePresetName | 'custom';
}

export function selectDatePreset(preset: DatePresetName, today: Date): DateSelection {
  const [from, to] = DATE_PRESETS[preset].getBounds(today);
  return { preset, from: toCalendarDate(from), to: toCalendarDate(to) };
}

export function formatDateRange({ from, to }: DateRange): string {
  return from === to ? formatDate(from) : `${formatDate(from)} – ${formatDate(to)}`;
}

export function formatDateSelection(selection: DateSelection): string {
  return selection.preset === 'custom'
    ? formatDateRange(selection)
    : DATE_PRESETS[selection.preset].label;
}

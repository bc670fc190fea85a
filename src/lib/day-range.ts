import dayjs from 'dayjs';

import { formatDate, isSameDay } from '@/lib/dates';

/** Local days, both included. Each is any instant of its day, in epoch milliseconds. */
export interface DayRange {
  firstDay: number;
  lastDay: number;
}

/** Counts calendar days, which last 23 or 25 hours at a daylight-saving change. */
export function subtractDays(instant: number, dayCount: number): number {
  return dayjs(instant).subtract(dayCount, 'day').valueOf();
}

/** The range as the API takes it: from one local midnight up to, but excluding, another. */
export function getRangeBounds({ firstDay, lastDay }: DayRange): { from: string; to: string } {
  return {
    from: dayjs(firstDay).startOf('day').toISOString(),
    to: dayjs(lastDay).add(1, 'day').startOf('day').toISOString(),
  };
}

/** "Jul 12" or "Jul 12 – Jul 14". */
export function formatDayRange({ firstDay, lastDay }: DayRange, now: number): string {
  if (isSameDay(firstDay, lastDay)) return formatDate(firstDay, now);
  return `${formatDate(firstDay, now)} – ${formatDate(lastDay, now)}`;
}

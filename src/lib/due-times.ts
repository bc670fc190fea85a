import dayjs from 'dayjs';

import type { Tool } from '@/api/generated';

/** The end of a working day. */
const DEFAULT_DUE_HOUR = 17;

function getDueTime(tool: Tool): number {
  return tool.due_at === null ? Number.MAX_SAFE_INTEGER : Date.parse(tool.due_at);
}

/** Earliest due time first. Tools without one come last, and ties keep the order of `tools`. */
export function sortByDueTime(tools: readonly Tool[]): Tool[] {
  return [...tools].sort((left, right) => getDueTime(left) - getDueTime(right));
}

/** The local time of day of `time`, on the day that is `dayCount` days after `now`. */
export function moveToDay(time: Date, dayCount: number, now: number): Date {
  const day = dayjs(now).add(dayCount, 'day');
  return day.hour(time.getHours()).minute(time.getMinutes()).startOf('minute').toDate();
}

/** The form's first value: `dueAt` if it is still ahead, and otherwise a time tomorrow. */
export function suggestDueTime(dueAt: string | null, now: number): Date {
  if (dueAt === null)
    return dayjs(now).add(1, 'day').hour(DEFAULT_DUE_HOUR).startOf('hour').toDate();
  const dueTime = new Date(dueAt);
  return dueTime.getTime() > now ? dueTime : moveToDay(dueTime, 1, now);
}

import dayjs from 'dayjs';

import { formatCount } from '@/lib/text';

/** An ISO 8601 string or epoch milliseconds. */
type Instant = string | number;

const NAMED_DAYS = new Map([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/** The time of day in the format of the phone's locale: "7:12 AM" or "07:12". */
export function formatTime(instant: Instant): string {
  const text = new Date(instant).toLocaleTimeString([], { hour: 'numeric', minute: '2-digit' });
  // A no-break space keeps "AM" on the line of its time.
  return text.replace(/\s/g, '\u00a0');
}

/** "Jul 12", with the year when it differs from that of `now`. */
export function formatDate(instant: Instant, now: Instant): string {
  const date = dayjs(instant);
  return date.format(date.isSame(now, 'year') ? 'MMM D' : 'MMM D, YYYY');
}

/** A local day for use inside a sentence: "today", "Monday" within six days, or the date. */
export function formatDay(instant: Instant, now: Instant): string {
  const dayOffset = dayjs(instant).startOf('day').diff(dayjs(now).startOf('day'), 'day');
  if (Math.abs(dayOffset) > 6) return formatDate(instant, now);
  return NAMED_DAYS.get(dayOffset) ?? dayjs(instant).format('dddd');
}

/** "today, 7:12 AM". */
export function formatDayAndTime(instant: Instant, now: Instant): string {
  return `${formatDay(instant, now)}, ${formatTime(instant)}`;
}

/** The time from `start` to `end` in its largest whole unit, and at least "1 minute". */
export function formatDuration(start: Instant, end: Instant): string {
  for (const unit of ['year', 'month', 'day', 'hour', 'minute'] as const) {
    const count = dayjs(end).diff(start, unit);
    if (count >= 1) return formatCount(count, unit);
  }
  return formatCount(1, 'minute');
}

/** "just now" or "3 days ago". */
export function formatAge(instant: Instant, now: Instant): string {
  if (dayjs(now).diff(instant, 'minute') < 1) return 'just now';
  return `${formatDuration(instant, now)} ago`;
}

export function isSameDay(first: Instant, second: Instant): boolean {
  return dayjs(first).isSame(second, 'day');
}

/** The phone's IANA time zone, such as "America/Chicago". */
export function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

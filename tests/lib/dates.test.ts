import { formatAge, formatDay, formatDuration } from '@/lib/dates';

// Local times, so that the tests hold in any time zone. 12 July 2027 is a Monday.
const NOW = '2027-07-12T09:00';

it.each([
  ['2027-07-12T00:00', 'today'],
  ['2027-07-11T23:59', 'yesterday'],
  ['2027-07-13T00:00', 'tomorrow'],
  ['2027-07-06T12:00', 'Tuesday'],
  ['2027-07-18T12:00', 'Sunday'],
  ['2027-07-05T12:00', 'Jul 5'],
  ['2026-12-31T12:00', 'Dec 31, 2026'],
])('formatDay gives %s as "%s"', (instant, expected) => {
  expect(formatDay(instant, NOW)).toBe(expected);
});

it.each([
  ['2027-07-12T08:59:30', 'just now'],
  ['2027-07-12T09:00:30', 'just now'],
  ['2027-07-12T08:59', '1 minute ago'],
  ['2027-07-12T06:30', '2 hours ago'],
  ['2027-07-09T08:00', '3 days ago'],
])('formatAge gives %s as "%s"', (instant, expected) => {
  expect(formatAge(instant, NOW)).toBe(expected);
});

it('rounds a duration of a few seconds up to a minute', () => {
  expect(formatDuration('2027-07-12T08:59:55', NOW)).toBe('1 minute');
});

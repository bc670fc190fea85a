import { findTimeZone, formatTimeZone, searchTimeZones } from '@/lib/time-zones';

it('finds a zone by the deprecated name that a phone may report', () => {
  expect(findTimeZone('Asia/Calcutta')?.name).toBe('Asia/Kolkata');
});

it('formats a zone of no country as its name', () => {
  expect(formatTimeZone('UTC')).toBe('UTC');
});

it.each([
  ['houston', 'America/Chicago'],
  ['sao paulo', 'America/Sao_Paulo'],
  ['ireland', 'Europe/Dublin'],
  ['America/Detroit', 'America/New_York'],
])('finds "%s" as %s', (query, expectedId) => {
  expect(searchTimeZones(query, []).map((zone) => zone.id)).toEqual([expectedId]);
});

it('names a zone after the city that matched', () => {
  expect(searchTimeZones('dallas', [])).toMatchObject([{ city: 'Dallas' }]);
});

it('lists a preferred zone once, before the others of its country', () => {
  const [first, second] = searchTimeZones('', ['America/Chicago', 'US/Central']);

  expect(first?.id).toBe('America/Chicago');
  expect(second?.id).not.toBe('America/Chicago');
  expect(second?.countryCode).toBe('US');
});

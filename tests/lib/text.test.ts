import { formatCount, getInitials, joinDetails } from '@/lib/text';

it.each([
  [0, '0 tools'],
  [1, '1 tool'],
  [1200, '1,200 tools'],
])('formatCount gives %d as "%s"', (count, expected) => {
  expect(formatCount(count, 'tool')).toBe(expected);
});

it.each([
  ['Dana Reyes', 'DR'],
  ['luis', 'L'],
  ['Luis "Lucho" 🙂', 'LL'],
  ['Ana María de la Cruz', 'AC'],
  ['𠮷田 花子', '𠮷花'],
])('getInitials gives "%s" as "%s"', (name, expected) => {
  expect(getInitials(name)).toBe(expected);
});

it('leaves empty parts out of a subtitle', () => {
  expect(joinDetails('D-01', null, false, '', 'Shelf A1')).toBe('D-01 · Shelf A1');
});

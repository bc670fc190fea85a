import { ABSENCE_TIMEOUT_MS, getCodePosition, ScanFilter } from '@/lib/scan-filter';

let filter: ScanFilter;

beforeEach(() => {
  filter = new ScanFilter();
});

it('reports a code once for as long as it stays in view', () => {
  const kinds = [0, 1500, 3000].map((time) => filter.classifyDetection('A', 'inside', time));

  expect(kinds).toEqual(['new', 'repeat', 'repeat']);
});

it('reports a code again after it has left the view', () => {
  filter.classifyDetection('A', 'inside', 0);

  expect(filter.classifyDetection('A', 'inside', ABSENCE_TIMEOUT_MS)).toBe('new');
});

it('does not count the time while the camera is off or focusing as absence', () => {
  filter.classifyDetection('A', 'inside', 0);
  filter.suspendTimeouts(100);
  filter.resumeTimeouts(60_000);

  expect(filter.classifyDetection('A', 'inside', 63_000)).toBe('repeat');
});

it('does not extend the timeout of a code that left the view before the camera restarted', () => {
  filter.classifyDetection('A', 'inside', 0);
  filter.suspendTimeouts(10_000);
  filter.resumeTimeouts(20_000);

  expect(filter.classifyDetection('A', 'inside', 20_100)).toBe('new');
});

it('prefers the code in the frame to one that was detected first outside it', () => {
  filter.classifyDetection('A', 'outside', 0);

  expect(filter.classifyDetection('B', 'inside', 900)).toBe('new');
  expect(filter.classifyDetection('A', 'outside', 1600)).toBe('ignored');
});

it('accepts a code outside the frame after a second without a better one', () => {
  const kinds = [0, 500, 1000].map((time) => filter.classifyDetection('A', 'outside', time));

  expect(kinds).toEqual(['ignored', 'ignored', 'new']);
});

it('ignores a neighbouring code until the scanned one has left the frame', () => {
  filter.classifyDetection('A', 'inside', 0);
  filter.classifyDetection('A', 'inside', 500);

  const kinds = [900, 1200].map((time) => filter.classifyDetection('B', 'inside', time));

  expect(kinds).toEqual(['ignored', 'new']);
});

it.each([
  ['inside', { x: 80, y: 80, width: 50, height: 50 }],
  ['outside', { x: 60, y: 150, width: 50, height: 50 }],
  ['outside', { x: 150, y: 280, width: 50, height: 50 }],
  ['unknown', null],
])('classifies the position of a code by its centre: %s for %j', (expected, bounds) => {
  expect(getCodePosition(bounds, { x: 100, y: 100, width: 200, height: 200 })).toBe(expected);
});

import { AppState } from 'react-native';

import { foregroundMonitor } from '@/device/foreground-monitor';

it('reports the background and the foreground, and skips the inactive state', () => {
  const listener = jest.fn();
  foregroundMonitor.subscribe(listener);
  const [, emitState] = jest.mocked(AppState.addEventListener).mock.lastCall!;

  emitState('inactive');
  emitState('background');
  emitState('active');

  expect(listener.mock.calls).toEqual([[false], [true]]);
});

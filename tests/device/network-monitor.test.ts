import { createNetworkMonitor } from '@/device/network-monitor';

const netInfo = jest.requireMock('@react-native-community/netinfo');

it('turns the reachability probe off', () => {
  createNetworkMonitor();

  const [configuration] = netInfo.configure.mock.lastCall;
  expect(configuration.reachabilityShouldRun()).toBe(false);
});

it.each([
  ['a link without internet access', { isConnected: true, isInternetReachable: false }, true],
  ['an unknown link', { isConnected: null }, true],
  ['no link', { isConnected: false }, false],
])('reports %s', (_name, state, expected) => {
  const listener = jest.fn();
  createNetworkMonitor().subscribe(listener);
  const [emitState] = netInfo.addEventListener.mock.lastCall;

  emitState(state);

  expect(listener).toHaveBeenCalledWith(expected);
});

import 'react-native-gesture-handler/jestSetup';

import { setUpTests } from 'react-native-reanimated';

// A Monday morning in local time, far from midnight and from a daylight saving change.
const START_TIME = new Date('2027-07-12T09:00');

setUpTests();
beforeEach(() => jest.useFakeTimers({ now: START_TIME }));

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// Replaces native modules with the mocks that their packages publish, and expo-crypto with Node's.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => {
  const crypto = require('node:crypto');
  return {
    ...jest.requireActual('expo-crypto'),
    randomUUID: () => crypto.randomUUID(),
    getRandomValues: (array: Uint8Array) => crypto.getRandomValues(array),
    digestStringAsync: async (algorithm: string, data: string, { encoding = 'hex' } = {}) =>
      crypto.createHash(algorithm).update(data).digest(encoding),
  };
});
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));

require('react-native-reanimated').setUpTests();

// The app loads this font before its first screen. Otherwise the first icon updates after its test.
beforeAll(() => require('@expo/vector-icons/Ionicons').default.loadFont());

// FlashList's setup supplies layout measurements. It also replaces FlashList with an export that
// version 2.0 does not have, so that part is undone.
require('@shopify/flash-list/jestSetup');
jest.dontMock('@shopify/flash-list');

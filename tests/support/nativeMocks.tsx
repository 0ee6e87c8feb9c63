jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-maps', () => require('./mapsMock'));
jest.mock('expo-crypto', () => require('node:crypto'));
jest.mock('expo-secure-store', () => require('./secureStoreMock'));
jest.mock('expo-location', () => require('./locationMock'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(64),
  };
});

// The library's own clean-up first waits a turn, in which timers would update the screens.
afterEach(() => require('@testing-library/react-native/pure').cleanupAsync());

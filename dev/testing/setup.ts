import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

/* eslint-disable @typescript-eslint/no-require-imports -- jest.mock factories cannot use imports. */
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// A throttled write would store one test's query cache during the next test.
jest.mock('@tanstack/query-async-storage-persister', () => {
  const { createAsyncStoragePersister } = jest.requireActual('@tanstack/query-async-storage-persister');
  return {
    createAsyncStoragePersister: (options: object) =>
      createAsyncStoragePersister({ ...options, throttleTime: 0 }),
  };
});
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageTag: 'en-GB', languageCode: 'en', regionCode: 'GB' }]),
  // Not the organization's zone, so that a test fails if the phone's zone leaks into a result.
  getCalendars: jest.fn(() => [{ uses24hourClock: true, timeZone: 'America/Toronto' }]),
}));
jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(async () => ({ isConnected: true })),
  addNetworkStateListener: jest.fn(() => ({ remove() {} })),
}));

// An upper bound for slow machines; a passing test never waits for it.
configure({ asyncUtilTimeout: 15_000 });

beforeEach(() => AsyncStorage.clear());

// Messages that libraries print only because Jest has no native views or animation frames.
const libraryNoise = /InteractionManager has been deprecated|scrollable node handle|not wrapped in act/;
for (const level of ['warn', 'error'] as const) {
  const print = console[level];
  console[level] = (message, ...details) => {
    if (!libraryNoise.test(String(message))) print(message, ...details);
  };
}

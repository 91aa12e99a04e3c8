import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';

import { installFakeAppState } from './fakeAppState';
import { installFakeSocket } from './fakeSocket';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));

// With fake timers, waits cost no real time and no timer outlives its test.
configure({ asyncUtilTimeout: 20000 });

beforeEach(async () => {
  jest.useFakeTimers();
  installFakeAppState();
  installFakeSocket();
  await AsyncStorage.clear();
});

afterEach(() => {
  jest.clearAllTimers();
});

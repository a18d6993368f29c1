import '@/locales';

import { configure } from '@testing-library/react-native';
import type { PropsWithChildren } from 'react';
import { Dimensions } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
// The SDK is 500 modules and starts a timer that outlives the test file. Without its boundary, a crash fails the test.
jest.mock('@sentry/react-native', () => ({
  ErrorBoundary: ({ children }: PropsWithChildren) => children,
}));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

// React reads the clock for each component that it renders, and the preset's `jest.fn` would record every call.
performance.now = Date.now;

// The preset's text size is 200%, at which screens rearrange and shorten their content.
Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 1 } });

// Screens wait for a real server, which is slow on a busy machine.
configure({ asyncUtilTimeout: 20_000 });

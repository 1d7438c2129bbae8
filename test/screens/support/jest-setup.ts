import 'react-native-gesture-handler/jestSetup';

import { jest } from '@jest/globals';

// moti imports React Native's deprecated SafeAreaView, which logs this warning in every test file.
const logWarning = console.warn;
console.warn = (...args) => {
  if (!String(args[0]).startsWith('SafeAreaView has been deprecated')) logWarning(...args);
};

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// jest-expo replaces native modules with functions that return undefined.
jest.mock('expo-crypto', () => ({ randomUUID: () => globalThis.crypto.randomUUID() }));

import { NativeModules } from 'react-native';
import { opSqliteConstants, opSqliteProxy } from './opSqliteProxy';

globalThis.__OPSQLiteProxy = opSqliteProxy;
NativeModules.OPSQLite = opSqliteConstants;

jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets'),
  getUIRuntimeHolder: () => ({}),
}));

// The preset's mock returns zeros, which would make ids collide.
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => require('node:crypto').randomFillSync(bytes),
  CryptoDigestAlgorithm: { SHA256: 'sha256' },
  digestStringAsync: async (algorithm, text) => require('node:crypto').hash(algorithm, text),
}));

jest.mock('expo-network', () => ({ addNetworkStateListener: () => ({ remove() {} }) }));

jest.mock('expo-secure-store', () => {
  const keychain = new Map();
  return {
    getItemAsync: async (key) => keychain.get(key) ?? null,
    setItemAsync: async (key, value) => void keychain.set(key, value),
    deleteItemAsync: async (key) => void keychain.delete(key),
  };
});

jest.mock('expo-image-picker', () => require('./camera').imagePicker);
jest.mock('expo-image-manipulator', () => require('./camera').imageManipulator);
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

// Android's date and time dialogs.
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker', () => ({}));
jest.mock('@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker', () => ({}));
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);

// What every screen needs from a phone. A test of the camera or the like mocks that module itself.
import 'react-native-gesture-handler/jestSetup';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

jest.mock('expo-secure-store', () => {
  const keychain = require('../memoryStorage').memoryStorage({ valueBytes: 2048 });
  return {
    keychain,
    getItemAsync: keychain.getItem,
    setItemAsync: keychain.setItem,
    deleteItemAsync: keychain.removeItem,
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));

jest.mock('@/utils/settings', () => ({ settings: require('../../stack/address').stackAddress(), missingSettings: [] }));

import { filesIn } from './dev/shell.js';

const nativeMocks = filesIn(['dev/testing/mocks']).map((file) => `<rootDir>/${file}`);
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.local/', '<rootDir>/dist/'];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{js,jsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/__tests__/server/'],
  modulePathIgnorePatterns,
  moduleNameMapper: { '\\.css$': '<rootDir>/dev/testing/noStyles.js', ...moduleNameMapper },
  setupFilesAfterEnv: ['<rootDir>/dev/testing/seededProperties.js', ...nativeMocks],
  transformIgnorePatterns: [
    'node_modules/(?!(jest-)?(react-native|@react-native|expo|@expo|@react-navigation|nativewind|@shopify/flash-list|gifted-charts))',
    'node_modules/react-native-(reanimated|worklets)/plugin/',
    'node_modules/@react-native/babel-preset/',
  ],
});

export default {
  testTimeout: 120_000,
  projects: [
    phone('ios'),
    phone('android'),
    {
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/server/**/*.test.js'],
      modulePathIgnorePatterns,
      moduleNameMapper,
      setupFilesAfterEnv: ['<rootDir>/dev/testing/seededProperties.js', '<rootDir>/dev/testing/closeDatabase.js'],
    },
  ],
};

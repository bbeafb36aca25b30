import { filesIn } from './dev/shell.js';

const nativeMocks = filesIn(['dev/testing/mocks']).map((file) => `<rootDir>/${file}`);
const everyTest = ['<rootDir>/dev/testing/seededProperties.js', '<rootDir>/dev/testing/freshConnections.js'];
const moduleNameMapper = { '^@/(.*)$': '<rootDir>/$1' };
const modulePathIgnorePatterns = ['<rootDir>/.local/', '<rootDir>/dist/'];

const phone = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.test.{js,jsx}'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/__tests__/server/'],
  modulePathIgnorePatterns,
  moduleNameMapper: { '\\.css$': '<rootDir>/dev/testing/noStyles.js', ...moduleNameMapper },
  setupFilesAfterEnv: [...everyTest, '<rootDir>/dev/testing/quietBetweenTests.js', ...nativeMocks],
  transformIgnorePatterns: [
    'node_modules/(?!(jest-)?(react-native|@react-native|expo|@expo|@react-navigation|nativewind))',
    'node_modules/react-native-(reanimated|worklets)/plugin/',
    'node_modules/@react-native/babel-preset/',
  ],
});

export default {
  // The first screen test of a run also compiles the whole app.
  testTimeout: 300_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    phone('ios'),
    phone('android'),
    {
      displayName: 'server',
      testEnvironment: 'node',
      testMatch: ['<rootDir>/__tests__/server/**/*.test.js'],
      modulePathIgnorePatterns,
      moduleNameMapper,
      setupFilesAfterEnv: [...everyTest, '<rootDir>/dev/testing/closeDatabase.js'],
    },
  ],
};

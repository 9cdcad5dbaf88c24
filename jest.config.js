const expoPreset = require('jest-expo/jest-preset');

const EAST_ZONE = 'Pacific/Auckland';
const WEST_ZONE = 'America/Los_Angeles';

function createNodeProject(name, directories, timeZone) {
  return {
    displayName: name,
    roots: directories.map((directory) => `<rootDir>/test/${directory}`),
    testEnvironment: './test/support/nodeEnvironment.js',
    testEnvironmentOptions: { timeZone },
  };
}

function createPhoneProject(platform, timeZone) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/phone/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/bench', '<rootDir>/dist'],
    testEnvironment: './test/support/phoneEnvironment.js',
    testEnvironmentOptions: { timeZone },
    // uuid resolves to ES modules for React Native, so Babel must transform it too.
    transformIgnorePatterns: expoPreset.transformIgnorePatterns.map((pattern) =>
      pattern.replace('|expo|', '|expo|uuid|'),
    ),
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['./test/support/phoneSetup.ts'],
  };
}

module.exports = {
  testTimeout: 120_000,
  projects: [
    createNodeProject('east', ['domain', 'device'], EAST_ZONE),
    createNodeProject('west', ['domain', 'device'], WEST_ZONE),
    createNodeProject('server', ['server', 'sync'], WEST_ZONE),
    createPhoneProject('ios', EAST_ZONE),
    createPhoneProject('android', WEST_ZONE),
  ],
};

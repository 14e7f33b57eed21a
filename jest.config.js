const { transformIgnorePatterns } = require('jest-expo/jest-preset');

// These packages ship only ES modules, so Babel must transform them for Jest.
const ES_MODULE_PACKAGES = ['@noble/hashes', 'd3-[a-z]+', 'internmap'];

function createProject(platform, testMatch) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    resolver: 'react-native-worklets/jest/resolver',
    roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/dev'],
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    testMatch,
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: transformIgnorePatterns.map((pattern) =>
      pattern.replace('(?!(', `(?!(${ES_MODULE_PACKAGES.join('|')}|`),
    ),
  };
}

module.exports = {
  maxWorkers: '100%',
  // With a cold cache, the first test that renders the app also compiles it.
  testTimeout: 300_000,
  projects: [
    createProject('ios', ['**/*.test.{ts,tsx}']),
    // Platform-independent tests run once, in the iOS project.
    createProject('android', [
      '<rootDir>/test/{acceptance,native}/**/*.test.{ts,tsx}',
      '<rootDir>/src/platform/**/*.test.{ts,tsx}',
    ]),
  ],
};

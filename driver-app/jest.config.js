const androidPreset = require('jest-expo/android/jest-preset');
const iosPreset = require('jest-expo/ios/jest-preset');

const SCRIPT_PATTERN = '\\.[jt]sx?$';

// Name prefixes of the packages that publish ES modules, JSX or Flow.
const UNTRANSPILED_PACKAGES = [
  '@?expo',
  '@?react-native',
  '@react-navigation',
  'eventsource-parser',
  'lucide-react-native',
  'ofx-js',
  'standard-navigation',
];

function createProject(displayName, { passWithNoTests, watchPlugins, ...preset }, overrides) {
  return {
    ...preset,
    displayName,
    setupFiles: ['<rootDir>/test-support/saveNodeGlobals.js', ...preset.setupFiles],
    transform: { ...preset.transform, '\\.mjs$': preset.transform[SCRIPT_PATTERN] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNTRANSPILED_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
    ],
    ...overrides,
  };
}

const screenTests = {
  testMatch: ['<rootDir>/src/**/__tests__/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test-support/setup.js'],
};
const acceptanceTests = {
  testEnvironment: '<rootDir>/test-support/AcceptanceEnvironment.js',
  testMatch: ['<rootDir>/__tests__/acceptance/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/test-support/setupAcceptance.js'],
};

module.exports = {
  // A file's first test also pays for transforming the React Native modules that load lazily.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1GB',
  projects: [
    createProject('ios', iosPreset, screenTests),
    createProject('android', androidPreset, screenTests),
    createProject('acceptance-ios', iosPreset, acceptanceTests),
    createProject('acceptance-android', androidPreset, acceptanceTests),
  ],
};

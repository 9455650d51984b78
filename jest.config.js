const reactNativePreset = require('@react-native/jest-preset');

const ENVIRONMENT_SETUP_PATH = '<rootDir>/test/support/setUpEnvironment.js';

const PRECOMPILED_PACKAGES = [
  '@react-navigation',
  '@reduxjs',
  'immer',
  'lucide-react-native',
  'react-native-gesture-handler/lib',
  'react-native-reanimated/lib',
  'react-native-screens/lib',
  'react-native-svg/lib',
  'react-native-worklets/lib',
  'react-redux',
  'uuid',
];

function createNodeProject(name) {
  return {
    displayName: name,
    testEnvironment: 'node',
    setupFiles: [ENVIRONMENT_SETUP_PATH],
    testMatch: [`<rootDir>/test/${name}/**/*.test.ts`],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    transform: { '\\.[jt]sx?$': '@swc/jest' },
    transformIgnorePatterns: ['node_modules/(?!uuid)'],
  };
}

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { ...reactNativePreset.haste, defaultPlatform: platform },
    testMatch: ['<rootDir>/test/{screens,adapters}/**/*.test.{ts,tsx}'],
    modulePathIgnorePatterns: ['<rootDir>/build/'],
    resolver: '<rootDir>/test/support/resolver.js',
    // The entry that Metro uses.
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      ENVIRONMENT_SETUP_PATH,
      '<rootDir>/test/support/setUpNetwork.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/support/setUpPhone.js'],
    transform: {
      // These hold no Flow types, and compile many times faster without Babel.
      [`node_modules/(${PRECOMPILED_PACKAGES.join('|')})/.*\\.m?js$`]:
        '@swc/jest',
      ...reactNativePreset.transform,
    },
    transformIgnorePatterns: [
      'node_modules/(?!(react-native|@react-native|@react-navigation|@gorhom|@notifee|lucide-react-native|(.*/)?uuid|immer|react-redux|@reduxjs))',
    ],
  };
}

module.exports = {
  testTimeout: 120_000,
  // One per entry of WORKER_ENVIRONMENTS.
  maxWorkers: 2,
  testSequencer: '<rootDir>/test/support/sequencer.js',
  projects: [
    ...['unit', 'functions', 'rules'].map(createNodeProject),
    {
      ...createNodeProject('acceptance'),

      globalSetup: '<rootDir>/test/support/browser/buildPreview.js',
      testEnvironment: '<rootDir>/test/support/browser/environment.js',
      globals: { DEVICE_SCALE_FACTOR: 1 },
    },
    ...['ios', 'android'].map(createPhoneProject),
  ],
};

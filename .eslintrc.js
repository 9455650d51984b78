const DEVELOPMENT_CODE = {
  group: ['**/dev/**', '**/test/**', '**/bench/**', 'react-native-web'],
  message: 'Shipped code must not import development code.',
};
const FIREBASE = {
  group: ['firebase', 'firebase/*'],
  message: 'Only src/services imports firebase.',
};
const SERVER_CODE = {
  group: [
    'firebase-admin',
    'firebase-functions',
    'zod',
    '@date-fns/tz',
    '**/functions/src/**',
  ],
  message: 'Server code must stay out of the app bundle.',
};
const NATIVE_LIBRARIES = {
  group: [
    '@notifee/react-native',
    '@react-native-community/datetimepicker',
    '@react-native-community/netinfo',
    'react-native-image-picker',
    'react-native-maps',
    'react-native-nitro-sound',
    'react-native-vision-camera',
    '**/platform/native/**',
  ],
  message: 'Use the PlatformAdapters that the entry point provides.',
};
const BARRELS = ['lucide-react-native', 'date-fns'].map(name => ({
  name,
  message: 'Import the single module: Metro does not tree-shake.',
}));

// The lib of tsconfig.json rejects the other APIs that Hermes lacks, such as toSorted.
const UNSUPPORTED_INTL_PROPERTIES = [
  ...[
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
    'supportedValuesOf',
  ].map(property => ({
    object: 'Intl',
    property,
    message: 'Hermes does not implement it.',
  })),
  {
    property: 'formatToParts',
    message: 'On iOS, Hermes aborts or mislabels the parts.',
  },
];

function restrictLayers(...directories) {
  return {
    group: directories.map(directory => `**/${directory}/**`),
    message: 'Imports run one way: screens, hooks, store, services, domain.',
  };
}

function restrictImports(files, patterns) {
  return {
    files,
    rules: {
      'no-restricted-imports': [
        'error',
        { paths: BARRELS, patterns: [DEVELOPMENT_CODE, ...patterns] },
      ],
    },
  };
}

const APP_RESTRICTIONS = [SERVER_CODE, FIREBASE, NATIVE_LIBRARIES];

module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['build/', 'android/', 'ios/', '!.*.js'],
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      excludedFiles: ['test/**'],
      rules: {
        '@typescript-eslint/explicit-function-return-type': [
          'error',
          { allowExpressions: true },
        ],
        '@typescript-eslint/no-explicit-any': 'error',
      },
    },
    {
      files: ['src/**', 'domain/**', 'functions/**'],
      rules: { 'no-console': 'error' },
    },
    {
      files: ['src/**', 'domain/**'],
      rules: {
        'no-restricted-properties': ['error', ...UNSUPPORTED_INTL_PROPERTIES],
      },
    },
    {
      files: ['test/**'],
      env: { jest: true },
      rules: {
        'jest/expect-expect': [
          'error',
          { assertFunctionNames: ['expect*', 'assert*', 'fc.assert'] },
        ],
      },
    },
    // The last matching override replaces the earlier ones.
    restrictImports(['index.js'], []),
    restrictImports(['src/**'], APP_RESTRICTIONS),
    restrictImports(
      ['src/screens/**'],
      [...APP_RESTRICTIONS, restrictLayers('services', 'store')],
    ),
    restrictImports(
      ['src/components/**'],
      [...APP_RESTRICTIONS, restrictLayers('screens', 'services', 'store')],
    ),
    restrictImports(
      ['src/hooks/**'],
      [...APP_RESTRICTIONS, restrictLayers('screens')],
    ),
    restrictImports(
      ['src/store/**'],
      [...APP_RESTRICTIONS, restrictLayers('screens', 'components', 'hooks')],
    ),
    restrictImports(
      ['src/services/**'],
      [
        SERVER_CODE,
        NATIVE_LIBRARIES,
        restrictLayers('screens', 'components', 'hooks', 'store'),
      ],
    ),
    restrictImports(
      ['src/platform/native/**'],
      [SERVER_CODE, FIREBASE, restrictLayers('screens', 'store')],
    ),
    restrictImports(
      ['domain/**'],
      [
        ...APP_RESTRICTIONS,
        {
          group: ['react', 'react-native*', '**/src/**'],
          message: 'domain is pure TypeScript.',
        },
      ],
    ),
    restrictImports(
      ['functions/**'],
      [
        FIREBASE,
        {
          group: ['react', 'react-native*', '**/src/**'],
          message: 'Functions share code with the app through @pipit/domain.',
        },
      ],
    ),
  ],
};

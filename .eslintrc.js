/** The directories of `src/`. Each may import only those after it. */
const LAYERS = [
  'navigation',
  'screens',
  'components',
  'hooks',
  'store',
  'sync',
  'api',
  'domain',
  'services',
  'i18n',
  'theme',
];

const DEVICE_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@react-native-community/datetimepicker',
  '@react-native-community/geolocation',
  '@react-native-community/netinfo',
  '@sentry/react-native',
  'react-native-encrypted-storage',
  'react-native-gesture-handler',
  'react-native-get-random-values',
  'react-native-image-picker',
  'react-native-maps',
  'react-native-permissions',
  'react-native-share',
].map(name => ({ name, message: 'Use AppServices.' }));

const DEVICE_APIS = {
  name: 'react-native',
  importNames: ['Alert', 'AppState', 'Linking', 'PermissionsAndroid', 'Share'],
  message: 'Use AppServices.',
};

const ICON_ROOT = {
  name: 'lucide-react-native',
  message:
    'Import lucide-react-native/icons/<name>: the root import bundles every icon.',
};

/** luxon reads these with `formatToParts`, which Hermes gets wrong on iOS. */
const DATE_PART_NAMES = [
  'monthLong',
  'monthShort',
  'offsetNameLong',
  'offsetNameShort',
  'weekdayLong',
  'weekdayShort',
].map(property => ({ property, message: 'Use useDateFormat.' }));

const HERMES_MESSAGE = 'Hermes does not implement this.';

module.exports = {
  root: true,
  extends: ['@react-native', 'plugin:import/typescript'],
  plugins: ['import'],
  ignorePatterns: [
    'android/',
    'ios/',
    'server/',
    'test-results/',
    '*.generated.ts',
  ],
  settings: { 'import/ignore': ['node_modules', '\\.generated\\.ts$'] },
  rules: {
    'import/no-cycle': ['error', { ignoreExternal: true }],
    'import/no-duplicates': 'error',
    'import/order': [
      'error',
      { alphabetize: { order: 'asc', caseInsensitive: true } },
    ],
  },
  overrides: [
    {
      files: ['*.ts', '*.tsx'],
      rules: {
        '@typescript-eslint/no-explicit-any': 'error',
        '@typescript-eslint/consistent-type-imports': 'error',
      },
    },
    {
      files: ['App.tsx', 'src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.*'],
      rules: {
        'import/no-restricted-paths': [
          'error',
          {
            zones: [
              { target: ['./src', './App.tsx'], from: ['./dev', './e2e'] },
              ...LAYERS.slice(1).map((layer, index) => ({
                target: `./src/${layer}`,
                from: LAYERS.slice(0, index + 1).map(
                  upperLayer => `./src/${upperLayer}`,
                ),
              })),
            ],
          },
        ],
        'no-restricted-imports': [
          'error',
          ...DEVICE_LIBRARIES,
          DEVICE_APIS,
          ICON_ROOT,
        ],
        'no-restricted-globals': [
          'error',
          { name: 'structuredClone', message: HERMES_MESSAGE },
        ],
        'no-restricted-properties': [
          'error',
          ...DATE_PART_NAMES,
          { property: 'formatRange', message: HERMES_MESSAGE },
          { property: 'toSorted', message: HERMES_MESSAGE },
          { property: 'toRelative', message: HERMES_MESSAGE },
          { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
          { object: 'Intl', property: 'ListFormat', message: HERMES_MESSAGE },
          {
            object: 'Intl',
            property: 'RelativeTimeFormat',
            message: HERMES_MESSAGE,
          },
        ],
        'react-native/no-color-literals': 'error',
        'react-native/no-unused-styles': 'error',
      },
    },
    {
      files: ['src/services/native/**/*.{ts,tsx}'],
      rules: { 'no-restricted-imports': ['error', ICON_ROOT] },
    },
  ],
};

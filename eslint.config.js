const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

/** A directory may import only from the rows below its own. */
const LAYERS = [
  ['navigation'],
  ['screens'],
  ['components'],
  ['hooks'],
  ['storage', 'locales'],
  ['utils'],
  ['constants'],
];
const PURE_DIRECTORIES = ['storage', 'locales', 'utils', 'constants'];
const TOOLING_DIRECTORIES = ['dev', '__tests__', 'e2e', 'bench', 'scripts'];

const DEVICE_LIBRARIES = [
  '@react-native-async-storage/*',
  'expo-constants',
  'expo-file-system',
  'expo-haptics',
  'expo-image-picker',
  'expo-location',
  'expo-modules-core',
  'expo-notifications',
  'expo-sensors',
];

const layerZones = LAYERS.flatMap((directories, index) =>
  directories.map((target) => ({
    target,
    from: [...LAYERS.slice(0, index + 1).flat(), 'device', ...TOOLING_DIRECTORIES].filter(
      (directory) => directory !== target,
    ),
  })),
);

const createGlobs = (directories) => directories.map((directory) => `${directory}/**`);

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'test-results/'] },
  expoConfig,
  {
    rules: {
      'no-shadow': 'error',
      'prefer-const': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: 'device', from: [...LAYERS.slice(0, -2).flat(), ...TOOLING_DIRECTORIES] },
            { target: ['App.js', 'fonts.js'], from: ['device', ...TOOLING_DIRECTORIES] },
            { target: 'index.js', from: TOOLING_DIRECTORIES },
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes does not implement toSorted.' },
        { property: 'groupBy', message: 'Hermes does not implement groupBy.' },
      ],
    },
  },
  {
    files: ['App.js', 'fonts.js', ...createGlobs(LAYERS.flat())],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [{ group: DEVICE_LIBRARIES, message: 'Use an adapter through useDevice().' }],
          paths: [
            {
              name: 'react-native',
              importNames: ['Alert', 'AppState', 'I18nManager', 'Linking', 'Share'],
            },
          ],
        },
      ],
    },
  },
  {
    files: createGlobs(PURE_DIRECTORIES),
    rules: {
      'no-restricted-imports': [
        'error',
        { patterns: ['react', 'react-*', '@react-*/*', 'expo', 'expo-*', '@expo/*'] },
      ],
    },
  },
  {
    files: ['*.config.js', ...createGlobs(['plugins', ...TOOLING_DIRECTORIES])],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  { files: ['__tests__/**'], languageOptions: { globals: globals.jest } },
]);

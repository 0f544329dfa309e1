const expoConfig = require('eslint-config-expo/flat');
const jestPlugin = require('eslint-plugin-jest');
const { defineConfig, globalIgnores } = require('eslint/config');
const globals = require('globals');

/** Each directory of src/ may import only from itself and the directories after it. */
const LAYERS = [
  'screens',
  'components',
  'hooks',
  'contexts',
  'repositories',
  'domain',
  'constants',
];

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: LAYERS.slice(0, index + 1).map((upperLayer) => `src/${upperLayer}`),
}));

const DOM_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage'];

module.exports = defineConfig([
  globalIgnores(['android', 'dist', 'dev/dist', '**/.expo', 'coverage']),
  expoConfig,
  { rules: { 'import/named': 'error' } },
  {
    files: ['src/**', 'index.js'],
    rules: {
      'no-restricted-globals': ['error', ...DOM_GLOBALS, '__DEV__'],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layerZones,
            { target: ['src', 'index.js'], from: ['dev', 'test'] },
            { target: LAYERS.map((layer) => `src/${layer}`), from: 'src/services' },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(expo-(?!video$)|@react-native-async-storage/)',
              message: 'Only src/services may import a phone-only module.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'dev/metro.config.js', 'e2e/**', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ...jestPlugin.configs['flat/recommended'] },
]);

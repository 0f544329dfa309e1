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

const getPaths = (layers) => layers.map((layer) => `src/${layer}`);

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: `src/${layer}`,
  from: getPaths(LAYERS.slice(0, index + 1)),
}));

const SHARED_GLOBALS = [
  'AbortController',
  'clearInterval',
  'clearTimeout',
  'performance',
  'setInterval',
  'setTimeout',
];
const DOM_GLOBALS = Object.keys(globals.browser).filter((name) => !SHARED_GLOBALS.includes(name));

const PHONE_ONLY_IMPORTS = {
  // expo-video and the event hooks of expo also run in a browser, so the Player uses them directly.
  patterns: [
    {
      regex: '^(expo-(?!video$)|@react-native-async-storage/)',
      message: 'Only src/services may import a phone-only module.',
    },
  ],
  paths: [{ name: 'expo', allowImportNames: ['useEvent', 'useEventListener'] }],
};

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
            { target: ['src', 'index.js'], from: ['dev', 'e2e', 'scripts', 'test'] },
            {
              target: getPaths(LAYERS),
              from: ['src/services', 'src/App.js', 'src/RootNavigator.js'],
            },
            { target: 'src/*.js', from: 'src/services' },
            { target: 'src/services', from: getPaths(LAYERS.slice(0, -1)) },
          ],
        },
      ],
    },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**'],
    rules: {
      'no-restricted-imports': ['error', PHONE_ONLY_IMPORTS],
      'no-restricted-syntax': [
        'error',
        'ImportExpression',
        'CallExpression[callee.name="require"]',
      ],
    },
  },
  {
    files: ['src/domain/**', 'src/repositories/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['react*', '@react*', 'expo*'] }] },
  },
  {
    files: ['*.config.js', 'dev/metro.config.js', 'e2e/**', 'plugins/**', 'scripts/**', 'test/**'],
    languageOptions: { globals: globals.node },
  },
  { files: ['test/**'], ...jestPlugin.configs['flat/recommended'] },
]);

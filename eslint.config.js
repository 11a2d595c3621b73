const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const typescriptEslint = require('typescript-eslint');

/** A layer imports only the layers after it. */
const LAYERS = ['navigation', 'screens', 'features', 'ui', 'i18n', 'database', 'media-server', 'adapters', 'utilities'];

/** A feature imports only the features after it, so features have no cycles. */
const FEATURES = [
  'car',
  'casting',
  'downloads',
  'playlists',
  'favorites',
  'reporting',
  'playback',
  'search',
  'library',
  'sync',
  'subscription',
  'servers',
  'connectivity',
  'settings',
];

function createOneWayZones(parentDirectory, names) {
  return names.slice(1).map((name, index) => ({
    target: `${parentDirectory}/${name}`,
    from: names.slice(0, index + 1).map((earlierName) => `${parentDirectory}/${earlierName}`),
  }));
}

const UNAVAILABLE_GLOBALS = ['window', 'document', 'localStorage', 'navigator', 'fetch', 'Temporal'];
const HERMES_MESSAGE = 'Hermes does not implement it.';

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'app/android/', 'app/ios/', 'dev/browser/public/', '**/expo-env.d.ts'] },
  expoConfig,
  {
    // TypeScript checks these, and the import plugin would parse every dependency to repeat that.
    rules: Object.fromEntries(
      [
        'namespace',
        'default',
        'named',
        'export',
        'no-named-as-default',
        'no-named-as-default-member',
        'no-unresolved',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  { files: ['**/*.js'], languageOptions: { globals: { jest: 'readonly', __dirname: 'readonly' } } },
  {
    files: ['**/*.ts', '**/*.tsx'],
    languageOptions: { parserOptions: { project: './tsconfig.json', tsconfigRootDir: __dirname } },
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.recommendedTypeChecked.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      '@typescript-eslint/switch-exhaustiveness-check': ['error', { considerDefaultExhaustiveForUnions: true }],
      curly: 'error',
    },
  },
  {
    files: ['app/**/*.test.*'],
    rules: { 'import/no-restricted-paths': ['error', { zones: [{ target: './app', from: './dev' }] }] },
  },
  {
    files: ['app/index.ts', 'app/src/**', 'app/modules/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: './app', from: ['./dev', './tests', './bench', './backend'] },
            ...createOneWayZones('./app/src', LAYERS),
            ...createOneWayZones('./app/src/features', FEATURES),
          ],
        },
      ],
      'no-restricted-globals': ['error', ...UNAVAILABLE_GLOBALS],
      '@typescript-eslint/no-restricted-imports': [
        'error',
        { name: 'lucide-react-native', allowTypeImports: true, message: 'Import lucide-react-native/icons/<name>.' },
        { name: 'kysely/migration', message: 'Hermes cannot compile its dynamic import().' },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...['modifyEnd', 'forUpdate'].map((property) => ({ property, message: 'Kysely implements it with toSorted.' })),
        { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
        { object: 'RegExp', property: 'escape', message: HERMES_MESSAGE },
        { object: 'Symbol', property: 'dispose', message: HERMES_MESSAGE },
        ...['ListFormat', 'RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'DurationFormat', 'Locale'].map(
          (property) => ({ object: 'Intl', property, message: HERMES_MESSAGE }),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'CallExpression > SpreadElement',
          message: 'Spreading a large array into a call overflows the Hermes stack.',
        },
      ],
    },
  },
  {
    files: ['app/src/{features,database,media-server,utilities}/**'],
    ignores: ['**/*.test.*'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...UNAVAILABLE_GLOBALS,
        ...['setTimeout', 'setInterval'].map((name) => ({ name, message: 'It stops in the background. Use Clock.' })),
      ],
      'no-restricted-imports': ['error', 'react', 'react-native'],
    },
  },
]);

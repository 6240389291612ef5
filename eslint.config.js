const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Each directory of src/ and the directories that it may import. */
const LAYER_DEPENDENCIES = {
  domain: [],
  theme: ['domain'],
  i18n: ['domain'],
  storage: ['domain'],
  store: ['domain', 'storage'],
  components: ['domain', 'theme', 'i18n'],
  widgets: ['domain', 'theme', 'i18n', 'device/interfaces'],
  device: ['domain', 'theme', 'i18n', 'storage', 'widgets'],
  features: ['domain', 'theme', 'i18n', 'store', 'components', 'device/interfaces'],
  app: ['features', 'device/takeLaunchUrl.ts'],
};

const LAYER_ZONES = Object.entries(LAYER_DEPENDENCIES).map(([layer, dependencies]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [layer, ...dependencies].map((directory) => `./${directory}`),
  message: `src/${layer} may import only: ${[layer, ...dependencies].join(', ')}.`,
}));

const TOOLING_ZONE = {
  target: ['./src', './index.ts'],
  from: ['./dev', './test', './e2e', './bench', './scripts'],
  message: 'Production code must not import development or test code.',
};

const BARREL_IMPORTS = ['lodash', 'date-fns', 'lucide-react-native'].map((name) => ({
  name,
  allowTypeImports: true,
  message: 'Import the single module: the barrel adds the whole library to the bytecode.',
}));

const HERMES_MESSAGE = 'Hermes does not implement this API on every platform.';

const UNSUPPORTED_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'crypto', property: 'randomUUID' },
  ...['RelativeTimeFormat', 'DisplayNames', 'Segmenter', 'ListFormat', 'Locale'].map(
    (property) => ({ object: 'Intl', property }),
  ),
].map((restriction) => ({ ...restriction, message: HERMES_MESSAGE }));

module.exports = defineConfig([
  globalIgnores(['dev/dist*/', '**/.expo/', 'ios/', 'android/', 'test-results/', 'coverage/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      eqeqeq: 'error',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: [...LAYER_ZONES, TOOLING_ZONE] }],
      'no-restricted-imports': ['error', { paths: BARREL_IMPORTS }],
      'no-restricted-globals': ['error', '__DEV__', 'window', 'document', 'localStorage', 'fetch'],
      'no-restricted-properties': [
        'error',
        ...UNSUPPORTED_PROPERTIES,
        { property: 'localeCompare', message: 'Hermes builds a Collator per call; cache one.' },
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Property[key.name=/^(signDisplay|notation)$/]', message: HERMES_MESSAGE },
        { selector: 'Literal[value="narrowSymbol"]', message: HERMES_MESSAGE },
        { selector: 'Literal[value="web"]', message: 'Browser code belongs in dev/.' },
        { selector: 'ExportAllDeclaration', message: 'Import each module directly.' },
      ],
    },
  },
  {
    files: ['src/domain/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          paths: BARREL_IMPORTS,
          patterns: [
            { regex: '^@?(react|expo)', message: 'src/domain is pure: no React and no I/O.' },
          ],
        },
      ],
    },
  },
]);

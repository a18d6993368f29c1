const { readdirSync } = require('node:fs');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');

// Each layer may import only from the layers after it.
const LAYERS = [['app'], ['components', 'hooks'], ['store'], ['api', 'device'], ['utils', 'constants', 'locales']];
const TEST_FILES = ['**/*.test.{ts,tsx}', 'e2e/**'];

const areas = readdirSync('app').filter((name) => name !== 'navigation');
const importZones = [
  ...LAYERS.slice(1).map((layer, index) => ({ target: layer, from: LAYERS.slice(0, index + 1).flat() })),
  ...areas.map((area) => ({ target: `app/${area}`, from: 'app', except: [`./${area}`] })),
  { target: [...LAYERS.flat(), 'App.tsx', 'index.ts'], from: ['dev', 'e2e'] },
];

module.exports = defineConfig([
  globalIgnores(['server/', 'api/generated/', '**/dist/', '**/.expo/']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
        },
      ],
    },
    settings: { 'import/internal-regex': '^@/', 'import/resolver': { typescript: true } },
  },
  { ignores: TEST_FILES, rules: { 'import/no-restricted-paths': ['error', { zones: importZones }] } },
  { files: ['**/*.mts'], languageOptions: { parser: require('@typescript-eslint/parser') } },
  // React Navigation's `getComponent` must load its screen synchronously.
  { files: ['app/**/routes.ts'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
]);

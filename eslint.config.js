const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const typescriptEslint = require('typescript-eslint');

// Node and browsers have these, so no test would notice that Hermes does not.
const MISSING_FROM_HERMES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Promise', property: 'withResolvers' },
  { object: 'Intl', allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat'] },
];

module.exports = defineConfig([
  globalIgnores([
    'server/',
    '**/dist/',
    '**/.expo/',
    'coverage/',
    'playwright-report/',
    'test-results/',
    'src/common/api/generated.ts',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.strict],
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // Immer reducers remove a record from a normalized table with `delete`.
      '@typescript-eslint/no-dynamic-delete': 'off',
      // TypeScript checks these, and the rules parse every imported package to repeat it.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
    rules: { 'max-lines': ['error', 300] },
  },
  {
    files: ['index.ts', 'src/**'],
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-default-export': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: __dirname,
          zones: [
            { target: 'src/common', from: ['src/features', 'src/store', 'src/ui'] },
            { target: 'src/features', from: ['src/store', 'src/ui'] },
            { target: 'src/store', from: 'src/ui' },
            { target: ['src', 'index.ts'], from: ['dev', 'server', 'e2e', '__tests__'] },
          ],
        },
      ],
      'no-restricted-globals': ['error', '__DEV__'],
      'no-restricted-properties': [
        'error',
        ...MISSING_FROM_HERMES.map(api => ({ ...api, message: 'Hermes does not implement it.' })),
      ],
      'no-restricted-imports': [
        'error',
        // Metro does not tree-shake: these package roots bundle every function or font weight.
        { name: 'date-fns', message: 'Import one function, for example date-fns/addDays.' },
        { name: 'date-fns/locale', message: 'Import one locale, for example date-fns/locale/ko.' },
        {
          name: '@expo-google-fonts/roboto',
          message: 'Import one weight, for example @expo-google-fonts/roboto/400Regular.',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Playwright's fixtures call a parameter named `use`, and declare no dependencies with `{}`.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
  prettierConfig,
]);

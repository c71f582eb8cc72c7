import eslint from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import { defineConfig } from 'eslint/config';
import tseslint from 'typescript-eslint';

export default defineConfig(
  { ignores: ['dist', 'data', '.dev-data'] },
  eslint.configs.recommended,
  tseslint.configs.strictTypeChecked,
  importPlugin.flatConfigs.typescript,
  {
    languageOptions: {
      parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname },
    },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-confusing-void-expression': ['error', { ignoreArrowShorthand: true }],
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            { target: './src', from: ['./dev', './test', './bench'] },
            {
              target: './src/modules',
              from: ['./src/admin', './src/bridge', './src/mqtt', './src/realtime'],
              message: 'Transports call modules; a module reaches a transport by an event.',
            },
            { target: './src/bridge', from: './src/db', message: 'The bridge has no database.' },
          ],
        },
      ],
    },
  },
  { files: ['test/**', '**/*.js'], extends: [tseslint.configs.disableTypeChecked] }
);

import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import typescriptEslint from 'typescript-eslint';

const APP_FILES = ['mobile/**', 'dev/preview/**', 'test/screens/**'];
const TYPESCRIPT_FILES = ['**/*.{ts,tsx}'];
const TEST_FILES = ['test/**', '**/*.test.ts'];

export default defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '.data/', '**/expo-env.d.ts']),
  {
    files: ['**/*.{ts,tsx,js,cjs}'],
    ignores: APP_FILES,
    extends: [typescriptEslint.configs.recommended],
  },
  {
    files: APP_FILES,
    extends: [expoConfig],
    // tsc checks imports. These rules would parse every dependency again.
    rules: {
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
      'import/default': 'off',
    },
  },
  {
    files: TYPESCRIPT_FILES,
    rules: {
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: TYPESCRIPT_FILES,
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['mobile/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator', 'Intl'],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^#[0-9a-fA-F]{6}/]',
          message: 'Use a token from contract/src/core/colors.json.',
        },
      ],
    },
  },
  {
    files: ['**/*.config.{js,cjs}'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);

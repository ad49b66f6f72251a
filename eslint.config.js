import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const TEST_FILES = ['test/**', '**/*.test.{ts,tsx}'];
const BROWSER_GLOBALS = ['window', 'document', 'navigator', 'location', 'localStorage', 'sessionStorage', 'crypto'];

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'server/src/core/database-types.ts']),
  {
    files: ['app/**'],
    extends: [expoConfig],
    // TypeScript checks imports, and these rules parse every dependency a second time.
    rules: {
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  { files: ['**/*.{js,cjs,ts,tsx}'], extends: [typescriptEslint.configs.strict], rules: { eqeqeq: 'error' } },
  {
    files: ['{domain,server,app,dev,bench}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.strictTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-confusing-void-expression': 'off',
      '@typescript-eslint/restrict-template-expressions': ['error', { allowNumber: true }],
    },
  },
  {
    files: ['app/src/**'],
    ignores: ['**/*.web.{ts,tsx}'],
    rules: { 'no-restricted-globals': ['error', ...BROWSER_GLOBALS] },
  },
  {
    files: ['{domain,server}/src/**'],
    ignores: ['server/src/config.ts'],
    rules: { 'no-restricted-properties': ['error', { object: 'process', property: 'env' }] },
  },
  { files: ['app/*.config.js', '**/*.cjs'], rules: { '@typescript-eslint/no-require-imports': 'off' } },
  { files: TEST_FILES, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
);

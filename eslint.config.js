const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**', 'e2e/**'];

/** Forbids the source files that match `files` to import from `directories` or `packages`. */
function restrictImports(files, directories, packages = []) {
  const forbiddenDirectories = ['dev', 'test', ...directories].join('|');
  const patterns = [
    {
      regex: `^(\\.{1,2}/)+(src/)?(${forbiddenDirectories})(/|$)`,
      message: 'Imports point one way; see docs/architecture.md.',
    },
    ...packages.map((regex) => ({ regex, message: 'This layer has no React or native imports.' })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const UI_DIRECTORIES = ['screens', 'components', 'hooks', 'contexts'];
const NATIVE_PACKAGES = ['^@?(react|expo)'];

module.exports = defineConfig([
  { ignores: ['**/dist/', '**/.expo/', 'android/', 'ios/', 'server/', 'coverage/', '**/*.d.ts'] },
  expoConfig,
  {
    rules: {
      // TypeScript reports these errors, and much faster.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', ['parent', 'sibling', 'index']],
          alphabetize: { order: 'asc', caseInsensitive: true },
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'app/**', 'src/**'],
    rules: { 'no-console': 'error' },
  },
  restrictImports(['index.tsx'], []),
  restrictImports(['app/**', 'src/**'], ['platform']),
  restrictImports(['src/{components,hooks,contexts}/**'], ['platform', 'screens']),
  restrictImports(['src/stores/**'], ['platform', ...UI_DIRECTORIES], NATIVE_PACKAGES),
  restrictImports(['src/services/**'], ['platform', 'stores', ...UI_DIRECTORIES], NATIVE_PACKAGES),
  restrictImports(['src/platform/**'], ['stores', ...UI_DIRECTORIES]),
]);

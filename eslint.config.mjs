import js from '@eslint/js';
import { defineConfig, globalIgnores } from 'eslint/config';
import expoConfig from 'eslint-config-expo/flat.js';
import importPlugin from 'eslint-plugin-import';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const ROOT_DIRECTORY = import.meta.dirname;

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/testing/**', 'tests/**', 'mobile/jest.setup.js'];

// Imports go one way: dev → mobile or server → domain.
const FORBIDDEN_IMPORTS = {
  domain: ['server', 'mobile', 'dev', 'tests'],
  server: ['mobile', 'dev', 'tests'],
  mobile: ['server', 'dev', 'tests'],
  dev: ['tests'],
};

// Node has each of these APIs, so no test would fail on one.
const HERMES_MESSAGE = 'Hermes does not implement it.';
const CRYPTO_MESSAGE = `${HERMES_MESSAGE} Use expo-crypto.`;
const HERMES_RULES = {
  'no-restricted-globals': [
    'error',
    {
      globals: [{ name: 'crypto', message: CRYPTO_MESSAGE }],
      checkGlobalObject: true,
      globalObjects: ['global'],
    },
  ],
  'no-restricted-imports': [
    'error',
    { name: 'crypto', message: CRYPTO_MESSAGE },
    { name: 'node:crypto', message: CRYPTO_MESSAGE },
  ],
  'no-restricted-properties': [
    'error',
    { property: 'toSorted', message: HERMES_MESSAGE },
    { object: 'Object', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Map', property: 'groupBy', message: HERMES_MESSAGE },
    { object: 'Array', property: 'fromAsync', message: HERMES_MESSAGE },
    { property: 'formatToParts', message: 'Hermes does not implement it for NumberFormat on iOS.' },
    {
      object: 'Intl',
      allowProperties: ['Collator', 'NumberFormat', 'DateTimeFormat'],
      message: HERMES_MESSAGE,
    },
  ],
};

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '{mobile,dev}/{android,ios}/', 'dev/.data/']),
  js.configs.recommended,
  {
    name: 'expo',
    files: ['{mobile,dev,tests}/**/*.{js,cjs,mjs,ts,mts,tsx}'],
    extends: [expoConfig],
    rules: {
      'react/no-unescaped-entities': ['error', { forbid: ['>', '}'] }],
      // These rules parse every imported package, which is slow, and tsc checks the same imports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    name: 'tool-configs',
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
  },
  {
    name: 'tests',
    files: TEST_FILES,
    languageOptions: { globals: globals.jest },
    // Vitest reads a fixture's dependencies from its parameter's pattern, which can be empty.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    name: 'typescript',
    files: ['**/*.{ts,mts,tsx}'],
    extends: [tseslint.configs.recommended],
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    // Test files are in no tsconfig, so they have no type information.
    name: 'type-aware',
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: ROOT_DIRECTORY } },
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/return-await': ['error', 'error-handling-correctness-only'],
      // An async function without await is how a synchronous throw becomes a rejection.
      '@typescript-eslint/require-await': 'off',
      // Services, stores and props hold closures, so destructuring one of their methods is safe.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    name: 'import-direction',
    ignores: TEST_FILES,
    plugins: importPlugin.flatConfigs.recommended.plugins,
    // The resolver follows the @doorsill/* symbolic links to their workspace directories.
    settings: { 'import/resolver': { typescript: true, node: { preserveSymlinks: false } } },
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          basePath: ROOT_DIRECTORY,
          zones: Object.entries(FORBIDDEN_IMPORTS).map(([target, from]) => ({
            target,
            from,
            message: `${target} must not import from ${from.join(', ')}.`,
          })),
        },
      ],
    },
  },
  {
    name: 'hermes',
    files: ['{mobile,domain}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: HERMES_RULES,
  }
);

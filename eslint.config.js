import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescriptEslint from 'typescript-eslint';

const APP_LAYERS = ['app', 'ui', 'state', 'services'];
const PHONE_DIRECTORIES = [...APP_LAYERS, 'core', 'theme', 'locales', 'modules'];
const TOOLING_DIRECTORIES = ['dev', 'test', 'benchmarks', 'scripts'];

/** `target` must not import `from`: app → ui → state → services → core, and server → core. */
const IMPORT_ZONES = [
  { target: 'ui', from: ['app'] },
  { target: 'state', from: ['app', 'ui'] },
  { target: 'services', from: ['app', 'ui', 'state'] },
  { target: ['theme', 'locales'], from: APP_LAYERS },
  { target: ['core', 'server'], from: [...APP_LAYERS, 'theme', 'locales'] },
  { target: ['index.ts', ...PHONE_DIRECTORIES], from: ['server', ...TOOLING_DIRECTORIES] },
  { target: 'server', from: TOOLING_DIRECTORIES },
];

const PROPERTIES_MISSING_IN_HERMES = [
  { object: 'Intl', property: 'RelativeTimeFormat' },
  { object: 'Intl', property: 'ListFormat' },
  { object: 'Object', property: 'groupBy' },
  { property: 'toSorted' },
].map((restriction) => ({ ...restriction, message: 'Hermes does not implement it.' }));

export default defineConfig(
  globalIgnores(['build', 'ios', 'android', '**/.expo', '**/expo-env.d.ts']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { zones: IMPORT_ZONES }],
      // The compiler checks these, and each rule parses every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/no-unresolved': 'off',
    },
  },
  { files: ['**/*.cjs'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**'],
    rules: {
      '@typescript-eslint/consistent-type-assertions': ['error', { assertionStyle: 'never' }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: PHONE_DIRECTORIES.map((directory) => `${directory}/**`),
    rules: { 'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES] },
  },
  {
    files: ['core/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }] },
  },
);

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

const GLOBALS_MISSING_ON_PHONES = ['crypto', 'document', 'localStorage'].map((name) => ({
  name,
  message: 'React Native does not provide it.',
}));

const SYNTAX_THAT_FAILS_ON_PHONES = [
  {
    selector: 'JSXAttribute[name.name=/^(aria-live|accessibilityLiveRegion)$/]',
    message: 'iOS has no live regions. Call useAnnouncement.',
  },
  {
    selector: 'MemberExpression[property.name=/^(DateTimeFormat|toLocale(Date|Time)?String)$/]',
    message: "A phone's time zone rules can be outdated. Use core/locale.",
  },
  {
    selector:
      'MemberExpression[object.name="Date"][property.name="now"], NewExpression[callee.name="Date"][arguments.length=0]',
    message: "A phone's clock can be wrong. Take the time from useNowMs.",
  },
];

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
    rules: {
      'no-restricted-globals': ['error', ...GLOBALS_MISSING_ON_PHONES],
      'no-restricted-properties': ['error', ...PROPERTIES_MISSING_IN_HERMES],
    },
  },
  {
    files: ['ui/**', 'core/**'],
    // Its countdown measures a duration, which a wrong clock does not change.
    ignores: ['ui/account/ResendButton.tsx'],
    rules: { 'no-restricted-syntax': ['error', ...SYNTAX_THAT_FAILS_ON_PHONES] },
  },
  {
    files: ['core/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: ['node:*', 'react*', 'expo*'] }] },
  },
);

import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import tseslint from 'typescript-eslint';

const TEST_FILES = ['**/__tests__/**/*.{ts,tsx}', 'test/**/*.{ts,tsx}'];

const IO_PACKAGES = [
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  'axios',
  'react-native-background-fetch',
  'react-native-geolocation-service',
  'react-native-haptic-feedback',
  'react-native-localize',
  'react-native-permissions',
  'react-native-skeleton-placeholder',
  'react-native-store-review',
];
const ANDROID_WIDGET_PACKAGE = 'react-native-android-widget';
const NATIVE_PACKAGES = [...IO_PACKAGES, ANDROID_WIDGET_PACKAGE];
const REACT_PACKAGES = ['react', 'react-*', '@react-*/*', '@gorhom/*'];
const UI_DIRECTORIES = ['components', 'hooks', 'navigation', 'screens'];

/** Returns the config that forbids `directories` and `packages` as imports of `files`. */
function restrictImports(files, directories, packages) {
  const directoryPattern = ['dev', 'test', ...directories].join('|');
  const message = 'See the import rules in docs/architecture.md.';
  const patterns = [
    { regex: `^(\\.\\.?/)+(${directoryPattern})(/|$)`, message },
    ...packages.map(name => ({ group: [name], message })),
  ];
  return {
    files,
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns }] },
  };
}

const WEB_PLATFORM_CHECK = {
  selector: "BinaryExpression[left.property.name='OS'][right.value='web']",
  message: 'Release source has no web branch. Pass a service from dev/.',
};
const SYSTEM_CLOCK_READ = {
  selector:
    "CallExpression[callee.object.name='Date'][callee.property.name='now'], NewExpression[callee.name='Date'][arguments.length=0]",
  message: 'Read the time from the Clock service or from a parameter.',
};

export default defineConfig(
  globalIgnores(['android', 'build', 'coverage', 'ios', 'vendor']),
  js.configs.recommended,
  reactHooks.configs.flat.recommended,
  { rules: { curly: 'error', eqeqeq: 'error' } },
  {
    files: ['**/*.config.js', '.prettierrc.js'],
    languageOptions: {
      sourceType: 'commonjs',
      globals: { __dirname: 'readonly', process: 'readonly' },
    },
  },
  {
    files: ['**/*.{ts,tsx,mts}'],
    ignores: TEST_FILES,
    extends: [tseslint.configs.strictTypeChecked],
    languageOptions: {
      parserOptions: { project: ['tsconfig.json', 'dev/tsconfig.json'] },
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      '@typescript-eslint/no-confusing-void-expression': [
        'error',
        { ignoreArrowShorthand: true },
      ],
      '@typescript-eslint/restrict-template-expressions': [
        'error',
        { allowNumber: true },
      ],
    },
  },
  { files: TEST_FILES, extends: [tseslint.configs.recommended] },
  {
    files: ['src/**', 'index.js'],
    rules: { 'no-restricted-syntax': ['error', WEB_PLATFORM_CHECK] },
  },
  {
    files: ['src/**'],
    ignores: ['src/services/**', ...TEST_FILES],
    rules: {
      'no-restricted-syntax': ['error', WEB_PLATFORM_CHECK, SYSTEM_CLOCK_READ],
    },
  },
  {
    files: ['src/**/*.web.*'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { ...WEB_PLATFORM_CHECK, selector: 'Program' },
      ],
    },
  },
  restrictImports(['src/**', 'index.js'], [], NATIVE_PACKAGES),
  restrictImports(
    ['src/{data,domain,types,utils}/**'],
    [
      ...UI_DIRECTORIES,
      'assets',
      'i18n',
      'services/.*',
      'store',
      'theme',
      'widgets',
    ],
    [...NATIVE_PACKAGES, ...REACT_PACKAGES, '@reduxjs/*'],
  ),
  restrictImports(['src/services/**'], ['navigation', 'screens', 'store'], []),
  restrictImports(
    ['src/store/**'],
    [...UI_DIRECTORIES, 'services'],
    [...NATIVE_PACKAGES, ...REACT_PACKAGES],
  ),
  restrictImports(
    ['src/components/**'],
    ['navigation', 'screens', 'services', 'store'],
    [...NATIVE_PACKAGES, 'react-redux', '@react-navigation/*'],
  ),
  restrictImports(
    ['src/{hooks,navigation,screens}/**'],
    ['services'],
    NATIVE_PACKAGES,
  ),
  restrictImports(['src/widgets/**'], ['services', 'store'], IO_PACKAGES),
);

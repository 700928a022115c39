import js from '@eslint/js';
import expo from 'eslint-plugin-expo';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import typescript from 'typescript-eslint';

const TESTS = ['**/*.test.{ts,tsx}', '**/*.spec.ts', 'test/**', 'apps/*/test/**'];

const TOOLING = {
  regex: '^@glomera/(dev|test)|^(\\.\\./)+(dev|test)/',
  message: 'The product never imports dev/ or test/.',
};

/** Imports run one way: `files` may not import anything that matches `regex`. */
const layer = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING, { regex, message }] }] },
});

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', '**/.data/', '**/test-results/', '**/*.d.ts']),
  js.configs.recommended,
  typescript.configs.strict,
  {
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-extraneous-class': ['error', { allowWithDecorator: true }],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-non-null-assertion': 'off' } },
  {
    files: ['**/*.{js,mjs,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['apps/mobile/**/*.{ts,tsx}', 'dev/**/*.{ts,tsx}'],
    plugins: { expo, 'react-hooks': reactHooks },
    rules: {
      'expo/no-dynamic-env-var': 'error',
      'expo/no-env-var-destructuring': 'error',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['apps/mobile/**', 'packages/shared/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it. Copy, then sort.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'ListFormat', message: 'Hermes lacks it.' },
      ],
    },
  },
  {
    files: ['apps/**', 'packages/**'],
    ignores: TESTS,
    rules: { 'no-restricted-imports': ['error', { patterns: [TOOLING] }] },
  },
  layer(['packages/shared/**'], '^(node:|react|expo|@glomera/)', 'Shared code runs everywhere.'),
  layer(
    ['apps/backend/src/domain/**'],
    '/(application|infrastructure|presentation)/|^(@nestjs|drizzle-orm|fastify|pg$)',
    'The domain knows no framework and no other layer.',
  ),
  layer(
    ['apps/backend/src/infrastructure/**'],
    '/(application|presentation)/',
    'Infrastructure serves the layers above it.',
  ),
  layer(
    ['apps/backend/src/application/**'],
    '/presentation/|^(drizzle-orm|fastify|pg$)',
    'Use cases hold no SQL and no HTTP.',
  ),
  layer(
    ['apps/backend/src/presentation/**'],
    '/infrastructure/|^(drizzle-orm|pg$)',
    'Controllers call use cases.',
  ),
  layer(
    ['apps/mobile/src/ui/**'],
    '/(api|storage|session|features)/',
    'The kit knows no API and no feature.',
  ),
  layer(
    ['apps/mobile/src/{domain,api,storage}/**'],
    '/(ui|features)/|^(react|react-native|expo.*)$',
    'This layer is free of React and of the device.',
  ),
);

import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import typescript from 'typescript-eslint';

const forbidImports = (files, group, message) => ({
  files,
  rules: { 'no-restricted-imports': ['error', { patterns: [{ group, message }] }] },
});

const SERVER = ['@loyalty/server', '**/server/**'];
const MOBILE = ['@loyalty/mobile', '**/mobile/**'];
const DRIVERS = ['better-sqlite3', 'pg'];

export default defineConfig([
  globalIgnores([
    '**/dist',
    'test-results',
    'playwright-report',
    'mobile/{.expo,ios,android,public/vendor}',
    'mobile/expo-env.d.ts',
  ]),
  { files: ['mobile/**'], extends: [expo], settings: { 'import/ignore': ['node_modules'] } },
  { ignores: ['mobile/**'], extends: [typescript.configs.strict] },
  {
    files: ['mobile/**'],
    settings: { 'import/resolver': { typescript: { project: 'mobile/tsconfig.json' } } },
    // The type checker finds these, and knows the platform twins.
    rules: { 'import/no-unresolved': 'off', 'import/namespace': 'off' },
  },
  {
    files: ['mobile/{components,services,hooks,store}/**'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: ['{domain,server}/test/**', 'e2e/**'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'off',
      '@typescript-eslint/no-non-null-assertion': 'off',
    },
  },

  forbidImports(['domain/src/**'], [...SERVER, ...MOBILE, 'node:*'], 'The domain is pure.'),
  forbidImports(['server/src/**'], [...MOBILE, ...DRIVERS], 'Only database/ knows the engine.'),
  forbidImports(
    ['server/src/{services,pos}/**'],
    [...MOBILE, ...DRIVERS, '**/routes/*', '**/cli/*', '**/demo/*', 'fastify'],
    'Imports run routes → services → database.',
  ),
  forbidImports(
    ['server/src/database/**'],
    [...MOBILE, '**/routes/*', '**/services/**'],
    'Imports run routes → services → database.',
  ),
  forbidImports(['mobile/app/**'], SERVER, 'The app reaches the server over HTTP only.'),
  forbidImports(
    ['mobile/{components,hooks}/**'],
    [...SERVER, '@/app/*'],
    'Imports run screens → components → services.',
  ),
  forbidImports(
    ['mobile/{services,store,constants}/**'],
    [...SERVER, '@/app/*', '@/components/*', '@/hooks/*'],
    'Imports run screens → components → services.',
  ),
]);

import js from '@eslint/js';
import { createNodeResolver, importX } from 'eslint-plugin-import-x';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const source = ['{apps,packages,dev,bench}/**/*.{ts,tsx,mts}'];
const tests = ['**/*.test.{ts,tsx}'];

/** Each layer of the app may import only those after it. */
const layers = ['app', 'components', 'hooks', 'context', 'lib/features', 'lib/platform'].map(
  (layer) => `./apps/mobile/${layer}`,
);

/** The browser globals that React Native or Expo also provide on Hermes. */
const alsoOnHermes = new Set(
  `AbortController AbortSignal Blob FormData Headers ReadableStream Request Response TextDecoder
  TextEncoder URL URLSearchParams atob btoa cancelAnimationFrame clearInterval clearTimeout console
  fetch performance queueMicrotask requestAnimationFrame setInterval setTimeout
  structuredClone`.split(/\s+/),
);
const message = 'Hermes lacks this. Browser code belongs in a .web file or in the engine worker.';

export default defineConfig(
  globalIgnores(['**/dist', '**/.expo', '**/.cache', 'test-results', '**/expo-env.d.ts']),
  js.configs.recommended,
  tseslint.configs.recommended,
  { rules: { eqeqeq: 'error' } },
  {
    files: ['**/*.{js,cjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: source,
    ignores: tests,
    extends: [tseslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { project: './tsconfig.json' } },
    plugins: { 'import-x': importX },
    settings: {
      'import-x/extensions': ['.ts', '.tsx'],
      'import-x/resolver-next': [
        createNodeResolver({ extensions: ['.ts', '.tsx', '.native.ts', '.native.tsx'] }),
      ],
    },
    rules: {
      '@typescript-eslint/consistent-type-imports': ['error', { disallowTypeAnnotations: false }],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import-x/no-cycle': ['error', { ignoreExternal: true }],
      'import-x/no-restricted-paths': [
        'error',
        {
          zones: [
            ...layers.slice(1).map((target, i) => ({ target, from: layers.slice(0, i + 1) })),
            { target: ['./apps', './packages'], from: ['./dev', './test', './bench'] },
            { target: './packages', from: './apps' },
          ],
        },
      ],
    },
  },
  {
    files: ['{apps/mobile,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    name: 'code that runs on Hermes',
    files: [
      'apps/mobile/**/*.{ts,tsx}',
      'dev/{index.tsx,panel/**,stand-ins/**}',
      'packages/contract/src/**/*.ts',
      'packages/engine/src/{client,geometry,model}/**/*.ts',
    ],
    ignores: [...tests, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-globals': [
        'error',
        ...[...Object.keys(globals.browser), 'Buffer']
          .filter((name) => !alsoOnHermes.has(name))
          .map((name) => ({ name, message })),
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'Intl',
          allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'getCanonicalLocales'],
          message,
        },
        { object: 'globalThis', message },
        { object: 'URL', property: 'createObjectURL', message },
        { property: 'throwIfAborted', message },
        { property: 'toSorted', message },
      ],
    },
  },
);

import js from '@eslint/js';
import importPlugin from 'eslint-plugin-import';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

// Each layer may import only from itself and the layers after it.
const LAYERS = [
  ['dev', 'bench', '__tests__'],
  ['app'],
  ['features'],
  ['components', 'store', 'gateways'],
  ['utils', 'constants'],
  ['supabase/functions'],
];
const APP = LAYERS.slice(1, -1).flat();
const ZONES = [
  ...LAYERS.slice(1).map((target, depth) => ({ target, from: LAYERS.slice(0, depth + 1).flat() })),
  {
    target: [...APP, 'supabase/functions/_shared/rules'],
    from: 'supabase/functions',
    except: ['./_shared/rules', './_shared/api.js'],
    message: 'The rest of the functions runs only on the server.',
  },
  {
    target: './{app,features,components}/**/*.jsx',
    from: 'utils/supabase.js',
    message: "Screens read and write through their feature's queries.",
  },
];
const SHIPPED = LAYERS.slice(1).flatMap((layer) => layer.map((folder) => `${folder}/**/*.{js,jsx}`));
const TESTS = ['**/*.test.{js,jsx}'];

// Node and Chromium have these, so no test would fail, but Hermes and React Native do not.
const NOT_ON_PHONES = [
  { property: 'toSorted' },
  ...Object.entries({
    AbortSignal: ['any', 'timeout'],
    Array: ['fromAsync'],
    crypto: ['getRandomValues', 'randomUUID', 'subtle'],
    Intl: [
      'DisplayNames',
      'ListFormat',
      'Locale',
      'PluralRules',
      'RelativeTimeFormat',
      'Segmenter',
      'supportedValuesOf',
    ],
    Map: ['groupBy'],
    Object: ['groupBy'],
  }).flatMap(([object, properties]) => properties.map((property) => ({ object, property }))),
].map((use) => ({ ...use, message: 'A phone lacks it.' }));

export default [
  { ignores: ['dist/', '.local/', '.expo/', 'ios/', 'android/'] },
  js.configs.recommended,
  {
    files: ['**/*.{js,jsx}'],
    plugins: { import: importPlugin, react, 'react-hooks': reactHooks },
    languageOptions: {
      parserOptions: { ecmaVersion: 'latest', sourceType: 'module', ecmaFeatures: { jsx: true } },
      globals: {
        ...globals['shared-node-browser'],
        process: 'readonly',
        requestAnimationFrame: 'readonly',
        cancelAnimationFrame: 'readonly',
      },
    },
    settings: {
      react: { version: 'detect' },
      'import/ignore': ['node_modules'],
      'import/extensions': ['.js', '.jsx'],
      'import/resolver': {
        alias: {
          map: [
            ['@', './.'],
            ['#rules', './supabase/functions/_shared/rules'],
            ['#api', './supabase/functions/_shared/api.js'],
          ],
          extensions: ['.js', '.jsx', '.json'],
        },
      },
    },
    rules: {
      ...react.configs.recommended.rules,
      ...react.configs['jsx-runtime'].rules,
      'react/prop-types': 'off',
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      'import/no-unresolved': ['error', { ignore: ['^[a-z]', '^@[a-z]'] }],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'prefer-const': 'error',
      eqeqeq: ['error', 'always', { null: 'ignore' }],
    },
  },
  {
    files: SHIPPED,
    ignores: TESTS,
    rules: { 'import/no-restricted-paths': ['error', { zones: ZONES }] },
  },
  {
    files: [...APP, 'supabase/functions/_shared/rules'].map((folder) => `${folder}/**/*.{js,jsx}`),
    ignores: [...TESTS, '**/*.web.{js,jsx}'],
    rules: { 'no-restricted-properties': ['error', ...NOT_ON_PHONES] },
  },
  { files: ['**/*.web.{js,jsx}'], languageOptions: { globals: globals.browser } },
  { files: ['public/*.js'], languageOptions: { globals: globals.serviceworker } },
  { files: ['supabase/functions/**/*.js'], languageOptions: { globals: { Deno: 'readonly' } } },
  {
    files: ['{dev,bench,__tests__}/**/*.{js,jsx}', '**/*.cjs', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
  },
];

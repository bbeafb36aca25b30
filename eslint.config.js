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
const SHIPPED = LAYERS.slice(1).flatMap((layer) => layer.map((folder) => `${folder}/**/*.{js,jsx}`));
const TESTS = ['**/*.test.{js,jsx}'];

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
    rules: {
      'import/no-restricted-paths': [
        'error',
        { zones: LAYERS.slice(1).map((target, depth) => ({ target, from: LAYERS.slice(0, depth + 1).flat() })) },
      ],
    },
  },
  {
    files: ['{app,features,components}/**/*.jsx'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        { name: '@/utils/supabase', message: "Screens read and write through their feature's queries." },
      ],
    },
  },
  { files: ['**/*.web.{js,jsx}'], languageOptions: { globals: globals.browser } },
  { files: ['public/*.js'], languageOptions: { globals: globals.serviceworker } },
  { files: ['supabase/functions/**/*.js'], languageOptions: { globals: { Deno: 'readonly' } } },
  {
    files: ['{dev,bench,__tests__}/**/*.{js,jsx}', '**/*.cjs', ...TESTS],
    languageOptions: { globals: { ...globals.node, ...globals.browser, ...globals.jest } },
  },
];

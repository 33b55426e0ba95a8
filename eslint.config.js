import js from '@eslint/js'
import hooks from 'eslint-plugin-react-hooks'
import { defineConfig } from 'eslint/config'
import globals from 'globals'
import ts from 'typescript-eslint'

const TESTS = ['**/*.test.{ts,tsx}', '**/test/**', 'e2e/**']

const SERVER_LAYERS = [
  'cli',
  'sandbox',
  'jobs',
  'features',
  'http',
  'files',
  'db',
]
const WINGS = [
  'office',
  'reports',
  'saving',
  'books',
  'market',
  'people',
  'messages',
]

/** Forbids imports that match `regex` in `files`, tests aside. */
const forbid = (files, regex, message) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': ['error', { patterns: [{ regex, message }] }],
  },
})

/** Each layer may import only the layers after it. */
const layered = (root, prefix, layers, never) =>
  layers.map((layer, index) =>
    forbid(
      [`${root}/${layer}/**`],
      [
        never,
        ...layers.slice(0, index).map(above => `^${prefix}${above}(/|$)`),
      ].join('|'),
      `Imports run one way: ${layers.join(' → ')}.`
    )
  )

export default defineConfig(
  {
    ignores: [
      '**/dist/',
      '**/.expo/',
      '.tools/',
      '.yarn/',
      '.data/',
      'app/{ios,android}/',
      'e2e/output/',
    ],
  },
  js.configs.recommended,
  ts.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-console': 'error',
      'no-else-return': 'error',
      'no-nested-ternary': 'error',
      'object-shorthand': 'error',
      'prefer-template': 'error',
      '@typescript-eslint/consistent-type-imports': [
        'error',
        { disallowTypeAnnotations: false },
      ],
      '@typescript-eslint/no-unused-vars': [
        'error',
        { argsIgnorePattern: '^_', ignoreRestSiblings: true },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  {
    files: ['server/src/cli/**', 'bench/**', 'scripts/**', 'e2e/**'],
    rules: { 'no-console': 'off' },
  },
  {
    files: ['app/*.js', 'app/test/**'],
    languageOptions: { globals: globals.jest },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['app/**/*.{ts,tsx}'],
    ignores: TESTS,
    plugins: { 'react-hooks': hooks },
    rules: {
      'react-hooks/rules-of-hooks': 'error',
      'react-hooks/exhaustive-deps': 'error',
    },
  },
  {
    files: ['app/src/**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: 'Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]',
          message: 'Colours come from the theme.',
        },
      ],
    },
  },
  {
    files: ['core/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            "NewExpression[callee.name='Date'][arguments.length=0], MemberExpression[object.name='Date'][property.name='now']",
          message: 'Core has no clock.',
        },
      ],
    },
  },
  forbid(
    ['core/src/**'],
    '^(node:|@autoinvest/)',
    'Core is pure and imports no other workspace.'
  ),
  forbid(
    ['contract/src/**'],
    '^(node:|@autoinvest/(app|server))',
    'The contract imports only core.'
  ),
  layered('server/src', '(\\.\\./)+', SERVER_LAYERS, '^@autoinvest/app'),
  // A wing's rule replaces that of `features`, so it repeats the layers above.
  layered(
    'server/src/features',
    '(\\.\\./)+',
    WINGS,
    '^@autoinvest/app|^(\\.\\./)+(cli|sandbox|jobs)/'
  ),
  layered(
    'app/src',
    '(@/|(\\.\\./)+)',
    ['navigators', 'screens', 'components', 'hooks', 'store', 'lib'],
    '^(@autoinvest/server|date-fns$)'
  )
)

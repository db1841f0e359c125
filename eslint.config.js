const { defineConfig, globalIgnores } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const typescript = require('typescript-eslint');

const TESTS = ['**/*.{test,spec}.{ts,tsx}', '**/test/**', 'e2e/**'];
const APP = ['mobile/**/*.{ts,tsx}', 'dev/app/**/*.{ts,tsx}', 'dev/index*.ts'];
const TOOLING = '(^@wide-berth/|/)(dev|e2e|bench|test)(/|$)';

/** Imports run one way, and product code never reaches into tooling or tests. */
const mayNotImport = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: {
    'no-restricted-imports': [
      'error',
      { patterns: [TOOLING, ...patterns].map((regex) => ({ regex })) },
    ],
  },
});
const workspaces = (names) => `(^@wide-berth/(${names})(/|$))|(/(${names})/(src|dist)/)`;

module.exports = defineConfig(
  globalIgnores([
    '**/dist/',
    '**/.cache/',
    '**/.expo/',
    '**/public/',
    '**/test-results/',
    '{mobile,dev}/{android,ios}/',
  ]),
  { files: ['**/*.{js,ts,tsx}'], ignores: APP, extends: [typescript.configs.recommended] },
  {
    files: APP,
    extends: [expo],
    rules: {
      ...Object.assign({}, ...typescript.configs.recommended.map((config) => config.rules)),
      'no-restricted-syntax': [
        'error',
        {
          selector: 'ImportSpecifier[imported.name="useEffectEvent"]',
          message: 'React 19.2 never refreshes it inside memo(). Use use-latest-callback.',
        },
      ],
      // The type checker already covers these, and they are slow.
      'import/namespace': 'off',
      'import/no-unresolved': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['**/*.js', 'mobile/test/setup.ts'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  mayNotImport(['core/src/**/*.ts'], workspaces('router|backend|mobile'), '^node:', '^react'),
  mayNotImport(['router/src/**/*.ts'], workspaces('backend|mobile'), '^@nestjs/', '^(pg|kysely)'),
  mayNotImport(['backend/src/**/*.ts'], workspaces('mobile')),
  mayNotImport(
    ['mobile/adapters/**/*.{ts,tsx}', 'mobile/index*.ts'],
    workspaces('router|backend'),
    '^node:',
  ),
  mayNotImport(
    ['mobile/src/**/*.{ts,tsx}'],
    workspaces('router|backend'),
    '^node:',
    '/adapters(/|$)',
    'maplibre',
  ),
);

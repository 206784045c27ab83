import expo from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const SOURCE = ['packages/*/src/**/*.ts', 'apps/*/src/**/*.{ts,tsx}', '{scripts,bench}/**/*.ts'];
const TESTS = ['**/*.test.{ts,tsx}'];
const ON_PHONES = ['packages/*/src/**', 'apps/mobile/src/**'];

const notInHermes = (name) => `Hermes has no ${name}.`;
const missingFromHermes = [
  ...['toSorted', 'fromAsync'].map((property) => ({ property, message: notInHermes(property) })),
  ...['Map', 'Object'].map((object) => ({
    object,
    property: 'groupBy',
    message: notInHermes('groupBy'),
  })),
  ...['DisplayNames', 'ListFormat', 'Locale', 'PluralRules', 'RelativeTimeFormat', 'Segmenter'].map(
    (property) => ({ object: 'Intl', property, message: notInHermes(`Intl.${property}`) }),
  ),
];

export default defineConfig(
  globalIgnores(['**/dist/', '**/.expo/', 'apps/mobile/{ios,android}/', 'test-results/']),
  { files: ['apps/mobile/**'], extends: [expo] },
  {
    // TypeScript and the import rules check these already, in a fraction of the time.
    files: ['apps/mobile/**'],
    rules: Object.fromEntries(
      [
        'namespace',
        'named',
        'default',
        'export',
        'no-unresolved',
        'no-named-as-default',
        'no-named-as-default-member',
      ].map((rule) => [`import/${rule}`, 'off']),
    ),
  },
  tseslint.configs.recommended,
  { rules: { eqeqeq: 'error', '@typescript-eslint/array-type': 'error' } },
  {
    files: ['**/*.{js,cjs,mjs}'],
    languageOptions: { globals: globals.node },
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  { files: ['apps/mobile/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: SOURCE,
    ignores: [...TESTS, 'bench/peer/**'],
    extends: [tseslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
      '@typescript-eslint/require-await': 'off',
    },
  },
  {
    files: ON_PHONES,
    ignores: [...TESTS, '**/*.web.{ts,tsx}'],
    rules: {
      'no-restricted-properties': [
        'error',
        ...missingFromHermes,
        {
          object: 'router',
          property: 'push',
          message: 'Use navigate. With push, a double tap opens the screen twice.',
        },
      ],
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Temporal', 'Buffer'].map((name) => ({ name, message: notInHermes(name) })),
      ],
    },
  },
  {
    files: ['packages/*/src/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector: [
            'MemberExpression[object.name="Date"][property.name="now"]',
            'MemberExpression[object.name="Math"][property.name="random"]',
            'NewExpression[callee.name="Date"][arguments.length=0]',
          ].join(','),
          message: 'The clock and randomness are passed in, so that tests can control them.',
        },
      ],
    },
  },
  {
    files: TESTS,
    rules: {
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'CallExpression[callee.object.name="vi"][callee.property.name=/^wait/][arguments.length=1]',
          message: 'Give it a long time limit. A busy machine misses the default of one second.',
        },
      ],
    },
  },
  {
    files: ['apps/mobile/src/**'],
    ignores: [...TESTS, 'apps/mobile/src/platform/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          message: 'Import each icon by its own path.',
          allowTypeImports: true,
        },
        {
          name: 'react-native',
          importNames: ['Platform', 'Alert'],
          message: 'Only platform/ knows native from web.',
        },
      ],
    },
  },
);

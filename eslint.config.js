const { defineConfig } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each directory of src/ may import only those before it, which rules out cycles between features. */
const IMPORT_ORDER = [
  'geometry time storage units api ui services',
  'usage safety map spots vessels forecast accuracy',
  'tides wind ferries account feedback subscription alerts ratings sessions on-water planning',
  'ship-card chart new-spot spot-list spot-detail conditions display widgets settings welcome',
  'shell app',
].flatMap((layer) => layer.split(' '));

const importZones = IMPORT_ORDER.slice(0, -1).map((directory, index) => ({
  target: `src/${directory}`,
  from: IMPORT_ORDER.slice(index + 1).map((laterDirectory) => `src/${laterDirectory}`),
}));

module.exports = defineConfig([
  { ignores: ['server', '**/dist', '**/.expo', 'src/api/schema.d.ts', '**/expo-env.d.ts', 'test-results'] },
  expoConfig,
  { settings: { 'import/resolver': { typescript: true } } },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
        },
      ],
    },
  },
  {
    files: ['index.tsx', '{src,dev,scripts}/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.tsx', 'src/**/*.{ts,tsx}'],
    rules: {
      'no-restricted-imports': ['error', { patterns: ['**/dev/**', '../*'] }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
    },
  },
  {
    // React Three Fiber's elements take three.js properties, which this rule checks against the DOM.
    files: ['src/ship-card/**/*.tsx'],
    rules: { 'react/no-unknown-property': 'off' },
  },
  {
    // Playwright names a fixture's callback `use`, which the rule takes for React's hook.
    files: ['e2e/**/*.ts'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

const toolingDirectories = ['./dev', './test', './bench'];
const pureDirectories = ['./lib', './types', './constants'];
const stateDirectories = ['./services', './stores'];
const reactDirectories = ['./contexts', './hooks'];
const productionPaths = [
  ...pureDirectories,
  ...stateDirectories,
  ...reactDirectories,
  './components',
  './app',
  './map-page',
  './index.tsx',
];

// Imports point one way: routes, features, then ui, stores and services, then lib and types.
const importZones = [
  { target: productionPaths, from: toolingDirectories },
  { target: pureDirectories, from: [...stateDirectories, ...reactDirectories, './components', './app'] },
  { target: stateDirectories, from: [...reactDirectories, './components', './app'] },
  { target: reactDirectories, from: ['./components', './app'] },
  { target: './components/ui', from: './components', except: ['./ui'] },
  { target: './components', from: './app' },
];

module.exports = defineConfig([
  globalIgnores(['**/.expo', '.cache', '.data', '**/dist', 'test-results', 'types/api.ts', 'expo-env.d.ts']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'], 'import/internal-regex': '^@/' },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-restricted-imports': [
        'error',
        {
          name: 'lucide-react-native',
          allowTypeImports: true,
          message: 'Import lucide-react-native/icons/<name>; the root import bundles every icon.',
        },
      ],
    },
  },
  {
    files: ['**/*.test.ts', '**/*.test.tsx'],
    rules: { 'import/no-restricted-paths': 'off' },
  },
  {
    // Playwright requires the first parameter of a fixture to be an object pattern.
    files: ['test/**/fixtures.ts'],
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);

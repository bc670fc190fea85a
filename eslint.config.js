const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const { configs: typescriptConfigs } = require('typescript-eslint');

// From top to bottom. A layer imports only from itself and the layers after it.
const LAYERS = [
  'root.tsx',
  'app',
  'components',
  'hooks',
  'context',
  'sync',
  'db',
  'api',
  'device',
  'lib',
  'constants',
];

const layerZones = LAYERS.flatMap((layer, index) =>
  LAYERS.slice(0, index).map((higherLayer) => ({
    target: `src/${layer}`,
    from: `src/${higherLayer}`,
    except: higherLayer === 'api' ? ['generated'] : [],
    message: `src/${layer} must not import from the higher layer src/${higherLayer}.`,
  })),
);

const productionZone = {
  target: ['src', 'index.tsx'],
  from: ['dev', 'tests', 'e2e', 'benchmarks'],
  message: 'Production code must not import development code.',
};

module.exports = defineConfig([
  globalIgnores(['build', 'server', 'android', 'ios', '**/.expo', 'src/api/generated']),
  expoConfig,
  {
    rules: {
      'no-empty': 'error',
      'no-nested-ternary': 'error',
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, productionZone] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', 'parent', 'sibling'],
          alphabetize: { order: 'asc' },
          'newlines-between': 'always',
        },
      ],
      // These parse every imported package to find what tsc already reports.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
    settings: { 'import/internal-regex': '^@/' },
  },
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptConfigs.base],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/consistent-type-imports': ['error', { fixStyle: 'inline-type-imports' }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-floating-promises': 'error',
      '@typescript-eslint/no-import-type-side-effects': 'error',
    },
  },
  {
    files: ['src/**'],
    rules: {
      '@typescript-eslint/no-non-null-assertion': 'error',
      'no-restricted-imports': [
        'error',
        { patterns: [{ regex: '^\\.', message: 'Import through the @/ alias.' }] },
      ],
      'no-restricted-properties': [
        'error',
        {
          object: 'router',
          property: 'push',
          message: 'Use router.navigate, which opens one route for a double tap.',
        },
      ],
    },
  },
  {
    // Playwright reads a fixture's dependencies from its destructured parameter, even when empty.
    files: ['e2e/**'],
    rules: { 'no-empty-pattern': 'off' },
  },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
]);

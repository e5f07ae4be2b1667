const expoConfig = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const TEST_FILES = ['**/*.test.{ts,tsx}', 'src/test/**', 'jest.setup.ts', 'e2e/**'];

// A layer may import from itself and from the layers after it.
const LAYERS = [
  ['app'],
  ['src/components', 'src/hooks'],
  ['src/stores'],
  ['src/services'],
  ['src/api', 'src/device', 'src/lib'],
  ['src/theme'],
];

const layerZones = LAYERS.slice(1).map((target, index) => ({
  target,
  from: LAYERS.slice(0, index + 1).flat(),
  message: 'Imports run one way: see LAYERS in eslint.config.js.',
}));

const releaseZone = {
  target: ['app', 'src', 'index.tsx'],
  from: ['dev', 'e2e', 'scripts', 'src/test'],
  message: 'Release code must not import development or test code.',
};

const COLOR_PATTERN = String.raw`/^(#([0-9a-f]{3,4}|[0-9a-f]{6}|[0-9a-f]{8})$|(rgb|hsl)a?\(|(white|black)$)/i`;

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'server', 'test-results', 'src/api/schema.d.ts']),
  expoConfig,
  {
    settings: { 'import/resolver': { typescript: true }, 'import/internal-regex': '^@/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/ban-ts-comment': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
      // The compiler checks these without parsing every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      'import/no-restricted-paths': ['error', { zones: [...layerZones, releaseZone] }],
      'max-lines': ['error', 300],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@expo/vector-icons|@expo-google-fonts/[^/]+|date-fns)$',
              message: 'The package root adds the whole package to the bundle. Import a subpath.',
            },
          ],
        },
      ],
    },
  },
  {
    files: ['{app,src}/**/*.{ts,tsx}'],
    ignores: [...TEST_FILES, 'src/theme/**'],
    rules: {
      'no-restricted-syntax': [
        'error',
        { selector: `Literal[value=${COLOR_PATTERN}]`, message: 'Define colors in src/theme.' },
      ],
    },
  },
  {
    // jest.mock factories run before imports, so they use require.
    files: TEST_FILES,
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    // Playwright's fixture callback is named `use`, like React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off', 'no-empty-pattern': 'off' },
  },
]);

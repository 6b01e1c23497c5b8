const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}'];

/** A directory of `src/` imports only the directories before it. */
const LAYERS = ['theme', 'platform', 'i18n', 'format', 'ui', 'api', 'offline', 'store', 'features'];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

module.exports = defineConfig([
  globalIgnores(['server', '**/dist', '**/.expo', 'ios', 'android', 'src/api/generated.ts']),
  expoConfig,
  prettierConfig,
  {
    settings: { 'import/ignore': ['node_modules'], 'import/internal-regex': '^@(test)?/' },
    rules: {
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'internal', ['parent', 'sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  {
    files: ['*.js', 'dev/*.js', 'plugins/**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['index.ts', '{app,src,dev,widgets}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
    },
  },
  {
    files: ['index.ts', '{app,src,widgets}/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            {
              target: ['./index.ts', './app', './src', './widgets'],
              from: ['./dev', './test', './e2e'],
            },
            ...layerZones,
          ],
        },
      ],
      'no-restricted-imports': [
        'error',
        {
          paths: [
            { name: 'lodash', message: 'Import lodash/<function>; Metro bundles whole modules.' },
            { name: '@expo/vector-icons', message: 'Use Icon from @/ui.' },
          ],
          patterns: [{ group: ['@/features/*/*'], message: 'Import a feature through its index.' }],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: 'JSXAttribute[name.name="style"] > JSXExpressionContainer > :function',
          message: 'NativeWind discards a function-valued style.',
        },
        {
          selector: 'BinaryExpression > Literal[value="web"]',
          message: 'Pass a stand-in from dev/ instead of branching on the browser.',
        },
        {
          selector: 'JSXText[value=/[A-Za-z]{2}/]',
          message: 'Text that users see belongs in src/i18n.',
        },
      ],
    },
  },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');

const TEST_FILES = ['**/*.test.{ts,tsx}', '**/*.bench.ts'];

/** A directory of `src/` imports only the directories before it. */
const LAYERS = ['theme', 'platform', 'i18n', 'format', 'ui', 'api', 'offline', 'store', 'features'];

const layerZones = LAYERS.slice(0, -1).map((layer, index) => ({
  target: `./src/${layer}`,
  from: LAYERS.slice(index + 1).map((higherLayer) => `./src/${higherLayer}`),
}));

const HERMES_MESSAGE = 'Hermes lacks this on iOS or Android; see docs/phone.md.';
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { property: 'formatToParts' },
  { object: 'Array', property: 'fromAsync' },
  { object: 'Map', property: 'groupBy' },
  { object: 'Object', property: 'groupBy' },
  { object: 'crypto', allowProperties: ['getRandomValues'] },
  {
    object: 'Intl',
    allowProperties: ['Collator', 'DateTimeFormat', 'NumberFormat', 'PluralRules'],
  },
];
const MISSING_GLOBALS = ['Buffer', 'document', 'FinalizationRegistry', 'Iterator', 'localStorage'];
/** React Native ignores these, or NativeWind remounts a view that gains one after its first render. */
const UNSUPPORTED_CLASS =
  /(^|\s)((shadow|transition|animate|ring|space|divide|cursor|grid|fixed|sticky|truncate)\b|(hover|active|focus):)/;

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
      'no-restricted-globals': [
        'error',
        ...MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((restriction) => ({ ...restriction, message: HERMES_MESSAGE })),
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'NewExpression[callee.property.name="NumberFormat"] Property[key.name=/^(notation|compactDisplay|signDisplay|unit)$/]',
          message: HERMES_MESSAGE,
        },
        {
          selector: 'NewExpression[callee.name="Blob"]',
          message: "React Native's Blob cannot hold bytes; use FileContent.",
        },
        {
          selector: `JSXAttribute[name.name=/[cC]lassName$/] :matches(Literal[value=${UNSUPPORTED_CLASS}], TemplateElement[value.raw=${UNSUPPORTED_CLASS}])`,
          message: 'This class is reliable only in a browser; use a style or a prop.',
        },
        {
          selector:
            'JSXOpeningElement[name.name=/(ScrollView|FlashList|FlatList|SectionList)$/]:not([name.name=/^(Page|Sheet)/]):not(:has(JSXAttribute[name.name="keyboardShouldPersistTaps"]))',
          message:
            'Set keyboardShouldPersistTaps, or the first tap only closes the keyboard, also in a sheet rendered inside.',
        },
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

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');

/** Each layer may import only the layers before it. */
const LAYERS = ['core', 'data', 'domain', 'presentation', 'navigation'];
const TEST_FILES = ['**/__tests__/**', 'test/**', 'e2e/**'];

const importZones = [
  ...LAYERS.map((layer, index) => ({
    target: `./src/${layer}`,
    from: [...LAYERS.slice(index + 1), 'platform'].map((name) => `./src/${name}`),
  })),
  { target: './src/platform', from: ['./src/presentation', './src/navigation'] },
  { target: './dev', from: ['./src/platform', './test', './e2e'] },
  { target: ['./src', './index.ts'], from: ['./dev', './test', './e2e', './scripts'] },
];

const UNSUPPORTED_CLASS_PATTERN =
  '/(^|\\s)(rtl:|ltr:|tabular-nums|text-start|text-end|space-x-|-?(ml|mr|pl|pr|left|right)-\\d)/';
const UNSUPPORTED_CLASS_MESSAGE =
  'This class compiles incorrectly for a phone or does not mirror. Use ms-*, ps-*, start-*, gap-* or a Text prop.';

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', '**/generated/', 'android/', 'ios/', 'test-results/']),
  expoConfig,
  {
    settings: { 'import/ignore': ['node_modules'] },
    rules: {
      'import/no-cycle': ['error', { ignoreExternal: true }],
      // Lazy screens, dictionaries and bundled content are loaded with require().
      '@typescript-eslint/no-require-imports': 'off',
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: { __dirname: 'readonly' } } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-properties': [
        'error',
        { property: 'formatToParts', message: 'Hermes on iOS does not implement formatToParts.' },
        { object: 'Intl', property: 'RelativeTimeFormat', message: 'Hermes lacks this API.' },
        { object: 'Intl', property: 'DateTimeFormat', message: 'Format dates with date-fns.' },
        { property: 'toSorted', message: 'Hermes lacks toSorted. Copy the array and sort it.' },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: `JSXAttribute[name.name=/lassName$/] Literal[value=${UNSUPPORTED_CLASS_PATTERN}]`,
          message: UNSUPPORTED_CLASS_MESSAGE,
        },
        {
          selector: `JSXAttribute[name.name=/lassName$/] TemplateElement[value.raw=${UNSUPPORTED_CLASS_PATTERN}]`,
          message: UNSUPPORTED_CLASS_MESSAGE,
        },
      ],
    },
  },
  {
    files: ['src/{core,data,domain}/**/*.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(react|expo|@expo|@react-n)',
              message: 'core, data and domain run without React, React Native and Expo.',
            },
          ],
        },
      ],
    },
  },
]);

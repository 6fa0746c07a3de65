const expo = require('eslint-config-expo/flat');
const { defineConfig, globalIgnores } = require('eslint/config');

const FOR_ALL = ['types', 'utils', 'theme.ts'];

// What each folder may import, besides itself and FOR_ALL.
const MAY_IMPORT = {
  app: ['components', 'hooks', 'contexts'],
  components: ['hooks', 'rules', 'contexts', 'assets'],
  'components/ui': ['contexts'],
  hooks: ['stores', 'services', 'rules', 'contexts'],
  contexts: [],
  stores: ['services', 'rules'],
  services: ['rules', 'data', 'assets'],
  rules: [],
  data: ['assets'],
  scripts: ['rules', 'assets'],
  types: [],
  utils: [],
  'theme.ts': [],
};

const zones = Object.entries(MAY_IMPORT).map(([folder, others]) => {
  const allowed = [...new Set([folder, ...others, ...FOR_ALL])];
  return {
    target: folder,
    from: '.',
    except: [...allowed, 'node_modules'],
    message: `${folder} may import only ${allowed.join(', ')}.`,
  };
});

const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];
const BUILD_TIME = ['scripts/**', 'bench/**', '*.config.{js,ts}'];

const COLOUR = String.raw`/#([\da-f]{3,4}|[\da-f]{6}|[\da-f]{8})\b|\b(rgb|hsl)a?\(/i`;
const COLOUR_PROPERTY = '/([cC]olor|^fill|^stroke)$/';
const COLOUR_NAME =
  'Literal[value=/^(white|black|gr[ae]y|red|orange|yellow|green|blue|purple|pink)$/]';
const colourLiterals = [
  `Literal[value=${COLOUR}]`,
  `TemplateElement[value.raw=${COLOUR}]`,
  `Property[key.name=${COLOUR_PROPERTY}] > ${COLOUR_NAME}.value`,
  `JSXAttribute[name.name=${COLOUR_PROPERTY}] > ${COLOUR_NAME}`,
].map((selector) => ({ selector, message: 'Take colours from theme.ts.' }));

module.exports = defineConfig([
  globalIgnores([
    'dist/',
    'dist-native/',
    '.expo/',
    '.scratch/',
    'android/',
    'ios/',
    'test-results/',
  ]),
  expo,
  {
    settings: { 'import/resolver': { typescript: { project: `${__dirname}/tsconfig.json` } } },
  },
  {
    files: TESTS,
    // `fc.integer()` is how fast-check is written, and Playwright's fixtures need `({}, use)`.
    rules: { 'import/no-named-as-default-member': 'off', 'no-empty-pattern': 'off' },
  },
  {
    files: ['**/*.js', '**/*.mjs'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // tsc checks the same, and this rule takes most of the lint's time.
      'import/namespace': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TESTS,
    rules: {
      '@typescript-eslint/explicit-module-boundary-types': 'error',
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones }],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: [...TESTS, ...BUILD_TIME, 'theme.ts'],
    rules: { 'no-restricted-syntax': ['error', ...colourLiterals] },
  },
  {
    // rules/ may import types/ and utils/, so those stay pure too.
    files: ['{rules,types,utils}/**'],
    ignores: TESTS,
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            {
              regex: '^(@?react|@?expo|zustand|node:|@/theme$)',
              message: 'Pure logic uses neither React nor the device.',
            },
          ],
        },
      ],
    },
  },
]);

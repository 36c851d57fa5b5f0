const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier');
const typescriptEslint = require('typescript-eslint');

const features = ['onboarding', 'clubs', 'schedule', 'live', 'news', 'messages', 'results', 'me'];

/** Each layer may import only from the layers after it. */
const layers = ['navigation', 'screens', 'components', 'lib', 'adapters'];

const importZones = [
  { target: './src', from: './dev' },
  { target: './index.ts', from: './dev' },
  { target: './src', from: './src/testing' },
  { target: ['./src/!(adapters)/**', './src/App.tsx'], from: './src/adapters/device' },
  ...layers.flatMap((layer, index) =>
    layers
      .slice(0, index)
      .map((upperLayer) => ({ target: `./src/${layer}`, from: `./src/${upperLayer}` })),
  ),
  ...features.map((feature) => ({
    target: `./src/screens/${feature}`,
    from: './src/screens',
    except: [`./${feature}`],
  })),
];

const hermesMessage = 'Hermes does not implement this API on every platform.';
const colorLiteralPattern = '/^(#[0-9a-fA-F]{3,8}|(rgb|hsl)a?\\(.*\\))$/';
const hermesRestrictions = [{ selector: "Property[key.name='notation']", message: hermesMessage }];
const testFiles = ['**/*.test.{ts,tsx}', 'src/testing/**'];

module.exports = defineConfig([
  globalIgnores([
    // check:bench lints the peers after it has installed their packages.
    'bench/peers/',
    '**/.expo/',
    '**/*.gen.ts',
    'dist/',
    'playwright-report/',
    'test-results/',
  ]),
  expoConfig,
  {
    files: ['**/*.{ts,tsx}'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      // Adapter interfaces declare methods, and none of them uses `this`.
      '@typescript-eslint/unbound-method': 'off',
      // Fakes implement asynchronous interfaces without awaiting anything.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/no-misused-promises': ['error', { checksVoidReturn: false }],
      // TypeScript checks these, and the rules parse every imported package again.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['index.ts', 'src/**/*.{ts,tsx}'],
    ignores: testFiles,
    rules: {
      'import/no-restricted-paths': ['error', { zones: importZones }],
      'no-restricted-globals': ['error', '__DEV__', 'document', 'window', 'localStorage'],
      'no-restricted-properties': [
        'error',
        ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter', 'DisplayNames'].map(
          (property) => ({ object: 'Intl', property, message: hermesMessage }),
        ),
        ...['formatToParts', 'toSorted'].map((property) => ({ property, message: hermesMessage })),
        { object: 'Object', property: 'groupBy', message: hermesMessage },
        { object: 'Map', property: 'groupBy', message: hermesMessage },
      ],
      'no-restricted-syntax': [
        'error',
        ...hermesRestrictions,
        {
          selector: `Literal[value=${colorLiteralPattern}]`,
          message: 'Color literals belong in src/theme/.',
        },
      ],
    },
  },
  { files: ['src/theme/**'], rules: { 'no-restricted-syntax': ['error', ...hermesRestrictions] } },
  {
    files: ['**/*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  prettierConfig,
]);

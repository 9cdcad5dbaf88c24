const { readdirSync } = require('node:fs');
const { join } = require('node:path');
const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescript = require('typescript-eslint');

const SHIPPED_PATHS = ['./index.ts', './src', './domain/src', './server/src'];
const TEST_FILES = ['test/**', 'e2e/**'];

const featureNames = readdirSync(join(__dirname, 'src/features'));

const importZones = [
  { target: SHIPPED_PATHS, from: ['./dev', './test', './e2e', './bench', './scripts'] },
  { target: './domain/src', from: ['./src', './server'] },
  { target: './server/src', from: './src' },
  { target: './src', from: './server' },
  { target: './src/shared', from: ['./src/features', './src/navigation', './src/platform'] },
  { target: './src/platform', from: ['./src/features', './src/navigation'] },
  { target: './src/features', from: ['./src/navigation', './src/platform'] },
  { target: './src/navigation', from: './src/platform' },
  {
    target: './src/navigation',
    from: './src/features',
    except: featureNames.map((name) => `./${name}/index.ts`),
  },
  ...featureNames.map((name) => ({
    target: `./src/features/${name}`,
    from: './src/features',
    except: [`./${name}`],
  })),
];

module.exports = defineConfig(
  globalIgnores(['**/dist', '**/.expo', '.data', 'test-results', 'playwright-report']),
  expoConfig,
  {
    rules: {
      'import/no-restricted-paths': ['error', { basePath: __dirname, zones: importZones }],
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/namespace': 'off',
      'import/order': [
        'error',
        {
          alphabetize: { order: 'asc', caseInsensitive: true },
          groups: ['builtin', ['external', 'internal'], 'parent', 'sibling'],
        },
      ],
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescript.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
  },
  {
    files: ['domain/src/**'],
    rules: {
      'no-restricted-imports': [
        'error',
        {
          patterns: [
            { regex: '^(?!\\.|zod$|date-fns/)', message: 'domain imports only zod and date-fns.' },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: TEST_FILES,
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
    // A Playwright fixture must destructure its first parameter, even when it needs nothing.
    rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] },
  },
);

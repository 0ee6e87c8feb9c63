const { defineConfig } = require('eslint/config');
const expo = require('eslint-config-expo/flat');
const tseslint = require('typescript-eslint');

const bench = require('./bench/package.json');

/** Each layer may import only the layers after it. */
const LAYERS = ['components', 'hooks', 'stores', 'services', 'lib', 'features'];
const SHARED = ['constants', 'i18n', 'theme', 'types'];
const folders = (names) => names.map((name) => `./src/${name}`);

const noSupabase = { group: ['@supabase/*'], message: 'Only services and lib talk to Supabase.' };
const singleIcons = {
  name: 'lucide-react-native',
  allowTypeImports: true,
  message: 'Import single icons (lucide-react-native/icons/NAME) to keep the bundle small.',
};
const restrict = (patterns) => ({
  'no-restricted-imports': ['error', { paths: [singleIcons], patterns }],
});
const TESTS = ['**/*.test.{ts,tsx}', 'tests/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['dist', '.build', '.expo', '**/node_modules', 'test-results', 'expo-env.d.ts'] },
  expo,
  {
    files: ['**/*.ts', '**/*.tsx'],
    extends: [tseslint.configs.recommended],
    rules: { '@typescript-eslint/consistent-type-imports': 'error' },
  },
  {
    settings: {
      'import/resolver': {
        typescript: { extensions: ['.native.tsx', '.native.ts', '.ts', '.tsx', '.js', '.json'] },
      },
      'import/ignore': ['node_modules'],
    },
  },
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TESTS,
    rules: { '@typescript-eslint/explicit-module-boundary-types': 'error' },
  },
  { files: TESTS, rules: { '@typescript-eslint/no-require-imports': 'off' } },
  {
    // The benchmark installs its own packages when it first runs.
    files: ['bench/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: Object.keys(bench.dependencies) }] },
  },
  {
    // terminal.ts escapes what a location's text could make a terminal do.
    files: ['scripts/venue/**'],
    ignores: ['scripts/venue/terminal.ts', ...TESTS],
    rules: { 'no-console': 'error' },
  },
  {
    files: ['supabase/functions/**'],
    rules: { 'import/no-unresolved': ['error', { ignore: ['^npm:'] }] },
  },
  {
    files: ['app/**', 'src/**'],
    ignores: TESTS,
    rules: {
      ...restrict([]),
      'import/no-cycle': ['error', { ignoreExternal: true }],
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./app', './src'], from: ['./scripts', './bench', './tests', './e2e'] },
            { target: './src', from: './app' },
            { target: folders(SHARED), from: folders(LAYERS) },
            ...LAYERS.slice(1).map((layer, index) => ({
              target: `./src/${layer}`,
              from: folders(LAYERS.slice(0, index + 1)),
            })),
          ],
        },
      ],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: 'Hermes lacks it.' },
        { property: 'randomUUID', message: 'Hermes and plain http lack it: use lib/randomId.' },
        { object: 'Intl', property: 'PluralRules', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'ListFormat', message: 'Hermes lacks it.' },
        { object: 'Intl', property: 'Segmenter', message: 'Hermes lacks it.' },
        { property: 'admin', message: 'The app never uses the Supabase admin API.' },
      ],
    },
  },
  {
    files: ['app/**', 'src/{components,hooks,stores}/**'],
    ignores: TESTS,
    rules: restrict([noSupabase]),
  },
  {
    files: [`src/{features,${SHARED.join(',')}}/**`],
    ignores: TESTS,
    rules: restrict([
      noSupabase,
      {
        regex: '^(react|expo|zustand|lucide|@react|@expo|@tanstack|@gorhom|@shopify|node:)',
        message: 'This folder is pure: it runs on phones, on the web and in Node.',
      },
    ]),
  },
]);

const expo = require('eslint-config-expo/flat');
const i18next = require('eslint-plugin-i18next');
const { defineConfig, globalIgnores } = require('eslint/config');

const source = ['{app,src,server}/**/*.{ts,tsx}'];
const tests = ['**/__tests__/**', '**/testing/**'];

/** The folders that each layer may import, besides its own. */
const mayImport = {
  app: ['src'],
  'src/features': ['src'],
  'src/ui': ['src/i18n'],
  'src/i18n': [],
  'src/services': ['src/store', 'src/db', 'src/core'],
  'src/store': ['src/db', 'src/core'],
  'src/db': ['src/store', 'src/core'],
  'src/core': [],
  server: ['src/core'],
};

const layerZones = Object.entries(mayImport).map(([layer, allowed]) => ({
  target: layer,
  from: '.',
  except: [layer, ...allowed, 'node_modules', 'package.json'].concat(
    ['server', 'src/core'].includes(layer) ? [] : 'assets',
  ),
  message: `${layer} may import only ${[layer, ...allowed].join(', ')}.`,
}));

const testCodeZone = {
  target: ['app', 'src', 'server'],
  from: ['{src,server}/**/{__tests__,testing}/**'],
  message: 'Shipped code must not import test code.',
};

const clientPackages = {
  regex: '^(@[^/]+/)?(react|expo)($|[-/])|^@(react|expo)[-/]',
  message: 'This code runs on the server too, so it uses no React, React Native or Expo.',
};
const nodeModules = {
  regex: `^(node:.*|${require('node:module').builtinModules.join('|')})$`,
  message: 'This code runs on phones and in browsers, which have no Node modules.',
};
const forbid = (...patterns) => ({ 'no-restricted-imports': ['error', { patterns }] });

/** Props whose value a person reads or hears. */
const wordedProps = [
  '(.*[lL]abel|.*[tT]itle|.*[hH]int|.*[mM]essage|.*[tT]ext|.*[dD]escription)',
  '(placeholder|alt|body|caption|detail|error|heading)',
];

/** Props that hold such props, or more JSX. */
const nestingProps = ['(options|screenOptions|actions?|header|footer|render.*|.*Component)'];

module.exports = defineConfig([
  globalIgnores(['dist', 'data', '.expo', 'android', 'ios', 'coverage', 'test-results']),
  expo,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    settings: {
      'import/resolver': { typescript: { project: `${__dirname}/tsconfig.test.json` } },
      // Parsing packages for their exports is most of a lint's time, and tsc checks those already.
      'import/ignore': ['node_modules'],
    },
  },
  {
    files: ['*.config.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    // Only Metro needs settings spelled out, because it inlines them.
    files: ['{server,scripts,e2e,bench}/**'],
    rules: { 'expo/no-env-var-destructuring': 'off', 'expo/no-dynamic-env-var': 'off' },
  },
  {
    files: ['**/*.{ts,tsx,mjs}'],
    rules: { 'import/no-cycle': ['error', { ignoreExternal: true }] },
  },
  {
    files: source,
    ignores: tests,
    rules: {
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...layerZones, testCodeZone] },
      ],
      '@typescript-eslint/explicit-module-boundary-types': 'error',
    },
  },
  { files: ['{app,src}/**'], ignores: tests, rules: forbid(nodeModules) },
  { files: ['server/**'], ignores: tests, rules: forbid(clientPackages) },
  { files: ['src/core/**'], ignores: tests, rules: forbid(clientPackages, nodeModules) },
  {
    files: ['{app,src}/**/*.tsx'],
    ignores: tests,
    plugins: { i18next },
    rules: {
      'i18next/no-literal-string': [
        'error',
        {
          mode: 'jsx-only',
          'jsx-attributes': { include: [...wordedProps, ...nestingProps] },
          'object-properties': { include: wordedProps },
          'should-validate-template': true,
          // A call's arguments are keys, ids and formats, unless the call is one that wraps JSX.
          callees: { include: [/(^|\.)(map|flatMap|from|memo|forwardRef|useMemo|useCallback)$/] },
          words: { exclude: [/^[^\p{L}]*$/u] },
        },
      ],
    },
  },
  {
    // Playwright calls a fixture's callback `use`, which is not React's hook.
    files: ['e2e/**'],
    rules: { 'react-hooks/rules-of-hooks': 'off' },
  },
]);

const js = require('@eslint/js');
const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const TEST_FILES = ['**/*.test.{js,jsx}', 'test/**'];

const MISSING_HERMES_GLOBALS = [
  'crypto',
  'document',
  'localStorage',
  'navigator',
  'structuredClone',
  'TextDecoder',
  'window',
];
const MISSING_HERMES_PROPERTIES = [
  {property: 'toSorted'},
  {object: 'Object', property: 'groupBy'},
  {object: 'Map', property: 'groupBy'},
  {object: 'AbortSignal', property: 'timeout'},
  {object: 'Intl', property: 'RelativeTimeFormat'},
  {object: 'Intl', property: 'ListFormat'},
];
const ITERATOR_HELPER_CALL =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0][property.name!="next"]';

function restrictImports(files, directories) {
  const group = [...directories, 'backend', 'dev', 'test'].flatMap(name => [
    `../**/${name}`,
    `./**/${name}`,
  ]);
  const message = 'Imports go one way: screens, models, services, utils.';
  return {
    files,
    ignores: TEST_FILES,
    rules: {'no-restricted-imports': ['error', {patterns: [{group, message}]}]},
  };
}

const ENTRY_DIRECTORIES = ['native', 'web'];

module.exports = [
  {ignores: ['backend/', 'build/', 'test-results/', '**/*.d.ts']},
  js.configs.recommended,
  ...reactNativeConfig,
  {
    rules: {
      curly: 'error',
      'no-nested-ternary': 'error',
      'prefer-const': 'error',
      'react/no-unstable-nested-components': ['error', {allowAsProps: true}],
    },
  },
  {
    files: ['src/**'],
    ignores: TEST_FILES,
    rules: {
      'no-restricted-globals': ['error', ...MISSING_HERMES_GLOBALS],
      'no-restricted-properties': ['error', ...MISSING_HERMES_PROPERTIES],
      'no-restricted-syntax': [
        'error',
        {
          selector: ITERATOR_HELPER_CALL,
          message: 'Hermes has no iterator helpers.',
        },
        {
          selector: 'ImportSpecifier[imported.name="useEffectEvent"]',
          message:
            'useEffectEvent is stale inside observer; use useLatestCallback.',
        },
      ],
    },
  },
  restrictImports(['index.js', 'web/**'], []),
  restrictImports(['src/**'], ENTRY_DIRECTORIES),
  restrictImports(
    ['src/components/**', 'src/services/**'],
    [...ENTRY_DIRECTORIES, 'screens', 'models'],
  ),
  restrictImports(
    ['src/models/**'],
    [...ENTRY_DIRECTORIES, 'screens', 'components'],
  ),
  restrictImports(
    ['src/utils/**'],
    ['web', 'screens', 'components', 'models', 'services'],
  ),
  {
    files: ['web/**', 'dev/**', 'e2e/**'],
    languageOptions: {globals: globals.browser},
  },
  {
    files: ['*.config.js', '**/*.mjs'],
    languageOptions: {globals: globals.node},
  },
  {
    files: TEST_FILES,
    languageOptions: {globals: {...globals.node, ...globals.jest}},
  },
];

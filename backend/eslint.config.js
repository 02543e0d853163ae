import js from '@eslint/js';
import globals from 'globals';

function restrictImports(files, directories) {
  const group = [...directories, 'dev', 'test'].map(name => `**/${name}/**`);
  const message = 'Imports go one way: routes, services, then rules or models.';
  return {
    files,
    rules: {'no-restricted-imports': ['error', {patterns: [{group, message}]}]},
  };
}

export default [
  js.configs.recommended,
  {
    languageOptions: {globals: globals.node},
    rules: {
      curly: 'error',
      eqeqeq: 'error',
      'no-nested-ternary': 'error',
      'no-shadow': 'error',
      'no-unused-vars': ['error', {ignoreRestSiblings: true}],
      'prefer-const': 'error',
    },
  },
  restrictImports(['src/**'], []),
  restrictImports(['src/routes/**'], ['models']),
  restrictImports(['src/services/**'], ['routes', 'middleware']),
  restrictImports(['src/models/**'], ['routes', 'services']),
  restrictImports(['src/rules/**'], ['routes', 'services', 'models']),
];

const reactNativeConfig = require('@react-native/eslint-config/flat');
const globals = require('globals');

const forbidImports = (files, directories) => ({
  files,
  rules: {
    'no-restricted-imports': [
      'error',
      {patterns: directories.map(directory => `**/${directory}/**`)},
    ],
  },
});

module.exports = [
  {
    ignores: [
      '**/dist/',
      '**/generated/',
      '.data/',
      'server/',
      'test-results/',
    ],
  },
  ...reactNativeConfig,
  {rules: {'react/react-in-jsx-scope': 'off'}},
  {
    files: [
      '*.config.js',
      'dev/**',
      'e2e/**',
      'scripts/**',
      'benchmarks/**',
      '__tests__/**',
    ],
    languageOptions: {
      globals: {...globals.node, ...globals.browser, ...globals.es2021},
    },
  },
  // Imports point down: components, then tools, then constants.
  forbidImports(['index.js', 'App.js', 'components/**'], ['dev']),
  forbidImports(['tools/**'], ['dev', 'components']),
  forbidImports(['constants/**'], ['dev', 'components', 'tools']),
];

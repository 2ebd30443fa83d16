module.exports = {
  root: true,
  extends: '@react-native',
  ignorePatterns: ['dist', 'android', 'ios', 'test-results', 'generated'],
  rules: {
    'react/react-in-jsx-scope': 'off',
    'no-void': ['error', { allowAsStatement: true }],
    'no-bitwise': 'off',
    '@typescript-eslint/no-explicit-any': 'error',
  },
  overrides: [
    {
      files: ['*.mjs'],
      parser: '@typescript-eslint/parser',
      env: { node: true, es2022: true },
    },
    {
      files: ['src/**/*.tsx'],
      excludedFiles: ['*.test.tsx'],
      rules: { 'react-native/no-color-literals': 'error' },
    },
  ],
};

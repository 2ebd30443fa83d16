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
      // Metro drops no unused code, so the package's index would put all of it on the phone.
      files: ['src/**/*.{ts,tsx}'],
      excludedFiles: ['*.test.ts', '*.test.tsx'],
      rules: { 'no-restricted-imports': ['error', 'date-fns'] },
    },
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

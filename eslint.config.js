const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');
const globals = require('globals');

const TEST_FILES = ['**/__tests__/**', 'dev/testing/**', 'e2e/**'];

module.exports = defineConfig([
  { ignores: ['android', 'ios', 'build', 'libs/api/schema.d.ts'] },
  expoConfig,
  {
    files: ['**/*.ts', '**/*.tsx'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/explicit-function-return-type': [
        'error',
        { allowExpressions: true },
      ],
      // Large content files are loaded on first use, which takes a require call.
      '@typescript-eslint/no-require-imports': [
        'error',
        { allow: ['\\.(json|ttf|png)$'] },
      ],
    },
  },
  {
    files: ['index.js', 'App.tsx', 'src/**', 'libs/**'],
    ignores: TEST_FILES,
    rules: {
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            { target: ['./index.js', './App.tsx', './src'], from: './dev' },
            { target: './libs', from: ['./dev', './src', './App.tsx'] },
            { target: './App.tsx', from: './src/services' },
          ],
        },
      ],
      'no-restricted-syntax': [
        'error',
        {
          selector: "BinaryExpression > Literal[value='web']",
          message: 'Browser-only behaviour belongs in a stand-in under dev/.',
        },
      ],
    },
  },
  {
    files: ['*.config.js', 'jest.setup.js'],
    languageOptions: { globals: { ...globals.node, ...globals.jest } },
  },
]);

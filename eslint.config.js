const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');

const DEV_IMPORTS = { group: ['**/dev/**'], message: 'Stand-ins come only from the dev entry point.' };
const UNLABELLED_CONTROLS = {
  name: 'react-native',
  importNames: ['Alert', 'Button', 'Pressable', 'Text', 'TextInput', 'TouchableHighlight', 'TouchableOpacity'],
  message: 'Use the component in components/common, which has the theme and an accessibility label.',
};

module.exports = defineConfig([
  globalIgnores(['**/dist/', '**/.expo/', 'android/', 'ios/', 'server/', 'test-results/', '**/*.d.ts']),
  expoConfig,
  {
    rules: { 'no-empty': 'error', 'no-unused-vars': ['error', { ignoreRestSiblings: true }], 'prefer-const': 'error' },
  },
  {
    files: ['src/**/*.js', 'index.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS], paths: [UNLABELLED_CONTROLS] }] },
  },
  {
    files: ['src/components/common/{Input,Text,Touchable}.js'],
    rules: { 'no-restricted-imports': ['error', { patterns: [DEV_IMPORTS] }] },
  },
  { files: ['**/*.test.js', 'src/testing/**'], languageOptions: { globals: globals.jest } },
  {
    files: ['*.config.js', 'dev/*.mjs', 'dev/preview/*.config.js', 'plugins/**', 'e2e/**'],
    languageOptions: { globals: globals.node },
  },
  // Playwright reads a fixture's dependencies from its first parameter, which must be an object pattern.
  { files: ['e2e/support/**'], rules: { 'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }] } },
]);

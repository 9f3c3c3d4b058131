import js from '@eslint/js';
import expoConfig from 'eslint-config-expo/flat.js';
import { defineConfig, globalIgnores } from 'eslint/config';
import globals from 'globals';

const devImports = { group: ['**/dev/**'], message: 'Shipped code never imports from dev/.' };
const deviceImports = {
  group: ['**/device/**'],
  message: 'Only index.js imports src/device. Call useDevice() instead.',
};
// A root import of these packages adds megabytes to the bundle.
const rootImports = [
  'lucide-react-native',
  '@brazilian-utils/brazilian-utils',
  '@expo-google-fonts/inter',
  '@expo-google-fonts/jetbrains-mono',
  '@expo-google-fonts/space-grotesk',
].map((name) => ({ name, message: 'Import by subpath.' }));

export default defineConfig([
  globalIgnores(['**/dist', '**/target', '**/.expo', '**/*.d.ts', 'dev/data', '**/test-results']),
  js.configs.recommended,
  expoConfig,
  {
    languageOptions: { ecmaVersion: 'latest' },
    settings: { 'import/resolver': { typescript: true } },
    rules: {
      eqeqeq: ['error', 'smart'],
      'import/default': 'error',
      'import/named': 'error',
      'import/no-extraneous-dependencies': 'error',
      'import/no-named-as-default-member': 'off',
      'no-nested-ternary': 'error',
      'no-unused-vars': ['error', { ignoreRestSiblings: true, argsIgnorePattern: '^_' }],
      'prefer-const': 'error',
    },
  },
  {
    files: ['dev/**', 'e2e/**', 'bench/**', '**/*.config.*', 'driver-app/test-support/**'],
    languageOptions: { globals: globals.node },
  },
  {
    files: ['driver-app/**/__tests__/**', 'driver-app/test-support/**'],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
  },
  {
    files: ['driver-app/src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-restricted-globals': ['error', 'window', 'document', 'localStorage', 'navigator'],
      'no-restricted-imports': [
        'error',
        { paths: rootImports, patterns: [devImports, deviceImports] },
      ],
    },
  },
  {
    files: ['driver-app/index.js', 'ops-console/src/**'],
    ignores: ['**/__tests__/**'],
    rules: { 'no-restricted-imports': ['error', { patterns: [devImports] }] },
  },
]);

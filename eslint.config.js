const expoConfig = require('eslint-config-expo/flat');
const { defineConfig } = require('eslint/config');

const TEST_FILES = ['test/**', 'bench/**', '**/*.test.{ts,tsx}'];

/** The top-level directories that each production directory may import, besides itself. */
const ALLOWED_IMPORTS = {
  app: ['hooks', 'components', 'constants', 'contexts', 'services', 'locales', 'domain'],
  hooks: ['contexts', 'services', 'locales', 'domain'],
  contexts: ['services', 'locales', 'domain'],
  services: ['domain'],
  components: ['constants', 'domain', 'locales', 'contexts/overlay-context'],
  constants: [],
  locales: ['domain'],
  domain: [],
  functions: ['domain'],
  scripts: ['domain'],
};

function restrictImports(files, allowedDirectories) {
  const pattern = {
    regex: `^(@/(?!(${allowedDirectories.join('|')})(/|$))|(\\.\\./)+(dev|test)/)`,
    message: `${files} may import only from ${allowedDirectories.join(', ')}.`,
  };
  return {
    files: [files],
    ignores: TEST_FILES,
    rules: { 'no-restricted-imports': ['error', { patterns: [pattern] }] },
  };
}

module.exports = defineConfig([
  { ignores: ['dist', '**/lib', '**/.expo', 'test-results'] },
  expoConfig,
  {
    files: ['**/*.js'],
    languageOptions: { globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      // The compiler reports these, and the rules are slow because they parse every dependency.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      // React Navigation's route types are registered through such an interface.
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      'no-nested-ternary': 'error',
      '@typescript-eslint/no-explicit-any': 'error',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
    },
  },
  ...Object.entries(ALLOWED_IMPORTS).map(([directory, allowedDirectories]) =>
    restrictImports(`${directory}/**`, [directory, ...allowedDirectories]),
  ),
  restrictImports('index.ts', ['app', 'services']),
]);

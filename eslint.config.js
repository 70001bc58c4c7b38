const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

const TEST_FILES = ['**/__tests__/**', 'e2e/**'];

// A layer imports only the layers after it.
const MOBILE_LAYERS = [
  ['screens'],
  ['components', 'hooks'],
  ['services'],
  ['api'],
  ['core'],
  ['constants', 'utils'],
];

function getMobilePaths(directories) {
  return directories.map((directory) => `./mobile/${directory}`);
}

const layerZones = MOBILE_LAYERS.slice(1).map((layer, index) => ({
  target: getMobilePaths(layer),
  from: getMobilePaths(MOBILE_LAYERS.slice(0, index + 1).flat()),
  message: 'Imports run one way: screens, components and hooks, services, api, core, domain.',
}));

const workspaceZones = [
  { target: './domain', from: ['./server', './mobile', './dev', './e2e'] },
  { target: './server', from: ['./mobile', './dev', './e2e'] },
  { target: './mobile', from: ['./server', './dev', './e2e'] },
];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'dev/output', 'mobile/android', 'mobile/ios']),
  expoConfig,
  {
    rules: {
      // tsc checks these, and they parse every imported package again.
      'import/namespace': 'off',
      'import/default': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'import/order': [
        'error',
        {
          groups: [['builtin', 'external', 'internal'], 'parent', ['sibling', 'index']],
          'newlines-between': 'always',
          alphabetize: { order: 'asc', caseInsensitive: true },
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: TEST_FILES,
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true } },
    rules: {
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      // exceljs is loaded on first use. In development, Metro fetches an import() over the network.
      '@typescript-eslint/no-require-imports': ['error', { allow: ['^exceljs/'] }],
      '@typescript-eslint/no-explicit-any': 'error',
      '@typescript-eslint/no-non-null-assertion': 'error',
      'import/no-restricted-paths': [
        'error',
        { basePath: __dirname, zones: [...workspaceZones, ...layerZones] },
      ],
    },
  },
  { files: ['{domain,server,mobile}/**'], rules: { 'no-console': 'error' } },
]);

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const globals = require('globals');
const typescriptEslint = require('typescript-eslint');

/** For each directory of `src/`, the others that it may import. */
const ALLOWED_IMPORTS = {
  startup: [
    'routes',
    'components',
    'services',
    'store',
    'platform',
    'theme',
    'translations',
    'domain',
  ],
  routes: ['screens', 'components', 'services', 'store', 'theme', 'translations', 'domain'],
  screens: ['components', 'services', 'store', 'theme', 'translations', 'domain'],
  widget: ['services', 'store', 'platform', 'theme', 'translations', 'domain'],
  components: ['services', 'store', 'theme', 'translations', 'domain'],
  services: ['store', 'journals', 'platform', 'translations', 'domain'],
  store: ['platform', 'domain'],
  journals: ['platform', 'domain'],
  platform: ['domain'],
  theme: ['domain'],
  translations: ['domain'],
  domain: [],
};

/** Files with only types, or an error class, that screens share with the layer that defines them. */
const CONTRACT_FILES = [
  './routes/routeParams.ts',
  './journals/loginMethod.ts',
  './journals/journalError.ts',
];

const importZones = Object.entries(ALLOWED_IMPORTS).map(([layer, allowedLayers]) => ({
  target: `./src/${layer}`,
  from: './src',
  except: [
    ...[layer, ...allowedLayers].map((directory) => `./${directory}`),
    ...(layer === 'screens' || layer === 'components' ? CONTRACT_FILES : []),
  ],
  message: `src/${layer} may import only: ${allowedLayers.join(', ') || 'itself'}.`,
}));

const TEST_FILES = ['**/*.test.{ts,tsx}', 'test/**'];

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'functions/lib', 'screenshots']),
  expoConfig,
  prettierConfig,
  {
    rules: {
      'import/order': [
        'error',
        {
          groups: [
            ['builtin', 'external'],
            ['parent', 'sibling', 'index'],
          ],
          'newlines-between': 'always',
        },
      ],
      // These rules parse every imported package; the compiler already reports the same mistakes.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
    },
  },
  {
    files: ['**/*.{ts,tsx}'],
    rules: {
      ...Object.assign({}, ...typescriptEslint.configs.strict.map((config) => config.rules)),
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/no-unused-vars': [
        'error',
        { ignoreRestSiblings: true, argsIgnorePattern: '^_' },
      ],
      // Slices delete keys of Immer drafts.
      '@typescript-eslint/no-dynamic-delete': 'off',
    },
  },
  {
    files: ['src/**', 'index.ts'],
    ignores: TEST_FILES,
    rules: {
      'no-console': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          zones: [
            ...importZones,
            { target: ['./src', './index.ts'], from: ['./dev', './test', './bench'] },
          ],
        },
      ],
    },
  },
  { files: ['**/*.js'], languageOptions: { globals: globals.node } },
  { files: TEST_FILES, languageOptions: { globals: globals.jest } },
]);

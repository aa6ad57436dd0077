const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const { defineConfig, globalIgnores } = require('eslint/config');
const expoConfig = require('eslint-config-expo/flat');
const prettierConfig = require('eslint-config-prettier/flat');
const reactNative = require('eslint-plugin-react-native');
const typescriptEslint = require('typescript-eslint');

const DATA_LAYERS = ['store', 'storage', 'services', 'domain', 'schemas'];
const RESOURCE_LAYERS = ['styles', 'translations', 'assets'];
const HOOK_DEPENDENCIES = [...DATA_LAYERS, ...RESOURCE_LAYERS];

/** For each directory of src/: the directories that it may import, and those only for types. */
const LAYERS = {
  navigation: { imports: ['screens', 'components', 'hooks', ...HOOK_DEPENDENCIES] },
  screens: { imports: ['components', 'hooks', ...HOOK_DEPENDENCIES], types: ['navigation'] },
  components: { imports: ['hooks', ...HOOK_DEPENDENCIES], types: ['navigation'] },
  hooks: { imports: HOOK_DEPENDENCIES, types: ['navigation'] },
  store: { imports: ['storage', 'services', 'domain', 'schemas'] },
  storage: { imports: ['domain', 'schemas'], types: ['services'] },
  services: { imports: ['schemas', 'assets'] },
  domain: { imports: ['schemas'], types: ['services'] },
  schemas: { imports: [] },
  styles: { imports: ['schemas', 'assets'] },
  translations: { imports: ['domain', 'schemas'] },
  assets: { imports: [] },
};

const NETWORK_MESSAGE = 'The app makes no network calls.';
const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource', 'navigator'];
const NETWORK_MODULES = ['expo/fetch', 'expo-network', 'expo-updates', 'react-native-webview'];
const NETWORK_FUNCTIONS =
  '/^(download(File)?Async|uploadAsync|create(Upload|Download)(Task|Resumable)|get(Expo|Device)PushTokenAsync)$/';
const ENVIRONMENT_MESSAGE = 'src/ is the same in every environment. Pass a service from dev/.';

const SOURCE_IMPORT_PATTERNS = [
  { regex: createDirectoryRegex(['dev', 'test']), message: 'src/ never imports dev/ or test/.' },
  { regex: '(^@|/)services/device/', message: 'Only an entry point creates device services.' },
  { group: NETWORK_MODULES, message: NETWORK_MESSAGE },
];

const SOURCE_SYNTAX_RESTRICTIONS = [
  { selector: `Identifier[name=${NETWORK_FUNCTIONS}]`, message: NETWORK_MESSAGE },
  { selector: "BinaryExpression > Literal[value='web']", message: ENVIRONMENT_MESSAGE },
];

/** Matches an import of one of `directories`, by path alias or by relative path. */
function createDirectoryRegex(directories) {
  return `^(@|@src/|(\\.\\./)+)(${directories.join('|')})/`;
}

function restrictImports(patterns) {
  return {
    '@typescript-eslint/no-restricted-imports': [
      'error',
      { patterns: [...SOURCE_IMPORT_PATTERNS, ...patterns] },
    ],
  };
}

function getLayerPatterns(layer) {
  const { imports, types = [] } = LAYERS[layer];
  return Object.keys(LAYERS)
    .filter(otherLayer => otherLayer !== layer && !imports.includes(otherLayer))
    .map(otherLayer => ({
      regex: createDirectoryRegex([otherLayer]),
      allowTypeImports: types.includes(otherLayer),
      message: `${layer}/ must not depend on ${otherLayer}/.`,
    }));
}

/** Returns the import path of every hook that reads the store through `useJournalStore`. */
function findStoreHooks() {
  const hooksDirectory = path.join(__dirname, 'src/hooks');
  return readdirSync(hooksDirectory, { recursive: true })
    .filter(file => /\.tsx?$/.test(file))
    .filter(file => readFileSync(path.join(hooksDirectory, file), 'utf8').includes('JournalStore'))
    .map(file => `@hooks/${file.replace(/\.tsx?$/, '')}`);
}

module.exports = defineConfig([
  globalIgnores(['**/dist', '**/.expo', 'android', 'ios', 'coverage', 'test-results']),
  expoConfig,
  prettierConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: 'error' },
    rules: {
      // TypeScript checks these, and the plugin's own checks are slow.
      'import/namespace': 'off',
      'import/no-named-as-default': 'off',
      'import/no-named-as-default-member': 'off',
      'max-lines': ['error', 300],
      'react-hooks/exhaustive-deps': 'error',
      'react-hooks/incompatible-library': 'error',
      'react-hooks/unsupported-syntax': 'error',
      // Reports syntax for which the React Compiler silently skips a whole component.
      'react-hooks/todo': 'error',
    },
  },
  {
    files: ['**/*.js'],
    languageOptions: { sourceType: 'commonjs', globals: { __dirname: 'readonly' } },
  },
  {
    files: ['**/*.{ts,tsx}'],
    ignores: ['test/**', 'playwright.config.ts'],
    extends: [typescriptEslint.configs.recommendedTypeChecked],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      '@typescript-eslint/consistent-type-imports': 'error',
      '@typescript-eslint/explicit-function-return-type': ['error', { allowExpressions: true }],
      '@typescript-eslint/no-empty-object-type': [
        'error',
        { allowInterfaces: 'with-single-extends' },
      ],
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
      // An async function without await still turns a thrown error into a rejection.
      '@typescript-eslint/require-await': 'off',
      '@typescript-eslint/switch-exhaustiveness-check': 'error',
      // Service and store methods are closures that never use `this`.
      '@typescript-eslint/unbound-method': 'off',
    },
  },
  {
    files: ['{src,dev}/**/*.tsx'],
    plugins: { 'react-native': reactNative },
    rules: {
      'react-native/no-raw-text': ['error', { skip: ['AppText', 'Animated.Text'] }],
      'react-native/no-unused-styles': 'error',
    },
  },
  {
    files: ['src/**/*.{ts,tsx}'],
    rules: {
      ...restrictImports([]),
      'no-console': ['error', { allow: ['error'] }],
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map(name => ({ name, message: NETWORK_MESSAGE })),
        ...['__DEV__', 'process'].map(name => ({ name, message: ENVIRONMENT_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...['global', 'globalThis', 'window'].flatMap(object =>
          NETWORK_GLOBALS.map(property => ({ object, property, message: NETWORK_MESSAGE }))
        ),
      ],
      'no-restricted-syntax': ['error', ...SOURCE_SYNTAX_RESTRICTIONS],
    },
  },
  Object.keys(LAYERS).map(layer => ({
    files: [`src/${layer}/**/*.{ts,tsx}`],
    rules: restrictImports(getLayerPatterns(layer)),
  })),
  {
    files: ['src/components/{atoms,molecules}/**/*.{ts,tsx}'],
    rules: restrictImports([
      ...getLayerPatterns('components'),
      {
        group: ['@store/*', ...findStoreHooks()],
        allowTypeImports: true,
        message: 'Atoms and molecules receive journal data as props.',
      },
    ]),
  },
  {
    files: ['src/domain/**/*.ts'],
    rules: {
      ...restrictImports([
        ...getLayerPatterns('domain'),
        { regex: '^@?(react|expo|zustand)', message: 'domain/ is independent of React and Expo.' },
      ]),
      'no-restricted-syntax': [
        'error',
        ...SOURCE_SYNTAX_RESTRICTIONS,
        ...[
          "MemberExpression[object.name='Date'][property.name='now']",
          "NewExpression[callee.name='Date'][arguments.length=0]",
          "CallExpression[callee.name='moment'][arguments.length=0]",
          "CallExpression[callee.object.name='moment'][arguments.length=0]",
        ].map(selector => ({ selector, message: 'domain/ receives the time as a parameter.' })),
      ],
    },
  },
  {
    files: ['test/**/*.{ts,tsx}'],
    rules: {
      '@typescript-eslint/no-explicit-any': 'error',
      // Playwright requires a fixture's first parameter to be an object pattern.
      'no-empty-pattern': ['error', { allowObjectPatternsAsParameters: true }],
      'no-restricted-syntax': [
        'error',
        {
          selector:
            'MemberExpression[object.name=/^(test|it|describe)$/][property.name=/^(only|skip|todo|fixme)$/]',
          message: 'Every committed test runs.',
        },
      ],
    },
  },
]);

import js from '@eslint/js'
import importPlugin from 'eslint-plugin-import'
import jest from 'eslint-plugin-jest'
import react from 'eslint-plugin-react'
import reactHooks from 'eslint-plugin-react-hooks'
import globals from 'globals'
import * as hermesParser from 'hermes-eslint'

const SPEC_FILES = ['**/*.spec.{js,jsx}']
const APP_FILES = ['index.js', 'src/**', 'modules/*/src/**']

/** The direct dependencies of each directory of src/. An import may also skip a layer. */
const LAYER_DEPENDENCIES = {
  navigation: ['screens'],
  screens: ['store', 'ui'],
  store: ['repository', 'formats', 'i18n'],
  ui: ['styles', 'i18n'],
  styles: ['utils'],
  repository: ['domain'],
  formats: ['domain'],
  i18n: ['domain'],
  services: ['domain'],
  domain: ['utils'],
  utils: [],
}

/** Native libraries that only their adapter in src/services/ imports. */
const ADAPTED_LIBRARIES = [
  '@notifee/react-native',
  '@op-engineering/op-sqlite',
  '@react-native-async-storage/async-storage',
  '@react-native-community/datetimepicker',
  '@react-native-documents/picker',
  '@sayem314/react-native-keep-awake',
  'react-native-background-timer',
  'react-native-blob-util',
  'react-native-bootsplash',
  'react-native-html-to-pdf',
  'react-native-image-picker',
  'react-native-localize',
  'react-native-modal-datetime-picker',
  'react-native-quick-base64',
  'react-native-quick-crypto',
  'react-native-share',
  'react-native-view-shot',
  'react-native-zip-archive',
  'store-billing',
]

/** `no-undef` rejects every other host global, such as `document`, `Buffer` and `TextDecoder`. */
const REACT_NATIVE_GLOBALS = [
  '__DEV__',
  'AbortController',
  'TextEncoder',
  'atob',
  'btoa',
  'cancelAnimationFrame',
  'clearInterval',
  'clearTimeout',
  'console',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'setInterval',
  'setTimeout',
]

const HERMES_MESSAGE = 'Hermes does not implement it.'
const MISSING_HERMES_PROPERTIES = {
  Array: ['fromAsync'],
  Intl: [
    'DisplayNames',
    'DurationFormat',
    'ListFormat',
    'Locale',
    'RelativeTimeFormat',
    'Segmenter',
  ],
  Map: ['groupBy'],
  Object: ['groupBy'],
  RegExp: ['escape'],
  Uint8Array: ['fromBase64', 'fromHex'],
}

function listReachableLayers(layer) {
  return [layer, ...LAYER_DEPENDENCIES[layer].flatMap(listReachableLayers)]
}

function createLayerZone(layer) {
  const reachableLayers = listReachableLayers(layer)
  const forbiddenPaths = Object.keys(LAYER_DEPENDENCIES)
    .filter((otherLayer) => !reachableLayers.includes(otherLayer))
    .map((otherLayer) => `src/${otherLayer}`)
  return {
    target: `src/${layer}`,
    from: [...forbiddenPaths, 'src/App.jsx'],
    message: `src/${layer} imports only from: ${[...new Set(reachableLayers)].join(', ')}.`,
  }
}

function restrictImports(...patterns) {
  const lodash = { name: 'lodash', message: 'Import one method, such as lodash/chunk.' }
  return { 'no-restricted-imports': ['error', { paths: [lodash], patterns }] }
}

export default [
  { ignores: ['android/', 'ios/', 'dist/', 'coverage/', 'test-results/', 'vendor/', '**/build/'] },
  js.configs.recommended,
  react.configs.flat.recommended,
  react.configs.flat['jsx-runtime'],
  reactHooks.configs.flat.recommended,
  {
    files: ['**/*.{js,jsx,mjs,cjs}'],
    plugins: { import: importPlugin },
    languageOptions: { ecmaVersion: 2024 },
    settings: {
      react: { version: 'detect' },
      'import/extensions': ['.js', '.jsx', '.mjs'],
      'import/ignore': ['node_modules', 'modules/store-billing'],
      'import/resolver': { node: { extensions: ['.js', '.jsx'] } },
    },
    rules: {
      eqeqeq: ['error', 'always', { null: 'ignore' }],
      'no-unused-vars': ['error', { argsIgnorePattern: '^_', ignoreRestSiblings: true }],
      'no-var': 'error',
      'object-shorthand': 'error',
      'prefer-const': 'error',
      'react/prop-types': 'off',
      'import/default': 'error',
      'import/export': 'error',
      'import/named': 'error',
      'import/no-duplicates': 'error',
      // The plugin's resolver does not read a package's `exports`, so it checks relative paths only.
      'import/no-unresolved': ['error', { ignore: ['^[^.]'] }],
      'import/order': [
        'error',
        {
          groups: ['builtin', 'external', 'parent', ['sibling', 'index']],
          pathGroups: [
            { pattern: '{react,react-native}', group: 'external', position: 'before' },
            { pattern: 'store-billing', group: 'external' },
          ],
          pathGroupsExcludedImportTypes: ['builtin'],
        },
      ],
      ...restrictImports(),
    },
  },
  {
    files: APP_FILES,
    ignores: SPEC_FILES,
    languageOptions: {
      globals: Object.fromEntries(REACT_NATIVE_GLOBALS.map((name) => [name, 'readonly'])),
    },
    rules: {
      'no-console': ['error', { allow: ['error', 'warn'] }],
      'no-restricted-properties': [
        'error',
        { property: 'toSorted', message: HERMES_MESSAGE },
        ...Object.entries(MISSING_HERMES_PROPERTIES).flatMap(([object, properties]) =>
          properties.map((property) => ({ object, property, message: HERMES_MESSAGE })),
        ),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: 'Literal[regex.flags=/v/]', message: 'Hermes does not implement the v flag.' },
        {
          selector: 'BinaryExpression[left.property.name="OS"][right.value="web"]',
          message: 'Browser behaviour belongs in a stand-in under dev/services.',
        },
      ],
      'import/no-extraneous-dependencies': ['error', { devDependencies: false }],
      'import/no-nodejs-modules': 'error',
      'import/no-restricted-paths': [
        'error',
        {
          basePath: import.meta.dirname,
          zones: [
            ...Object.keys(LAYER_DEPENDENCIES).map(createLayerZone),
            { target: 'src/*.{js,jsx}', from: 'src/services', message: 'Call useServices().' },
            { target: ['index.js', 'src'], from: ['dev', 'test'] },
          ],
        },
      ],
    },
  },
  {
    files: APP_FILES,
    ignores: ['src/services/**'],
    rules: restrictImports({
      group: ADAPTED_LIBRARIES,
      message: 'Use its adapter in src/services.',
    }),
  },
  {
    files: ['src/{domain,formats,repository}/**'],
    rules: restrictImports({
      group: ['/react', '/react-native', ...ADAPTED_LIBRARIES],
      message: 'This layer has no React and no native code.',
    }),
  },
  { files: ['modules/store-billing/**/Native*.js'], languageOptions: { parser: hermesParser } },
  { files: ['dev/**'], languageOptions: { globals: globals.browser } },
  {
    files: ['**/*.config.{js,mjs}', 'test/**', ...SPEC_FILES],
    languageOptions: { globals: globals.node },
  },
  {
    // These run on Node and pass functions to Playwright, which runs them in the page.
    files: ['scripts/**', 'bench/**', 'test/browser/**'],
    languageOptions: { globals: { ...globals.node, ...globals.browser } },
  },
  {
    files: ['test/**', ...SPEC_FILES],
    ignores: ['test/browser/**', 'test/fakes/**/!(*.spec).{js,jsx}'],
    plugins: { jest },
    languageOptions: { globals: { ...globals.jest, setTimeZone: 'readonly' } },
    rules: {
      ...jest.configs['flat/recommended'].rules,
      'jest/expect-expect': ['error', { assertFunctionNames: ['expect*', 'fc.assert'] }],
    },
  },
]

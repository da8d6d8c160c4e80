// Packages that publish ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@exodus/bytes',
  '@gorhom',
  '@noble/hashes',
  '@notifee',
  '@op-engineering',
  '@react-navigation',
  '@reduxjs',
  '@sayem314',
  '@shopify/flash-list',
  'debounce',
  'gifted-charts-core',
  'immer',
  'react-error-boundary',
  'react-redux',
  'standard-navigation',
]

function createProject(platform, specDirectories) {
  return {
    displayName: platform,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: ['android', 'ios', 'native'] },
    testMatch: specDirectories.map((directory) => `<rootDir>/${directory}/**/*.spec.{js,jsx}`),
    testPathIgnorePatterns: ['<rootDir>/test/browser/'],
    testEnvironment: '<rootDir>/test/setup/environment.cjs',
    resolver: '<rootDir>/test/setup/resolver.cjs',
    transform: {
      '\\.(js|jsx|mjs|ts|tsx)$': 'babel-jest',
      '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
    },
    transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
    setupFiles: [
      'react-native-gesture-handler/jestSetup',
      '@shopify/flash-list/jestSetup',
      '<rootDir>/test/setup/libraryMocks.js',
    ],
    setupFilesAfterEnv: ['<rootDir>/test/setup/failOnConsole.js'],
  }
}

module.exports = {
  // The first test of a file also pays for transforming React Native's lazily loaded modules.
  testTimeout: 120_000,
  projects: [
    createProject('ios', ['src', 'dev', 'test']),
    createProject('android', ['src/services', 'test/acceptance']),
  ],
}

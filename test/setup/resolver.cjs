const resolveReactNative = require('@react-native/jest-preset/jest/resolver')
const resolveWorklets = require('react-native-worklets/jest/resolver')

// Selects Metro's entry: worklets in the CommonJS build capture the whole react-native module.
function selectEntry(manifest) {
  return manifest.name === '@gorhom/bottom-sheet'
    ? { ...manifest, main: manifest['react-native'] }
    : manifest
}

// Jest accepts one resolver, so the worklets resolver delegates to the React Native preset's.
module.exports = function resolveModule(request, options) {
  return resolveWorklets(request, {
    ...options,
    packageFilter: selectEntry,
    defaultResolver: (path, overrides) =>
      resolveReactNative(path, { ...overrides, defaultResolver: options.defaultResolver }),
  })
}

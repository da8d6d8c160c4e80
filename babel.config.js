module.exports = (api) => ({
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    // Metro does not remove unused exports. This plugin imports only the components in use.
    ...(api.env('production') ? ['react-native-paper/babel'] : []),
    // Must be the last plugin.
    'react-native-worklets/plugin',
  ],
})

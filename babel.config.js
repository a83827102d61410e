module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: ['react-native-worklets/plugin'],
  // Leaves out the parts of Paper that the app does not use.
  env: {production: {plugins: ['react-native-paper/babel']}},
};

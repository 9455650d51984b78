const { version: runtimeVersion } = require('@babel/runtime/package.json');

module.exports = {
  presets: [
    [
      'module:@react-native/babel-preset',
      // Without the version, every module inlines the helpers added since 7.0.
      { enableBabelRuntime: runtimeVersion },
    ],
  ],
  plugins: ['react-native-worklets/plugin'],
};

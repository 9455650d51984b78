const resolveWithReanimated = require('react-native-reanimated/jest/resolver');

// Firestore's browser build uses WebChannel, as a phone does. Its Node build uses
// gRPC, whose listen streams the emulator sometimes corrupts (firebase-tools#8654).
const FIRESTORE_PATTERN = /^@?firebase\/firestore$/;
const FIREBASE_PATTERN = /^@?firebase\//;

module.exports = (request, options) => {
  if (!FIREBASE_PATTERN.test(request)) {
    return resolveWithReanimated(request, options);
  }
  const platform = FIRESTORE_PATTERN.test(request) ? 'browser' : 'node';
  return options.defaultResolver(request, {
    ...options,
    conditions: [platform, 'require', 'default'],
  });
};

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// Icons and illustrations are a third of all rendered elements, and no test queries them.
jest.mock('react-native-svg', () => {
  const renderNothing = () => null;
  const components = Object.keys(jest.requireActual('react-native-svg')).map(
    name => [name, renderNothing],
  );
  return { ...Object.fromEntries(components), __esModule: true };
});

const LIBRARY_WARNINGS = [
  // @react-navigation/stack reads this export.
  'InteractionManager has been deprecated',
  // @gorhom/bottom-sheet passes dependency arrays to Reanimated's hooks.
  'Dependencies should only be used on the web',
  // The test renderer has no native view handles.
  "Couldn't find the scrollable node handle id",
  // The emulator answers 400 on a channel that the SDK has just closed, as at sign-out.
  'transport errored',
  // A channel to the emulator occasionally fails to open, and the SDK opens another.
  'Connection failed 1 times',
];

for (const level of ['warn', 'error']) {
  const printMessage = console[level];
  console[level] = (...values) => {
    if (!LIBRARY_WARNINGS.some(warning => values.join(' ').includes(warning))) {
      printMessage(...values);
    }
  };
}

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

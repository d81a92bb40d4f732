jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

// The initializer calls setCSSEventHandler, which needs the native runtime.
jest.mock('react-native-reanimated/src/initializers', () => ({
  initializeReanimatedModule() {},
}));

jest.mock('react-native-reanimated', () => {
  const reanimatedMock = require('react-native-reanimated/mock');
  return {
    ...reanimatedMock,
    // The bottom sheet calls get() on the result of makeMutable.
    makeMutable: reanimatedMock.useSharedValue,
    useReducedMotion: () => true,
  };
});

// The test renderer has no native view handles, which the bottom sheet warns about.
jest.mock('@gorhom/bottom-sheet/lib/commonjs/utilities/findNodeHandle', () => ({
  findNodeHandle: () => 1,
}));

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

// The initializer calls setCSSEventHandler, which needs the native runtime.
jest.mock('react-native-reanimated/src/initializers', () => ({
  initializeReanimatedModule() {},
}));

// The bottom sheet calls get() on the result of makeMutable.
jest.mock('react-native-reanimated', () => {
  const reanimatedMock = require('react-native-reanimated/mock');
  return { ...reanimatedMock, makeMutable: reanimatedMock.useSharedValue };
});

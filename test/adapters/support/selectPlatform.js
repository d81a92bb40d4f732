/**
 * Resets the module registry and makes React Native report `os` to the modules
 * that are required afterwards. Returns the new react-native module.
 */
export function selectPlatform(os, version = 36) {
  jest.resetModules();
  const reactNative = require('react-native');
  Object.defineProperties(reactNative.Platform, {
    OS: { value: os },
    Version: { value: version },
  });
  return reactNative;
}

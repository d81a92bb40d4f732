import { BackHandler } from 'react-native';

/**
 * Implements `BackHandler`, which react-native-web leaves empty. The returned
 * function presses Back, and returns whether a listener handled the press.
 */
export function installBackButton() {
  const listeners = new Set();

  BackHandler.addEventListener = (eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };

  return () => [...listeners].reverse().some(listener => listener());
}

/** Creates a listener set. `emit` returns the listeners' return values. */
export function createEmitter() {
  const listeners = new Set();

  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emit: value => [...listeners].map(listener => listener(value)),
    clearListeners: () => listeners.clear(),
  };
}

import { createObservableFlag } from './createObservableFlag';

export function createFakeNetworkMonitor(context) {
  const { getValue, setValue, subscribe } = createObservableFlag(context);

  return {
    isOnline: async () => getValue(),
    subscribe,

    get isConnected() {
      return getValue();
    },
    setOnline: setValue,
  };
}

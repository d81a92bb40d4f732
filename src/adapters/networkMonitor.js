import NetInfo from '@react-native-community/netinfo';
import { createChangeListener } from './createChangeListener';

// NetInfo would otherwise request a third-party URL every 60 s.
NetInfo.configure({ reachabilityShouldRun: () => false });

let pendingRefresh = null;

// `isInternetReachable` is false on an intranet that does reach the server.
function hasConnection({ isConnected }) {
  return isConnected !== false;
}

export const networkMonitor = {
  // `NetInfo.fetch` returns a cached state, which is stale after a suspension.
  // Callers share one `refresh`, because an overlapping call can stay pending.
  async isOnline() {
    pendingRefresh ??= NetInfo.refresh().finally(() => {
      pendingRefresh = null;
    });
    return hasConnection(await pendingRefresh);
  },

  subscribe(listener) {
    const reportOnline = createChangeListener(true, listener);
    return NetInfo.addEventListener(state =>
      reportOnline(hasConnection(state)),
    );
  },
};

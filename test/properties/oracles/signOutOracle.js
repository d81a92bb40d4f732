const VISIBLE_WRITE_PATTERN = /\.(post|schedule|createEvent|updateEvent)$/;

const NO_DATA = {
  recordNames: [],
  secretNames: [],
  cookies: [],
  alerts: [],
  badgeCount: 0,
  copies: [],
  taskIntervalMin: null,
  isWebStorageCleared: true,
};

/** Verifies that a sign-out stops the app's writes and removes its data. */
export function createSignOutOracle(simulation) {
  const { server, device, user, oracles, verifyEqual } = simulation;
  const { alertScheduler, webStorage } = device;
  let isRequestUnsaved = false;
  let earlierClearCount = 0;

  async function verifyNothingRemains() {
    if (user.isSignedIn) {
      return;
    }
    const remainingData = {
      recordNames: Object.keys(device.keyValueStorage.getEntries()),
      secretNames: Object.keys(device.credentialStorage.getEntries()),
      cookies: await device.cookieJar.getCookies(server.serverUrl),
      alerts: [
        ...alertScheduler.shownAlerts,
        ...alertScheduler.scheduledAlerts,
      ],
      badgeCount: alertScheduler.badgeCount,
      copies: oracles.calendar.getCopies(),
      taskIntervalMin: device.backgroundScheduler.intervalMin,
      isWebStorageCleared: webStorage.clearCount > earlierClearCount,
    };
    verifyEqual('signOut', 'remaining data', remainingData, NO_DATA);
  }

  const listeners = {
    signOut() {
      isRequestUnsaved = true;
      earlierClearCount = webStorage.clearCount;
    },
    callStart({ name }) {
      // The next process reads its records before the user can repeat the request.
      isRequestUnsaved &&= name === 'keyValueStorage.getItem';
      if (!user.isSignedIn && VISIBLE_WRITE_PATTERN.test(name)) {
        verifyEqual('signOut', 'write after the request', name, null);
      }
    },
  };

  return {
    listeners,
    verifyNothingRemains,
    /** True if the process crashed before its first adapter call after the request. */
    isRequestUnsaved: () => isRequestUnsaved,
  };
}

// The driver's name for each method of the preview's phone.
const PHONE_METHODS = {
  configure: 'updateSettings',
  relaunch: 'relaunchApp',
  openApp: 'openApp',
  closeApp: 'closeApp',
  backgroundApp: 'backgroundApp',
  advanceClock: 'advanceClock',
  waitForIdle: 'waitForIdle',
  pressAlert: 'pressAlert',
  pressBack: 'pressBack',
};

// The fake adapter and the member that each getter reads.
const DEVICE_GETTERS = {
  getShownAlerts: ['alertScheduler', 'shownAlerts'],
  getPostedAlerts: ['alertScheduler', 'postedAlerts'],
  getScheduledAlerts: ['alertScheduler', 'scheduledAlerts'],
  getBadgeCount: ['alertScheduler', 'badgeCount'],
  getDeviceEvents: ['deviceCalendar', 'events'],
  getStorage: ['keyValueStorage', 'getEntries'],
  getSecrets: ['credentialStorage', 'getEntries'],
  getDownloads: ['fileDownloader', 'downloads'],
  getOpenedPaths: ['fileViewer', 'openedPaths'],
  getOpenedUrls: ['linkOpener', 'openedUrls'],
};

/** Operates the preview's simulated phone in a Playwright `page`. */
export function createPhoneDriver({
  page,
  previewOrigin,
  serverOrigin,
  clockOffsetMs = 0,
  defaultSettings,
}) {
  function callPhone(method, ...args) {
    return page.evaluate(
      async call => (await window.phoneReady)[call.method](...call.args),
      { method, args },
    );
  }

  /** Calls a method of a fake adapter, or reads one of its fields. */
  function callDevice(adapterName, memberName, ...args) {
    return page.evaluate(
      async call => {
        const { device } = await window.phoneReady;
        const member = device[call.adapterName][call.memberName];
        return typeof member === 'function' ? member(...call.args) : member;
      },
      { adapterName, memberName, args },
    );
  }

  /** Launches a fresh install, once for each test. `settings` are those of `configure`. */
  async function open(settings) {
    const initialSnapshot = {
      settings: { ...defaultSettings, ...settings },
      clockOffsetMs,
    };
    await page.addInitScript(
      previewOptions => Object.assign(window, { previewOptions }),
      { serverOrigin, initialSnapshot },
    );
    await page.goto(previewOrigin, { waitUntil: 'domcontentloaded' });
    await callPhone('getAppStatus');
  }

  /** Waits first, because a trigger during a running check only joins it. */
  async function runCheck() {
    await callPhone('waitForIdle');
    await callPhone('runCheck');
  }

  const driver = {
    screen: page.locator('#screen'),
    webView: page.locator('iframe').last().contentFrame(),
    open,
    runCheck,
    callDevice,
    goOffline: () => callPhone('updateSettings', { isOnline: false }),
    goOnline: () => callPhone('updateSettings', { isOnline: true }),
  };
  for (const [name, method] of Object.entries(PHONE_METHODS)) {
    driver[name] = (...args) => callPhone(method, ...args);
  }
  for (const [name, member] of Object.entries(DEVICE_GETTERS)) {
    driver[name] = () => callDevice(...member);
  }
  return driver;
}

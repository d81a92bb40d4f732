import { startAppProcess } from './startAppProcess';

/** Moves the app between 'closed', 'background' and 'foreground', as the operating system does. */
export function createAppLifecycle({ device, adapters, notifyChange }) {
  const isIos = device.deviceInfo.platform === 'ios';
  let appProcess = null;
  let appStatus = 'closed';
  let headlessTaskCount = 0;

  function setAppStatus(status) {
    appStatus = status;
    device.appState.setActive(status === 'foreground');
    notifyChange();
  }

  async function ensureProcess() {
    // iOS drops session cookies with the process.
    if (isIos && !appProcess) {
      await adapters.cookieJar.clearCookies();
    }
    appProcess ??= startAppProcess(adapters);
  }

  function closeApp() {
    appProcess?.terminate();
    appProcess = null;
    headlessTaskCount = 0;
    device.endProcess();
    setAppStatus('closed');
  }

  async function openApp() {
    await ensureProcess();
    const isColdStart = appStatus === 'closed';
    setAppStatus('foreground');
    if (isColdStart) {
      appProcess.mountApp();
    }
  }

  function backgroundApp() {
    if (appStatus === 'foreground') {
      setAppStatus('background');
    }
  }

  function relaunchApp() {
    closeApp();
    return openApp();
  }

  /** A closed app gets a process for the duration of `task`. */
  async function runInProcess(task) {
    await ensureProcess();
    headlessTaskCount += 1;
    await task();
    headlessTaskCount = Math.max(headlessTaskCount - 1, 0);
    if (appStatus === 'closed' && headlessTaskCount === 0) {
      closeApp();
    }
  }

  async function pressAlert(id, action = 'open') {
    const deliverPress = () => device.alertScheduler.pressAlert(id, action);
    if (action === 'snooze') {
      return runInProcess(deliverPress);
    }
    // On a cold start, Android reports the press as the initial event, and iOS
    // delivers it to the listener.
    if (isIos) {
      await ensureProcess();
    }
    await Promise.all([deliverPress(), openApp()]);
  }

  return {
    getAppStatus: () => appStatus,
    openApp,
    closeApp,
    backgroundApp,
    relaunchApp,
    pressAlert,
    runCheck: () => runInProcess(device.backgroundScheduler.runTask),
  };
}

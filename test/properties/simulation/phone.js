import { createFakeDevice } from '../../../dev/adapters/createFakeDevice';
import { createNodeNetwork } from '../../../dev/adapters/nodeNetwork';
import { createFakeLicenseChecker } from '../../support/fakeLicenseChecker';
import { startAppProcess } from './appProcess';

/** A fake phone that runs one process of the app at a time. */
export function createPhone(platform, emit) {
  const { httpTransport, cookieJar, dropSessionCookies } = createNodeNetwork();
  const device = {
    ...createFakeDevice({ platform }),
    httpTransport,
    cookieJar,
    licenseChecker: createFakeLicenseChecker(),
  };
  let appProcess = startAppProcess(device, emit);
  let stopForeground = null;

  function endProcess() {
    stopForeground?.();
    stopForeground = null;
    device.endProcess();
    if (platform === 'ios') {
      dropSessionCookies();
    }
  }

  function restartProcess() {
    endProcess();
    appProcess = startAppProcess(device, emit);
  }

  /** Launches the screens, or resumes them if this process already has them. */
  function bringToForeground() {
    device.appState.setActive(false);
    device.appState.setActive(true);
    stopForeground ??= appProcess.services.foreground.startForeground();
  }

  /** Calls `startOperation` and waits until the app is idle. A crashed process is replaced. */
  async function runOperation(startOperation, disturbances = {}) {
    emit('operationStart');
    appProcess.setDisturbances(disturbances);
    const operation = startOperation(appProcess.services);
    await appProcess.waitUntilIdle();
    if (appProcess.hasCrashed()) {
      restartProcess();
      return { hasCrashed: true };
    }
    appProcess.setDisturbances({});
    return { hasCrashed: false, result: await operation };
  }

  return {
    device,
    getServices: () => appProcess.services,
    endProcess,
    restartProcess,
    bringToForeground,
    runOperation,
  };
}

import { createFakeLicenseChecker } from '../../../test/support/fakeLicenseChecker';
import { createEmitter } from '../../adapters/createEmitter';
import { createFakeDevice } from '../../adapters/createFakeDevice';
import { createBrowserAdapters } from '../adapters/createBrowserAdapters';
import { applyFontScale } from './applyFontScale';
import { createAppLifecycle } from './createAppLifecycle';
import { createNetwork } from './createNetwork';
import { createSettings, DEFAULT_SETTINGS } from './createSettings';
import { createSystemScheduler } from './createSystemScheduler';
import { captureDevice, restoreDevice } from './deviceSnapshot';
import { installBackButton } from './installBackButton';
import { loadDownloads, loadSnapshot, startPersistence } from './persistence';

const TICK_INTERVAL_MS = 1000;

/**
 * Creates the simulated phone that the control panel and the acceptance tests
 * operate, and opens the app. `initialSnapshot` applies if none is saved.
 */
export async function createPhone({ clock, server, initialSnapshot = {} }) {
  const snapshot = loadSnapshot() ?? initialSnapshot;
  const settings = { ...DEFAULT_SETTINGS, ...snapshot.settings };
  applyFontScale(settings.fontScale);

  async function setClockOffset(offsetMs) {
    await server.sendCommand('setPreviewClockOffset', offsetMs);
    clock.setOffset(offsetMs);
  }
  await setClockOffset(snapshot.clockOffsetMs ?? 0);

  const device = {
    ...createFakeDevice({ platform: settings.platform }),
    licenseChecker: createFakeLicenseChecker(),
  };
  await restoreDevice(device, snapshot);
  device.fileDownloader.downloads = await loadDownloads();

  const { getSettings, updateSettings } = createSettings(device, settings);
  const { emit: notifyChange, subscribe } = createEmitter();
  const contentProcessEnd = createEmitter();
  const network = createNetwork(getSettings);
  const adapters = {
    ...device,
    ...createBrowserAdapters({ device, network, server, contentProcessEnd }),
  };
  const pressBack = installBackButton();
  const lifecycle = createAppLifecycle({ device, adapters, notifyChange });
  const { runDueWork } = createSystemScheduler({ device, lifecycle });
  const { eraseState } = startPersistence(device, () => ({
    ...captureDevice(device),
    settings: getSettings(),
    clockOffsetMs: clock.getOffset(),
  }));

  /** Moves the phone's and the server's clocks, and waits for the work that became due. */
  async function advanceClock(durationMs) {
    await network.waitForIdle();
    await setClockOffset(clock.getOffset() + durationMs);
    runDueWork();
    notifyChange();
    await network.waitForIdle();
  }

  async function resetAll() {
    lifecycle.closeApp();
    await eraseState();
    await adapters.cookieJar.clearCookies();
    await server.sendCommand('reset');
    await server.sendCommand('addSampleData');
    location.reload();
  }

  device.subscribe(notifyChange);
  setInterval(() => {
    runDueWork();
    notifyChange();
  }, TICK_INTERVAL_MS);
  await lifecycle.openApp();

  return {
    ...lifecycle,
    device,
    subscribe,
    getSettings,
    updateSettings,
    advanceClock,
    pressBack,
    resetAll,
    waitForIdle: network.waitForIdle,
    dismissAlert: device.alertScheduler.dismissAlert,
    endWebContentProcess: contentProcessEnd.emit,
  };
}

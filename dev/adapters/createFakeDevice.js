import { createEmitter } from './createEmitter';
import { createFakeAlertScheduler } from './fakeAlertScheduler';
import { createFakeAppState } from './fakeAppState';
import { createFakeBackgroundScheduler } from './fakeBackgroundScheduler';
import { createFakeClipboard } from './fakeClipboard';
import { createFakeCredentialStorage } from './fakeCredentialStorage';
import { createFakeDeviceCalendar } from './fakeDeviceCalendar';
import { createFakeDeviceInfo } from './fakeDeviceInfo';
import { createFakeFileDownloader } from './fakeFileDownloader';
import { createFakeFileViewer } from './fakeFileViewer';
import { createFakeKeyValueStorage } from './fakeKeyValueStorage';
import { createFakeLinkOpener } from './fakeLinkOpener';
import { createFakeNetworkMonitor } from './fakeNetworkMonitor';
import { createFakeSystemAppearance } from './fakeSystemAppearance';
import { createFakeWebStorage } from './fakeWebStorage';

/**
 * Creates the fake adapters of one phone. The device outlives the services: to
 * relaunch the app, call `endProcess` and then `createServices` again.
 */
export function createFakeDevice({ platform = 'android' } = {}) {
  const changeEmitter = createEmitter();
  const processEndEmitter = createEmitter();
  const context = {
    platform,
    notifyChange: changeEmitter.emit,
    onProcessEnd: processEndEmitter.subscribe,
  };

  return {
    alertScheduler: createFakeAlertScheduler(context),
    appState: createFakeAppState(context),
    backgroundScheduler: createFakeBackgroundScheduler(context),
    clipboard: createFakeClipboard(context),
    credentialStorage: createFakeCredentialStorage(context),
    deviceCalendar: createFakeDeviceCalendar(context),
    deviceInfo: createFakeDeviceInfo(context),
    fileDownloader: createFakeFileDownloader(context),
    fileViewer: createFakeFileViewer(context),
    keyValueStorage: createFakeKeyValueStorage(context),
    linkOpener: createFakeLinkOpener(context),
    networkMonitor: createFakeNetworkMonitor(context),
    systemAppearance: createFakeSystemAppearance(context),
    webStorage: createFakeWebStorage(context),

    /** Reports every state change of any fake. Survives `endProcess`. */
    subscribe: changeEmitter.subscribe,
    /** Drops the app's listeners and callbacks, and keeps persistent state. */
    endProcess() {
      processEndEmitter.emit();
    },
  };
}

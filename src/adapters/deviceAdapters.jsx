import { alertScheduler } from './alertScheduler';
import { appState } from './appState';
import { backgroundScheduler } from './backgroundScheduler';
import { clipboard } from './clipboard';
import { cookieJar } from './cookieJar';
import { credentialStorage } from './credentialStorage';
import { deviceCalendar } from './deviceCalendar';
import { deviceInfo } from './deviceInfo';
import { fileDownloader } from './fileDownloader';
import { fileViewer } from './fileViewer';
import { httpTransport } from './httpTransport';
import { keyValueStorage } from './keyValueStorage';
import { licenseChecker } from './licenseChecker';
import { linkOpener } from './linkOpener';
import { networkMonitor } from './networkMonitor';
import { systemAppearance } from './systemAppearance';
import { webStorage } from './webStorage';

/** Evaluates a component's module at first render, never in a headless start. */
function deferComponent(loadModule) {
  return function DeferredComponent(props) {
    const Component = loadModule().default;
    return <Component {...props} />;
  };
}

export const deviceAdapters = {
  alertScheduler,
  appState,
  backgroundScheduler,
  clipboard,
  cookieJar,
  credentialStorage,
  deviceCalendar,
  deviceInfo,
  fileDownloader,
  fileViewer,
  httpTransport,
  keyValueStorage,
  licenseChecker,
  linkOpener,
  networkMonitor,
  systemAppearance,
  webStorage,
  TimePicker: deferComponent(() => require('./TimePicker')),
  WebView: deferComponent(() => require('./WebView')),
};

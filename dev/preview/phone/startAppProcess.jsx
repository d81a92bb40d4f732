import { flushSync } from 'react-dom';
import { createRoot } from 'react-dom/client';
import App from '../../../src/App';
import { createServices } from '../../../src/services/createServices';
import { deferResults } from './deferResults';

/** Does what the phone's entry point does. It is headless until `mountApp`. */
export function startAppProcess(adapters) {
  let isRunning = true;
  let root = null;

  // Work of an ended process stops at its pending request.
  const haltIfEnded = () => (isRunning ? null : new Promise(() => {}));
  const httpTransport = {
    sendRequest: request =>
      haltIfEnded() ??
      adapters.httpTransport.sendRequest(request).finally(haltIfEnded),
  };

  const services = createServices(
    {
      ...adapters,
      httpTransport,
      alertScheduler: deferResults(adapters.alertScheduler),
      deviceCalendar: deferResults(adapters.deviceCalendar),
    },
    { allowLoopbackHttp: true },
  );
  adapters.backgroundScheduler.registerHeadlessTask(
    services.runBackgroundCheck,
  );
  if (adapters.deviceInfo.platform === 'ios') {
    services.startBackgroundChecks();
  }

  return {
    mountApp() {
      root = createRoot(document.getElementById('app'));
      flushSync(() => root.render(<App services={services} />));
    },
    terminate() {
      isRunning = false;
      root?.unmount();
    },
  };
}

import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import { createServices } from '../../../src/services/createServices';

const ASYNC_ADAPTER_NAMES = [
  'alertScheduler',
  'backgroundScheduler',
  'cookieJar',
  'credentialStorage',
  'deviceCalendar',
  'fileDownloader',
  'httpTransport',
  'networkMonitor',
  'webStorage',
];

/** Returns a predicate on call names that is true once, at the selected call. */
function createCallMatcher(call) {
  let index = -1;
  return name => {
    if (!call || !name.startsWith(call.prefix)) {
      return false;
    }
    index += 1;
    return index === call.index;
  };
}

function wrapAdapter(adapters, adapterName, runCall) {
  const wrappedMethods = Object.entries(adapters[adapterName])
    .filter(
      ([key, value]) => typeof value === 'function' && key !== 'subscribe',
    )
    .map(([key, method]) => [
      key,
      (...parameters) =>
        runCall({ name: `${adapterName}.${key}`, parameters }, method),
    ]);
  return { ...adapters[adapterName], ...Object.fromEntries(wrappedMethods) };
}

/**
 * One process of the app: the real services on adapters that report each call
 * to `emit` and inject faults. After a crash, no call has an effect and no
 * asynchronous call settles.
 */
export function startAppProcess(adapters, emit) {
  const runningEffects = new Set();
  const pendingForever = new Promise(() => {});
  let hasCrashed = false;
  let getFaultType;
  let startConcurrentAction;

  function setDisturbances({ callFault, concurrent }) {
    const isFaultyCall = createCallMatcher(callFault?.call);
    const isConcurrentCall = createCallMatcher(concurrent?.call);
    getFaultType = name => (isFaultyCall(name) ? callFault.type : null);
    startConcurrentAction = name => isConcurrentCall(name) && concurrent.run();
  }

  function crashIf(condition) {
    if (condition && !hasCrashed) {
      hasCrashed = true;
      emit('crash');
    }
  }

  function runSyncCall(call, method) {
    const faultType = getFaultType(call.name);
    crashIf(faultType === 'crashBefore');
    if (hasCrashed) {
      return null;
    }
    emit('callStart', call);
    const result = method(...call.parameters);
    emit('callEnd', { ...call, result });
    crashIf(faultType === 'crashAfter');
    return result;
  }

  async function runAsyncCall(call, method) {
    const faultType = getFaultType(call.name);
    crashIf(faultType === 'crashBefore');
    if (hasCrashed) {
      return pendingForever;
    }
    if (faultType === 'error') {
      throw new Error(`${call.name} failed with an injected error`);
    }
    emit('callStart', call);
    const effect = method(...call.parameters);
    runningEffects.add(effect);
    const [{ status, value }] = await Promise.allSettled([effect]);
    runningEffects.delete(effect);
    if (status === 'fulfilled') {
      emit('callEnd', { ...call, result: value, hasCrashed });
    }
    if (!hasCrashed) {
      startConcurrentAction(call.name);
    }
    crashIf(faultType === 'crashAfter');
    return hasCrashed ? pendingForever : effect;
  }

  async function waitUntilIdle() {
    do {
      await Promise.allSettled(runningEffects);
      await yieldToEventLoop();
    } while (runningEffects.size > 0);
  }

  setDisturbances({});
  const services = createServices(
    {
      ...adapters,
      ...Object.fromEntries(
        ASYNC_ADAPTER_NAMES.map(name => [
          name,
          wrapAdapter(adapters, name, runAsyncCall),
        ]),
      ),
      keyValueStorage: wrapAdapter(adapters, 'keyValueStorage', runSyncCall),
    },
    { allowLoopbackHttp: true },
  );

  return {
    services,
    setDisturbances,
    waitUntilIdle,
    hasCrashed: () => hasCrashed,
  };
}

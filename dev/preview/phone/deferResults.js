function waitForNextTask() {
  // Unlike setTimeout, a message has no minimum delay.
  return new Promise(resolve => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = resolve;
    port2.postMessage(null);
  });
}

/** Makes a fake answer in a later task, as a native module does, so that the screen can paint meanwhile. */
export function deferResults(adapter) {
  return new Proxy(adapter, {
    get:
      (target, methodName) =>
      (...parameters) => {
        const result = target[methodName](...parameters);
        return result instanceof Promise
          ? result.finally(waitForNextTask)
          : result;
      },
  });
}

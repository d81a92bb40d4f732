/**
 * Calls `callback` once the app has been in the foreground for `delayMs`
 * without interruption. Returns a function that cancels it. A plain timer would
 * fire on resume, before a suspended web view could report anything.
 */
export function setForegroundTimeout(appState, callback, delayMs) {
  const unsubscribe = appState.subscribe(restartTimer);
  let timer;

  function cancelTimeout() {
    clearTimeout(timer);
    unsubscribe();
  }

  function restartTimer(isActive) {
    clearTimeout(timer);
    if (isActive) {
      timer = setTimeout(() => {
        cancelTimeout();
        callback();
      }, delayMs);
    }
  }

  restartTimer(appState.isActive());
  return cancelTimeout;
}

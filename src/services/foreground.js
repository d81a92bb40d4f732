/** The work that runs only while the app's screens are mounted. */
export function createForeground({
  adapters,
  stores,
  checkRunner,
  checkSchedule,
  calendarReconciler,
  accountEraser,
  permissions,
  verifyLicense,
  handleAlertEvent,
}) {
  const { appState, networkMonitor, alertScheduler, deviceInfo } = adapters;

  function handleConnectionChange(isOnline) {
    const hasReconnected = isOnline && !stores.runtime.getState().isOnline;
    stores.runtime.setState({ isOnline });
    if (hasReconnected) {
      checkRunner.runBackgroundCheck({ trigger: 'event' });
    }
  }

  async function refreshConnection() {
    const isOnline = await networkMonitor.isOnline();
    handleConnectionChange(isOnline);
    return isOnline;
  }

  /** Applies what the user may have changed in the phone's settings. */
  async function refreshDeviceState(options) {
    await Promise.all([refreshConnection(), permissions.refreshPermissions()]);
    if (stores.account.getAccount()) {
      // The next check repeats a failed write and records it.
      await Promise.allSettled([calendarReconciler.reconcileDevice(options)]);
    }
  }

  async function handleAppStateChange(isActive) {
    if (isActive) {
      await refreshDeviceState();
      await checkRunner.runBackgroundCheck({ trigger: 'event' });
    }
  }

  async function handleLaunch() {
    await accountEraser.eraseLeftovers();
    const [initialEvent] = await Promise.all([
      alertScheduler.getInitialEvent(),
      refreshConnection(),
    ]);
    if (initialEvent) {
      await handleAlertEvent(initialEvent);
    }
    await Promise.all([
      verifyLicense(),
      // Force stop cancels Android's alarms but leaves their triggers listed.
      refreshDeviceState({
        shouldRewriteAll: deviceInfo.platform === 'android',
      }),
    ]);
  }

  /** Returns a function that stops the foreground work. */
  function startForeground() {
    checkSchedule.startBackgroundChecks();
    const stopFunctions = [
      checkSchedule.startForegroundTimer(),
      networkMonitor.subscribe(handleConnectionChange),
      appState.subscribe(handleAppStateChange),
    ];
    handleLaunch();
    return () => stopFunctions.forEach(stop => stop());
  }

  return { startForeground, refreshConnection };
}

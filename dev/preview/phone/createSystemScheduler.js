const MINUTE_MS = 60 * 1000;

/**
 * The operating system's timers: notification triggers, and the periodic task
 * of an app that is not in the foreground.
 */
export function createSystemScheduler({ device, lifecycle }) {
  let periodStartedAt = Date.now();

  async function runDueWork() {
    const { alertScheduler, appState, backgroundScheduler } = device;
    alertScheduler.fireDueAlerts();

    const isAvailable = await backgroundScheduler.isAvailable();
    const { intervalMin } = backgroundScheduler;
    if (!isAvailable || !intervalMin) {
      periodStartedAt = Date.now();
    } else if (Date.now() >= periodStartedAt + intervalMin * MINUTE_MS) {
      periodStartedAt = Date.now();
      if (!appState.isActive()) {
        await lifecycle.runCheck();
      }
    }
  }

  return { runDueWork };
}

import moment from 'moment';

/** Triggers checks: by the system's background task, and by a timer while the app is open. */
export function createCheckSchedule({ adapters, stores, checkRunner }) {
  const { backgroundScheduler, appState } = adapters;
  let isStarted = false;
  let scheduledIntervalMin = null;

  function runTask() {
    return checkRunner.runBackgroundCheck();
  }

  function updateBackgroundTask() {
    const { account, isErasePending } = stores.account.getState();
    const intervalMin =
      account && !isErasePending
        ? stores.settings.getState().intervalMin
        : null;
    // Each call of start() restarts the system's interval.
    if (intervalMin !== null && intervalMin !== scheduledIntervalMin) {
      backgroundScheduler.start({ intervalMin, runTask });
    }
    scheduledIntervalMin = intervalMin;
  }

  /** Keeps the system's task in step with the account and the interval. Sign-out stops it. */
  function startBackgroundChecks() {
    if (!isStarted) {
      isStarted = true;
      stores.account.subscribe(updateBackgroundTask);
      stores.settings.subscribe(updateBackgroundTask);
      stores.runtime.subscribe(({ permissions }, previous) => {
        // iOS schedules nothing while Background App Refresh is off.
        if (
          permissions?.isBackgroundRefreshOn &&
          previous.permissions?.isBackgroundRefreshOn === false
        ) {
          scheduledIntervalMin = null;
          updateBackgroundTask();
        }
      });
      updateBackgroundTask();
    }
  }

  /** Checks one interval after the last check of any kind. Returns a function that stops it. */
  function startForegroundTimer() {
    let timer;

    function restartTimer() {
      clearInterval(timer);
      if (appState.isActive()) {
        const interval = moment.duration(
          stores.settings.getState().intervalMin,
          'minutes',
        );
        timer = setInterval(runTask, interval.asMilliseconds());
      }
    }

    const subscriptions = [
      appState.subscribe(restartTimer),
      stores.runtime.subscribe((state, previous) => {
        if (state.isChecking && !previous.isChecking) {
          restartTimer();
        }
      }),
      stores.settings.subscribe((state, previous) => {
        if (state.intervalMin !== previous.intervalMin) {
          restartTimer();
        }
      }),
    ];
    restartTimer();

    return () => {
      clearInterval(timer);
      subscriptions.forEach(unsubscribe => unsubscribe());
    };
  }

  return { startBackgroundChecks, startForegroundTimer };
}

/** Has no timer: `runTask` stands for the operating system's wake-up. */
export function createFakeBackgroundScheduler({ notifyChange, onProcessEnd }) {
  let isAvailable = true;
  let startedTask = null;
  let headlessTask = null;
  onProcessEnd(() => {
    startedTask = null;
    headlessTask = null;
  });

  const scheduler = {
    intervalMin: null,

    registerHeadlessTask(runTask) {
      headlessTask = runTask;
    },
    async start({ intervalMin, runTask }) {
      scheduler.intervalMin = intervalMin;
      startedTask = runTask;
      notifyChange();
    },
    async stop() {
      scheduler.intervalMin = null;
      startedTask = null;
      notifyChange();
    },
    isAvailable: async () => isAvailable,

    // A task can still arrive after `stop`: Android cannot cancel an alarm
    // that an earlier process scheduled.
    runTask: async () => (startedTask ?? headlessTask)?.(),
    setAvailable(value) {
      isAvailable = value;
      notifyChange();
    },
  };
  return scheduler;
}

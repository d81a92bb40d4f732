import { Platform } from 'react-native';
import BackgroundFetch from 'react-native-background-fetch';
import { keyValueStorage } from './keyValueStorage';

// Android runs a periodic job at most every 15 minutes. A shorter interval is a
// chain of one-shot alarms, which the periodic job restarts if it breaks.
const MINIMUM_JOB_INTERVAL_MIN = 15;
// Scheduling the id of a running task ends that run, and its `finish` then
// deletes the new alarm. The chain therefore alternates two ids.
const CHAIN_TASK_IDS = ['app.postbell.check.a', 'app.postbell.check.b'];
// A headless process has not called `start`, so it reads the stored interval.
const INTERVAL_KEY = 'backgroundIntervalMin';
const PERSISTENT_TASK_OPTIONS = {
  stopOnTerminate: false,
  startOnBoot: true,
  enableHeadless: true,
};

const runningTaskIds = new Set();

/** Leaves at most one alarm pending, one stored interval from now. */
async function rescheduleChain() {
  if (Platform.OS !== 'android') {
    return;
  }
  const idleTaskIds = CHAIN_TASK_IDS.filter(id => !runningTaskIds.has(id));
  await Promise.all(idleTaskIds.map(id => BackgroundFetch.stop(id)));

  const intervalMin = Number(keyValueStorage.getItem(INTERVAL_KEY));
  const needsChain = intervalMin > 0 && intervalMin < MINIMUM_JOB_INTERVAL_MIN;
  if (needsChain && idleTaskIds.length > 0) {
    await BackgroundFetch.scheduleTask({
      ...PERSISTENT_TASK_OPTIONS,
      taskId: idleTaskIds[0],
      delay: intervalMin * 60 * 1000,
      periodic: false,
      forceAlarmManager: true,
    });
  }
}

function finishTask(taskId) {
  runningTaskIds.delete(taskId);
  BackgroundFetch.finish(taskId);
}

async function handleTask(taskId, runTask) {
  runningTaskIds.add(taskId);
  try {
    await rescheduleChain();
    await runTask();
  } finally {
    // After a timeout, the id may already belong to a new alarm.
    if (runningTaskIds.has(taskId)) {
      finishTask(taskId);
    }
  }
}

async function isAvailable() {
  return (
    Platform.OS === 'android' ||
    (await BackgroundFetch.status()) === BackgroundFetch.STATUS_AVAILABLE
  );
}

export const backgroundScheduler = {
  registerHeadlessTask(runTask) {
    BackgroundFetch.registerHeadlessTask(async ({ taskId, timeout }) =>
      timeout ? finishTask(taskId) : handleTask(taskId, runTask),
    );
  },

  /** Must not run in a headless Android task: `configure` would end it. */
  async start({ intervalMin, runTask }) {
    keyValueStorage.setItem(INTERVAL_KEY, String(intervalMin));
    try {
      await BackgroundFetch.configure(
        { ...PERSISTENT_TASK_OPTIONS, minimumFetchInterval: intervalMin },
        taskId => handleTask(taskId, runTask),
        finishTask,
      );
    } catch (error) {
      // iOS rejects while Background App Refresh is off.
      if (await isAvailable()) {
        throw error;
      }
    }
    await rescheduleChain();
  },

  async stop() {
    keyValueStorage.removeItem(INTERVAL_KEY);
    await BackgroundFetch.stop();
    await rescheduleChain();
  },

  isAvailable,
};

import { selectPlatform } from './support/selectPlatform';

const PERIODIC_ID = 'react-native-background-fetch';
const FIRST_ID = 'app.postbell.check.a';
const SECOND_ID = 'app.postbell.check.b';

// Both maps outlive a process. Like the Android library, `finish` deletes the
// one-shot task of that id.
const mockAlarms = new Map();
const mockEntries = new Map();

jest.mock('react-native-background-fetch', () => ({
  STATUS_AVAILABLE: 2,
  configure: jest.fn(async () => 2),
  status: jest.fn(async () => 2),
  registerHeadlessTask: jest.fn(),
  scheduleTask: jest.fn(async task => mockAlarms.set(task.taskId, task)),
  stop: jest.fn(async taskId => mockAlarms.delete(taskId)),
  finish: jest.fn(taskId => mockAlarms.delete(taskId)),
}));
jest.mock('../../src/adapters/keyValueStorage', () => ({
  keyValueStorage: {
    getItem: key => mockEntries.get(key) ?? null,
    setItem: (key, value) => mockEntries.set(key, value),
    removeItem: key => mockEntries.delete(key),
  },
}));

function startProcess(os) {
  selectPlatform(os);
  const library = require('react-native-background-fetch');
  const {
    backgroundScheduler,
  } = require('../../src/adapters/backgroundScheduler');
  const runTask = jest.fn(async () => {});
  backgroundScheduler.registerHeadlessTask(runTask);

  return {
    library,
    backgroundScheduler,
    runTask,
    start: intervalMin => backgroundScheduler.start({ intervalMin, runTask }),
    runHeadlessTask: library.registerHeadlessTask.mock.lastCall[0],
  };
}

async function startHeadlessProcess(intervalMin) {
  await startProcess('android').start(intervalMin);
  return startProcess('android');
}

function getAlarms() {
  return [...mockAlarms.values()];
}

beforeEach(() => {
  mockAlarms.clear();
  mockEntries.clear();
});

describe('on Android', () => {
  it('keeps the periodic job after the app ends and after a reboot', async () => {
    const { library, start } = startProcess('android');

    await start(30);

    expect(library.configure.mock.lastCall[0]).toEqual({
      minimumFetchInterval: 30,
      stopOnTerminate: false,
      startOnBoot: true,
      enableHeadless: true,
    });
  });

  it('sets a persistent one-shot alarm for a 5 minute interval', async () => {
    await startProcess('android').start(5);

    expect(getAlarms()).toEqual([
      {
        taskId: FIRST_ID,
        delay: 300000,
        periodic: false,
        forceAlarmManager: true,
        stopOnTerminate: false,
        startOnBoot: true,
        enableHeadless: true,
      },
    ]);
  });

  it('removes the alarm when the interval becomes 15 minutes', async () => {
    const { start } = startProcess('android');
    await start(5);

    await start(15);

    expect(getAlarms()).toEqual([]);
  });

  it.each([
    [FIRST_ID, SECOND_ID],
    [SECOND_ID, FIRST_ID],
  ])('follows %s with %s in a headless process', async (taskId, nextTaskId) => {
    const { runHeadlessTask } = await startHeadlessProcess(10);

    await runHeadlessTask({ taskId });

    expect(getAlarms()).toMatchObject([{ taskId: nextTaskId, delay: 600000 }]);
  });

  it('restarts a broken chain from the periodic job', async () => {
    const { runHeadlessTask } = await startHeadlessProcess(5);
    mockAlarms.clear();

    await runHeadlessTask({ taskId: PERIODIC_ID });

    expect(getAlarms()).toHaveLength(1);
  });

  it.each([
    [FIRST_ID, PERIODIC_ID],
    [PERIODIC_ID, FIRST_ID],
  ])(
    'keeps one alarm when %s and %s run together',
    async (taskId, otherTaskId) => {
      const { runHeadlessTask } = await startHeadlessProcess(5);

      await Promise.all([
        runHeadlessTask({ taskId }),
        runHeadlessTask({ taskId: otherTaskId }),
      ]);

      expect(getAlarms()).toHaveLength(1);
    },
  );

  it('does not continue the chain from an alarm that outlives stop', async () => {
    const { backgroundScheduler, runHeadlessTask } =
      await startHeadlessProcess(5);
    await backgroundScheduler.stop();

    await runHeadlessTask({ taskId: FIRST_ID });

    expect(getAlarms()).toEqual([]);
  });

  describe('while a check hangs', () => {
    let fixture;
    beforeEach(async () => {
      fixture = await startHeadlessProcess(5);
      fixture.runTask.mockReturnValue(new Promise(() => {}));
      fixture.runHeadlessTask({ taskId: FIRST_ID });
      await new Promise(setImmediate);
    });

    it('has already set the next alarm', () => {
      expect(mockAlarms.has(SECOND_ID)).toBe(true);
    });

    it('finishes the task at its timeout, with no second check', async () => {
      await fixture.runHeadlessTask({ taskId: FIRST_ID, timeout: true });

      expect(fixture.library.finish.mock.calls).toEqual([[FIRST_ID]]);
      expect(fixture.runTask).toHaveBeenCalledTimes(1);
    });
  });
});

describe('on iOS', () => {
  it('schedules no processing task for a 5 minute interval', async () => {
    await startProcess('ios').start(5);

    expect(getAlarms()).toEqual([]);
  });

  it('runs the task with no argument and finishes the event', async () => {
    const { library, runTask, start } = startProcess('ios');
    await start(15);
    const [, handleEvent] = library.configure.mock.lastCall;

    await handleEvent(PERIODIC_ID);

    expect(runTask.mock.calls).toEqual([[]]);
    expect(library.finish.mock.calls).toEqual([[PERIODIC_ID]]);
  });

  it('resolves start while Background App Refresh is off', async () => {
    const { library, start } = startProcess('ios');
    library.configure.mockRejectedValue(new Error('1'));
    library.status.mockResolvedValue(1);

    await expect(start(15)).resolves.toBeUndefined();
  });

  it('stops with no task id, the only form that ends the refresh task', async () => {
    const { library, backgroundScheduler } = startProcess('ios');

    await backgroundScheduler.stop();

    expect(library.stop.mock.calls).toEqual([[]]);
  });
});

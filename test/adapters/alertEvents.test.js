import {
  REMINDER_ALERT,
  loadAlertScheduler,
} from './support/loadAlertScheduler';

let fixture;
let notification;
let listener;

function createPress(actionId) {
  return { notification, pressAction: { id: actionId } };
}

beforeEach(async () => {
  fixture = loadAlertScheduler('android');
  notification = await fixture.postAlert(REMINDER_ALERT);
  listener = jest.fn();
  fixture.alertScheduler.subscribe(listener);
});

it.each([
  ['default', 'open'],
  ['snooze', 'snooze'],
  ['join', 'join'],
])('delivers the foreground press %s as %s', (actionId, action) => {
  fixture.emitForegroundEvent({ detail: createPress(actionId) });

  expect(listener.mock.calls).toEqual([
    [{ action, alertId: 'reminder-1', data: { itemId: '1' } }],
  ]);
});

it('keeps the headless task running until the listener has finished', async () => {
  let isFinished = false;
  listener.mockImplementation(async () => {
    await new Promise(setImmediate);
    isFinished = true;
  });

  await fixture.runHeadlessEvent({ detail: createPress('snooze') });

  expect(isFinished).toBe(true);
});

it('ignores an event that is not a press', async () => {
  await fixture.runHeadlessEvent({ detail: { notification } });

  expect(listener).not.toHaveBeenCalled();
});

it('delivers a second snooze of the same reminder', async () => {
  await fixture.runHeadlessEvent({ detail: createPress('snooze') });
  await fixture.alertScheduler.schedule(REMINDER_ALERT, {
    fireAt: Date.now() + 300000,
  });
  [notification] = fixture.nativeModule.createTriggerNotification.mock.lastCall;

  await fixture.runHeadlessEvent({ detail: createPress('snooze') });

  expect(listener).toHaveBeenCalledTimes(2);
});

it('ignores the launch intent that Android replays from Recents', async () => {
  fixture.nativeModule.getInitialNotification.mockResolvedValue({
    notification,
  });

  expect(await fixture.alertScheduler.getInitialEvent()).toBeNull();
});

describe('a tap that launches the app', () => {
  beforeEach(() => {
    fixture.nativeModule.getInitialNotification.mockResolvedValue(
      createPress('default'),
    );
  });

  it('is the initial event', async () => {
    expect(await fixture.alertScheduler.getInitialEvent()).toMatchObject({
      action: 'open',
      alertId: 'reminder-1',
    });
  });

  it('is not the initial event once the listener has received it', async () => {
    await fixture.runHeadlessEvent({ detail: createPress('default') });

    expect(await fixture.alertScheduler.getInitialEvent()).toBeNull();
  });

  it('does not reach the listener once it was the initial event', async () => {
    await fixture.alertScheduler.getInitialEvent();

    await fixture.runHeadlessEvent({ detail: createPress('default') });

    expect(listener).not.toHaveBeenCalled();
  });
});

import {
  MAIL_ALERT,
  REMINDER_ALERT,
  createSettings,
  loadAlertScheduler,
} from './support/loadAlertScheduler';

const FIRE_AT = Date.now() + 60 * 60 * 1000;
const INEXACT_WHILE_IDLE = 1;
const EXACT_WHILE_IDLE = 3;

async function scheduleReminder(os, isExact = true) {
  const fixture = loadAlertScheduler(os);
  await fixture.alertScheduler.schedule(REMINDER_ALERT, {
    fireAt: FIRE_AT,
    isExact,
  });
  return fixture;
}

afterEach(() => jest.restoreAllMocks());

describe('posting', () => {
  it('skips a silent update of a notification that is no longer shown', async () => {
    const { alertScheduler, nativeModule } = loadAlertScheduler('android');

    await alertScheduler.post({ ...MAIL_ALERT, isSilent: true });

    expect(nativeModule.displayNotification).not.toHaveBeenCalled();
  });

  it('resolves when iOS refuses a post for lack of permission', async () => {
    const { alertScheduler, nativeModule } = loadAlertScheduler('ios');
    nativeModule.displayNotification.mockRejectedValue(new Error('refused'));
    nativeModule.getNotificationSettings.mockResolvedValue(
      createSettings({ authorizationStatus: 0 }),
    );

    await expect(alertScheduler.post(MAIL_ALERT)).resolves.toBeUndefined();
  });

  it('rejects when a permitted post fails', async () => {
    const { alertScheduler, nativeModule } = loadAlertScheduler('ios');
    nativeModule.displayNotification.mockRejectedValue(new Error('disk full'));

    await expect(alertScheduler.post(MAIL_ALERT)).rejects.toThrow('disk full');
  });

  it("lists the shown alerts without Android's group summary", async () => {
    const { alertScheduler, nativeModule, postAlert } =
      loadAlertScheduler('android');
    const notification = await postAlert(MAIL_ALERT);
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { notification: { id: '0' } },
      { notification },
    ]);

    expect(await alertScheduler.getShownAlerts()).toEqual([
      { id: 'mail', data: { destination: 'inbox' } },
    ]);
  });
});

describe('scheduling', () => {
  it.each([
    [true, EXACT_WHILE_IDLE],
    [false, INEXACT_WHILE_IDLE],
  ])('maps isExact %s to alarm type %s', async (isExact, type) => {
    const { nativeModule } = await scheduleReminder('android', isExact);

    expect(await nativeModule.getTriggerNotifications()).toMatchObject([
      { trigger: { timestamp: FIRE_AT, alarmManager: { type } } },
    ]);
  });

  it.each(['android', 'ios'])('lists a scheduled alert on %s', async os => {
    const { alertScheduler } = await scheduleReminder(os);

    expect(await alertScheduler.getScheduledAlerts()).toEqual([
      { id: 'reminder-1', fireAt: FIRE_AT, data: { itemId: '1' } },
    ]);
  });

  it('rejects a time that is not in the future', async () => {
    const { alertScheduler } = loadAlertScheduler('android');

    const result = alertScheduler.schedule(REMINDER_ALERT, {
      fireAt: Date.now(),
    });

    await expect(result).rejects.toThrow('must be in the future');
  });
});

describe('permissions', () => {
  it.each([
    [-1, false],
    [0, false],
    [1, true],
    [2, true],
  ])(
    'reads authorization status %s as %s',
    async (authorizationStatus, expected) => {
      const { alertScheduler, nativeModule } = loadAlertScheduler('ios');
      nativeModule.requestPermission.mockResolvedValue({ authorizationStatus });

      expect(await alertScheduler.requestPermission()).toBe(expected);
    },
  );

  it('inspects the Android channels of the current light setting', async () => {
    const { alertScheduler, nativeModule } = loadAlertScheduler('android');
    nativeModule.isChannelBlocked.mockImplementation(async id =>
      ['mail', 'reminder-light'].includes(id),
    );

    const permissions = await alertScheduler.getPermissions({
      isLightOn: true,
    });

    expect(permissions.blockedKinds).toEqual(['reminder']);
  });

  it("reports none of Android's restrictions on iOS", async () => {
    const { alertScheduler } = loadAlertScheduler('ios');

    expect(await alertScheduler.getPermissions({ isLightOn: true })).toEqual({
      isAllowed: true,
      blockedKinds: [],
      canScheduleExact: true,
      isBatteryOptimized: false,
    });
  });

  it.each([
    ['notifications', 'openNotificationSettings'],
    ['exactAlarms', 'openAlarmPermissionSettings'],
    ['battery', 'openBatteryOptimizationSettings'],
  ])('opens the Android %s settings', async (screenName, methodName) => {
    const { alertScheduler, nativeModule } = loadAlertScheduler('android');

    await alertScheduler.openSettings(screenName);

    expect(nativeModule[methodName]).toHaveBeenCalledTimes(1);
  });

  it("opens the app's settings page for notifications on iOS", async () => {
    const { alertScheduler, reactNative } = loadAlertScheduler('ios');

    await alertScheduler.openSettings('notifications');

    expect(reactNative.Linking.openSettings).toHaveBeenCalledTimes(1);
  });
});

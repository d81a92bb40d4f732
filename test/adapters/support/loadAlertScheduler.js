import { selectPlatform } from './selectPlatform';

export const MAIL_ALERT = {
  id: 'mail',
  kind: 'mail',
  title: 'Priya Nair',
  body: 'Budget review',
  isLightOn: true,
  data: { destination: 'inbox' },
};

export const REMINDER_ALERT = {
  id: 'reminder-1',
  kind: 'reminder',
  title: 'Design review',
  body: '10:00',
  isLightOn: true,
  actions: ['snooze', 'join'],
  data: { itemId: '1' },
};

export function createSettings({ authorizationStatus = 1, alarm = 1 } = {}) {
  return { authorizationStatus, android: { alarm } };
}

function createNativeModule() {
  const resolveTo = value => jest.fn().mockResolvedValue(value);
  const triggers = new Map();

  return {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    cancelAllNotificationsWithIds: jest.fn(async ([id]) => triggers.delete(id)),
    createChannel: resolveTo(),
    createTriggerNotification: jest.fn(async (notification, trigger) => {
      triggers.set(notification.id, { notification, trigger });
    }),
    displayNotification: resolveTo(),
    getDisplayedNotifications: resolveTo([]),
    getInitialNotification: resolveTo(null),
    getNotificationSettings: resolveTo(createSettings()),
    getTriggerNotifications: async () => [...triggers.values()],
    isBatteryOptimizationEnabled: resolveTo(true),
    isChannelBlocked: resolveTo(false),
    openAlarmPermissionSettings: resolveTo(),
    openBatteryOptimizationSettings: resolveTo(),
    openNotificationSettings: resolveTo(),
    requestPermission: resolveTo(createSettings()),
    setNotificationCategories: resolveTo(),
  };
}

/** Loads the adapter on Notifee's real JavaScript, including its validators. */
export function loadAlertScheduler(os) {
  const reactNative = selectPlatform(os);
  const nativeModule = createNativeModule();
  reactNative.NativeModules.NotifeeApiModule = nativeModule;
  const registerTask = jest.spyOn(
    reactNative.AppRegistry,
    'registerHeadlessTask',
  );
  const adapter = require('../../../src/adapters/alertScheduler');

  /** Posts `alert` and returns the validated payload that native code gets. */
  async function postAlert(alert) {
    await adapter.alertScheduler.post(alert);
    const [notification] = nativeModule.displayNotification.mock.lastCall;
    nativeModule.getDisplayedNotifications.mockResolvedValue([
      { notification },
    ]);
    return notification;
  }

  const eventName = 'app.notifee.notification-event';
  return {
    ...adapter,
    reactNative,
    nativeModule,
    postAlert,
    emitForegroundEvent: event =>
      reactNative.DeviceEventEmitter.emit(eventName, event),
    runHeadlessEvent: event =>
      new Map(registerTask.mock.calls).get(eventName)()(event),
  };
}

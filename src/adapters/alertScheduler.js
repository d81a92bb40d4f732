import notifee, {
  AlarmType,
  AndroidNotificationSetting,
  AuthorizationStatus,
  TriggerType,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import {
  ALERT_KIND_NAMES,
  IOS_CATEGORIES,
  buildChannel,
  buildNotification,
  isAlert,
  parseAlert,
  parsePress,
} from './notificationMapping';

const SETTINGS_OPENERS = {
  // Notifee's call does nothing on iOS.
  notifications: () =>
    Platform.OS === 'ios'
      ? Linking.openSettings()
      : notifee.openNotificationSettings(),
  exactAlarms: () => notifee.openAlarmPermissionSettings(),
  battery: () => notifee.openBatteryOptimizationSettings(),
};

const deliveredPressKeys = new Set();

function parseSettings({ authorizationStatus, android }) {
  return {
    isAllowed: authorizationStatus >= AuthorizationStatus.AUTHORIZED,
    canScheduleExact: android.alarm === AndroidNotificationSetting.ENABLED,
  };
}

async function getSettings() {
  return parseSettings(await notifee.getNotificationSettings());
}

// Without the permission, iOS rejects a request that Android ignores.
async function rethrowIfAllowed(error) {
  if ((await getSettings()).isAllowed) {
    throw error;
  }
}

function registerAlertType(alert) {
  return Platform.OS === 'android'
    ? notifee.createChannel(buildChannel(alert))
    : notifee.setNotificationCategories(IOS_CATEGORIES);
}

function buildTrigger({ fireAt, isExact }) {
  return {
    type: TriggerType.TIMESTAMP,
    timestamp: fireAt,
    alarmManager: {
      type: isExact
        ? AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE
        : AlarmType.SET_AND_ALLOW_WHILE_IDLE,
    },
  };
}

/**
 * Returns the event for a press, once. Notifee reports a press both as an event
 * and as the initial notification. Android also replays the Activity's launch
 * intent, which has no `pressAction`, at each relaunch from Recents.
 */
function consumePress(detail) {
  if (!detail?.pressAction || !isAlert(detail.notification)) {
    return null;
  }
  const { key, event } = parsePress(detail);
  if (deliveredPressKeys.has(key)) {
    return null;
  }
  deliveredPressKeys.add(key);
  return event;
}

export const alertScheduler = {
  async post(alert) {
    // Android keeps a post silent only if it replaces a shown notification.
    if (alert.isSilent) {
      const shownAlerts = await alertScheduler.getShownAlerts();
      if (!shownAlerts.some(({ id }) => id === alert.id)) {
        return;
      }
    }
    await registerAlertType(alert);
    await notifee
      .displayNotification(buildNotification(alert, Date.now()))
      .catch(rethrowIfAllowed);
  },

  async schedule(alert, timing) {
    await registerAlertType(alert);
    const notification = buildNotification(alert, timing.fireAt);
    await notifee
      .createTriggerNotification(notification, buildTrigger(timing))
      .catch(rethrowIfAllowed);
  },

  cancel: id => notifee.cancelNotification(id),

  cancelAll: () => notifee.cancelAllNotifications(),

  async getShownAlerts() {
    const entries = await notifee.getDisplayedNotifications();
    return entries
      .map(entry => entry.notification)
      .filter(isAlert)
      .map(parseAlert);
  },

  async getScheduledAlerts() {
    const entries = await notifee.getTriggerNotifications();
    return entries.map(({ notification, trigger }) => ({
      ...parseAlert(notification),
      fireAt: trigger.timestamp,
    }));
  },

  setBadgeCount: async count =>
    notifee.setBadgeCount(count).catch(rethrowIfAllowed),

  async getPermissions({ isLightOn }) {
    const blockedKinds = [];
    for (const kind of ALERT_KIND_NAMES) {
      if (
        await notifee.isChannelBlocked(buildChannel({ kind, isLightOn }).id)
      ) {
        blockedKinds.push(kind);
      }
    }
    return {
      ...(await getSettings()),
      blockedKinds,
      isBatteryOptimized: await notifee.isBatteryOptimizationEnabled(),
    };
  },

  requestPermission: async () =>
    parseSettings(await notifee.requestPermission()).isAllowed,

  openSettings: screenName => SETTINGS_OPENERS[screenName](),

  /** Notifee has one background handler, so a new listener replaces it. */
  subscribe(listener) {
    async function handleEvent({ detail }) {
      const event = consumePress(detail);
      if (event) {
        await listener(event);
      }
    }

    notifee.onBackgroundEvent(handleEvent);
    const removeForegroundListener = notifee.onForegroundEvent(handleEvent);
    return () => {
      notifee.onBackgroundEvent(async () => {});
      removeForegroundListener();
    };
  },

  getInitialEvent: async () =>
    consumePress(await notifee.getInitialNotification()),
};

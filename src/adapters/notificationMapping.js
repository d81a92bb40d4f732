import {
  AndroidCategory,
  AndroidDefaults,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
} from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { Platform } from 'react-native';
import { lightColors } from '../theme/colors';

const LIGHT = { color: lightColors.accent, onMs: 500, offMs: 2500 };

const ALERT_KINDS = {
  mail: { channelName: 'New mail', category: AndroidCategory.EMAIL },
  reminder: { channelName: 'Reminders', category: AndroidCategory.EVENT },
  account: { channelName: 'Sign-in problems', category: AndroidCategory.ERROR },
};

const ACTIONS = {
  snooze: { title: 'Snooze 5 min', opensApp: false },
  join: { title: 'Join', opensApp: true },
};

function getIosCategoryId(actions) {
  return actions.join('-');
}

export const IOS_CATEGORIES = [['snooze'], ['snooze', 'join']].map(actions => ({
  id: getIosCategoryId(actions),
  actions: actions.map(id => ({
    id,
    title: ACTIONS[id].title,
    foreground: ACTIONS[id].opensApp,
  })),
}));

export const ALERT_KIND_NAMES = Object.keys(ALERT_KINDS);

/** A channel's light cannot change after creation, so each kind has two. */
export function buildChannel({ kind, isLightOn }) {
  const { channelName } = ALERT_KINDS[kind];
  return {
    id: isLightOn ? `${kind}-light` : kind,
    name: isLightOn ? channelName : `${channelName} (no light)`,
    importance: AndroidImportance.HIGH,
    visibility: AndroidVisibility.PRIVATE,
    sound: 'default',
    lights: Boolean(isLightOn),
    lightColor: LIGHT.color,
  };
}

// Android parses notification text as HTML.
function encodeHtml(text = '') {
  return escapeHtml(text).replaceAll('\n', '<br>');
}

function buildAndroidStyle({ body, lines }) {
  if (lines?.length) {
    return { type: AndroidStyle.INBOX, lines: lines.map(encodeHtml) };
  }
  return body
    ? { type: AndroidStyle.BIGTEXT, text: encodeHtml(body) }
    : undefined;
}

function buildAndroidAction(id) {
  const { title, opensApp } = ACTIONS[id];
  return {
    title,
    pressAction: opensApp ? { id, launchActivity: 'default' } : { id },
  };
}

function buildAndroidContent(alert) {
  const { kind, count, isLightOn, isSilent = false, actions = [] } = alert;
  return {
    title: encodeHtml(alert.title),
    body: encodeHtml(alert.body),
    android: {
      channelId: buildChannel(alert).id,
      category: ALERT_KINDS[kind].category,
      smallIcon: 'ic_notification',
      color: lightColors.brand,
      visibility: AndroidVisibility.PRIVATE,
      showTimestamp: true,
      onlyAlertOnce: isSilent,
      style: buildAndroidStyle(alert),
      pressAction: { id: 'default' },
      actions: actions.map(buildAndroidAction),
      ...(count && { badgeCount: count }),
      // Android 7 has no channels and reads these from the notification.
      importance: AndroidImportance.HIGH,
      defaults: [AndroidDefaults.SOUND, AndroidDefaults.VIBRATE],
      ...(isLightOn && { lights: [LIGHT.color, LIGHT.onMs, LIGHT.offMs] }),
    },
  };
}

function buildIosContent({ title, body, lines, isSilent, actions }) {
  return {
    title,
    body: lines?.length ? lines.join('\n') : body,
    ios: {
      ...(isSilent ? { interruptionLevel: 'passive' } : { sound: 'default' }),
      ...(actions?.length && { categoryId: getIosCategoryId(actions) }),
      foregroundPresentationOptions: {
        banner: !isSilent,
        sound: !isSilent,
        list: true,
      },
    },
  };
}

/** Builds the Notifee notification for an alert that is shown at `showAt`. */
export function buildNotification(alert, showAt) {
  const buildContent =
    Platform.OS === 'android' ? buildAndroidContent : buildIosContent;
  return {
    id: alert.id,
    data: { alertData: alert.data ?? {}, showAt },
    ...buildContent(alert),
  };
}

/** Tells an alert from the group summary that Android adds by itself. */
export function isAlert(notification) {
  return Boolean(notification?.data?.alertData);
}

export function parseAlert({ id, data }) {
  return { id, data: data.alertData };
}

/** Returns a press as an alert event, with a key that identifies the press. */
export function parsePress({ notification, pressAction }) {
  const { id, data } = parseAlert(notification);
  const action = Object.keys(ACTIONS).includes(pressAction.id)
    ? pressAction.id
    : 'open';
  return {
    key: `${id} ${notification.data.showAt} ${action}`,
    event: { action, alertId: id, data },
  };
}

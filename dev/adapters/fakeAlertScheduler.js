import { createEmitter } from './createEmitter';

const ALERT_KINDS = ['mail', 'reminder', 'account'];
const IOS_TRIGGER_LIMIT = 64;

function validateAlert({ id, kind, data = {} }) {
  if (typeof id !== 'string' || id === '') {
    throw new TypeError(`alert.id must be a non-empty string, got ${id}`);
  }
  if (!ALERT_KINDS.includes(kind)) {
    throw new TypeError(
      `alert.kind must be one of ${ALERT_KINDS}, got ${kind}`,
    );
  }
  for (const [key, value] of Object.entries(data)) {
    if (typeof value !== 'string') {
      throw new TypeError(`alert.data.${key} must be a string, got ${value}`);
    }
  }
}

function omitAlert(alerts, id) {
  return alerts.filter(alert => alert.id !== id);
}

export function createFakeAlertScheduler({
  platform,
  notifyChange,
  onProcessEnd,
}) {
  const eventEmitter = createEmitter();
  let initialEvent = null;
  onProcessEnd(eventEmitter.clearListeners);

  function recordWrite() {
    scheduler.writeCount += 1;
    notifyChange();
  }

  function findShownAlert(id) {
    return scheduler.shownAlerts.find(alert => alert.id === id);
  }

  function showAlert(alert) {
    const { isAllowed, blockedKinds } = scheduler.permissions;
    if (!isAllowed || blockedKinds.includes(alert.kind)) {
      return;
    }
    scheduler.shownAlerts = [
      ...omitAlert(scheduler.shownAlerts, alert.id),
      alert,
    ];
    if (!alert.isSilent) {
      scheduler.postedAlerts.push(alert);
    }
  }

  function addTrigger(trigger) {
    const triggers = [
      ...omitAlert(scheduler.scheduledAlerts, trigger.id),
      trigger,
    ].sort((first, second) => first.fireAt - second.fireAt);
    scheduler.scheduledAlerts =
      platform === 'ios' ? triggers.slice(0, IOS_TRIGGER_LIMIT) : triggers;
  }

  // Without the permission, Android lists an exact trigger but sets no alarm.
  function isDue({ fireAt, isExact }) {
    const hasAlarm = !isExact || scheduler.permissions.canScheduleExact;
    return hasAlarm && fireAt <= Date.now();
  }

  const scheduler = {
    postedAlerts: [],
    shownAlerts: [],
    scheduledAlerts: [],
    openedSettings: [],
    badgeCount: 0,
    writeCount: 0,
    promptAnswer: true,
    permissions: {
      isAllowed: false,
      blockedKinds: [],
      canScheduleExact: true,
      isBatteryOptimized: false,
    },

    async post(alert) {
      validateAlert(alert);
      if (!alert.isSilent || findShownAlert(alert.id)) {
        showAlert(alert);
      }
      recordWrite();
    },
    async schedule(alert, { fireAt, isExact }) {
      validateAlert(alert);
      if (!Number.isFinite(fireAt) || fireAt <= Date.now()) {
        throw new RangeError(
          `fireAt must be a future time in ms, got ${fireAt}`,
        );
      }
      addTrigger({ ...alert, fireAt, isExact });
      recordWrite();
    },
    async cancel(id) {
      scheduler.shownAlerts = omitAlert(scheduler.shownAlerts, id);
      scheduler.scheduledAlerts = omitAlert(scheduler.scheduledAlerts, id);
      recordWrite();
    },
    async cancelAll() {
      scheduler.shownAlerts = [];
      scheduler.scheduledAlerts = [];
      recordWrite();
    },
    getShownAlerts: async () =>
      scheduler.shownAlerts.map(({ id, data = {} }) => ({ id, data })),
    getScheduledAlerts: async () =>
      scheduler.scheduledAlerts.map(({ id, fireAt, data = {} }) => ({
        id,
        fireAt,
        data,
      })),
    async setBadgeCount(count) {
      scheduler.badgeCount = count;
      recordWrite();
    },
    getPermissions: async () => scheduler.permissions,
    async requestPermission() {
      if (scheduler.promptAnswer) {
        scheduler.setPermissions({ isAllowed: true });
      }
      return scheduler.permissions.isAllowed;
    },
    async openSettings(screenName) {
      scheduler.openedSettings.push(screenName);
      notifyChange();
    },
    // Notifee has one background handler, so a new listener replaces it.
    subscribe(listener) {
      eventEmitter.clearListeners();
      return eventEmitter.subscribe(listener);
    },
    async getInitialEvent() {
      const event = initialEvent;
      initialEvent = null;
      return event;
    },

    fireDueAlerts() {
      for (const alert of scheduler.scheduledAlerts.filter(isDue)) {
        scheduler.scheduledAlerts = omitAlert(
          scheduler.scheduledAlerts,
          alert.id,
        );
        showAlert(alert);
        notifyChange();
      }
    },
    async pressAlert(id, action = 'open') {
      const alert = findShownAlert(id);
      if (!alert) {
        throw new Error(`id must name a shown alert, got ${id}`);
      }
      if (action !== 'open' && !alert.actions?.includes(action)) {
        throw new Error(`alert ${id} has no action ${action}`);
      }
      scheduler.dismissAlert(id);
      const event = { action, alertId: id, data: alert.data ?? {} };
      const deliveries = eventEmitter.emit(event);
      if (deliveries.length === 0) {
        initialEvent = event;
      }
      await Promise.all(deliveries);
    },
    dismissAlert(id) {
      scheduler.shownAlerts = omitAlert(scheduler.shownAlerts, id);
      notifyChange();
    },
    setPermissions(changes) {
      scheduler.permissions = { ...scheduler.permissions, ...changes };
      notifyChange();
    },
    setPromptAnswer(isGranted) {
      scheduler.promptAnswer = isGranted;
      notifyChange();
    },
  };
  return scheduler;
}

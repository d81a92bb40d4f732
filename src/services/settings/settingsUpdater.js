import { isOffTime } from '../checks/offTime';

const CALENDAR_SETTINGS = [
  'remindersOn',
  'reminderLeadMin',
  'ledBlink',
  'calendarCopy',
  'targetCalendarId',
];

export function createSettingsUpdater({
  stores,
  mailAlerts,
  calendarReconciler,
  checkRunner,
}) {
  /** Saves `changes` at once. Resolves when the phone's alerts and calendar reflect them. */
  return async function updateSettings(changes) {
    const previous = stores.settings.getState();
    const settings = { ...previous, ...changes };
    const hasChanged = name => settings[name] !== previous[name];
    const hasTurnedMailOn = hasChanged('mailNotify') && settings.mailNotify;
    const hasLeftOffTime =
      isOffTime(previous, Date.now()) && !isOffTime(settings, Date.now());

    // First, so that an interruption cannot leave notifications on with an old baseline.
    if (hasTurnedMailOn) {
      mailAlerts.requestBaseline();
    }
    stores.settings.setState(changes);

    if (hasChanged('mailNotify') && !settings.mailNotify) {
      await mailAlerts.clearAlert();
    }
    if (hasChanged('showPreview') && !settings.showPreview) {
      await mailAlerts.hidePreview();
    }
    if (CALENDAR_SETTINGS.some(hasChanged)) {
      await calendarReconciler.reconcileDevice();
    }
    if (hasTurnedMailOn || hasLeftOffTime) {
      await checkRunner.runBackgroundCheck({ trigger: 'event' });
    }
  };
}

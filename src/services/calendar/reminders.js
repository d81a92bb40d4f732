import moment from 'moment';
import { createDateFormatter } from '../../utils/dateFormatter';
import { buildReminderAlert } from '../alerts/reminderAlert';
import { createSnoozedReminder, planReminders } from './reminderPlan';

const SNOOZE_MIN = 5;

/** Applies the reminder plan to the phone. */
export function createReminders({ adapters, stores }) {
  const { alertScheduler, deviceInfo } = adapters;

  async function getAlertOptions() {
    const isLightOn = stores.settings.getState().ledBlink;
    const { canScheduleExact: isExact } = await alertScheduler.getPermissions({
      isLightOn,
    });
    const locale = deviceInfo.getLocale();
    return {
      isLightOn,
      isExact,
      dateFormatter: createDateFormatter(locale),
      presentation: [
        isLightOn,
        isExact,
        locale.languageTag,
        locale.uses24HourClock,
        moment().utcOffset(),
      ].join(),
    };
  }

  async function scheduleReminder(reminder, options) {
    const { fireAt } = reminder;
    try {
      await alertScheduler.schedule(buildReminderAlert(reminder, options), {
        fireAt,
        isExact: options.isExact,
      });
    } catch (error) {
      // A time that passed after the plan was made is refused.
      if (fireAt > Date.now()) {
        throw error;
      }
    }
  }

  /** With `shouldRewriteAll`, triggers that appear to be scheduled are written again too. */
  async function reconcileReminders({ shouldRewriteAll = false, signal } = {}) {
    const [options, scheduledAlerts, shownAlerts] = await Promise.all([
      getAlertOptions(),
      alertScheduler.getScheduledAlerts(),
      alertScheduler.getShownAlerts(),
    ]);
    const plan = planReminders({
      events: stores.calendar.getState().events,
      settings: stores.settings.getState(),
      scheduledAlerts,
      shownAlerts,
      presentation: options.presentation,
      now: Date.now(),
    });
    for (const id of plan.idsToCancel) {
      await alertScheduler.cancel(id);
    }
    for (const reminder of shouldRewriteAll
      ? plan.futureReminders
      : plan.changedReminders) {
      if (signal?.aborted) {
        return;
      }
      await scheduleReminder(reminder, options);
    }
    stores.calendar.saveChanges({ events: plan.events });
  }

  async function snoozeReminder({ alertId, data }) {
    await alertScheduler.cancel(alertId);
    const event = stores.calendar.findEvent(data.serverItemId);
    if (event && event.start === data.start) {
      const options = await getAlertOptions();
      const fireAt = moment().add(SNOOZE_MIN, 'minutes').valueOf();
      await scheduleReminder(
        createSnoozedReminder(event, fireAt, options.presentation),
        options,
      );
    }
  }

  return { reconcileReminders, snoozeReminder };
}

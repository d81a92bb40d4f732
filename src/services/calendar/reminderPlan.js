import moment from 'moment';

// iOS keeps 64 pending notifications; the rest are left for snoozes.
const MAX_REMINDER_COUNT = 50;
const SNOOZE_ID_PREFIX = 'snooze:';

/**
 * `presentation` holds everything besides the event that a trigger depends on,
 * so a scheduled trigger with the same time and fingerprint needs no write.
 */
function createReminder(id, event, fireAt, presentation) {
  const fingerprint = [
    event.changeKey,
    event.start,
    event.end,
    event.subject,
    event.location,
    presentation,
  ].join('|');
  return { id, event, fireAt, fingerprint };
}

export function createSnoozedReminder(event, fireAt, presentation) {
  return createReminder(
    `${SNOOZE_ID_PREFIX}${event.serverItemId}`,
    event,
    fireAt,
    presentation,
  );
}

/**
 * Compares the reminders that `events` imply with the phone's notifications.
 * Returns the reminders to schedule, the ids to cancel, and the events with
 * their `reminderAt` and `notificationId`.
 */
export function planReminders({
  events,
  settings,
  scheduledAlerts,
  shownAlerts,
  presentation,
  now,
}) {
  const leadMs = moment
    .duration(settings.reminderLeadMin, 'minutes')
    .asMilliseconds();
  const hasReminder = event => settings.remindersOn && !event.allDay;
  const eventsById = new Map(
    events.filter(hasReminder).map(event => [event.serverItemId, event]),
  );
  const isReminder = alert => alert.data.serverItemId !== undefined;
  const isCurrent = ({ data }) =>
    eventsById.get(data.serverItemId)?.start === data.start;
  const scheduledById = new Map(
    scheduledAlerts.filter(isReminder).map(alert => [alert.id, alert]),
  );
  const expectedReminders = [];

  const updatedEvents = events.map(event => {
    let fireAt = hasReminder(event) ? Date.parse(event.start) - leadMs : null;
    let notificationId = null;
    if (fireAt !== null && expectedReminders.length < MAX_REMINDER_COUNT) {
      const id = `reminder:${event.serverItemId}`;
      const scheduledAlert = scheduledById.get(id);
      // Android can run a trigger late, and a longer lead must not remove the only alert.
      const isStillPending =
        fireAt <= now && scheduledAlert && isCurrent(scheduledAlert);
      if (fireAt > now || isStillPending) {
        fireAt = isStillPending ? scheduledAlert.fireAt : fireAt;
        notificationId = id;
        expectedReminders.push(createReminder(id, event, fireAt, presentation));
      }
    }
    const storedFireAt = event.reminderAt && Date.parse(event.reminderAt);
    return storedFireAt === fireAt && event.notificationId === notificationId
      ? event
      : {
          ...event,
          notificationId,
          reminderAt: fireAt === null ? null : moment(fireAt).toISOString(),
        };
  });

  for (const alert of scheduledById.values()) {
    if (alert.id.startsWith(SNOOZE_ID_PREFIX) && isCurrent(alert)) {
      const event = eventsById.get(alert.data.serverItemId);
      expectedReminders.push(
        createSnoozedReminder(event, alert.fireAt, presentation),
      );
    }
  }

  const expectedIds = new Set(expectedReminders.map(reminder => reminder.id));
  const idsToCancel = new Set([
    ...[...scheduledById.keys()].filter(id => !expectedIds.has(id)),
    ...shownAlerts
      .filter(alert => isReminder(alert) && !isCurrent(alert))
      .map(alert => alert.id),
  ]);
  const isScheduled = ({ id, fireAt, fingerprint }) =>
    scheduledById.get(id)?.fireAt === fireAt &&
    scheduledById.get(id).data.fingerprint === fingerprint &&
    !idsToCancel.has(id);
  const futureReminders = expectedReminders.filter(
    reminder => reminder.fireAt > now,
  );

  return {
    events: updatedEvents,
    idsToCancel: [...idsToCancel],
    futureReminders,
    changedReminders: futureReminders.filter(
      reminder => !isScheduled(reminder),
    ),
  };
}

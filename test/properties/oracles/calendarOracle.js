import moment from 'moment';

const RANGE_MS = 7 * 24 * 60 * 60 * 1000;
const MAX_REMINDER_COUNT = 50;
// After one of these starts during a check, the next check is verified instead.
const CALENDAR_ACTION_PATTERN = /Meeting|AllDayEvent|Settings|Reminder/;

function formatCopy({ calendarId, title, start, end, allDay, location }) {
  return [calendarId, title, start, end, allDay, location].join(' | ');
}

function formatTrigger({ serverItemId, start }, fireAt) {
  return [new Date(fireAt).toISOString(), start, serverItemId].join(' | ');
}

/** Derives the reminders and device events from the server's calendar. */
export function createCalendarOracle(simulation) {
  const { server, device, user, countEvent, verifyEqual } = simulation;
  const { alertScheduler, deviceCalendar } = device;
  const userEventsById = new Map();
  let savedCopyIds = new Set();
  let triggersAtCheckStart = [];
  let hasJustCreatedCopy = false;

  function getCopies() {
    return deviceCalendar.events.filter(({ id }) => !userEventsById.has(id));
  }

  function getMeetings() {
    const now = Date.now();
    return server.events
      .filter(
        ({ start, end, isCancelled, responseType }) =>
          !isCancelled &&
          responseType !== 'Decline' &&
          Date.parse(end) > now &&
          Date.parse(start) < now + RANGE_MS,
      )
      .sort((a, b) => Date.parse(a.start) - Date.parse(b.start));
  }

  function getExpectedCopy({ subject, start, end, isAllDay, location }) {
    const formatTime = time =>
      isAllDay ? moment(time).format('YYYY-MM-DD') : time;
    return formatCopy({
      calendarId: user.settings.targetCalendarId,
      title: subject,
      start: formatTime(start),
      end: formatTime(end),
      allDay: isAllDay,
      location,
    });
  }

  /** A trigger that has not fired stays while its meeting keeps its start. */
  function findPendingTriggers(meeting, idPrefix) {
    return triggersAtCheckStart
      .filter(
        ({ id, data }) =>
          id.startsWith(idPrefix) &&
          data.serverItemId === meeting.id &&
          data.start === meeting.start,
      )
      .map(({ data, fireAt }) => formatTrigger(data, fireAt));
  }

  function getExpectedTriggers(meetings) {
    const reminders = meetings.flatMap(meeting => {
      const { id, start } = meeting;
      const fireAt = Date.parse(start) - user.settings.reminderLeadMin * 60000;
      return fireAt > Date.now()
        ? formatTrigger({ serverItemId: id, start }, fireAt)
        : findPendingTriggers(meeting, 'reminder');
    });
    const snoozes = meetings.flatMap(meeting =>
      findPendingTriggers(meeting, 'snooze'),
    );
    countEvent('verifiedSnoozes', snoozes.length);
    return [...reminders.slice(0, MAX_REMINDER_COUNT), ...snoozes];
  }

  function verifyReminders(meetings) {
    const triggers = alertScheduler.scheduledAlerts;
    verifyEqual(
      'reminders',
      'scheduled triggers',
      triggers.map(({ data, fireAt }) => formatTrigger(data, fireAt)).sort(),
      getExpectedTriggers(meetings).sort(),
    );
    const meetingsById = new Map(meetings.map(item => [item.id, item]));
    const isOutdated = ({ title, body, data, fireAt }) => {
      const { subject, location } = meetingsById.get(data.serverItemId) ?? {};
      return (
        fireAt > Date.now() && (title !== subject || !body.includes(location))
      );
    };
    verifyEqual('reminders', 'outdated texts', triggers.filter(isOutdated), []);
    countEvent('verifiedReminders', triggers.length);
  }

  function verifyCopies(meetings) {
    const copies = getCopies();
    verifyEqual(
      'copies',
      'copied events',
      copies.map(formatCopy).sort(),
      meetings.map(getExpectedCopy).sort(),
    );
    countEvent('verifiedCopies', copies.length);
    savedCopyIds = new Set(copies.map(copy => copy.id));
  }

  function addUserEvent({ calendarId, ...fields }) {
    const id = deviceCalendar.addUserEvent(calendarId, fields);
    userEventsById.set(id, fields);
    countEvent('userEvents');
  }

  const listeners = {
    callStart({ name, parameters: [id] }) {
      if (/^deviceCalendar\.(update|delete)/.test(name)) {
        verifyEqual('userEvents', name, userEventsById.get(id), undefined);
      }
    },
    callEnd({ name }) {
      hasJustCreatedCopy = name === 'deviceCalendar.createEvent';
    },
    crash() {
      countEvent('crashesBetweenCopyAndSave', Number(hasJustCreatedCopy));
    },
    signOut() {
      // The next account could not tell these from the copies of an earlier install.
      deviceCalendar.events
        .filter(
          ({ id, calendarId }) =>
            userEventsById.has(id) && calendarId !== 'personal',
        )
        .forEach(({ id }) => deviceCalendar.removeEvent(id));
    },
    checkStart() {
      triggersAtCheckStart = alertScheduler.scheduledAlerts;
    },
    checkEnd({ outcome, concurrentAction }) {
      if (
        outcome.result !== 'checked' ||
        !user.isSignedIn ||
        CALENDAR_ACTION_PATTERN.test(concurrentAction?.type)
      ) {
        return;
      }
      const { remindersOn, calendarCopy } = user.settings;
      const meetings = getMeetings();
      verifyReminders(meetings.filter(item => remindersOn && !item.isAllDay));
      verifyCopies(calendarCopy ? meetings : []);
    },
  };

  return {
    listeners,
    addUserEvent,
    getCopies,
    getSavedCopies: () => getCopies().filter(({ id }) => savedCopyIds.has(id)),
  };
}

import { formatSubject, joinDetails } from '../../utils/text';
import { findMeetingLink, formatLocation } from '../calendar/meetingLink';

export function formatEventSummary(event, { formatTime }) {
  return joinDetails(
    `${formatTime(event.start)} – ${formatTime(event.end)}`,
    formatLocation(event.location),
  );
}

/** Builds the notification of a reminder from `planReminders`. */
export function buildReminderAlert(
  { id, event, fingerprint },
  { isLightOn, dateFormatter },
) {
  return {
    id,
    kind: 'reminder',
    title: formatSubject(event.subject),
    body: formatEventSummary(event, dateFormatter),
    isLightOn,
    actions: findMeetingLink(event.location) ? ['snooze', 'join'] : ['snooze'],
    data: {
      destination: 'calendar',
      serverItemId: event.serverItemId,
      start: event.start,
      fingerprint,
    },
  };
}

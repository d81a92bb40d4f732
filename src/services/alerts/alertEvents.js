import { findMeetingLink } from '../calendar/meetingLink';

const DESTINATIONS = ['inbox', 'calendar', 'account'];

export function createAlertEventHandler({
  adapters,
  stores,
  calendarReconciler,
}) {
  /** Handles a notification tap or action. Another app can forge `data`, so it holds no URL. */
  return async function handleAlertEvent({ action, alertId, data }) {
    if (action === 'snooze') {
      await calendarReconciler.snoozeReminder({ alertId, data });
      return;
    }
    const event =
      action === 'join' ? stores.calendar.findEvent(data.serverItemId) : null;
    const meetingLink = event ? findMeetingLink(event.location) : null;
    if (meetingLink) {
      stores.runtime.setState({
        pendingDestination: { name: 'meeting', meetingLink },
      });
      await adapters.alertScheduler.cancel(alertId);
    } else if (DESTINATIONS.includes(data.destination)) {
      stores.runtime.setState({
        pendingDestination: { name: data.destination },
      });
    }
  };
}

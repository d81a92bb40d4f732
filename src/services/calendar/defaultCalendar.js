import { BRAND_COLOR } from '../../theme/colors';

const DEFAULT_CALENDAR_TITLE = 'Postbell';

export function isDefaultCalendar({ title, isLocal }) {
  return isLocal && title === DEFAULT_CALENDAR_TITLE;
}

/**
 * Returns the id of the local Postbell calendar, creating it if necessary, or
 * null if the phone has no local source. A local calendar keeps work events
 * out of personal cloud accounts.
 */
export async function ensureDefaultCalendar(deviceCalendar) {
  const calendars = await deviceCalendar.getCalendars();
  return (
    calendars.find(isDefaultCalendar)?.id ??
    deviceCalendar.createLocalCalendar({
      title: DEFAULT_CALENDAR_TITLE,
      color: BRAND_COLOR,
    })
  );
}

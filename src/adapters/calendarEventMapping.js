import moment from 'moment';
import { Platform } from 'react-native';

const DATE_FORMAT = 'YYYY-MM-DD';

// Android stores an all-day event between two UTC midnights. iOS stores it
// from a local midnight to the last second of its last day.
function encodeAllDayRange(start, end) {
  if (Platform.OS === 'android') {
    return {
      startDate: moment.utc(start).toDate(),
      endDate: moment.utc(end).toDate(),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    };
  }
  return {
    startDate: moment(start).toDate(),
    endDate: moment(end).subtract(1, 'second').toDate(),
  };
}

function decodeAllDayRange(startDate, endDate) {
  const parseDate = Platform.OS === 'android' ? moment.utc : moment;
  const lastDay = parseDate(endDate).subtract(1, 'second');
  return {
    start: parseDate(startDate).format(DATE_FORMAT),
    end: lastDay.add(1, 'day').format(DATE_FORMAT),
  };
}

/** Returns every field, because iOS resets the ones that an update omits. */
export function encodeEvent({ title, start, end, allDay, location }) {
  const range = allDay
    ? encodeAllDayRange(start, end)
    : { startDate: new Date(start), endDate: new Date(end) };
  return { title, allDay, location, ...range };
}

export function decodeEvent(event) {
  const { id, calendarId, allDay, startDate, endDate } = event;
  const range = allDay
    ? decodeAllDayRange(startDate, endDate)
    : {
        start: new Date(startDate).toISOString(),
        end: new Date(endDate).toISOString(),
      };
  return {
    id,
    calendarId,
    title: event.title ?? '',
    location: event.location ?? '',
    allDay,
    ...range,
  };
}

import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { decodeEvent, encodeEvent } from './calendarEventMapping';

const NOT_FOUND_CODES = ['E_EVENT_NOT_FOUND', 'ERR_EVENT_NOT_FOUND'];
const DAY_MS = 24 * 60 * 60 * 1000;

function isLocalCalendar({ source }) {
  return Platform.OS === 'android'
    ? source.isLocalAccount
    : source.type === Calendar.SourceType.LOCAL;
}

async function getWritableCalendars() {
  // Without an entity type, iOS also requires the Reminders permission.
  const calendars = await Calendar.getCalendarsAsync(
    Calendar.EntityTypes.EVENT,
  );
  return calendars.filter(calendar => calendar.allowsModifications);
}

function createAndroidCalendar({ title, color }) {
  return Calendar.createCalendarAsync({
    title,
    color,
    name: title,
    ownerAccount: title,
    source: { name: title, isLocalAccount: true },
    accessLevel: Calendar.CalendarAccessLevel.OWNER,
    isVisible: true,
    isSynced: true,
  });
}

async function createIosCalendar({ title, color }) {
  // iOS lists the local source even while iCloud hides it, so the source counts
  // only if it already holds a calendar.
  const localCalendar = (await getWritableCalendars()).find(isLocalCalendar);
  if (!localCalendar) {
    return null;
  }
  return Calendar.createCalendarAsync({
    title,
    color,
    entityType: Calendar.EntityTypes.EVENT,
    sourceId: localCalendar.source.id,
  });
}

async function getEvent(id) {
  try {
    return decodeEvent(await Calendar.getEventAsync(id));
  } catch (error) {
    if (NOT_FOUND_CODES.includes(error.code)) {
      return null;
    }
    throw error;
  }
}

export const deviceCalendar = {
  hasPermission: async () =>
    (await Calendar.getCalendarPermissionsAsync()).granted,

  requestPermission: async () =>
    (await Calendar.requestCalendarPermissionsAsync()).granted,

  async getCalendars() {
    const calendars = await getWritableCalendars();
    return calendars.map(calendar => ({
      id: calendar.id,
      title: calendar.title,
      accountName: calendar.source.name,
      isLocal: isLocalCalendar(calendar),
    }));
  },

  createLocalCalendar:
    Platform.OS === 'android' ? createAndroidCalendar : createIosCalendar,

  /**
   * Android omits events that extend past the range, and all events of a hidden
   * calendar. Only `getEvent` can tell that an event is gone.
   */
  async getEvents(calendarId, fromMs, toMs) {
    // The extra days cover all-day events, which Android stores in UTC.
    const events = await Calendar.getEventsAsync(
      [calendarId],
      new Date(fromMs - DAY_MS),
      new Date(toMs + DAY_MS),
    );
    // iOS drops the id of a deleted calendar from the query's filter.
    return events
      .filter(event => event.calendarId === calendarId)
      .map(decodeEvent);
  },

  getEvent,

  createEvent: (calendarId, fields) =>
    Calendar.createEventAsync(calendarId, encodeEvent(fields)),

  updateEvent: (id, fields) =>
    Calendar.updateEventAsync(id, encodeEvent(fields)),

  async deleteEvent(id) {
    // Android rejects a missing event with the same code as a real failure.
    if (await getEvent(id)) {
      await Calendar.deleteEventAsync(id);
    }
  },
};

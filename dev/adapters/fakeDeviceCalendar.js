const QUERY_MARGIN_MS = 24 * 60 * 60 * 1000;
const DATE_PATTERN = /^\d{4}-\d\d-\d\d$/;
const TIMESTAMP_PATTERN = /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/;

function parseFields({ title, start, end, allDay = false, location = '' }) {
  const pattern = allDay ? DATE_PATTERN : TIMESTAMP_PATTERN;
  if (!pattern.test(start) || !pattern.test(end) || end < start) {
    throw new RangeError(
      `start and end must match ${pattern} and be in order, got ${start} and ${end}`,
    );
  }
  return { title, start, end, allDay, location };
}

export function createFakeDeviceCalendar({ platform, notifyChange }) {
  const hiddenCalendarIds = new Set();
  let hasLocalSource = true;
  let lastId = 0;

  function generateId() {
    lastId += 1;
    return String(lastId);
  }

  function findEvent(id) {
    return calendar.events.find(event => event.id === id) ?? null;
  }

  // iOS lists the events that overlap the range. Android lists only those that
  // are wholly inside it, and none of a hidden calendar.
  function isListed(event, fromMs, toMs) {
    const startMs = Date.parse(event.start);
    const endMs = Date.parse(event.end);
    if (platform === 'ios') {
      return startMs <= toMs && endMs >= fromMs;
    }
    const isHidden = hiddenCalendarIds.has(event.calendarId);
    return !isHidden && startMs >= fromMs && endMs <= toMs;
  }

  function guardRead(read) {
    return async (...parameters) => {
      if (!calendar.isPermitted) {
        throw new Error('the calendar permission is not granted');
      }
      return read(...parameters);
    };
  }

  function guardWrite(write) {
    return guardRead((...parameters) => {
      calendar.writeCount += 1;
      return write(...parameters);
    });
  }

  const calendar = {
    calendars: [
      {
        id: 'personal',
        title: 'Personal',
        accountName: 'alex@example.com',
        isLocal: false,
      },
    ],
    events: [],
    writeCount: 0,
    isPermitted: false,
    promptAnswer: true,

    hasPermission: async () => calendar.isPermitted,
    async requestPermission() {
      calendar.setPermission(calendar.isPermitted || calendar.promptAnswer);
      return calendar.isPermitted;
    },
    getCalendars: guardRead(() => calendar.calendars),
    createLocalCalendar: guardWrite(({ title }) => {
      if (!hasLocalSource) {
        return null;
      }
      const id = generateId();
      calendar.calendars = [
        ...calendar.calendars,
        { id, title, accountName: title, isLocal: true },
      ];
      notifyChange();
      return id;
    }),
    getEvents: guardRead((calendarId, fromMs, toMs) =>
      calendar.events.filter(
        event =>
          event.calendarId === calendarId &&
          isListed(event, fromMs - QUERY_MARGIN_MS, toMs + QUERY_MARGIN_MS),
      ),
    ),
    getEvent: guardRead(findEvent),
    createEvent: guardWrite((calendarId, fields) =>
      calendar.addUserEvent(calendarId, fields),
    ),
    // iOS rejects the update of a missing event. Neither platform restores it.
    updateEvent: guardWrite((id, fields) =>
      calendar.editEvent(id, parseFields(fields)),
    ),
    deleteEvent: guardWrite(id => calendar.removeEvent(id)),

    setPermission(isPermitted) {
      calendar.isPermitted = isPermitted;
      notifyChange();
    },
    setPromptAnswer(isGranted) {
      calendar.promptAnswer = isGranted;
      notifyChange();
    },
    setHasLocalSource(value) {
      hasLocalSource = value;
    },
    setCalendarHidden(id, isHidden) {
      if (isHidden) {
        hiddenCalendarIds.add(id);
      } else {
        hiddenCalendarIds.delete(id);
      }
    },
    removeCalendar(id) {
      calendar.calendars = calendar.calendars.filter(entry => entry.id !== id);
      calendar.events = calendar.events.filter(
        event => event.calendarId !== id,
      );
      notifyChange();
    },
    addUserEvent(calendarId, fields) {
      if (!calendar.calendars.some(({ id }) => id === calendarId)) {
        throw new Error(`calendarId must name a calendar, got ${calendarId}`);
      }
      const event = { id: generateId(), calendarId, ...parseFields(fields) };
      calendar.events = [...calendar.events, event];
      notifyChange();
      return event.id;
    },
    editEvent(id, changes) {
      if (!findEvent(id)) {
        throw new Error(`id must name an event, got ${id}`);
      }
      calendar.events = calendar.events.map(event =>
        event.id === id ? { ...event, ...changes } : event,
      );
      notifyChange();
    },
    removeEvent(id) {
      calendar.events = calendar.events.filter(event => event.id !== id);
      notifyChange();
    },
  };
  return calendar;
}

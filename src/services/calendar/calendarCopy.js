import {
  findUnsavedCopyIds,
  getContentKey,
  getEventContentKey,
  planCopies,
} from './copyPlan';
import { isDefaultCalendar } from './defaultCalendar';

/** Returns the range that covers all `spans`, whose times are `toISOString` strings. */
function getCoveringRange(spans) {
  return spans.reduce(
    (range, { start, end }) => ({
      start: start < range.start ? start : range.start,
      end: end > range.end ? end : range.end,
    }),
    spans[0],
  );
}

/** Applies the copy plan to the phone's calendar. It writes only to events that it created. */
export function createCalendarCopy({ adapters, stores }) {
  const { deviceCalendar } = adapters;
  const { getState, saveChanges } = stores.calendar;

  async function listDeviceEvents(calendar, spans) {
    if (spans.length === 0) {
      return [];
    }
    // Android lists only the events that lie wholly inside the range.
    const { start, end } = getCoveringRange(spans);
    return deviceCalendar.getEvents(
      calendar.id,
      Date.parse(start),
      Date.parse(end),
    );
  }

  async function readCalendar(calendar) {
    const { events, copyIds, pendingCopies, hasUsedDefaultCalendar } =
      getState();
    const deviceEvents = await listDeviceEvents(
      calendar,
      pendingCopies ? [...events, pendingCopies] : events,
    );
    const ownIds = [...copyIds];
    if (pendingCopies) {
      ownIds.push(...findUnsavedCopyIds(pendingCopies, deviceEvents));
    } else if (!hasUsedDefaultCalendar && isDefaultCalendar(calendar)) {
      // After a reinstall, the Postbell calendar still holds the earlier copies.
      const expectedCopies = {
        contentKeys: events.map(getEventContentKey),
        existingIds: [],
      };
      ownIds.push(...findUnsavedCopyIds(expectedCopies, deviceEvents));
    }

    const deviceEventsById = new Map(
      deviceEvents.map(event => [event.id, event]),
    );
    const copies = [];
    for (const id of ownIds) {
      // The list omits a copy outside the range, and all of a hidden calendar.
      const copy =
        deviceEventsById.get(id) ?? (await deviceCalendar.getEvent(id));
      if (copy?.calendarId === calendar.id) {
        copies.push(copy);
      }
    }
    return { deviceEvents, copies };
  }

  function linkEvents(getDeviceEventId) {
    return getState().events.map(event => {
      const deviceEventId = getDeviceEventId(event);
      return deviceEventId === event.deviceEventId
        ? event
        : { ...event, deviceEventId };
    });
  }

  async function writeCopies(calendar, signal) {
    const { deviceEvents, copies } = await readCalendar(calendar);
    const { events, hasUsedDefaultCalendar } = getState();
    const { creations, updates, links, idsToDelete } = planCopies(
      events,
      copies,
    );
    const copyIds = copies.map(copy => copy.id);
    saveChanges({
      copyCalendarId: calendar.id,
      copyIds,
      hasUsedDefaultCalendar:
        hasUsedDefaultCalendar ||
        (isDefaultCalendar(calendar) && events.length > 0),
      pendingCopies:
        creations.length === 0
          ? null
          : {
              contentKeys: creations.map(({ fields }) => getContentKey(fields)),
              existingIds: [...copyIds, ...deviceEvents.map(event => event.id)],
              ...getCoveringRange(events),
            },
    });

    // One write at a time: the Android library's date parser is not thread-safe.
    for (const id of idsToDelete) {
      await deviceCalendar.deleteEvent(id);
    }
    for (const { id, fields } of updates) {
      if (signal?.aborted) {
        break;
      }
      await deviceCalendar.updateEvent(id, fields);
    }
    for (const { serverItemId, fields } of creations) {
      if (signal?.aborted) {
        break;
      }
      links.set(
        serverItemId,
        await deviceCalendar.createEvent(calendar.id, fields),
      );
    }

    if (links.size > 0 || idsToDelete.length > 0) {
      const linkedEvents = linkEvents(
        event => links.get(event.serverItemId) ?? event.deviceEventId,
      );
      saveChanges({
        events: linkedEvents,
        copyIds: linkedEvents.flatMap(event => event.deviceEventId ?? []),
        pendingCopies: null,
      });
    }
  }

  /** Rejects if the copies cannot be reached. */
  async function deleteAllCopies() {
    const { copyCalendarId } = getState();
    if (copyCalendarId === null) {
      return;
    }
    const calendars = await deviceCalendar.getCalendars();
    const calendar = calendars.find(({ id }) => id === copyCalendarId);
    const { copies } = calendar ? await readCalendar(calendar) : { copies: [] };
    for (const { id } of copies) {
      await deviceCalendar.deleteEvent(id);
    }
    saveChanges({
      events: linkEvents(() => null),
      copyCalendarId: null,
      copyIds: [],
      pendingCopies: null,
    });
  }

  /** Returns what prevents copying, or null. */
  async function applySettings(signal) {
    const { calendarCopy, targetCalendarId } = stores.settings.getState();
    if (!calendarCopy && getState().copyCalendarId === null) {
      return null;
    }
    if (!(await deviceCalendar.hasPermission())) {
      return 'permissionDenied';
    }
    if (!calendarCopy || getState().copyCalendarId !== targetCalendarId) {
      await deleteAllCopies();
    }
    if (!calendarCopy) {
      return null;
    }
    const calendars = await deviceCalendar.getCalendars();
    const targetCalendar = calendars.find(({ id }) => id === targetCalendarId);
    if (!targetCalendar) {
      return 'targetMissing';
    }
    await writeCopies(targetCalendar, signal);
    return null;
  }

  async function reconcileCopies({ signal } = {}) {
    saveChanges({ copyProblem: await applySettings(signal) });
  }

  return { reconcileCopies, deleteAllCopies };
}

import { formatSubject } from '../../utils/text';
import { getAllDayDates } from './allDayDates';

const COPIED_FIELDS = ['title', 'start', 'end', 'allDay', 'location'];

function getCopyFields(event) {
  const { start, end } = event.allDay ? getAllDayDates(event) : event;
  return {
    title: formatSubject(event.subject),
    start,
    end,
    allDay: event.allDay,
    location: event.location,
  };
}

export function getContentKey(fields) {
  return JSON.stringify(COPIED_FIELDS.map(field => fields[field]));
}

export function getEventContentKey(event) {
  return getContentKey(getCopyFields(event));
}

/** Returns the ids of the device events that an interrupted process created. */
export function findUnsavedCopyIds({ contentKeys, existingIds }, deviceEvents) {
  const earlierIds = new Set(existingIds);
  const takeDeviceEvent = createContentIndex(
    deviceEvents.filter(({ id }) => !earlierIds.has(id)),
  );
  return contentKeys.flatMap(
    contentKey => takeDeviceEvent(contentKey)?.id ?? [],
  );
}

/** Returns a function that gives out each device event once, by its content key. */
function createContentIndex(deviceEvents) {
  const eventsByKey = new Map();
  for (const deviceEvent of deviceEvents) {
    const contentKey = getContentKey(deviceEvent);
    eventsByKey.set(contentKey, [
      ...(eventsByKey.get(contentKey) ?? []),
      deviceEvent,
    ]);
  }
  return contentKey => eventsByKey.get(contentKey)?.shift();
}

/**
 * Compares `events` with the app's own `copies` in the device calendar. Returns
 * the copies to create, update and delete, and the existing copies to link to
 * an event that has none.
 */
export function planCopies(events, copies) {
  const unlinkedCopies = new Map(copies.map(copy => [copy.id, copy]));
  const eventsWithoutCopy = [];
  const updates = [];
  for (const event of events) {
    const fields = getCopyFields(event);
    const copy = unlinkedCopies.get(event.deviceEventId);
    unlinkedCopies.delete(event.deviceEventId);
    if (!copy) {
      eventsWithoutCopy.push({ serverItemId: event.serverItemId, fields });
    } else if (COPIED_FIELDS.some(field => copy[field] !== fields[field])) {
      updates.push({ id: copy.id, fields });
    }
  }

  const takeCopy = createContentIndex(unlinkedCopies.values());
  const creations = [];
  const links = new Map();
  for (const { serverItemId, fields } of eventsWithoutCopy) {
    const copy = takeCopy(getContentKey(fields));
    if (copy) {
      links.set(serverItemId, copy.id);
      unlinkedCopies.delete(copy.id);
    } else {
      creations.push({ serverItemId, fields });
    }
  }

  return { creations, updates, links, idsToDelete: [...unlinkedCopies.keys()] };
}

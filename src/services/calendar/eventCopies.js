const COMPARED_FIELDS = [
  'changeKey',
  'subject',
  'allDay',
  'location',
  'isMeeting',
];

function isUnchanged(event, item) {
  return (
    COMPARED_FIELDS.every(field => event[field] === item[field]) &&
    Date.parse(event.start) === item.start &&
    Date.parse(event.end) === item.end
  );
}

/**
 * Returns one EventCopy for each server item, sorted by start. An unchanged
 * event keeps its object, so that the store can skip the write.
 */
export function mergeServerItems(events, items) {
  const eventsById = new Map(events.map(event => [event.serverItemId, event]));
  return [...items]
    .sort(
      (a, b) => a.start - b.start || (a.serverItemId < b.serverItemId ? -1 : 1),
    )
    .map(item => {
      const event = eventsById.get(item.serverItemId);
      if (event && isUnchanged(event, item)) {
        return event;
      }
      return {
        ...item,
        start: new Date(item.start).toISOString(),
        end: new Date(item.end).toISOString(),
        deviceEventId: event?.deviceEventId ?? null,
        reminderAt: null,
        notificationId: null,
      };
    });
}

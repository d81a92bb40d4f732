import * as v from 'valibot';
import {
  createPersistedStore,
  defaultToEmptyList,
  defaultToNull,
  timestampSchema,
} from './persistedStore';

const eventCopySchema = v.object({
  serverItemId: v.string(),
  changeKey: v.string(),
  subject: v.string(),
  start: timestampSchema,
  end: timestampSchema,
  allDay: v.boolean(),
  location: v.string(),
  isMeeting: v.boolean(),
  deviceEventId: v.nullable(v.string()),
  reminderAt: v.nullable(timestampSchema),
  notificationId: v.nullable(v.string()),
});

function isSameValue(value, otherValue) {
  return Array.isArray(value)
    ? value.length === otherValue.length &&
        value.every((item, index) => item === otherValue[index])
    : value === otherValue;
}

export function createCalendarStore(keyValueStorage) {
  const store = createPersistedStore(keyValueStorage, 'calendar', {
    // Sorted by start.
    events: defaultToEmptyList(eventCopySchema),
    // The device calendar that holds the copies, and every copy in it. The
    // list outlives `events`, so a copy is not forgotten before it is deleted.
    copyCalendarId: defaultToNull(v.string()),
    copyIds: defaultToEmptyList(v.string()),
    // Saved before copies are created. If the process ends before their ids
    // are saved, it tells them apart from the user's own events.
    pendingCopies: defaultToNull(
      v.object({
        contentKeys: v.array(v.string()),
        existingIds: v.array(v.string()),
        // The copies lie within this range.
        start: timestampSchema,
        end: timestampSchema,
      }),
    ),
    // Until then, the Postbell calendar may hold the copies of an earlier install.
    hasUsedDefaultCalendar: v.fallback(v.boolean(), false),
    copyProblem: defaultToNull(
      v.picklist(['permissionDenied', 'targetMissing']),
    ),
  });

  /** Skips the write if no field changed, since this record can be large. */
  function saveChanges(changes) {
    const state = store.getState();
    if (
      Object.entries(changes).some(
        ([field, value]) => !isSameValue(state[field], value),
      )
    ) {
      store.setState(changes);
    }
  }

  function findEvent(serverItemId) {
    return store
      .getState()
      .events.find(event => event.serverItemId === serverItemId);
  }

  return { ...store, saveChanges, findEvent };
}

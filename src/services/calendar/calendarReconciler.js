import { Mutex } from 'async-mutex';
import { createCalendarCopy } from './calendarCopy';
import { mergeServerItems } from './eventCopies';
import { createReminders } from './reminders';

/**
 * Makes reminders and device events agree with the stored events and settings.
 * Checks, settings changes and snoozes all come through here, one at a time.
 */
export function createCalendarReconciler({ adapters, stores }) {
  const { reconcileReminders, snoozeReminder } = createReminders({
    adapters,
    stores,
  });
  const { reconcileCopies, deleteAllCopies } = createCalendarCopy({
    adapters,
    stores,
  });
  const mutex = new Mutex();

  function serializeCalls(operation) {
    return (...parameters) =>
      mutex.runExclusive(() => operation(...parameters));
  }

  /** During a sign-out, `operation` would restore what has just been deleted. */
  function serializeUnlessErasing(operation) {
    return serializeCalls(async (...parameters) => {
      if (!stores.account.getState().isErasePending) {
        await operation(...parameters);
      }
    });
  }

  async function reconcileDevice(options) {
    try {
      await reconcileReminders(options);
    } finally {
      await reconcileCopies(options);
    }
  }

  function applyServerItems(items, signal) {
    const { events } = stores.calendar.getState();
    stores.calendar.saveChanges({ events: mergeServerItems(events, items) });
    return reconcileDevice({ signal });
  }

  return {
    applyServerItems: serializeUnlessErasing(applyServerItems),
    reconcileDevice: serializeUnlessErasing(reconcileDevice),
    reconcileReminders: serializeUnlessErasing(reconcileReminders),
    snoozeReminder: serializeUnlessErasing(snoozeReminder),
    deleteAllCopies: serializeCalls(deleteAllCopies),
  };
}

import * as v from 'valibot';
import {
  createPersistedStore,
  defaultToEmptyList,
  defaultToNull,
  timestampSchema,
} from './persistedStore';

const historyEntrySchema = v.object({
  at: timestampSchema,
  // Time of the last of several consecutive skips.
  lastAt: v.optional(timestampSchema),
  trigger: v.picklist(['scheduled', 'event', 'manual']),
  // The user's setting at the time.
  intervalMin: v.number(),
  result: v.picklist(['checked', 'failed', 'skipped']),
  reason: v.optional(v.string()),
  // Absent if mail was not checked.
  newMessageCount: v.optional(v.number()),
});

export function createChecksStore(keyValueStorage) {
  return createPersistedStore(keyValueStorage, 'checks', {
    // Newest first.
    history: defaultToEmptyList(historyEntrySchema),
    lastAttemptAt: defaultToNull(timestampSchema),
    lastErrorCode: defaultToNull(v.string()),
    failureCount: v.fallback(v.number(), 0),
    calendarUpdatedAt: defaultToNull(timestampSchema),
  });
}

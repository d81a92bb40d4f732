import * as v from 'valibot';
import {
  createPersistedStore,
  defaultToEmptyList,
  defaultToNull,
  timestampSchema,
} from './persistedStore';

// The fields that a check updates. Their times are the server's.
const updatedFields = {
  lastCheckAt: defaultToNull(timestampSchema),
  // Unread messages that the last query returned.
  lastUnreadCount: v.fallback(v.number(), 0),
  // Newest first.
  seenItemIds: defaultToEmptyList(v.string()),
  // Received time of the newest message that no longer fits in seenItemIds.
  evictedThroughAt: defaultToNull(timestampSchema),
  // The messages in the shown notification, and the oldest one's time.
  shownItemIds: defaultToEmptyList(v.string()),
  shownSinceAt: defaultToNull(timestampSchema),
};

export function createMailStore(keyValueStorage) {
  return createPersistedStore(keyValueStorage, 'mail', {
    ...updatedFields,
    // Phone time before which mail is backlog, until a check has applied it.
    baselineRequestedAt: defaultToNull(timestampSchema),
    // Set while the notification and badge are written. If the process ends
    // meanwhile, the shown notification tells whether the update applies.
    pendingUpdate: defaultToNull(v.object(updatedFields)),
  });
}

import * as v from 'valibot';
import {
  createPersistedStore,
  defaultToEmptyList,
  defaultToNull,
  timestampSchema,
} from './persistedStore';

/** Times are the server's, except `baselineRequestedAt`. */
export function createMailStore(keyValueStorage) {
  return createPersistedStore(keyValueStorage, 'mail', {
    lastCheckAt: defaultToNull(timestampSchema),
    // Unread messages that the last query returned.
    lastUnreadCount: v.fallback(v.number(), 0),
    // Newest first.
    seenItemIds: defaultToEmptyList(v.string()),
    // Received time of the newest message that no longer fits in seenItemIds.
    evictedThroughAt: defaultToNull(timestampSchema),
    // Phone time before which mail is backlog. Used while lastCheckAt is null.
    baselineRequestedAt: defaultToNull(timestampSchema),
    // The messages in the shown notification, and the oldest one's time.
    shownItemIds: defaultToEmptyList(v.string()),
    shownSinceAt: defaultToNull(timestampSchema),
  });
}

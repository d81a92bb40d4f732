import { ExchangeError } from './ExchangeError';
import {
  buildCalendarRequest,
  buildUnreadMessagesRequest,
  MAX_ITEM_COUNT,
} from './requests';
import { mapCalendarPage, mapMessagePage } from './responses';

const MIN_CALENDAR_RANGE_MS = 15 * 60 * 1000;

/** Returns every unread Inbox message received at or after `since`, newest first. */
export async function fetchUnreadMessages(client, since) {
  async function fetchPage(offset) {
    const response = await client.callService(
      buildUnreadMessagesRequest({ since, offset }),
    );
    const page = mapMessagePage(response.responseMessage);
    if (!page.isLastPage && page.itemCount === 0) {
      throw new ExchangeError(
        'invalidResponse',
        `page at offset ${offset} is empty but not the last`,
      );
    }
    return { ...response, ...page };
  }

  const firstPage = await fetchPage(0);
  const messagesById = new Map();
  let page = firstPage;
  let offset = 0;
  let removedCount = 0;
  while (true) {
    page.messages.forEach(message => messagesById.set(message.id, message));
    if (removedCount > 0 && offset > 0) {
      // Messages that were read between two requests moved others to a page
      // that has already been fetched.
      offset = Math.max(0, offset - removedCount);
    } else if (page.isLastPage) {
      break;
    } else {
      offset += page.itemCount;
    }
    const previousTotalCount = page.totalCount;
    page = await fetchPage(offset);
    removedCount = previousTotalCount - page.totalCount;
  }

  return {
    messages: [...messagesById.values()].sort(
      (a, b) => b.receivedAt - a.receivedAt,
    ),
    serverTime: firstPage.serverTime,
    phoneTime: firstPage.phoneTime,
  };
}

function createItemLimitError(itemCount) {
  return new ExchangeError(
    'tooManyItems',
    `calendar range must hold at most ${MAX_ITEM_COUNT} items, got at least ${itemCount}`,
  );
}

/** Returns every calendar item from `start` to `end`, or throws: never a part. */
export async function fetchCalendarItems(client, { start, end }) {
  const response = await client.callService(
    buildCalendarRequest({ start, end }),
  );
  const page = mapCalendarPage(response.responseMessage);
  if (page.isComplete && page.itemCount <= MAX_ITEM_COUNT) {
    return page.items;
  }
  if (page.itemCount >= MAX_ITEM_COUNT) {
    throw createItemLimitError(page.itemCount);
  }
  if (end - start <= MIN_CALENDAR_RANGE_MS) {
    throw new ExchangeError(
      'invalidResponse',
      `calendar view of ${end - start} ms is still partial`,
    );
  }

  // A calendar view has no offset, so a server with a lower limit is asked for each half.
  const middle = Math.round((start + end) / 2);
  const items = [
    ...(await fetchCalendarItems(client, { start, end: middle })),
    ...(await fetchCalendarItems(client, { start: middle, end })),
  ];
  const itemsById = new Map(items.map(item => [item.serverItemId, item]));
  if (itemsById.size > MAX_ITEM_COUNT) {
    throw createItemLimitError(itemsById.size);
  }
  return [...itemsById.values()];
}

import moment from 'moment';
import { OperationError } from './errors';
import { queryItems } from './queryItems';
import {
  readFolderName,
  readShape,
  readTime,
  readType,
} from './requestValidation';
import {
  ITEM_FIELD_URIS,
  serializeEvent,
  serializeMessage,
} from './serializeItems';

const MAX_VIEW_YEARS = 2;

function selectCalendarView(events, { Paging, Restriction, SortOrder }) {
  if (Restriction || SortOrder) {
    throw new OperationError(
      'ErrorInvalidOperation',
      'Restriction and SortOrder cannot be combined with a calendar view',
    );
  }
  const viewStart = readTime(Paging.StartDate);
  const viewEnd = readTime(Paging.EndDate);
  if (viewEnd < viewStart) {
    throw new OperationError(
      'ErrorCalendarEndDateIsEarlierThanStartDate',
      `EndDate must not precede ${Paging.StartDate}, got ${Paging.EndDate}`,
    );
  }
  if (moment.utc(viewStart).add(MAX_VIEW_YEARS, 'years').isBefore(viewEnd)) {
    throw new OperationError(
      'ErrorCalendarViewRangeTooBig',
      `EndDate must be within ${MAX_VIEW_YEARS} years, got ${Paging.EndDate}`,
    );
  }
  return events
    .filter(
      ({ start, end }) =>
        Date.parse(end) >= viewStart && Date.parse(start) < viewEnd,
    )
    .sort((left, right) => Date.parse(left.start) - Date.parse(right.start));
}

/** Outside a calendar view, a series is one item with its first times. */
function collapseSeries(events) {
  const itemsById = new Map();
  for (const event of events) {
    const id = event.seriesId ?? event.id;
    if (!itemsById.has(id)) {
      itemsById.set(id, { ...event, id });
    }
  }
  return [...itemsById.values()];
}

function selectItems(mailbox, folderName, body) {
  const pagingType =
    body.Paging &&
    readType(body.Paging, ['IndexedPageView', 'CalendarPageView']);
  if (pagingType !== 'CalendarPageView') {
    const items =
      folderName === 'inbox'
        ? mailbox.messages
        : collapseSeries(mailbox.events);
    return { items: queryItems(items, body), offset: body.Paging?.Offset ?? 0 };
  }
  if (folderName !== 'calendar') {
    throw new OperationError(
      'ErrorCalendarFolderIsInvalidForCalendarView',
      `a calendar view needs the calendar folder, got ${folderName}`,
    );
  }
  return { items: selectCalendarView(mailbox.events, body), offset: 0 };
}

export function findItem(body, { mailbox, utcOffset, pageSizeLimit }) {
  const fieldUris = readShape(body.ItemShape, ITEM_FIELD_URIS);
  const folderName = readFolderName(body.ParentFolderIds);
  const { items, offset } = selectItems(mailbox, folderName, body);

  const requestedCount = body.Paging?.MaxEntriesReturned;
  if (!requestedCount && items.length > pageSizeLimit) {
    throw new OperationError(
      'ErrorExceededFindCountLimit',
      `an unpaged result must have at most ${pageSizeLimit} items, got ${items.length}`,
    );
  }
  const pageSize = Math.min(requestedCount ?? Infinity, pageSizeLimit);
  const pageItems = items.slice(offset, offset + pageSize);
  const nextOffset = offset + pageItems.length;
  const serialize = folderName === 'inbox' ? serializeMessage : serializeEvent;

  return {
    HighlightTerms: null,
    RootFolder: {
      IncludesLastItemInRange: nextOffset >= items.length,
      IndexedPagingOffset: nextOffset,
      TotalItemsInView: items.length,
      Groups: null,
      Items: pageItems.map(item => serialize(item, { fieldUris, utcOffset })),
    },
  };
}

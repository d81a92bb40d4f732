import { ExchangeError } from './ExchangeError';

// Items are read without a schema, which would cost more than parsing their JSON.

const CANCELLED_BIT = 4;

function createMemberError(memberName) {
  return new ExchangeError(
    'invalidResponse',
    `item has no valid ${memberName}`,
  );
}

function readText(value) {
  return typeof value === 'string' ? value : '';
}

function readId(item) {
  const id = readText(item?.ItemId?.Id);
  if (!id) {
    throw createMemberError('ItemId');
  }
  return id;
}

/** Returns milliseconds since the epoch. */
function readTime(item, memberName) {
  const time = Date.parse(readText(item[memberName]));
  if (Number.isNaN(time)) {
    throw createMemberError(memberName);
  }
  return time;
}

export function mapUnreadMessages(items) {
  return items
    .filter(item => item?.IsRead !== true)
    .map(item => ({
      id: readId(item),
      subject: readText(item.Subject),
      sender:
        readText(item.From?.Mailbox?.Name) ||
        readText(item.From?.Mailbox?.EmailAddress),
      receivedAt: readTime(item, 'DateTimeReceived'),
    }));
}

function isCancelledOrDeclined(item) {
  const state = item?.AppointmentState;
  // eslint-disable-next-line no-bitwise
  const hasCancelledBit = Number.isInteger(state) && state & CANCELLED_BIT;
  return (
    hasCancelledBit ||
    item?.IsCancelled === true ||
    item?.ResponseType === 'Decline'
  );
}

export function mapCalendarItems(items) {
  return items
    .filter(item => !isCancelledOrDeclined(item))
    .map(item => ({
      serverItemId: readId(item),
      changeKey: readText(item.ItemId.ChangeKey),
      subject: readText(item.Subject),
      start: readTime(item, 'Start'),
      end: readTime(item, 'End'),
      allDay: item.IsAllDayEvent === true,
      location: readText(item.Location?.DisplayName).trim(),
      isMeeting: item.IsMeeting === true,
    }));
}

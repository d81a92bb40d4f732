import moment from 'moment';
import {
  createAttachmentId,
  createChangeKey,
  createFolderId,
  createItemId,
  createOccurrenceId,
} from './identifiers';

const DEFAULT_EVENT_DURATION_MIN = 30;

const formatIsoTime = time => new Date(time).toISOString();

function getItemById(items, id) {
  const item = items.find(candidate => candidate.id === id);
  if (!item) {
    throw new Error(`id must identify an item in the mailbox, got ${id}`);
  }
  return item;
}

function deriveAddress(name) {
  return `${name?.toLowerCase().replaceAll(' ', '.')}@contoso.com`;
}

function createAttachment({
  name = 'Notes.txt',
  contentType = 'application/octet-stream',
  content = name,
  transferDurationMs = 0,
}) {
  return {
    id: createAttachmentId(),
    name,
    contentType,
    content: Buffer.from(content),
    transferDurationMs,
  };
}

function getDefaultEnd(start, isAllDay) {
  return isAllDay
    ? moment(start).add(1, 'day')
    : moment(start).add(DEFAULT_EVENT_DURATION_MIN, 'minutes');
}

/** One user's mail and calendar. Times are stored as ISO strings. */
export function createMailbox(getTime) {
  const messages = [];
  const events = [];

  function addMessage({
    senderName = 'Priya Nair',
    receivedAt = getTime(),
    attachments = [],
    ...fields
  } = {}) {
    const message = {
      id: createItemId(),
      changeKey: createChangeKey(),
      subject: 'Project update',
      body: 'Could you take a look when you have a moment? Thanks!',
      senderName,
      senderAddress: deriveAddress(senderName),
      receivedAt: formatIsoTime(receivedAt),
      isRead: false,
      isInvitation: false,
      attachments: attachments.map(createAttachment),
      ...fields,
    };
    messages.push(message);
    return message;
  }

  function markMessageRead(id, isRead = true) {
    Object.assign(getItemById(messages, id), {
      isRead,
      changeKey: createChangeKey(),
    });
  }

  function deleteMessage(id) {
    messages.splice(messages.indexOf(getItemById(messages, id)), 1);
  }

  function addEvent({
    isAllDay = false,
    start = moment(getTime()).add(1, 'hour'),
    end = getDefaultEnd(start, isAllDay),
    ...fields
  } = {}) {
    const event = {
      id: createItemId(),
      changeKey: createChangeKey(),
      seriesId: null,
      subject: 'Project meeting',
      body: '',
      organizerName: 'Priya Nair',
      start: formatIsoTime(start),
      end: formatIsoTime(end),
      location: '',
      isAllDay,
      isMeeting: true,
      isCancelled: false,
      responseType: 'Accept',
      ...fields,
    };
    events.push(event);
    return event;
  }

  /** Adds a daily series and returns its occurrences. */
  function addRecurringEvent({ occurrenceCount, ...fields }) {
    const firstOccurrence = addEvent({
      ...fields,
      id: createOccurrenceId(),
      seriesId: createItemId(),
    });
    const laterOccurrences = Array.from(
      { length: occurrenceCount - 1 },
      (_, index) =>
        addEvent({
          ...firstOccurrence,
          id: createOccurrenceId(),
          start: moment(firstOccurrence.start).add(index + 1, 'days'),
          end: moment(firstOccurrence.end).add(index + 1, 'days'),
        }),
    );
    return [firstOccurrence, ...laterOccurrences];
  }

  function updateEvent(id, fields) {
    const event = Object.assign(getItemById(events, id), fields);
    event.start = formatIsoTime(event.start);
    event.end = formatIsoTime(event.end);

    // The occurrences of a series share one change key.
    const changeKey = createChangeKey();
    events
      .filter(candidate => candidate.changeKey === event.changeKey)
      .forEach(occurrence => Object.assign(occurrence, { changeKey }));
    return event;
  }

  function deleteEvent(id) {
    events.splice(events.indexOf(getItemById(events, id)), 1);
  }

  return {
    folderIds: { inbox: createFolderId(), calendar: createFolderId() },
    messages,
    sentMessages: [],
    events,
    addMessage,
    markMessageRead,
    deleteMessage,
    addEvent,
    addRecurringEvent,
    updateEvent,
    deleteEvent,
  };
}

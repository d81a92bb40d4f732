import { formatCount, formatSubject } from '../../utils/text';

export const MAIL_ALERT_ID = 'mail';
const MAX_LINE_COUNT = 5;

function formatSender(message) {
  return message.sender || 'Unknown sender';
}

function buildPreview(messages) {
  const [newestMessage] = messages;
  const newestSubject = formatSubject(newestMessage.subject);
  if (messages.length === 1) {
    return { title: formatSender(newestMessage), body: newestSubject };
  }
  const listedMessages = messages.slice(0, MAX_LINE_COUNT);
  return {
    title: `${messages.length} new messages: ${newestSubject}…`,
    body: [...new Set(listedMessages.map(formatSender))].join(', '),
    lines: listedMessages.map(
      message => `${formatSender(message)}: ${formatSubject(message.subject)}`,
    ),
  };
}

/** Identifies the messages of a notification. `itemIds` is newest first. */
export function getMailFingerprint(itemIds) {
  return `${itemIds.length} ${itemIds[0]} ${itemIds.at(-1)}`;
}

/** `messages` is newest first. With previews off, only their ids are read. */
export function buildMailAlert(messages, { showPreview, ledBlink }) {
  const content = showPreview
    ? buildPreview(messages)
    : {
        title: formatCount(messages.length, 'new message'),
        body: 'Tap to open your Inbox',
      };
  return {
    id: MAIL_ALERT_ID,
    kind: 'mail',
    ...content,
    count: messages.length,
    isLightOn: ledBlink,
    data: {
      destination: 'inbox',
      fingerprint: getMailFingerprint(messages.map(message => message.id)),
    },
  };
}

export function buildTestAlert({ ledBlink }) {
  return {
    id: 'test',
    kind: 'mail',
    title: 'Test alert',
    body: 'New mail will alert you like this.',
    isLightOn: ledBlink,
    data: { destination: 'inbox' },
  };
}

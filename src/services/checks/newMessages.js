import moment from 'moment';

const MAX_SEEN_ID_COUNT = 200;
// Covers mail that arrives during a check, and clock differences between servers.
const OVERLAP_MIN = 2;
// The server's clock is unknown before the first response.
const BASELINE_CLOCK_MARGIN_HOURS = 24;

function getOverlapStart(lastCheckAt) {
  return moment(new Date(lastCheckAt))
    .subtract(OVERLAP_MIN, 'minutes')
    .valueOf();
}

function formatTimestamp(time) {
  return time === undefined ? null : new Date(time).toISOString();
}

/** Returns the received time from which the next check asks for unread mail. */
export function getQueryStart(
  { lastCheckAt, baselineRequestedAt, shownSinceAt },
  now,
) {
  if (!lastCheckAt) {
    return moment(baselineRequestedAt ?? now)
      .subtract(BASELINE_CLOCK_MARGIN_HOURS, 'hours')
      .valueOf();
  }
  return Math.min(
    getOverlapStart(lastCheckAt),
    shownSinceAt ? Date.parse(shownSinceAt) : Infinity,
  );
}

/** Returns the server time after which an unseen message is new. */
function getNewMailThreshold(mailState, { serverTime, sentAt }) {
  const { lastCheckAt, baselineRequestedAt, evictedThroughAt } = mailState;
  if (!lastCheckAt) {
    // Only a duration is taken from the phone, so its clock may be wrong.
    const elapsedSeconds = moment(sentAt).diff(
      baselineRequestedAt ?? sentAt,
      'seconds',
    );
    return moment(serverTime)
      .subtract(Math.max(0, elapsedSeconds), 'seconds')
      .valueOf();
  }
  return Math.max(
    getOverlapStart(lastCheckAt) - 1,
    evictedThroughAt ? Date.parse(evictedThroughAt) : -Infinity,
  );
}

/**
 * Decides what a response of `fetchUnreadMessages` means. Returns the new
 * messages, all the messages that the notification should now hold, and the
 * next MailState.
 */
export function selectNewMessages(mailState, response, { isAlertShown }) {
  const { messages, serverTime } = response;
  const threshold = getNewMailThreshold(mailState, response);
  const seenIds = new Set(mailState.seenItemIds);
  // A dismissed notification has been looked at, so its messages are not repeated.
  const shownIds = new Set(isAlertShown ? mailState.shownItemIds : []);

  const isNew = message =>
    message.receivedAt > threshold && !seenIds.has(message.id);
  const alertMessages = messages.filter(
    message => isNew(message) || shownIds.has(message.id),
  );
  const allSeenIds = new Set([
    ...messages.map(message => message.id),
    ...mailState.seenItemIds,
  ]);
  const evictionTimes = [
    mailState.evictedThroughAt,
    formatTimestamp(messages[MAX_SEEN_ID_COUNT]?.receivedAt),
  ];

  return {
    newMessages: alertMessages.filter(isNew),
    alertMessages,
    nextMailState: {
      lastCheckAt: formatTimestamp(serverTime),
      lastUnreadCount: messages.length,
      seenItemIds: [...allSeenIds].slice(0, MAX_SEEN_ID_COUNT),
      evictedThroughAt: evictionTimes.filter(Boolean).sort().pop() ?? null,
      baselineRequestedAt: null,
      shownItemIds: alertMessages.map(message => message.id),
      shownSinceAt: formatTimestamp(alertMessages.at(-1)?.receivedAt),
    },
  };
}

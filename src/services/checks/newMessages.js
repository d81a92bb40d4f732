import moment from 'moment';

const MAX_SEEN_ID_COUNT = 200;
// Covers mail that arrives during a check, and clock differences between servers.
const OVERLAP_MIN = 2;
// A phone clock that is further ahead than this costs the baseline a second request.
const CLOCK_MARGIN_MIN = 60;

function getOverlapStart(time) {
  return time - moment.duration(OVERLAP_MIN, 'minutes').asMilliseconds();
}

function parseTimestamp(timestamp, defaultTime) {
  return timestamp ? Date.parse(timestamp) : defaultTime;
}

function formatTimestamp(time) {
  return time === undefined ? null : new Date(time).toISOString();
}

/** Returns the server time of a baseline that no check has applied yet, or -Infinity. */
function getBaselineTime(
  { lastCheckAt, baselineRequestedAt },
  { serverTime, phoneTime },
) {
  if (!baselineRequestedAt) {
    return lastCheckAt ? -Infinity : serverTime;
  }
  // Only a duration is taken from the phone, so its clock may be wrong.
  const elapsedSeconds = moment(phoneTime).diff(baselineRequestedAt, 'seconds');
  return moment(serverTime)
    .subtract(Math.max(0, elapsedSeconds), 'seconds')
    .valueOf();
}

/**
 * Returns the received time from which a check must ask for unread mail.
 * `clocks` is the `{ serverTime, phoneTime }` of a response.
 */
export function getQueryStart(mailState, clocks) {
  const checkedThrough = Math.max(
    parseTimestamp(mailState.lastCheckAt, -Infinity),
    getBaselineTime(mailState, clocks),
  );
  return Math.min(
    getOverlapStart(checkedThrough),
    parseTimestamp(mailState.shownSinceAt, Infinity),
    parseTimestamp(mailState.pendingUpdate?.shownSinceAt, Infinity),
  );
}

/** Estimates `getQueryStart` before a response has given the server's clock. */
export function estimateQueryStart(mailState, now) {
  const serverTime = moment(now)
    .subtract(CLOCK_MARGIN_MIN, 'minutes')
    .valueOf();
  return getQueryStart(mailState, { serverTime, phoneTime: now });
}

/** Returns the server time after which an unseen message is new. */
function getNewMailThreshold(mailState, clocks) {
  return Math.max(
    getOverlapStart(parseTimestamp(mailState.lastCheckAt, -Infinity)) - 1,
    parseTimestamp(mailState.evictedThroughAt, -Infinity),
    getBaselineTime(mailState, clocks),
  );
}

/**
 * Decides what a response of `fetchUnreadMessages` means. Returns the new
 * messages, all the messages that the notification should now hold, and the
 * update of MailState.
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
    update: {
      lastCheckAt: formatTimestamp(serverTime),
      lastUnreadCount: messages.length,
      seenItemIds: [...allSeenIds].slice(0, MAX_SEEN_ID_COUNT),
      evictedThroughAt: evictionTimes.filter(Boolean).sort().pop() ?? null,
      shownItemIds: alertMessages.map(message => message.id),
      shownSinceAt: formatTimestamp(alertMessages.at(-1)?.receivedAt),
    },
  };
}

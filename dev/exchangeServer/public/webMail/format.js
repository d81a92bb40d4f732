const LOCALE = 'en-GB';
const DAY_MS = 24 * 60 * 60 * 1000;
const RELATIVE_DAY_NAMES = { '-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow' };

function formatDate(time, options) {
  return new Date(time).toLocaleString(LOCALE, options);
}

/** Returns the number of calendar days from `now` to `time`. */
export function getDayOffset(time, now) {
  const getMidnight = value => new Date(value).setHours(0, 0, 0, 0);
  return Math.round((getMidnight(time) - getMidnight(now)) / DAY_MS);
}

export function formatTime(time) {
  return formatDate(time, { timeStyle: 'short' });
}

export function formatDay(time, now) {
  const date = formatDate(time, {
    weekday: 'long',
    day: 'numeric',
    month: 'long',
  });
  const relativeName = RELATIVE_DAY_NAMES[getDayOffset(time, now)];
  return relativeName ? `${relativeName} · ${date}` : date;
}

export function formatReceivedTime(time, now) {
  const dayOffset = getDayOffset(time, now);
  if (dayOffset === 0) {
    return formatTime(time);
  }
  return (
    RELATIVE_DAY_NAMES[dayOffset] ??
    formatDate(time, { day: 'numeric', month: 'short' })
  );
}

export function formatByteCount(byteCount) {
  return byteCount < 1e6
    ? `${Math.ceil(byteCount / 1e3)} KB`
    : `${(byteCount / 1e6).toFixed(1)} MB`;
}

export function formatSubject({ subject, isCancelled }) {
  return `${isCancelled ? 'Cancelled: ' : ''}${subject || '(No subject)'}`;
}

export function formatSender({ senderName }) {
  return senderName || 'Unknown sender';
}

import moment from 'moment';

const MAX_ENTRY_COUNT = 50;
const MIN_GAP_COUNT = 2;

/** Returns `history` with `entry` first. Consecutive skips for one reason share an entry. */
export function addHistoryEntry(history, entry) {
  const [latestEntry, ...olderEntries] = history;
  const isRepeatedSkip =
    entry.result === 'skipped' &&
    latestEntry?.result === 'skipped' &&
    latestEntry.reason === entry.reason;
  return isRepeatedSkip
    ? [{ ...latestEntry, lastAt: entry.at }, ...olderEntries]
    : [entry, ...history].slice(0, MAX_ENTRY_COUNT);
}

/**
 * Returns the mean minutes between checks, or null if too few have run. A
 * check that the user caused counts only if the scheduled one was overdue, and
 * a scheduled check does not count if another has just run.
 */
export function getAchievedIntervalMin(history, intervalMin) {
  const gaps = history.slice(0, -1).flatMap((entry, index) => {
    const previousEntry = history[index + 1];
    const gapMin = moment(entry.at).diff(previousEntry.at, 'minutes', true);
    const hasSkip =
      entry.result === 'skipped' || previousEntry.result === 'skipped';
    const isComparable =
      entry.intervalMin === intervalMin &&
      previousEntry.intervalMin === intervalMin;
    const minimumGapMin =
      entry.trigger === 'scheduled' ? intervalMin / 2 : intervalMin;
    return isComparable && !hasSkip && gapMin > minimumGapMin ? [gapMin] : [];
  });
  if (gaps.length < MIN_GAP_COUNT) {
    return null;
  }
  return Math.max(
    1,
    Math.round(gaps.reduce((sum, gap) => sum + gap) / gaps.length),
  );
}

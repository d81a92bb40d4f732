import moment from 'moment';

const TIME_FORMAT = 'HH:mm';
// A weekly schedule that does not change within this many days never does.
const SEARCH_DAY_COUNT = 9;

function isInSchedule(
  { offTimeOn, offStart, offEnd, offDays, wholeDaysOff },
  time,
) {
  if (!offTimeOn) {
    return false;
  }
  const localTime = moment(time);
  const day = localTime.day();
  const timeOfDay = localTime.format(TIME_FORMAT);
  if (wholeDaysOff.includes(day)) {
    return true;
  }
  if (offStart <= offEnd) {
    return offDays.includes(day) && timeOfDay >= offStart && timeOfDay < offEnd;
  }
  // A window that spans midnight belongs to its start day.
  const previousDay = (day + 6) % 7;
  return (
    (offDays.includes(day) && timeOfDay >= offStart) ||
    (offDays.includes(previousDay) && timeOfDay < offEnd)
  );
}

export function isPaused({ pausedUntil }, time) {
  return pausedUntil !== null && moment(time).isBefore(pausedUntil);
}

/** Tells whether the weekly schedule or a pause stops checks at `time`. */
export function isOffTime(settings, time) {
  return isPaused(settings, time) || isInSchedule(settings, time);
}

/** Returns `day` at the local wall-clock time `timeOfDay` ('HH:mm'). */
export function setTimeOfDay(day, timeOfDay) {
  const [hour, minute] = timeOfDay.split(':').map(Number);
  return moment(day).startOf('day').set({ hour, minute });
}

export function formatTimeOfDay(time) {
  return moment(time).format(TIME_FORMAT);
}

/** Returns the first time at or after `from` when `isOffTime` equals `isOff`, or null. */
function findChange(settings, from, isOff) {
  const timesOfDay = ['00:00', settings.offStart, settings.offEnd].sort();
  const boundaries = Array.from({ length: SEARCH_DAY_COUNT }, (_, dayIndex) =>
    moment(from).add(dayIndex, 'days'),
  )
    .flatMap(day =>
      timesOfDay.map(timeOfDay => setTimeOfDay(day, timeOfDay).valueOf()),
    )
    .filter(time => time > from);
  return (
    [from, ...boundaries].find(time => isOffTime(settings, time) === isOff) ??
    null
  );
}

/**
 * Returns the current or next off period as `{ start, end }`, or null if there
 * is none. Adjacent windows count as one. `start` is `now` for a current
 * period, and `end` is null if checks never resume.
 */
export function getOffPeriod(settings, now) {
  const start = findChange(settings, now, true);
  if (start === null) {
    return null;
  }
  const earliestEnd = isPaused(settings, start)
    ? moment(settings.pausedUntil).valueOf()
    : start;
  return { start, end: findChange(settings, earliestEnd, false) };
}

/** Returns the start of work on `day`: the end of an overnight off time, or else 07:00. */
export function getMorning({ offTimeOn, offStart, offEnd }, day) {
  return setTimeOfDay(
    day,
    offTimeOn && offEnd < offStart && offEnd > '00:00' ? offEnd : '07:00',
  );
}

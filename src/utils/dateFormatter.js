import moment from 'moment';
import { formatCount } from './text';

function formatDuration(minuteCount) {
  if (minuteCount < 60) {
    return `${minuteCount} min`;
  }
  const duration = moment.duration(minuteCount, 'minutes');
  return duration.asHours() < 24
    ? formatCount(Math.round(duration.asHours()), 'hour')
    : formatCount(Math.round(duration.asDays()), 'day');
}

export function formatTimeSince(time, now) {
  const minuteCount = moment(now).diff(time, 'minutes');
  return minuteCount < 1 ? 'just now' : `${formatDuration(minuteCount)} ago`;
}

export function formatTimeUntil(time, now) {
  const minuteCount = Math.ceil(moment(time).diff(now, 'minutes', true));
  return `in ${formatDuration(minuteCount)}`;
}

/** Returns the number of local calendar days from `now` to `time`. */
export function getDayOffset(time, now) {
  return moment(time).startOf('day').diff(moment(now).startOf('day'), 'days');
}

/**
 * Formats dates in the phone's locale. A formatter keeps the time zone of its
 * first use, so it must not outlive a render or a check.
 */
export function createDateFormatter({ languageTag, uses24HourClock }) {
  function createFormatFunction(options) {
    let format;
    return time => {
      format ??= new Intl.DateTimeFormat(languageTag, options);
      return format.format(new Date(time));
    };
  }

  const formatTime = createFormatFunction({
    hour: uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: uses24HourClock ? 'h23' : 'h12',
  });
  const formatWeekday = createFormatFunction({ weekday: 'short' });
  const formatDate = createFormatFunction({
    weekday: 'short',
    day: 'numeric',
    month: 'short',
  });

  /** Gives "today", a weekday within six days of `now`, or else a date. */
  function formatDay(time, now) {
    const dayDistance = Math.abs(getDayOffset(time, now));
    if (dayDistance === 0) {
      return 'today';
    }
    return dayDistance < 7 ? formatWeekday(time) : formatDate(time);
  }

  /** Gives the time, preceded by the day unless that is today. */
  function formatDayAndTime(time, now) {
    return getDayOffset(time, now) === 0
      ? formatTime(time)
      : `${formatDay(time, now)} ${formatTime(time)}`;
  }

  return { formatTime, formatDate, formatDay, formatDayAndTime };
}

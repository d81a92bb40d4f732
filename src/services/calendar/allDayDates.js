import moment from 'moment';

const DATE_FORMAT = 'YYYY-MM-DD';
// Midnight in the zones from UTC-10 to just under UTC+14 falls within the same
// UTC date once this is added.
const MAX_ZONE_OFFSET_MIN = 14 * 60 - 1;

/**
 * Returns the dates of an all-day event, with an exclusive end. The server
 * sends the midnights of the zone where it was created, but not that zone.
 */
export function getAllDayDates({ start, end }) {
  const localStart = moment(new Date(start));
  const isLocalMidnight = localStart.isSame(localStart.clone().startOf('day'));
  const startDay = isLocalMidnight
    ? localStart
    : localStart.clone().utc().add(MAX_ZONE_OFFSET_MIN, 'minutes');
  const dayCount = Math.max(
    1,
    Math.round(moment(new Date(end)).diff(localStart, 'days', true)),
  );
  return {
    start: startDay.format(DATE_FORMAT),
    end: startDay.add(dayCount, 'days').format(DATE_FORMAT),
  };
}

import moment from 'moment';

export function formatDateTime(time, isAllDay = false) {
  return moment(time).format(
    isAllDay ? 'ddd D MMM, [all day]' : 'ddd D MMM, HH:mm',
  );
}

export function sortByStart(events) {
  return events.toSorted((left, right) =>
    left.start.localeCompare(right.start),
  );
}

import moment from 'moment';
import { getAllDayDates } from './allDayDates';

/** Returns the event's start and end on the phone's clock, in milliseconds. */
export function getLocalSpan(event) {
  if (!event.allDay) {
    return { start: Date.parse(event.start), end: Date.parse(event.end) };
  }
  const { start, end } = getAllDayDates(event);
  return { start: moment(start).valueOf(), end: moment(end).valueOf() };
}

export function getUpcomingEvents(events, now) {
  return events.filter(event => getLocalSpan(event).end > now);
}

/** Returns the next timed event that has not started, or null. */
export function getNextEvent(events, now) {
  return (
    events.find(event => !event.allDay && Date.parse(event.start) > now) ?? null
  );
}

/**
 * Groups the events that have not ended by local day, as `{ day, events }`.
 * An event in progress is listed under today, and all-day events come first.
 */
export function groupEventsByDay(events, now) {
  const eventsByDay = new Map();
  for (const event of getUpcomingEvents(events, now)) {
    const day = moment(Math.max(now, getLocalSpan(event).start))
      .startOf('day')
      .valueOf();
    if (!eventsByDay.has(day)) {
      eventsByDay.set(day, []);
    }
    eventsByDay.get(day).push(event);
  }
  return [...eventsByDay]
    .map(([day, dayEvents]) => ({
      day,
      events: dayEvents.sort((a, b) => b.allDay - a.allDay),
    }))
    .sort((a, b) => a.day - b.day);
}

import { groupEventsByDay } from '../../src/services/calendar/agenda';
import { getAllDayDates } from '../../src/services/calendar/allDayDates';
import { planReminders } from '../../src/services/calendar/reminderPlan';
import {
  createDateFormatter,
  getDayOffset,
} from '../../src/utils/dateFormatter';
import { parseTime, parseTimestamp } from '../support/clock';
import { buildEvent, buildState } from '../support/records';
import { CLOCK_CHANGES } from './clockChanges';

it("runs in its project's time zone", () => {
  const time = new Date('2027-01-12T00:00:00Z');

  expect(time.toLocaleString('en-GB')).toBe(
    time.toLocaleString('en-GB', { timeZone: global.TIME_ZONE }),
  );
});

describe('all-day events', () => {
  it.each([
    '-10:00',
    '-08:00',
    '-03:30',
    '+00:00',
    '+01:00',
    '+05:30',
    '+12:00',
    '+13:00',
  ])('keeps the dates of one created at UTC%s', offset => {
    const event = {
      start: `2027-01-14T00:00:00${offset}`,
      end: `2027-01-16T00:00:00${offset}`,
    };

    expect(getAllDayDates(event)).toEqual({
      start: '2027-01-14',
      end: '2027-01-16',
    });
  });

  it.each([
    ['2027-03-28T00:00:00+01:00', '2027-03-29T00:00:00+02:00'],
    ['2027-11-07T00:00:00-07:00', '2027-11-08T00:00:00-08:00'],
  ])('reads %s to %s, across a clock change, as one day', (start, end) => {
    expect(getAllDayDates({ start, end })).toEqual({
      start: start.slice(0, 10),
      end: end.slice(0, 10),
    });
  });

  it('gives an event with equal start and end one day', () => {
    const midnight = parseTimestamp('2027-01-14T00:00');

    expect(getAllDayDates({ start: midnight, end: midnight })).toEqual({
      start: '2027-01-14',
      end: '2027-01-15',
    });
  });

  it('lists one from another zone first on its own date', () => {
    const meeting = buildEvent({
      start: parseTimestamp('2027-01-14T00:00'),
      end: parseTimestamp('2027-01-14T01:00'),
    });
    const holiday = buildEvent({
      allDay: true,
      start: '2027-01-14T08:00:00.000Z',
      end: '2027-01-15T08:00:00.000Z',
    });

    expect(groupEventsByDay([meeting, holiday], parseTime('09:00'))).toEqual([
      { day: parseTime('2027-01-14T00:00'), events: [holiday, meeting] },
    ]);
  });
});

it('lists an event in progress under today, and no event that has ended', () => {
  const inProgress = buildEvent({
    start: parseTimestamp('2027-01-11T22:00'),
    end: parseTimestamp('10:00'),
  });
  const ended = buildEvent({
    start: parseTimestamp('08:00'),
    end: parseTimestamp('09:00'),
  });

  expect(groupEventsByDay([inProgress, ended], parseTime('09:00'))).toEqual([
    { day: parseTime('00:00'), events: [inProgress] },
  ]);
});

describe.each(CLOCK_CHANGES)('from %s to %s', (eve, day) => {
  it('sets a reminder 120 elapsed minutes before the start', () => {
    const start = parseTime(`${day}T03:30`);

    const { changedReminders } = planReminders({
      events: [buildEvent({ start: new Date(start).toISOString() })],
      settings: buildState('settings', { reminderLeadMin: 120 }),
      scheduledAlerts: [],
      shownAlerts: [],
      now: parseTime(`${eve}T12:00`),
    });

    expect(start - changedReminders[0].fireAt).toBe(120 * 60000);
  });

  it('counts one day', () => {
    expect(
      getDayOffset(parseTime(`${day}T23:59`), parseTime(`${eve}T00:00`)),
    ).toBe(1);
  });
});

it.each([
  [{ languageTag: 'en-US', uses24HourClock: false }, /^2:05\sPM$/],
  [{ languageTag: 'en-US', uses24HourClock: true }, /^14:05$/],
  [{ languageTag: 'fi-FI', uses24HourClock: true }, /^14\.05$/],
])('formats a time for %j', (locale, expectedPattern) => {
  expect(createDateFormatter(locale).formatTime(parseTime('14:05'))).toMatch(
    expectedPattern,
  );
});

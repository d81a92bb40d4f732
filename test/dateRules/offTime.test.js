import {
  getMorning,
  getOffPeriod,
  isOffTime,
} from '../../src/services/checks/offTime';
import { parseTime, parseTimestamp } from '../support/clock';
import { buildState } from '../support/records';
import { CLOCK_CHANGES } from './clockChanges';

function buildSettings(changes) {
  return buildState('settings', { offTimeOn: true, ...changes });
}

it.each([
  ['2027-01-15T06:00', false],
  ['2027-01-15T17:59', false],
  ['2027-01-15T18:00', true],
  ['2027-01-16T06:59', true],
  ['2027-01-16T07:00', false],
  ['2027-01-16T18:00', false],
])('with Friday 18:00–07:00, reads %s as off: %s', (time, isOff) => {
  expect(isOffTime(buildSettings({ offDays: [5] }), parseTime(time))).toBe(
    isOff,
  );
});

it.each([
  ['2027-01-17T11:59', false],
  ['2027-01-17T12:00', true],
  ['2027-01-17T13:00', false],
  ['2027-01-18T12:30', false],
])('with day 0 (Sunday) 12:00–13:00, reads %s as off: %s', (time, isOff) => {
  expect(
    isOffTime(
      buildSettings({ offStart: '12:00', offEnd: '13:00', offDays: [0] }),
      parseTime(time),
    ),
  ).toBe(isOff);
});

it('ignores the schedule while off time is turned off', () => {
  expect(
    isOffTime(
      buildSettings({ offTimeOn: false, wholeDaysOff: [2] }),
      parseTime('20:00'),
    ),
  ).toBe(false);
});

it.each(CLOCK_CHANGES)(
  'ends the night from %s to %s at 07:00 on the wall clock',
  (eve, day) => {
    expect(getOffPeriod(buildSettings(), parseTime(`${eve}T12:00`))).toEqual({
      start: parseTime(`${eve}T18:00`),
      end: parseTime(`${day}T07:00`),
    });
  },
);

it('joins evenings and whole days into one period', () => {
  expect(
    getOffPeriod(
      buildSettings({ wholeDaysOff: [0, 6] }),
      parseTime('2027-01-15T12:00'),
    ),
  ).toEqual({
    start: parseTime('2027-01-15T18:00'),
    end: parseTime('2027-01-18T07:00'),
  });
});

it('extends a long pause through the off time in which it ends', () => {
  const settings = buildSettings({
    pausedUntil: parseTimestamp('2027-02-10T20:00'),
  });

  expect(getOffPeriod(settings, parseTime('09:00')).end).toBe(
    parseTime('2027-02-11T07:00'),
  );
});

it('finds a weekly window that has just ended', () => {
  const settings = buildSettings({
    offStart: '08:00',
    offEnd: '09:00',
    offDays: [2],
  });

  expect(getOffPeriod(settings, parseTime('09:00')).start).toBe(
    parseTime('2027-01-19T08:00'),
  );
});

it('has no period when no day is chosen', () => {
  expect(
    getOffPeriod(buildSettings({ offDays: [] }), parseTime('09:00')),
  ).toBeNull();
});

it.each([
  [{ offEnd: '08:30' }, '08:30'],
  [{ offEnd: '08:30', offTimeOn: false }, '07:00'],
  [{ offStart: '12:00', offEnd: '13:00' }, '07:00'],
])('starts the morning for %j at %s', (changes, expectedTime) => {
  expect(getMorning(buildSettings(changes), parseTime('15:00')).valueOf()).toBe(
    parseTime(expectedTime),
  );
});

import {
  addHistoryEntry,
  getAchievedIntervalMin,
} from '../../../src/services/checks/checkHistory';
import { parseTimestamp } from '../../support/clock';

function buildEntry(time, changes) {
  return {
    at: parseTimestamp(time),
    trigger: 'scheduled',
    intervalMin: 15,
    result: 'checked',
    ...changes,
  };
}

function buildSkip(time, reason) {
  return buildEntry(time, { result: 'skipped', reason });
}

describe('addHistoryEntry', () => {
  it('keeps the newest 50 entries', () => {
    const history = addHistoryEntry(
      Array(50).fill(buildEntry('09:00')),
      buildEntry('10:00'),
    );

    expect(history).toHaveLength(50);
    expect(history[0].at).toBe(parseTimestamp('10:00'));
  });

  it('merges consecutive skips with one reason', () => {
    const history = addHistoryEntry(
      [buildSkip('18:00', 'offTime')],
      buildSkip('18:15', 'offTime'),
    );

    expect(history).toMatchObject([
      { at: parseTimestamp('18:00'), lastAt: parseTimestamp('18:15') },
    ]);
  });

  it('keeps skips with different reasons apart', () => {
    expect(
      addHistoryEntry(
        [buildSkip('17:45', 'offline')],
        buildSkip('18:00', 'offTime'),
      ),
    ).toHaveLength(2);
  });
});

describe('getAchievedIntervalMin', () => {
  const punctualHistory = [
    buildEntry('09:30'),
    buildEntry('09:15'),
    buildEntry('09:00'),
  ];

  it.each([
    ['is null after one gap', [buildEntry('09:15'), buildEntry('09:00')], null],
    [
      'is the mean gap',
      [buildEntry('09:44'), buildEntry('09:20'), buildEntry('09:00')],
      22,
    ],
    [
      'leaves off time out',
      [buildEntry('20:00'), buildSkip('09:45', 'offTime'), ...punctualHistory],
      15,
    ],
    [
      'leaves an early manual check out',
      [buildEntry('09:31', { trigger: 'manual' }), ...punctualHistory],
      15,
    ],
    [
      'counts a gap that only opening the app ended',
      [buildEntry('11:30', { trigger: 'event' }), ...punctualHistory],
      50,
    ],
    [
      'leaves an earlier interval setting out',
      [...punctualHistory, buildEntry('08:00', { intervalMin: 60 })],
      15,
    ],
  ])('%s', (_, history, expectedMin) => {
    expect(getAchievedIntervalMin(history, 15)).toBe(expectedMin);
  });
});

import { selectPlatform } from './support/selectPlatform';

jest.mock('expo-calendar/legacy', () => ({
  CalendarAccessLevel: { OWNER: 'owner' },
  EntityTypes: { EVENT: 'event' },
  SourceType: { LOCAL: 'local' },
  createCalendarAsync: jest.fn(),
  createEventAsync: jest.fn(),
  deleteEventAsync: jest.fn(),
  getCalendarsAsync: jest.fn(),
  getEventAsync: jest.fn(),
  getEventsAsync: jest.fn(),
}));

const NEW_CALENDAR = { title: 'Postbell', color: '#284758' };
const ALL_DAY_FIELDS = {
  title: 'Offsite',
  start: '2027-03-27',
  end: '2027-03-29',
  allDay: true,
  location: '',
};
const TIMED_FIELDS = {
  title: 'Design review',
  start: '2027-03-26T09:00:00.000Z',
  end: '2027-03-26T09:30:00.000Z',
  allDay: false,
  location: 'Room 4',
};
const CLOUD_CALENDAR = {
  id: 'home',
  title: 'Home',
  allowsModifications: true,
  source: { id: 'cloud-source', name: 'iCloud', type: 'caldav' },
};

function loadCalendar(os) {
  selectPlatform(os);
  return {
    library: require('expo-calendar/legacy'),
    ...require('../../src/adapters/deviceCalendar'),
  };
}

describe.each([
  ['android', 'E_EVENT_NOT_FOUND'],
  ['ios', 'ERR_EVENT_NOT_FOUND'],
])('on %s', (os, notFoundCode) => {
  it.each([ALL_DAY_FIELDS, TIMED_FIELDS])(
    'reads back $title as written',
    async fields => {
      const { deviceCalendar, library } = loadCalendar(os);
      await deviceCalendar.createEvent('work', fields);
      const [, storedEvent] = library.createEventAsync.mock.lastCall;
      library.getEventAsync.mockResolvedValue(
        JSON.parse(JSON.stringify(storedEvent)),
      );

      expect(await deviceCalendar.getEvent('7')).toEqual(fields);
    },
  );

  it('returns null for a deleted event', async () => {
    const { deviceCalendar, library } = loadCalendar(os);
    library.getEventAsync.mockRejectedValue({ code: notFoundCode });

    expect(await deviceCalendar.getEvent('7')).toBeNull();
  });
});

it('does not take a failed read for a deleted event', async () => {
  const { deviceCalendar, library } = loadCalendar('android');
  library.getEventAsync.mockRejectedValue(new Error('permission denied'));

  await expect(deviceCalendar.getEvent('7')).rejects.toThrow(
    'permission denied',
  );
});

it('resolves the deletion of an event that is already gone', async () => {
  const { deviceCalendar, library } = loadCalendar('android');
  library.getEventAsync.mockRejectedValue({ code: 'E_EVENT_NOT_FOUND' });
  library.deleteEventAsync.mockRejectedValue({ code: 'E_EVENT_NOT_DELETED' });

  await expect(deviceCalendar.deleteEvent('7')).resolves.toBeUndefined();
});

it.each([
  [
    'android',
    {
      startDate: new Date('2027-03-27T00:00Z'),
      endDate: new Date('2027-03-29T00:00Z'),
      timeZone: 'UTC',
      endTimeZone: 'UTC',
    },
  ],
  [
    'ios',
    {
      startDate: new Date('2027-03-27T00:00'),
      endDate: new Date('2027-03-28T23:59:59'),
    },
  ],
])(
  'writes an all-day event in the form that %s stores',
  async (os, expectedRange) => {
    const { deviceCalendar, library } = loadCalendar(os);

    await deviceCalendar.createEvent('work', ALL_DAY_FIELDS);

    expect(library.createEventAsync).toHaveBeenCalledWith('work', {
      title: 'Offsite',
      allDay: true,
      location: '',
      ...expectedRange,
    });
  },
);

it("never lists another calendar's events", async () => {
  const { deviceCalendar, library } = loadCalendar('ios');
  library.getEventsAsync.mockResolvedValue([{ id: '7', calendarId: 'home' }]);

  expect(await deviceCalendar.getEvents('deleted', 0, 1)).toEqual([]);
});

it('lists only writable calendars', async () => {
  const { deviceCalendar, library } = loadCalendar('ios');
  library.getCalendarsAsync.mockResolvedValue([
    CLOUD_CALENDAR,
    { ...CLOUD_CALENDAR, id: 'holidays', allowsModifications: false },
  ]);

  expect(await deviceCalendar.getCalendars()).toEqual([
    { id: 'home', title: 'Home', accountName: 'iCloud', isLocal: false },
  ]);
});

it('creates a visible calendar in a local Android account', async () => {
  const { deviceCalendar, library } = loadCalendar('android');

  await deviceCalendar.createLocalCalendar(NEW_CALENDAR);

  expect(library.createCalendarAsync).toHaveBeenCalledWith({
    ...NEW_CALENDAR,
    name: 'Postbell',
    ownerAccount: 'Postbell',
    source: { name: 'Postbell', isLocalAccount: true },
    accessLevel: 'owner',
    isVisible: true,
    isSynced: true,
  });
});

it('creates an iOS calendar in the local source', async () => {
  const { deviceCalendar, library } = loadCalendar('ios');
  library.getCalendarsAsync.mockResolvedValue([
    CLOUD_CALENDAR,
    { ...CLOUD_CALENDAR, source: { id: 'local-source', type: 'local' } },
  ]);

  await deviceCalendar.createLocalCalendar(NEW_CALENDAR);

  expect(library.createCalendarAsync).toHaveBeenCalledWith({
    ...NEW_CALENDAR,
    entityType: 'event',
    sourceId: 'local-source',
  });
});

it('creates no iOS calendar when only cloud accounts are in use', async () => {
  const { deviceCalendar, library } = loadCalendar('ios');
  library.getCalendarsAsync.mockResolvedValue([CLOUD_CALENDAR]);

  expect(await deviceCalendar.createLocalCalendar(NEW_CALENDAR)).toBeNull();
});

import { createObject, createSignedInFixture } from './owaClient';

const start = '2027-01-09T09:00:00Z';

function createView(members) {
  return createObject('CalendarPageView', {
    StartDate: '2027-01-08T09:00:00Z',
    EndDate: '2027-01-15T09:00:00Z',
    MaxEntriesReturned: 500,
    ...members,
  });
}

async function findEvents(
  client,
  fieldUris,
  members = { Paging: createView() },
) {
  const { RootFolder } = await client.findItems('calendar', fieldUris, members);
  return RootFolder.Items;
}

async function createFixtureOverLimit() {
  const fixture = await createSignedInFixture();
  Array.from({ length: 1001 }, () => fixture.server.addEvent({ start }));
  return fixture;
}

describe('FindItem in the calendar', () => {
  it.each([
    ['has ended', '2027-01-08T08:00:00Z', 0],
    ['is in progress', '2027-01-08T08:45:00Z', 1],
    ['starts at EndDate', '2027-01-15T09:00:00Z', 0],
  ])(
    'for an event that %s (%s), returns %i items',
    async (_, eventStart, expectedCount) => {
      const { server, client } = await createSignedInFixture();
      server.addEvent({ start: eventStart });

      expect(await findEvents(client)).toHaveLength(expectedCount);
    },
  );

  it('gives occurrences distinct ids and one change key', async () => {
    const { server, client } = await createSignedInFixture();
    server.addRecurringEvent({ start, occurrenceCount: 2 });

    const [first, second] = await findEvents(client);

    expect(first.ItemId.Id).toHaveLength(168);
    expect(first.ItemId.Id).not.toBe(second.ItemId.Id);
    expect(first.ItemId.ChangeKey).toBe(second.ItemId.ChangeKey);
  });

  it('gives an edited event a new change key under the same id', async () => {
    const { server, client } = await createSignedInFixture();
    const { id, changeKey } = server.addEvent({ start });
    server.updateEvent(id, { subject: 'Renamed' });

    const [{ ItemId }] = await findEvents(client);

    expect(ItemId.Id).toBe(id);
    expect(ItemId.ChangeKey).not.toBe(changeKey);
  });

  it('ignores the EWS CalendarView member and leaves a series unexpanded', async () => {
    const { server, client } = await createSignedInFixture();
    server.addRecurringEvent({ start, occurrenceCount: 3 });

    const items = await findEvents(client, ['calendar:CalendarItemType'], {
      CalendarView: createView(),
    });

    expect(items).toMatchObject([{ CalendarItemType: 'RecurringMaster' }]);
  });

  it.each([
    [['calendar:Location'], []],
    [['calendar:EnhancedLocation'], ['Location']],
    [['calendar:MyResponseType'], ['ResponseType']],
    [['calendar:IsCancelled'], []],
  ])('answers %j with the members %j', async (fieldUris, expectedMembers) => {
    const { server, client } = await createSignedInFixture();
    server.addEvent({ start, location: 'Room 4B' });

    const [item] = await findEvents(client, fieldUris);

    expect(Object.keys(item)).toEqual(['__type', 'ItemId', ...expectedMembers]);
  });

  it('keeps a cancelled meeting in the view', async () => {
    const { server, client } = await createSignedInFixture();
    server.addEvent({ start, isCancelled: true });

    const items = await findEvents(client, [
      'calendar:IsCancelled',
      'calendar:AppointmentState',
    ]);

    expect(items).toMatchObject([{ IsCancelled: true, AppointmentState: 7 }]);
  });

  it('returns a partial result beyond 1,000 events', async () => {
    const { client } = await createFixtureOverLimit();

    const { RootFolder } = await client.findItems('calendar', [], {
      Paging: createView({ MaxEntriesReturned: 2000 }),
    });

    expect(RootFolder.Items).toHaveLength(1000);
    expect(RootFolder.IncludesLastItemInRange).toBe(false);
  });

  it.each([
    ['ErrorExceededFindCountLimit', { MaxEntriesReturned: undefined }],
    ['ErrorCalendarViewRangeTooBig', { EndDate: '2029-01-09T09:00:00Z' }],
  ])('reports %s for the view %p', async (expectedCode, viewMembers) => {
    const { client } = await createFixtureOverLimit();

    const { ResponseCode } = await client.findItems('calendar', [], {
      Paging: createView(viewMembers),
    });

    expect(ResponseCode).toBe(expectedCode);
  });
});

import { parseTime } from '../../support/clock';
import { createSignedInFixture, getTitles } from '../../support/fixture';
import { interruptAtCall } from '../../support/interruption';

/** The process ends between creating a copy and saving its id. */
async function createInterruptedFixture(eventFields) {
  const fixture = await createSignedInFixture({ calendarCopy: true });
  const { server, services, deviceCalendar } = fixture;
  await services.updateSettings({ targetCalendarId: 'personal' });
  const meeting = server.addEvent({
    subject: 'Workshop',
    start: parseTime('11:00'),
    ...eventFields,
  });
  await interruptAtCall(
    deviceCalendar,
    'createEvent',
    services.runBackgroundCheck,
  );
  return { ...fixture, meeting };
}

it.each(['11:30', '2027-04-01T17:00'])(
  'leaves one copy of an event that ends at %s',
  async end => {
    const { relaunch, deviceCalendar } = await createInterruptedFixture({
      end: parseTime(end),
    });

    await relaunch().runBackgroundCheck();

    expect(getTitles(deviceCalendar.events)).toEqual(['Workshop']);
  },
);

it('leaves no copy if the meeting was deleted meanwhile', async () => {
  const { server, relaunch, deviceCalendar, meeting } =
    await createInterruptedFixture();
  server.deleteEvent(meeting.id);

  await relaunch().runBackgroundCheck();

  expect(deviceCalendar.events).toEqual([]);
});

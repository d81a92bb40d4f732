import { act, screen } from '@testing-library/react-native';
import { parseTime } from '../support/clock';
import {
  createSignedInPhone,
  pressButton,
  renderScreen,
} from './support/renderApp';

async function openReminders(eventFields) {
  const phone = await createSignedInPhone();
  const event = phone.server.addEvent({
    subject: 'Budget review',
    start: parseTime('10:30'),
    location: 'Room 4B',
    ...eventFields,
  });
  await phone.services.runBackgroundCheck();
  await renderScreen(phone, 'Reminders');
  return { ...phone, event };
}

it('lists the start, subject, location and alert time under the day', async () => {
  await openReminders();

  expect(screen.getByText(/^Today · Tue,? 12 Jan$/)).toBeOnTheScreen();
  expect(
    screen.getByRole('button', {
      name: /10:30.*Budget review.*Room 4B.*Alert at 10:15/,
    }),
  ).toBeOnTheScreen();
});

it('lists an all-day event with no alert time', async () => {
  await openReminders({
    isAllDay: true,
    start: parseTime('2027-01-13T00:00'),
    end: parseTime('2027-01-14T00:00'),
  });

  expect(screen.getByText('All day')).toBeOnTheScreen();
  expect(screen.queryByText(/Alert at/)).toBeNull();
});

it('says that there are no upcoming events', async () => {
  await renderScreen(await createSignedInPhone(), 'Reminders');

  expect(screen.getByText('No upcoming events')).toBeOnTheScreen();
});

it('fetches new events on a pull to refresh', async () => {
  const { server } = await openReminders();
  server.addEvent({ subject: 'Supplier call', start: parseTime('14:00') });
  const [list] = screen.container.queryAll(({ props }) => props.refreshControl);

  await act(() => list.props.refreshControl.props.onRefresh());

  expect(await screen.findByText('Supplier call')).toBeOnTheScreen();
});

it('warns that the list may be out of date after a failed refresh', async () => {
  const { server } = await openReminders();
  server.setFault('serverError');
  jest.setSystemTime(parseTime('09:05'));

  await pressButton('Refresh');

  expect(
    await screen.findByText('This list may be out of date'),
  ).toBeOnTheScreen();
});

it('opens a tapped event once Web Mail has signed in', async () => {
  const { webView, event, loadInbox } = await openReminders();

  await pressButton(/Alert at 10:15/);
  await loadInbox();

  expect(
    webView.countScriptsWith(`itemid=${encodeURIComponent(event.id)}`),
  ).toBe(1);
});

it('shows the stored details of a tapped event while offline', async () => {
  const { networkMonitor } = await openReminders();
  await act(async () => networkMonitor.setOnline(false));

  await pressButton(/Alert at 10:15/);

  expect(screen.getByText('10:30 – 11:00')).toBeOnTheScreen();
});

it('joins a meeting from its row', async () => {
  const { linkOpener } = await openReminders({
    location: 'https://meet.contoso.com/j/1',
  });

  await pressButton('Join Budget review');

  expect(linkOpener.openedUrls).toEqual(['https://meet.contoso.com/j/1']);
});

it('shows the next event in the drawer', async () => {
  await openReminders({ start: parseTime('09:19') });

  await pressButton('Open menu');

  expect(
    screen.getByRole('button', { name: /Up next · in 19 min.*Budget review/ }),
  ).toBeOnTheScreen();
});

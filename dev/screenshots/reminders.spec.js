import {
  getText,
  MINUTE_MS,
  openScreen,
  pressButton,
  setUpAccount,
  submitSetup,
  toggleSwitch,
} from '../../test/acceptance/userActions';
import { test } from './fixtures';

test('list', async ({ phone, server, captureState }) => {
  await setUpAccount({ phone, server });
  await pressButton(phone, 'Open menu');
  await captureState('drawer-next-event');
  await pressButton(phone, /^Up next/);
  await captureState('reminders-list');
  server.setLatency(1500);
  await pressButton(phone, 'Refresh');
  await captureState('reminders-refreshing');
  server.setLatency(0);
  await openScreen(phone, 'Settings');
  await toggleSwitch(phone, 'Reminders');
  await openScreen(phone, 'Reminders');
  await captureState('reminders-off');
  server.setFault('serverError', { scope: 'calendar' });
  await phone.advanceClock(180 * MINUTE_MS);
  await captureState('reminders-stale');
  await phone.goOffline();
  await captureState('reminders-offline');
  await pressButton(phone, /^\d.*Quarterly planning/);
  await captureState('reminders-offline-sheet');
});

test('unusual items, on a 12-hour clock', async ({
  phone,
  server,
  captureState,
}) => {
  server.addEvent({
    subject: 'Maya on leave',
    isAllDay: true,
    start: new Date('2027-01-12T00:00'),
    end: new Date('2027-01-13T00:00'),
  });
  server.addEvent({
    subject: null,
    start: new Date('2027-01-12T09:30'),
    location: 'https://meet.contoso.com/j/1',
  });
  server.addEvent({
    subject:
      'FW: Datenschutzgrundverordnungsumsetzungsarbeitsgruppe 第1四半期 follow-up with legal, procurement and both works councils',
    location:
      'Conference room Matterhorn, Building 12, second floor, east wing',
    start: new Date('2027-01-12T09:50'),
  });
  await setUpAccount(
    { phone, server },
    { languageTag: 'en-US', uses24HourClock: false },
  );
  await openScreen(phone, 'Reminders');
  await captureState('reminders-unusual-items');
});

test.describe('an empty calendar', () => {
  test.use({ hasSampleData: false });

  test('first load and empty list', async ({ phone, server, captureState }) => {
    server.setFault('timeout', { scope: 'calendar' });
    await phone.open({ notificationPermission: 'granted' });
    await submitSetup({ phone, server });
    await openScreen(phone, 'Reminders');
    await captureState('reminders-first-load');
    await getText(phone, 'has not loaded').waitFor({ timeout: 20000 });
    await captureState('reminders-not-loaded');
    server.setFault(null);
    await phone.runCheck();
    await captureState('reminders-empty');
    await pressButton(phone, 'Open menu');
    await captureState('drawer-no-event');
  });
});

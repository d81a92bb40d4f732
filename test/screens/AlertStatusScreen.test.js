import { screen } from '@testing-library/react-native';
import { getTitles } from '../support/fixture';
import {
  createSignedInPhone,
  pressButton,
  renderScreen,
  waitForCheck,
} from './support/renderApp';

async function openAlertStatus(phone) {
  await renderScreen(phone, 'Settings');
  await pressButton(/Alerts (are|may)/);
}

it.each([
  [
    { canScheduleExact: false },
    'Allow: On-time alerts are not allowed',
    'exactAlarms',
  ],
  [
    { isBatteryOptimized: true },
    'Fix: Battery saver limits Postbell',
    'battery',
  ],
  [
    { blockedKinds: ['mail'] },
    'Fix: A notification category is off',
    'notifications',
  ],
])(
  'opens the system screen that fixes %j',
  async (permissions, buttonName, expectedScreen) => {
    const phone = await createSignedInPhone();
    phone.alertScheduler.setPermissions(permissions);
    await openAlertStatus(phone);

    await pressButton(buttonName);

    expect(phone.alertScheduler.openedSettings).toEqual([expectedScreen]);
  },
);

it("opens the app's settings for Background App Refresh", async () => {
  const phone = await createSignedInPhone({ platform: 'ios' });
  phone.backgroundScheduler.setAvailable(false);
  await openAlertStatus(phone);

  await pressButton('Fix: Background App Refresh is off');

  expect(phone.linkOpener.appSettingsOpenCount).toBe(1);
});

it('works again once notifications are allowed', async () => {
  const phone = await createSignedInPhone();
  phone.alertScheduler.setPermissions({ isAllowed: false });
  await openAlertStatus(phone);

  await pressButton('Allow: Notifications are not allowed');

  expect(screen.getByText('Alerts are working')).toBeOnTheScreen();
});

it('works again once a retried background call succeeds', async () => {
  const phone = await createSignedInPhone();
  await phone.services.accountStatus.suspendChecks('blocked', {
    shouldAlert: false,
  });
  await openAlertStatus(phone);

  await pressButton('Retry: Your server blocks background checks');

  expect(await screen.findByText('Alerts are working')).toBeOnTheScreen();
  await waitForCheck();
});

it('opens Account to turn auto login on', async () => {
  const phone = await createSignedInPhone();
  await phone.services.accountEraser.disableAutoLogin();
  await openAlertStatus(phone);

  await pressButton('Fix: Auto login is off');

  expect(screen.getByLabelText('Password')).toBeOnTheScreen();
});

it('runs a check on request and shows its result', async () => {
  const phone = await createSignedInPhone();
  await openAlertStatus(phone);
  phone.server.setFault('throttled');

  await pressButton('Check now');

  expect(await screen.findByText('The server is busy')).toBeOnTheScreen();
});

it('sends a test alert', async () => {
  const phone = await createSignedInPhone();
  await openAlertStatus(phone);

  await pressButton('Send test alert');

  expect(getTitles(phone.alertScheduler.postedAlerts)).toEqual(['Test alert']);
});

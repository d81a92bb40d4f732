import {
  getControl,
  getText,
  MINUTE_MS,
  openScreen,
  pickTime,
  pressButton,
  setUpAccount,
  submitSetup,
  toggleSwitch,
} from '../../test/acceptance/userActions';
import { scrollToTop, test } from './fixtures';

test('settings and their sheets', async ({ phone, server, captureState }) => {
  async function captureSheet(name, buttonName) {
    await pressButton(phone, buttonName);
    await captureState(name);
    await phone.pressBack();
  }

  await setUpAccount({ phone, server });
  await openScreen(phone, 'Settings');
  await captureState('settings-default');
  await getText(phone, 'Check every').click();
  await captureState('settings-interval');
  await getControl(phone, 'radio', '5 min').click();
  await toggleSwitch(phone, 'Show sender and subject');
  await captureState('settings-count-only');
  await captureSheet('settings-lead-sheet', /^Remind me/);
  await toggleSwitch(phone, 'Copy to phone calendar');
  await captureSheet('settings-calendar-sheet', /^Calendar/);
  await captureSheet('settings-appearance-sheet', /^Appearance/);
  await captureSheet('settings-sign-out', 'Sign out');
  await pressButton(phone, /^Account/);
  await captureState('account-editing');
  await toggleSwitch(phone, 'Save password / auto login');
  await captureSheet('account-discard', 'Back');
  await pressButton(phone, 'Turn off auto login');
  await pressButton(phone, 'Back');
  await getText(phone, 'Alerts are off').scrollIntoViewIfNeeded();
  await captureState('settings-auto-login-needed');
});

test('off time', async ({ phone, server, captureState }) => {
  await setUpAccount({ phone, server });
  await openScreen(phone, 'Settings');
  await toggleSwitch(phone, 'Off time');
  await scrollToTop(getControl(phone, 'heading', 'Off time'));
  await captureState('settings-off-time');
  await pickTime(phone, 'Until', 18);
  await captureState('settings-off-time-refused');
  await pickTime(phone, 'Until', 7);
  const wholeDays = getControl(phone, 'group', 'Whole days off');
  await wholeDays.getByLabel('Saturday').click();
  await wholeDays.getByLabel('Sunday').click();
  await captureState('settings-whole-days-off');
  await openScreen(phone, 'Web Mail');
  await phone.advanceClock(270 * MINUTE_MS);
  await phone.advanceClock(270 * MINUTE_MS);
  await phone.callDevice('alertScheduler', 'cancelAll');
  await captureState('mail-off-time');
});

test('denied permissions', async ({ phone, server, captureState }) => {
  await setUpAccount(
    { phone, server },
    {
      notificationPermission: 'denied',
      calendarPermission: 'denied',
    },
  );
  await openScreen(phone, 'Settings');
  await captureState('settings-notifications-denied');
  await toggleSwitch(phone, 'Copy to phone calendar');
  await scrollToTop(getControl(phone, 'button', /^Remind me/));
  await captureState('settings-calendar-denied');
  await pressButton(phone, /^Alerts are off/);
  await captureState('status-stopped');
});

test('blocked checks, on iOS', async ({ phone, server, captureState }) => {
  server.setFault('blocked');
  await phone.open({
    platform: 'ios',
    notificationPermission: 'granted',
  });
  await submitSetup({ phone, server });
  await pressButton(phone, 'Open Web Mail');
  await openScreen(phone, 'Settings');
  await captureState('settings-checks-blocked-ios');
  await toggleSwitch(phone, 'Off time');
  await pressButton(phone, /^From/);
  await captureState('settings-time-sheet-ios');
  await pressButton(phone, 'Done');
  await pressButton(phone, /^Alerts are off/);
  await captureState('status-no-checks-ios');
});

test('alert status', async ({ phone, server, captureState }) => {
  await setUpAccount({ phone, server });
  await openScreen(phone, 'Settings');
  server.setFault('throttled');
  await phone.advanceClock(22 * MINUTE_MS);
  server.setFault(null);
  server.addMessage();
  await phone.advanceClock(22 * MINUTE_MS);
  await phone.callDevice('alertScheduler', 'cancelAll');
  await pressButton(phone, /^Alerts are working/);
  await captureState('status-working');
  await phone.backgroundApp();
  await phone.configure({ isBatteryOptimized: true });
  await phone.openApp();
  await captureState('status-late');
});

test('about', async ({ phone, server, captureState }) => {
  await setUpAccount({ phone, server });
  await openScreen(phone, 'About');
  await captureState('about-default');
  await pressButton(phone, 'Why was an alert late?');
  await captureState('about-help-open');
  await pressButton(phone, 'Open-source licenses');
  await captureState('about-licenses');
  await pressButton(phone, /^@babel\/runtime/);
  await captureState('about-license-open');
});

import { screen } from '@testing-library/react-native';
import { parseTime } from '../support/clock';
import {
  createSignedInPhone,
  pickTime,
  pressBack,
  pressButton,
  pressControl,
  renderScreen,
  resumeApp,
} from './support/renderApp';

async function openSettings(options) {
  const phone = await createSignedInPhone(options);
  await renderScreen(phone, 'Settings');
  return { ...phone, getSettings: phone.services.stores.settings.getState };
}

describe('a denied notification permission', () => {
  async function denyPermission(switchName) {
    const phone = await openSettings();
    await pressControl('switch', switchName);
    phone.alertScheduler.setPermissions({ isAllowed: false });
    phone.alertScheduler.setPromptAnswer(false);
    await pressControl('switch', switchName);
    return phone;
  }

  it.each(['New-mail notifications', 'Reminders'])(
    'reverts the %s switch',
    async name => {
      await denyPermission(name);

      expect(screen.getByRole('switch', { name })).not.toBeChecked();
    },
  );

  it("links to the phone's settings", async () => {
    const { linkOpener } = await denyPermission('Reminders');

    await pressButton('Open phone settings');

    expect(linkOpener.appSettingsOpenCount).toBe(1);
  });

  it('turns the switch on when the user returns with the permission', async () => {
    const phone = await denyPermission('Reminders');
    phone.alertScheduler.setPermissions({ isAllowed: true });

    await resumeApp(phone);

    expect(screen.getByRole('switch', { name: 'Reminders' })).toBeChecked();
    expect(screen.queryByText('Notification permission is off')).toBeNull();
  });
});

describe('calendar copy', () => {
  it('asks for a target, naming its account, if the phone has no local source', async () => {
    const { deviceCalendar } = await openSettings();
    deviceCalendar.setHasLocalSource(false);

    await pressControl('switch', 'Copy to phone calendar');

    expect(
      await screen.findByText('Syncs with alex@example.com'),
    ).toBeOnTheScreen();
  });

  it('saves another target', async () => {
    const { getSettings } = await openSettings({ calendarCopy: true });
    await pressButton(/Calendar.*Postbell/);

    await pressControl('radio', /Personal/);

    expect(getSettings().targetCalendarId).toBe('personal');
  });

  it.each([
    [
      'Calendar access is off',
      ({ deviceCalendar }) => deviceCalendar.setPermission(false),
    ],
    [
      'That calendar was deleted',
      ({ deviceCalendar, getSettings }) =>
        deviceCalendar.removeCalendar(getSettings().targetCalendarId),
    ],
  ])(
    'says "%s" after that change on the phone',
    async (expectedTitle, changePhone) => {
      const phone = await openSettings({ calendarCopy: true });
      changePhone(phone);

      await resumeApp(phone);

      expect(screen.getByText(expectedTitle)).toBeOnTheScreen();
    },
  );
});

describe('off time', () => {
  it('says when the next window is', async () => {
    await openSettings();

    await pressControl('switch', 'Off time');

    expect(
      screen.getByText('Next off time: today 18:00 until Wed 07:00'),
    ).toBeOnTheScreen();
  });

  it('extends the window by a whole day off', async () => {
    await openSettings();
    await pressControl('switch', 'Off time');

    await pressControl('checkbox', 'Wednesday');

    expect(
      screen.getByText('Next off time: today 18:00 until Thu 07:00'),
    ).toBeOnTheScreen();
  });

  it('refuses an end that equals the start', async () => {
    const { getSettings } = await openSettings();
    await pressControl('switch', 'Off time');
    await pressButton(/^Until/);

    await pickTime(parseTime('18:00'));

    expect(
      screen.getByText(/Start and end can't be the same time/),
    ).toBeOnTheScreen();
    expect(getSettings().offEnd).toBe('07:00');
  });
});

describe('the reminder lead', () => {
  it('can be any number of minutes', async () => {
    const { getSettings } = await openSettings();
    await pressButton(/Remind me/);

    await pressControl('radio', '45 min');
    await pressButton('1 minute less');
    await pressButton('Save');

    expect(getSettings().reminderLeadMin).toBe(44);
  });

  it.each([
    ['0 min', '1 minute less'],
    ['120 min', '1 minute more'],
  ])('cannot go past %s', async (presetName, name) => {
    await openSettings();
    await pressButton(/Remind me/);

    await pressControl('radio', presetName);

    expect(screen.getByRole('button', { name })).toBeDisabled();
  });

  it('is unchanged if Back closes its sheet', async () => {
    await openSettings();
    await pressButton(/Remind me/);
    await pressControl('radio', '45 min');

    await pressBack();

    expect(screen.getByText('15 min before')).toBeOnTheScreen();
  });
});

it('applies the chosen appearance to the system controls too', async () => {
  const { systemAppearance } = await openSettings();
  await pressButton(/Appearance/);

  await pressControl('radio', /Dark/);

  expect(systemAppearance.colorScheme).toBe('dark');
});

it('says that notifications need auto login', async () => {
  const phone = await createSignedInPhone();
  await phone.services.accountEraser.disableAutoLogin();

  await renderScreen(phone, 'Settings');

  expect(
    screen.getByText('Notifications need auto login to reach Inbox'),
  ).toBeOnTheScreen();
});

it('reports what sign-out could not remove', async () => {
  const { webStorage } = await openSettings();
  jest
    .spyOn(webStorage, 'clearAll')
    .mockRejectedValue(new Error('clearAll failed'));

  await pressButton(/Sign out/);
  await pressButton('Sign out');

  expect(
    await screen.findByText(/Could not remove saved web pages/),
  ).toBeOnTheScreen();
});

describe('on iOS', () => {
  it('says that the system decides when checks run', async () => {
    await openSettings({ platform: 'ios' });

    expect(screen.getByText(/iOS decides when checks run/)).toBeOnTheScreen();
  });

  it('has no light row', async () => {
    await openSettings({ platform: 'ios' });

    expect(screen.getByText('Show sender and subject')).toBeOnTheScreen();
    expect(screen.queryByText('Blink the light')).toBeNull();
  });
});

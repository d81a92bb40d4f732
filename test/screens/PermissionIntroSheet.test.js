import { screen } from '@testing-library/react-native';
import {
  createSignedInPhone,
  pressButton,
  renderApp,
} from './support/renderApp';

async function finishSetup(permissions) {
  const phone = await createSignedInPhone();
  phone.alertScheduler.setPermissions({ isAllowed: false, ...permissions });
  await phone.services.updateSettings({ hasSeenPermissionIntro: false });
  await renderApp(phone.services);
  return phone;
}

it('asks for exact alarms after notifications', async () => {
  const { alertScheduler } = await finishSetup({ canScheduleExact: false });

  await pressButton('Allow notifications');
  await pressButton('Open phone settings');

  expect(alertScheduler.openedSettings).toEqual(['exactAlarms']);
});

it('asks only once', async () => {
  const { relaunch } = await finishSetup();
  await pressButton('Not now');
  await screen.unmount();

  await renderApp(relaunch());

  expect(await screen.findByText('Alerts off')).toBeOnTheScreen();
  expect(screen.queryByText('Allow notifications')).toBeNull();
});

it('asks nothing if the phone already allows everything', async () => {
  await finishSetup({ isAllowed: true });

  expect(await screen.findByText('Alerts on')).toBeOnTheScreen();
  expect(screen.queryByText('Not now')).toBeNull();
});

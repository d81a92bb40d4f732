import { act, screen } from '@testing-library/react-native';
import { parseTime, parseTimestamp } from '../support/clock';
import {
  openInbox,
  pickTime,
  pressButton,
  waitForCheck,
} from './support/renderApp';

it.each([
  [/For 1 hour/, 'Paused until 10:00'],
  [/Until tomorrow morning/, 'Paused until 07:00'],
])('pauses alerts %s', async (choice, expectedLabel) => {
  await openInbox();
  await pressButton('Alerts on');

  await pressButton(choice);

  expect(screen.getByText(expectedLabel)).toBeOnTheScreen();
});

it('pauses alerts until the morning of a date', async () => {
  const { services } = await openInbox();
  await pressButton('Alerts on');
  await pressButton(/Until a date/);

  await pickTime(parseTime('2027-01-25T00:00'));

  expect(services.stores.settings.getState().pausedUntil).toBe(
    parseTimestamp('2027-01-25T07:00'),
  );
});

it('resumes alerts', async () => {
  const { services } = await openInbox();
  await act(() =>
    services.updateSettings({ pausedUntil: parseTimestamp('10:00') }),
  );
  await pressButton('Paused until 10:00');

  await pressButton('Resume alerts');
  await waitForCheck();

  expect(screen.getByText('Alerts on')).toBeOnTheScreen();
});

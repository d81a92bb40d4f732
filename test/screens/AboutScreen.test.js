import { screen } from '@testing-library/react-native';
import { dependencies } from '../../package.json';
import licenses from '../../src/data/licenses.json';
import {
  createSignedInPhone,
  pressButton,
  renderScreen,
} from './support/renderApp';

it('expands a help item', async () => {
  await renderScreen(await createSignedInPhone(), 'About');

  await pressButton(/Where is my password kept/);

  expect(screen.getByText(/secure storage/)).toBeOnTheScreen();
});

it('shows the text of an open-source license', async () => {
  await renderScreen(await createSignedInPhone(), 'About');

  await pressButton(/Open-source licenses/);
  await pressButton(/@babel\/runtime/);

  expect(screen.getByText(/Permission is hereby granted/)).toBeOnTheScreen();
});

it('has a license for the installed version of every dependency', () => {
  expect(licenses.map(({ name, version }) => [name, version])).toEqual(
    expect.arrayContaining(Object.entries(dependencies)),
  );
});

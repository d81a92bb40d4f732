import { screen } from '@testing-library/react-native';
import {
  createFreshInstall,
  createSignedInPhone,
  pressButton,
  renderApp,
} from './support/renderApp';

it('shows a spinner while the check runs', async () => {
  const { services, licenseChecker } = await createFreshInstall();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate'] });
  licenseChecker.setResult('hang');

  await renderApp(services);

  expect(screen.getByLabelText('Verifying this copy')).toBeOnTheScreen();
});

it('loads no mail for a copy that could not be verified', async () => {
  const { services, licenseChecker, webView } = await createSignedInPhone();
  licenseChecker.setResult('invalid');

  await renderApp(services);

  expect(
    await screen.findByText('This copy could not be verified'),
  ).toBeOnTheScreen();
  expect(webView.queryView()).toBeUndefined();
});

it('leads to Setup when Retry succeeds', async () => {
  const { services, licenseChecker } = await createFreshInstall();
  licenseChecker.setResult('unknown');
  await renderApp(services);
  licenseChecker.setResult('valid');

  await pressButton('Retry');

  expect(await screen.findByText('Set up your mail')).toBeOnTheScreen();
});

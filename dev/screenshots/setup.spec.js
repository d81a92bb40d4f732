import {
  getControl,
  getText,
  pressButton,
  selectFederatedSignIn,
  submitSetup,
} from '../../test/acceptance/userActions';
import { TEST_LOGIN } from '../exchangeServer/testLogins';
import { test } from './fixtures';

test('license gate', async ({ phone, captureState }) => {
  await phone.open({ licenseResult: 'hang' });
  await captureState('gate-checking');
  await phone.advanceClock(10000);
  await captureState('gate-failed');
});

test('setup form and failures', async ({ phone, server, captureState }) => {
  async function captureFailure(name, title, login) {
    await submitSetup({ phone, server }, login);
    await getText(phone, title).waitFor();
    await captureState(name);
  }

  await phone.open();
  await captureState('setup-empty');
  await getControl(phone, 'textbox', 'Server web address').fill(
    TEST_LOGIN.emailAddress,
  );
  await pressButton(phone, 'Test');
  await captureState('setup-field-errors');
  await captureFailure('setup-wrong-credentials', 'Wrong credentials', {
    ...TEST_LOGIN,
    password: 'wrong',
  });
  server.setVersion('15.2.1544.4');
  await captureFailure('setup-not-2016', 'Not version 2016');
  server.setSignInMode('unrecognized');
  await captureFailure('setup-not-recognised', 'Page not recognised');
  await phone.configure({ hasCertificateError: true });
  await captureFailure('setup-unreachable', 'Server unreachable');
});

test('setup test', async ({ phone, server, captureState }) => {
  server.setFault('timeout', { scope: 'signIn' });
  await phone.open();
  await submitSetup({ phone, server });
  await getText(phone, 'Exchange 2016 found').waitFor();
  await captureState('setup-testing');
  await pressButton(phone, 'Cancel');
  server.setFault('blocked');
  await pressButton(phone, 'Test');
  await getText(phone, 'Alerts are off').waitFor();
  await captureState('setup-checks-blocked');
});

test('federated setup', async ({ phone, server, captureState }) => {
  server.setSignInMode('adfs');
  server.setSignInInterruption('secondFactor');
  await phone.open();
  await selectFederatedSignIn(phone);
  await captureState('setup-federated');
  await submitSetup({ phone, server });
  await getText(phone, 'Yes, sign in there').waitFor();
  await captureState('setup-confirm-host');
  await pressButton(phone, 'Yes, sign in there');
  await getText(phone, 'Finish signing in').waitFor();
  await captureState('setup-second-factor');
});

test('permission requests', async ({ phone, server, captureState }) => {
  await phone.open({ canScheduleExact: false });
  await submitSetup({ phone, server });
  await getText(phone, 'Allow notifications').waitFor();
  await captureState('setup-notifications');
  await pressButton(phone, 'Allow notifications');
  await captureState('setup-exact-alarms');
});

import {
  expectPage,
  getControl,
  getText,
  pressButton,
  pressPageControl,
  setUpAccount,
} from '../../test/acceptance/userActions';
import { test } from './fixtures';

test.beforeEach(({ phone, server }) => setUpAccount({ phone, server }));

test('inbox and pause', async ({ phone, captureState }) => {
  await captureState('mail-inbox');
  await pressButton(phone, 'Alerts on');
  await captureState('mail-pause-sheet');
  await pressButton(phone, /^Until a date/);
  await captureState('mail-pause-date');
  await pressButton(phone, 'OK');
  await captureState('mail-paused');
  await pressButton(phone, /^Paused/);
  await captureState('mail-paused-sheet');
});

test('links and downloads', async ({ phone, server, captureState }) => {
  await pressPageControl(phone, 'link', 'Q1 budget');
  await pressPageControl(phone, 'link', 'finance@contoso.com');
  await captureState('mail-address-sheet');
  await phone.pressBack();
  await phone.configure({ hasFileViewer: false });
  await pressPageControl(phone, 'link', 'Q1 budget.pdf');
  await getText(phone, /^1\.\d MB of/).waitFor();
  await captureState('mail-downloading');
  await getText(phone, 'Saved in').waitFor();
  await captureState('mail-download-no-viewer');
  server.setFault('serverError');
  await pressPageControl(phone, 'link', 'Agenda.pdf');
  await captureState('mail-download-failed');
});

test('loading and failures', async ({ phone, server, captureState }) => {
  async function captureFailure(name, title) {
    await getControl(phone, 'heading', title).waitFor();
    await captureState(name);
  }

  await phone.goOffline();
  await captureState('mail-offline-with-page');
  await phone.relaunch();
  await captureFailure('mail-offline-without-page', 'You are offline');
  await phone.goOnline();
  await expectPage(phone, 'Inbox');
  await phone.waitForIdle();
  server.setFault('timeout');
  await pressButton(phone, 'Reload');
  await captureState('mail-loading');
  await phone.relaunch();
  await captureState('mail-signing-in');
  server.setFault('serverError');
  await phone.relaunch();
  await captureFailure('mail-server-error', 'The server has a problem');
  server.setFault(null);
  await phone.configure({ hasCertificateError: true });
  await pressButton(phone, 'Retry');
  await captureFailure(
    'mail-certificate-error',
    'This connection is not secure',
  );
  server.changePassword('changed');
  await phone.configure({ hasCertificateError: false });
  await pressButton(phone, 'Retry');
  await captureFailure('mail-sign-in-again', 'Sign in again');
});

test('sign-out inside the page', async ({ phone, captureState }) => {
  await phone.webView.getByLabel('Account').click();
  await pressPageControl(phone, 'link', 'Sign out');
  await getText(phone, 'You signed out').waitFor();
  await captureState('mail-signed-out');
});

import {
  SECOND_TEST_LOGIN,
  TEST_LOGIN,
} from '../../dev/exchangeServer/testLogins';
import { expect, test } from './support/fixtures';
import {
  expectPage,
  getControl,
  getSavedAccount,
  getText,
  MINUTE_MS,
  openScreen,
  pressButton,
  pressPageControl,
  setUpAccount,
  submitSetup,
  toggleSwitch,
} from './userActions';

const WRONG_LOGIN = { ...TEST_LOGIN, password: 'wrong' };

async function retestAccount({ phone, server }, login) {
  await openScreen(phone, 'Settings');
  await pressButton(phone, /^Account/);
  await submitSetup({ phone, server }, login);
}

test.describe('standard sign-in', () => {
  test('sends a password with special characters unchanged', async ({
    phone,
    server,
  }) => {
    const password = 'pä€"\\\'&+% </script>$& ';
    server.changePassword(password);
    await phone.open();

    await submitSetup({ phone, server }, { ...TEST_LOGIN, password });

    await expectPage(phone, 'Inbox');
    expect(server.signInAttempts).toMatchObject([{ password }]);
  });

  test('rejects Exchange 2019 before sending the password', async ({
    phone,
    server,
  }) => {
    server.setVersion('15.2.1544.4');
    await phone.open();

    await submitSetup({ phone, server });

    await expect(getText(phone, '(version 15.2)')).toBeVisible();
    expect(server.signInAttempts).toEqual([]);
  });

  test('does not recognise another kind of site', async ({ phone, server }) => {
    server.setSignInMode('unrecognized');
    await phone.open();

    await submitSetup({ phone, server });

    await expect(getText(phone, 'Page not recognised')).toBeVisible();
  });

  test('keeps waiting through the first-time language page', async ({
    phone,
    server,
  }) => {
    server.setSignInInterruption('languageSelection');
    await phone.open();
    await submitSetup({ phone, server });

    await pressPageControl(phone, 'button', 'Save');

    await expectPage(phone, 'Inbox');
  });

  test('leaves the form to the user when auto login is off', async ({
    phone,
    server,
  }) => {
    await phone.open({ platform: 'ios' });
    await getText(phone, 'Save password / auto login').click();
    await submitSetup({ phone, server });
    await expectPage(phone, 'Inbox');

    server.expireSessions();

    await expect(phone.webView.locator('#username')).toHaveValue(
      TEST_LOGIN.username,
    );
    await expect(phone.webView.locator('#password')).toBeEmpty();
    expect(await phone.getSecrets()).toEqual({});
  });

  test('signs in once when the session expires during use', async ({
    phone,
    server,
  }) => {
    await setUpAccount({ phone, server });

    server.expireSessions();

    await expect.poll(() => server.sessionCount).toBe(1);
    await expectPage(phone, 'Inbox');
    await phone.runCheck();
    expect(server.signInAttempts).toHaveLength(2);
  });

  test('sends a rejected password once across three launches', async ({
    phone,
    server,
  }) => {
    await setUpAccount({ phone, server });
    server.changePassword('changed');
    await expect(getControl(phone, 'heading', 'Sign in again')).toBeVisible();

    await phone.relaunch();
    await phone.relaunch();
    await phone.relaunch();
    await phone.runCheck();

    await expect(getControl(phone, 'heading', 'Sign in again')).toBeVisible();
    expect(server.signInAttempts).toHaveLength(2);
    expect(await phone.getPostedAlerts()).toHaveLength(1);
  });

  test('stays signed out after a sign-out inside the page', async ({
    phone,
    server,
  }) => {
    await setUpAccount({ phone, server });

    await phone.webView.getByLabel('Account').click();
    await phone.webView.getByRole('link', { name: 'Sign out' }).click();

    await expect(getText(phone, 'You signed out of web mail')).toBeVisible();
    await phone.runCheck();
    expect(server.signInAttempts).toHaveLength(1);
  });
});

test.describe('a saved account', () => {
  test('resumes alerts with the new password, from the notification', async ({
    phone,
    server,
  }) => {
    await setUpAccount({ phone, server });
    await phone.closeApp();
    server.changePassword('changed');
    await phone.runCheck();
    await phone.pressAlert('account');

    await submitSetup(
      { phone, server },
      { ...TEST_LOGIN, password: 'changed' },
    );
    await expectPage(phone, 'Inbox');
    await phone.runCheck();
    server.addMessage({ senderName: 'Maya Chen' });
    await phone.runCheck();

    expect(await phone.getShownAlerts()).toMatchObject([
      { title: 'Maya Chen' },
    ]);
  });

  test('keeps its password and session after a failed Test', async ({
    phone,
    server,
  }) => {
    await setUpAccount({ phone, server });

    await retestAccount({ phone, server }, WRONG_LOGIN);

    await expect(getText(phone, 'Wrong credentials')).toBeVisible();
    await phone.runCheck();
    expect(await phone.getSecrets()).toMatchObject({
      password: TEST_LOGIN.password,
    });
    expect(await getSavedAccount(phone)).toMatchObject({ status: 'ok' });
    expect(server.signInAttempts).toHaveLength(2);
  });

  test('ends its old session after a successful Test', async ({
    phone,
    server,
  }) => {
    await setUpAccount({ phone, server });

    await retestAccount({ phone, server }, TEST_LOGIN);

    await expectPage(phone, 'Inbox');
    expect(server.signInAttempts).toHaveLength(2);
    expect(server.sessionCount).toBe(1);
  });

  test('is erased by a change of user', async ({ phone, server }) => {
    server.addEvent({
      subject: 'Private review',
      start: Date.now() + 60 * MINUTE_MS,
    });
    await setUpAccount({ phone, server });
    await openScreen(phone, 'Settings');
    await toggleSwitch(phone, 'Copy to phone calendar');

    await retestAccount({ phone, server }, SECOND_TEST_LOGIN);
    await expectPage(phone, 'Inbox');
    await phone.runCheck();

    const deviceData = [
      await phone.getStorage(),
      await phone.getScheduledAlerts(),
      await phone.getDeviceEvents(),
    ];
    expect(JSON.stringify(deviceData)).not.toMatch(/Private review|adavis/);
    expect(server.sessionCount).toBe(0);
  });
});

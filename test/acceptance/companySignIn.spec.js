import {
  SECOND_FACTOR_CODE,
  TEST_LOGIN,
} from '../../dev/exchangeServer/testLogins';
import { expect, test } from './support/fixtures';
import {
  expectPage,
  finishSetup,
  getControl,
  getSavedAccount,
  getText,
  openScreen,
  pressButton,
  pressPageControl,
  setUpAccount,
  startFederatedSetup,
  submitSetup,
} from './userActions';

const EMAIL_LOGIN = { ...TEST_LOGIN, username: TEST_LOGIN.emailAddress };
const CONFIRM_LABEL = 'Yes, sign in there';

test('sends nothing to a sign-in host that the user does not confirm', async ({
  phone,
  server,
}) => {
  await startFederatedSetup({ phone, server }, 'adfs');
  await expect(
    getText(phone, new URL(server.federationOrigin).host),
  ).toBeVisible();
  await expect(phone.webView.locator('#userNameInput')).toBeEmpty();

  await pressButton(phone, 'Cancel');

  await expect(phone.screen.getByRole('dialog')).toHaveCount(0);
  expect(server.signInAttempts).toEqual([]);
  expect(await getSavedAccount(phone)).toBeNull();
});

test('signs in through AD FS again at launch, without asking twice', async ({
  phone,
  server,
}) => {
  await startFederatedSetup({ phone, server }, 'adfs');
  await pressButton(phone, CONFIRM_LABEL);
  await finishSetup(phone);
  await phone.closeApp();
  server.expireSessions();

  await phone.openApp();

  await expectPage(phone, 'Inbox');
});

test('shows the page for a second factor', async ({ phone, server }) => {
  server.setSignInInterruption('secondFactor');
  await startFederatedSetup({ phone, server }, 'adfs');
  await pressButton(phone, CONFIRM_LABEL);
  await expect(getControl(phone, 'heading', 'Finish signing in')).toBeVisible();

  await phone.webView.getByLabel('Code').pressSequentially(SECOND_FACTOR_CODE);
  await pressPageControl(phone, 'button', 'Verify');

  await expectPage(phone, 'Inbox');
});

test("signs in to Office 365 through Entra's two steps", async ({
  phone,
  server,
}) => {
  server.setOffice365(true);
  await startFederatedSetup({ phone, server }, 'entra', EMAIL_LOGIN);
  await pressButton(phone, CONFIRM_LABEL);

  await pressPageControl(phone, 'button', 'Yes');
  await pressButton(phone, 'Open Web Mail');

  await expectPage(phone, 'Inbox');
  expect(server.signInAttempts).toHaveLength(1);
});

['adfs', 'entra'].forEach(signInMode => {
  test(`sends a wrong password to ${signInMode} once`, async ({
    phone,
    server,
  }) => {
    await startFederatedSetup({ phone, server }, signInMode, {
      ...EMAIL_LOGIN,
      password: 'wrong',
    });

    await pressButton(phone, CONFIRM_LABEL);

    await expect(getText(phone, 'Wrong credentials')).toBeVisible();
    expect(server.signInAttempts).toHaveLength(1);
  });
});

test('resumes checks behind a reverse proxy once the user opens the app', async ({
  phone,
  server,
}) => {
  server.setSignInMode('proxy');
  await setUpAccount({ phone, server });
  await phone.closeApp();
  server.expireSessions();
  await phone.runCheck();
  expect(server.signInAttempts).toHaveLength(1);

  await phone.pressAlert('account');

  await expectPage(phone, 'Inbox');
  await expect
    .poll(() => getSavedAccount(phone))
    .toMatchObject({ status: 'ok', suspendReason: null });
});

test.describe('blocked background calls', () => {
  test.beforeEach(async ({ phone, server }) => {
    server.setFault('blocked');
    await phone.open({ notificationPermission: 'granted' });
    await submitSetup({ phone, server });
    await expect(
      getText(phone, 'Alerts are off for this account'),
    ).toBeVisible();
    await pressButton(phone, 'Open Web Mail');
    await expectPage(phone, 'Inbox');
  });

  test('are explained in Settings', async ({ phone }) => {
    await openScreen(phone, 'Settings');

    await expect(
      getText(phone, 'Your server blocks background checks'),
    ).toBeVisible();
  });

  test('are tried again at the next launch', async ({ phone, server }) => {
    server.setFault(null);

    await phone.relaunch();

    await expect
      .poll(() => getSavedAccount(phone))
      .toMatchObject({ suspendReason: null });
  });
});

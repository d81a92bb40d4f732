import { TEST_LOGIN } from '../../dev/exchangeServer/testLogins';
import { expect } from './support/fixtures';

export const MINUTE_MS = 60000;

export function getControl(phone, role, name) {
  return phone.screen.getByRole(role, { name, exact: true });
}

export function getText(phone, text) {
  return phone.screen.getByText(text).filter({ visible: true });
}

export function pressButton(phone, name) {
  return getControl(phone, 'button', name).last().click();
}

async function waitForSheetsToClose(phone) {
  await expect(phone.screen.getByRole('dialog')).toHaveCount(0);
}

export async function pressPageControl(phone, role, name) {
  await waitForSheetsToClose(phone);
  await phone.webView.getByRole(role, { name }).click();
}

export function toggleSwitch(phone, name) {
  return getControl(phone, 'switch', name).click();
}

function getPageHeading(phone, name) {
  return phone.webView.getByRole('heading', { name, exact: true });
}

/** Waits until the server's page with the heading `name` is no longer covered. */
export async function expectPage(phone, name) {
  await expect(getControl(phone, 'heading', 'Web Mail')).toBeVisible();
  await expect(getPageHeading(phone, name)).toBeVisible();
  await expect(getText(phone, /^Signing in/)).toBeHidden();
}

export async function openScreen(phone, name) {
  await pressButton(phone, 'Open menu');
  const menu = getControl(phone, 'navigation', 'Menu');
  await menu.getByRole('button', { name }).click();
  await expect(menu).not.toBeInViewport();
}

export async function submitSetup(
  { phone, server },
  { username, password } = TEST_LOGIN,
) {
  await getControl(phone, 'textbox', 'Server web address').fill(server.origin);
  await getControl(phone, 'textbox', 'Username').fill(username);
  await getControl(phone, 'textbox', 'Password').fill(password);
  await pressButton(phone, 'Test');
}

export async function finishSetup(phone) {
  await pressButton(phone, 'Allow notifications');
  await waitForSheetsToClose(phone);
  await expectPage(phone, 'Inbox');
  await phone.runCheck();
}

/** Goes from a fresh install to the Inbox, with notifications allowed. */
export async function setUpAccount({ phone, server }, phoneSettings) {
  await phone.open(phoneSettings);
  await submitSetup({ phone, server });
  await finishSetup(phone);
}

export async function startFederatedSetup(
  { phone, server },
  signInMode,
  login,
) {
  server.setSignInMode(signInMode);
  await phone.open();
  await selectFederatedSignIn(phone);
  await submitSetup({ phone, server }, login);
}

/** On a narrow screen the choice is in a sheet, which its row opens. */
export async function selectFederatedSignIn(phone) {
  const option = getControl(phone, 'radio', 'Federated company sign-in');
  await option.or(getControl(phone, 'button', /^Sign-in type/)).click();
  await option.click();
  await waitForSheetsToClose(phone);
}

export async function pickTime(phone, fieldName, hour) {
  await pressButton(phone, new RegExp(`^${fieldName} `));
  await getControl(phone, 'combobox', 'Hour').selectOption(String(hour));
  await pressButton(phone, 'OK');
}

export async function getSavedAccount(phone) {
  const { account } = await phone.getStorage();
  return account ? JSON.parse(account).state.account : null;
}

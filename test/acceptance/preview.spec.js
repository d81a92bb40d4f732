import { expect, test } from './support/fixtures';
import { expectPage, setUpAccount } from './userActions';

test.use({ viewport: { width: 1360, height: 900 } });

test('takes a new user from Setup to a tapped alert, through the control panel', async ({
  page,
  phone,
  server,
}) => {
  const pressPanelButton = name =>
    page.locator('#panel').getByRole('button', { name }).first().click();
  await setUpAccount({ phone, server });
  await pressPanelButton('Close app');
  await pressPanelButton('Send mail');
  await expect.poll(() => server.messages).toHaveLength(1);
  await pressPanelButton('Run a check');

  await pressPanelButton(server.messages[0].senderName);

  await expectPage(phone, 'Inbox');
  expect(await phone.getPostedAlerts()).toHaveLength(1);
});

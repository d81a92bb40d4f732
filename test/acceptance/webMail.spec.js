import { expect, test } from './support/fixtures';
import {
  expectPage,
  getControl,
  getText,
  MINUTE_MS,
  openScreen,
  pressButton,
  pressPageControl,
  setUpAccount,
} from './userActions';

test.beforeEach(async ({ phone, server }) => {
  server.addMessage({
    subject: 'Office overview',
    body: 'See https://reports.example.com/q1 for the figures.',
    attachments: [
      {
        name: 'Übersicht 1.pdf',
        content: Buffer.from('%PDF-1.4'),
        contentType: 'application/pdf',
      },
    ],
  });
  server.addEvent({
    subject: 'Supplier call',
    start: Date.now() + 20 * MINUTE_MS,
  });
  await setUpAccount({ phone, server });
});

test('downloads and opens an attachment', async ({ phone }) => {
  await pressPageControl(phone, 'link', 'Office overview');

  await pressPageControl(phone, 'link', 'Übersicht 1.pdf');

  await expect
    .poll(phone.getOpenedPaths)
    .toEqual([expect.stringContaining('Übersicht 1.pdf')]);
  const [{ bytes }] = await phone.getDownloads();
  expect(Buffer.from(bytes).toString()).toBe('%PDF-1.4');
});

test('uploads a file', async ({ page, phone, server }) => {
  await pressPageControl(phone, 'button', 'New message');
  await phone.webView
    .getByLabel('To', { exact: true })
    .fill('maya@contoso.com');
  const fileChooser = page.waitForEvent('filechooser');

  await phone.webView.getByLabel('Attach files').click();
  await (
    await fileChooser
  ).setFiles({
    name: 'notes.txt',
    mimeType: 'text/plain',
    buffer: Buffer.from('Notes'),
  });
  await pressPageControl(phone, 'button', 'Send');

  await expect
    .poll(() => server.sentMessages)
    .toMatchObject([{ attachments: [{ name: 'notes.txt' }] }]);
});

test('opens an outside link in the system browser', async ({ phone }) => {
  await pressPageControl(phone, 'link', 'Office overview');

  await pressPageControl(phone, 'link', 'https://reports.example.com/q1');

  await expect
    .poll(phone.getOpenedUrls)
    .toEqual(['https://reports.example.com/q1']);
  await expectPage(phone, 'Office overview');
});

test('keeps a pop-up in the app, and Back leads to the Inbox', async ({
  page,
  phone,
}) => {
  await pressPageControl(phone, 'link', 'Office overview');
  const popUpRequest = page.waitForResponse(/GetFolder/);
  await pressPageControl(phone, 'button', 'Open in new window');
  await popUpRequest;

  await expect(async () => {
    await phone.pressBack();
    await expect(
      phone.webView.getByRole('heading', { name: 'Inbox' }),
    ).toBeVisible({ timeout: 2000 });
  }).toPass({ timeout: 15000 });

  expect(await phone.getOpenedUrls()).toEqual([]);
});

test('keeps a draft through the drawer, a theme change, rotation, resume and an offline period', async ({
  page,
  phone,
}) => {
  await pressPageControl(phone, 'button', 'New message');
  const draft = phone.webView.getByRole('textbox', { name: 'Message' });
  await draft.fill('Half a thought');

  await openScreen(phone, 'Settings');
  await page.emulateMedia({ colorScheme: 'dark' });
  await openScreen(phone, 'Web Mail');
  await page.setViewportSize({ width: 568, height: 320 });
  await phone.backgroundApp();
  await phone.openApp();
  await phone.goOffline();
  await expect(getText(phone, 'Offline, showing last page')).toBeVisible();
  await pressButton(phone, 'Retry');
  await pressButton(phone, 'Reload');
  await phone.goOnline();

  await expect(getText(phone, 'Offline, showing last page')).toBeHidden();
  await expect(draft).toHaveValue('Half a thought');
});

test.describe('an open draft', () => {
  const getDraft = phone =>
    phone.webView.getByRole('textbox', { name: 'Message' });

  test.beforeEach(async ({ phone, server }) => {
    await pressPageControl(phone, 'button', 'New message');
    await getDraft(phone).fill('Half a thought');
    server.addMessage();
    await phone.runCheck();
  });

  Object.entries({
    'a notification tap': phone => phone.pressAlert('mail'),
    Reload: phone => pressButton(phone, 'Reload'),
  }).forEach(([description, leavePage]) => {
    test(`survives ${description} if the user declines to leave`, async ({
      page,
      phone,
    }) => {
      await Promise.all([
        page.waitForEvent('dialog').then(dialog => dialog.dismiss()),
        leavePage(phone),
      ]);

      await expect(getDraft(phone)).toHaveValue('Half a thought');
    });
  });

  test('is left if the user agrees', async ({ page, phone }) => {
    page.once('dialog', dialog => dialog.accept());

    await phone.pressAlert('mail');

    await expectPage(phone, 'Inbox');
  });
});

test('loads the Inbox by itself after an offline launch', async ({ phone }) => {
  await phone.goOffline();
  await phone.relaunch();
  await expect(getControl(phone, 'heading', 'You are offline')).toBeVisible();

  await phone.goOnline();

  await expectPage(phone, 'Inbox');
});

test('opens an event from Reminders', async ({ phone }) => {
  await openScreen(phone, 'Reminders');

  await pressButton(phone, /^\d.*Supplier call/);

  await expectPage(phone, 'Supplier call');
});

['closeApp', 'backgroundApp', 'openApp'].forEach(appAction => {
  test(`opens the Calendar from a reminder after ${appAction}`, async ({
    phone,
  }) => {
    await phone[appAction]();
    await phone.advanceClock(5 * MINUTE_MS);
    const [reminder] = await phone.getShownAlerts();

    await phone.pressAlert(reminder.id);

    await expectPage(phone, 'Calendar');
  });

  test(`opens the Inbox from a mail alert after ${appAction}`, async ({
    phone,
    server,
  }) => {
    await pressPageControl(phone, 'link', 'Calendar');
    await openScreen(phone, 'Settings');
    await phone[appAction]();
    server.addMessage();
    await phone.runCheck();

    await phone.pressAlert('mail');

    await expectPage(phone, 'Inbox');
    await expect.poll(phone.getBadgeCount).toBe(0);
  });
});

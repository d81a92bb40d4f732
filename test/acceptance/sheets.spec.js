import { expect, test } from './support/fixtures';
import { getControl, pressButton, setUpAccount } from './userActions';

test.beforeEach(async ({ phone, server }) => {
  await setUpAccount({ phone, server });
  await pressButton(phone, 'Alerts on');
  // Waits until the sheet has stopped moving.
  await getControl(phone, 'button', /^Until a date/).hover();
});

test('a tap outside closes a sheet', async ({ page, phone }) => {
  await page.mouse.click(195, 150);

  await expect(phone.screen.getByRole('dialog')).toHaveCount(0);
});

test('dragging its handle down closes a sheet', async ({ page, phone }) => {
  const { y } = await phone.screen.getByRole('dialog').boundingBox();

  await page.mouse.move(195, y - 14);
  await page.mouse.down();
  await page.mouse.move(195, 840, { steps: 10 });
  await page.mouse.up();

  await expect(phone.screen.getByRole('dialog')).toHaveCount(0);
});

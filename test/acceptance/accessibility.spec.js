import { findAccessibilityProblems } from './accessibility';
import { expect, test } from './support/fixtures';
import { openScreen, pressButton, setUpAccount } from './userActions';

// `npm run screenshots` audits every state in the same way.
['light', 'dark'].forEach(colorScheme => {
  test.describe(`${colorScheme} theme`, () => {
    test.use({ colorScheme, hasSampleData: true });

    test('Setup has no accessibility problem', async ({ page, phone }) => {
      await phone.open();

      await pressButton(phone, 'Test');

      await expect.poll(() => findAccessibilityProblems(page)).toEqual([]);
    });

    ['Web Mail', 'Reminders', 'Settings'].forEach(screenName => {
      test(`${screenName} has no accessibility problem`, async ({
        page,
        phone,
        server,
      }) => {
        await setUpAccount({ phone, server });

        await openScreen(phone, screenName);

        await expect.poll(() => findAccessibilityProblems(page)).toEqual([]);
      });
    });
  });
});

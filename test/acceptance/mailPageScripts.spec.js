import { expect, test } from '@playwright/test';
import { RELOAD_UNLESS_DRAFT_SCRIPT } from '../../src/services/webMail/pageScripts/navigationScript';
import { buildObserverScript } from '../../src/services/webMail/pageScripts/observerScript';

const INBOX_RESPONSE = {
  Header: { ServerVersionInfo: { MajorVersion: 15, MinorVersion: 1 } },
  Body: { ResponseMessages: { Items: [{ ResponseCode: 'NoError' }] } },
};
const MAIL_PAGE = `<script>
  document.cookie = 'X-OWA-CANARY=canary';
  window.ReactNativeWebView = { postMessage: data => (window.report = JSON.parse(data)) };
  window.navigationTypes = [];
  navigation.onnavigate = event => {
    navigationTypes.push(event.navigationType);
    event.preventDefault();
  };
</script>`;

/** Answers every URL itself, so that no request leaves the browser. */
async function openMailPage(page, html = '') {
  await page.route('**/*', route =>
    route.fulfill({ contentType: 'text/html', body: MAIL_PAGE + html }),
  );
  await page.goto('https://mail.contoso.test/owa/');
}

/** Answers the first service calls with `errorStatuses`. Returns the list of calls. */
async function routeService(page, errorStatuses) {
  const requests = [];
  await page.route(/service\.svc/, route => {
    const status = errorStatuses[requests.length];
    requests.push(route.request());
    return route.fulfill(status ? { status } : { json: INBOX_RESPONSE });
  });
  return requests;
}

test('confirms the Inbox after a short server outage', async ({ page }) => {
  await openMailPage(page);
  await routeService(page, [503, 503, 503]);

  await page.evaluate(buildObserverScript('token'));

  await expect
    .poll(() => page.evaluate('report.mailboxVersion'), { timeout: 10000 })
    .toBe('15.1');
});

test('does not repeat a request that gets 401', async ({ page }) => {
  await page.clock.install();
  await openMailPage(page);
  const requests = await routeService(page, [401]);

  await page.evaluate(buildObserverScript('token'));
  await page.waitForFunction('!report.isLoadingMailbox');
  await page.clock.runFor(10000);
  await page.waitForFunction('!report.isLoadingMailbox');

  expect(requests).toHaveLength(1);
});

[
  ['no editor', '<p>Inbox</p>', ['reload']],
  ['a hidden editor', '<textarea hidden></textarea>', ['reload']],
  ['a plain text draft', '<textarea>Hi</textarea>', []],
  ['a formatted draft', '<div contenteditable="true">Hi</div>', []],
].forEach(([description, html, expectedTypes]) => {
  test(`an automatic reload gives [${expectedTypes}] with ${description}`, async ({
    page,
  }) => {
    await openMailPage(page, html);

    await page.evaluate(RELOAD_UNLESS_DRAFT_SCRIPT);

    expect(await page.evaluate('navigationTypes')).toEqual(expectedTypes);
  });
});

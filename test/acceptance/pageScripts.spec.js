import { expect, test } from '@playwright/test';
import { buildFillScript } from '../../src/services/webMail/pageScripts/fillScript';

const ACCOUNT_URL = 'https://mail.contoso.test/';
const FILL_SCRIPT = buildFillScript({
  username: 'adavis',
  password: 'secret',
  trustedOrigins: ['https://mail.contoso.test'],
});
const FIELDS = '<input name="user"><input name="pass" type="password">';
const FORM = `<form method="post">${FIELDS}<button>Sign in</button></form>`;

/** Serves `html` for every URL, so that no request leaves the browser. */
async function openPage(page, url, html) {
  await page.route('**/*', route =>
    route.fulfill({ contentType: 'text/html', body: html }),
  );
  await page.addInitScript(() =>
    window.addEventListener('submit', event => event.preventDefault()),
  );
  await page.goto(url);
}

async function fillAndReadValues(frame) {
  await frame.evaluate(FILL_SCRIPT);
  return frame
    .locator('input')
    .evaluateAll(inputs => inputs.map(input => input.value).filter(Boolean));
}

Object.entries({
  'a plain form': FORM,
  'a form with hidden and off-screen fields': `<form method="post"><input style="display:none"><input type="password" style="position:fixed;left:-999px">${FIELDS}</form>`,
  'a form with a field named "action"': `<form method="post" action="/login"><input type="hidden" name="action">${FIELDS}</form>`,
  'fields that a script submits': `${FIELDS}<button>Sign in</button>`,
}).forEach(([description, html]) => {
  test(`fills ${description}`, async ({ page }) => {
    await openPage(page, ACCOUNT_URL, html);

    expect(await fillAndReadValues(page)).toEqual(['adavis', 'secret']);
  });
});

[
  'https://other.test/',
  'https://mail.contoso.test.other.test/',
  'https://mail.contoso.test:8443/',
  'http://mail.contoso.test/',
].forEach(url => {
  test(`gives nothing to a form at ${url}`, async ({ page }) => {
    await openPage(
      page,
      url,
      `<form method="post" action="${ACCOUNT_URL}">${FIELDS}</form>`,
    );

    expect(await fillAndReadValues(page)).toEqual([]);
  });
});

Object.entries({
  'posts to another origin': `<form method="post" action="https://other.test/">${FIELDS}</form>`,
  'posts elsewhere through its button': `<form method="post">${FIELDS}<button formaction="https://other.test/">Go</button></form>`,
  'posts elsewhere through a base URL': `<base href="https://other.test/"><form method="post" action="/login">${FIELDS}</form>`,
  'would put the password in a URL': `<form action="/login">${FIELDS}</form>`,
  'changes the password': `<form method="post">${FIELDS}<input type="password"><input type="password"></form>`,
  'sets a new password':
    '<form method="post"><input><input type="password" autocomplete="new-password"></form>',
  'asks for a passcode':
    '<form method="post"><input><input type="password" name="passcode"></form>',
  'has only a password field':
    '<form method="post"><input type="password"></form>',
  'has a third field': `<form method="post">${FIELDS}<input name="code"></form>`,
}).forEach(([description, html]) => {
  test(`gives nothing to a form that ${description}`, async ({ page }) => {
    await openPage(page, ACCOUNT_URL, html);

    expect(await fillAndReadValues(page)).toEqual([]);
  });
});

test('gives nothing to a form in a frame', async ({ page }) => {
  await openPage(page, ACCOUNT_URL, FORM);
  await page.setContent('<iframe src="/frame"></iframe>');
  await page.evaluate(FILL_SCRIPT);
  const [frame] = page.mainFrame().childFrames();

  await expect(frame.locator('input')).toHaveCount(2);
  expect(await fillAndReadValues(frame)).toEqual([]);
});

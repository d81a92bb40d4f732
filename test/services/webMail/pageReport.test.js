import { parsePageReport } from '../../../src/services/webMail/pageReport';
import { buildPageReport } from '../../support/records';

const PAGE_URL = 'https://mail.contoso.com/owa/auth/logon.aspx';
const data = JSON.stringify(buildPageReport(PAGE_URL, { token: 'token' }));

it.each([
  ['Android', 'https://mail.contoso.com'],
  ['iOS', PAGE_URL],
])('accepts the sender URL that %s gives', (_, url) => {
  expect(parsePageReport({ data, url }, 'token')).toMatchObject({
    origin: 'https://mail.contoso.com',
    pathname: '/owa/auth/logon.aspx',
  });
});

it('ignores a report about another origin than its sender', () => {
  expect(
    parsePageReport({ data, url: 'https://other.example' }, 'token'),
  ).toBeNull();
});

it("ignores a report without the page's token", () => {
  expect(parsePageReport({ data, url: PAGE_URL }, 'other token')).toBeNull();
});

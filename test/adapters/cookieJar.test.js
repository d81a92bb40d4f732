import CookieManager from '@preeternal/react-native-cookie-manager';
import { cookieJar } from '../../src/adapters/cookieJar';

jest.mock('@preeternal/react-native-cookie-manager', () => ({
  setFromResponse: jest.fn(),
}));

const SERVER_URL = 'https://mail.contoso.com/owa/';

it.each([
  [
    'a host-only cookie without a Domain attribute',
    { name: 'cadata', domain: 'mail.contoso.com', path: '/', httpOnly: true },
    'cadata=a+b==; Path=/; Secure; HttpOnly',
  ],
  [
    'a domain cookie for its domain',
    { name: 'proxy', domain: '.contoso.com', path: '/', sameSite: 'none' },
    'proxy=a+b==; Path=/; Domain=.contoso.com; SameSite=none; Secure',
  ],
  [
    'the path and the expiry',
    { name: 'backend', path: '/owa', expires: '2027-02-07T10:00:00.000+01:00' },
    'backend=a+b==; Path=/owa; Expires=Sun, 07 Feb 2027 09:00:00 GMT; Secure',
  ],
  [
    'a cookie with unknown attributes as HttpOnly',
    { name: 'cadata', domain: null, path: null, httpOnly: false },
    'cadata=a+b==; Path=/; Secure; HttpOnly',
  ],
  [
    'a canary with unknown attributes as script-readable',
    { name: 'X-OWA-CANARY', domain: null, path: null, httpOnly: false },
    'X-OWA-CANARY=a+b==; Path=/; Secure',
  ],
])('restores %s', async (description, cookie, expectedHeader) => {
  await cookieJar.setCookies(SERVER_URL, [{ ...cookie, value: 'a+b==' }]);

  expect(CookieManager.setFromResponse).toHaveBeenLastCalledWith(
    SERVER_URL,
    expectedHeader,
  );
});

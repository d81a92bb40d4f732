const DAY_MS = 24 * 60 * 60 * 1000;

export const CANARY_NAME = 'X-OWA-CANARY';

export const SESSION_COOKIE_NAMES = [
  'cadata',
  'cadataTTL',
  'cadataKey',
  'cadataIV',
  'cadataSig',
];

// Exchange also sets `Secure`, which this plain HTTP server cannot use.
const COOKIE_ATTRIBUTES = {
  ...Object.fromEntries(
    SESSION_COOKIE_NAMES.map(name => [name, { httpOnly: true }]),
  ),
  [CANARY_NAME]: {},
  'X-BackEndCookie': { httpOnly: true, path: '/owa', maxAge: 30 * DAY_MS },
  ClientId: { maxAge: 365 * DAY_MS },
  PrivateComputer: {},
  UC: { httpOnly: true },
  AppcacheVer: {},
};

export function setCookie(response, name, value) {
  response.cookie(name, value, {
    ...COOKIE_ATTRIBUTES[name],
    sameSite: 'lax',
    encode: String,
  });
}

export function clearCookies(response, names = Object.keys(COOKIE_ATTRIBUTES)) {
  names.forEach(name => response.clearCookie(name, COOKIE_ATTRIBUTES[name]));
}

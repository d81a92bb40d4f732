import CookieManager from '@preeternal/react-native-cookie-manager';

const SCRIPT_READABLE_COOKIE = 'X-OWA-CANARY';

function formatSetCookieHeader(cookie, url) {
  const { name, value, domain, path, expires, sameSite } = cookie;
  // An old Android WebView reports names and values only.
  const isHttpOnly = path ? cookie.httpOnly : name !== SCRIPT_READABLE_COOKIE;

  return [
    `${name}=${value}`,
    `Path=${path ?? '/'}`,
    // Both stores report a host-only cookie's domain without a leading dot.
    domain?.startsWith('.') && `Domain=${domain}`,
    expires && `Expires=${new Date(expires).toUTCString()}`,
    sameSite && `SameSite=${sameSite}`,
    url.startsWith('https:') && 'Secure',
    isHttpOnly && 'HttpOnly',
  ]
    .filter(Boolean)
    .join('; ');
}

/**
 * On iOS this reads and writes the Foundation store, which requests use. A web
 * view copies that store when it mounts.
 */
export const cookieJar = {
  getCookies: url => CookieManager.getAsArray(url),

  async setCookies(url, cookies) {
    // On Android `CookieManager.set` always adds a Domain attribute. The result
    // would go to subdomains, and the server could not replace it.
    for (const cookie of cookies) {
      await CookieManager.setFromResponse(
        url,
        formatSetCookieHeader(cookie, url),
      );
    }
  },

  clearCookies: () => CookieManager.clearAllStores(),
};

import { createConnection } from './connection';
import { CANARY_NAME, getOwaRootUrl } from './owaUrls';

const SECRET_NAME = 'cookies';
const SESSION_COOKIE_NAMES = ['cadata', CANARY_NAME];
const LOG_OFF_TIMEOUT_MS = 4000;

/**
 * Keeps one server session across processes. iOS drops session cookies when
 * the process ends, and Exchange allows a user 16 sessions.
 */
export function createSessionCookies({ adapters, stores }) {
  const { cookieJar, credentialStorage } = adapters;
  let savedJson = null;

  function getCookies(serverUrl) {
    return cookieJar.getCookies(getOwaRootUrl(serverUrl));
  }

  /** Returns the cookies of an account's server and sign-in hosts, for `replaceCookies`. */
  function captureCookies({ serverUrl, signInOrigins }) {
    return Promise.all(
      [getOwaRootUrl(serverUrl), ...signInOrigins].map(async url => ({
        url,
        cookies: await cookieJar.getCookies(url),
      })),
    );
  }

  async function replaceCookies(capturedCookies) {
    await cookieJar.clearCookies();
    for (const { url, cookies } of capturedCookies) {
      await cookieJar.setCookies(url, cookies);
    }
  }

  /** Rejects if the secure store is unreadable. */
  async function restoreCookies() {
    const { account, hasTestCookies } = stores.account.getState();
    if (hasTestCookies) {
      // An interrupted Test can leave another user's session behind.
      await cookieJar.clearCookies();
      stores.account.setState({ hasTestCookies: false });
    }
    savedJson = await credentialStorage.getSecret(SECRET_NAME);
    const currentNames = (await getCookies(account.serverUrl)).map(
      cookie => cookie.name,
    );
    if (savedJson && !currentNames.includes(CANARY_NAME)) {
      await cookieJar.setCookies(
        getOwaRootUrl(account.serverUrl),
        JSON.parse(savedJson).filter(
          cookie => !currentNames.includes(cookie.name),
        ),
      );
    }
  }

  async function saveCookies() {
    const account = stores.account.getAccount();
    if (!account?.autoLogin || account.status === 'authFailed') {
      return;
    }
    const json = JSON.stringify(await getCookies(account.serverUrl));
    if (json !== savedJson && stores.account.getAccount()?.id === account.id) {
      await credentialStorage.setSecret(SECRET_NAME, json);
      savedJson = json;
    }
  }

  function deleteSavedCookies() {
    savedJson = null;
    return credentialStorage.deleteSecret(SECRET_NAME);
  }

  /** Ends the session of the current cookies, if the server can be reached. */
  async function endServerSession(serverUrl) {
    const cookies = await getCookies(serverUrl);
    if (cookies.some(({ name }) => SESSION_COOKIE_NAMES.includes(name))) {
      const connection = createConnection(adapters, {
        serverUrl,
        timeBudgetMs: LOG_OFF_TIMEOUT_MS,
      });
      await Promise.allSettled([connection.logOff()]);
    }
  }

  return {
    captureCookies,
    replaceCookies,
    restoreCookies,
    saveCookies,
    deleteSavedCookies,
    endServerSession,
  };
}

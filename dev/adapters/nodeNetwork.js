import axios from 'axios';
import createCookieFetch from 'fetch-cookie';
import { Cookie, CookieJar } from 'tough-cookie';
import { createHttpTransport } from '../../src/services/exchange/httpTransport';
import { USER_AGENTS } from './userAgents';

function createAxiosInstance(jar) {
  const fetchWithCookies = createCookieFetch(fetch, jar);

  // fetch-cookie carries only its second argument over a redirect, so the
  // Request that axios built is unpacked into it.
  async function sendRequest(request) {
    const response = await fetchWithCookies(request.url, {
      method: request.method,
      headers: request.headers,
      body: request.body ? await request.text() : undefined,
      signal: request.signal,
    });
    // httpTransport reads the final URL where XMLHttpRequest puts it.
    request.responseURL = response.url;
    return response;
  }

  return axios.create({
    adapter: 'fetch',
    env: { fetch: sendRequest },
    headers: { 'User-Agent': USER_AGENTS.android },
  });
}

function createCookieJar(jar) {
  return {
    async getCookies(url) {
      const cookies = await jar.getCookies(url);
      return cookies.map(({ key, value, path, secure, httpOnly }) => ({
        name: key,
        value,
        path,
        secure,
        httpOnly,
      }));
    },
    async setCookies(url, cookies) {
      for (const { name, ...attributes } of cookies) {
        await jar.setCookie(
          new Cookie({ key: name, path: '/', ...attributes }),
          url,
        );
      }
    },
    clearCookies: () => jar.removeAllCookies(),
  };
}

/** Creates an `httpTransport` and a `cookieJar` for Node that share one store. */
export function createNodeNetwork() {
  const jar = new CookieJar();
  const axiosInstance = createAxiosInstance(jar);

  /** Removes the cookies without an expiry, as iOS does when the process ends. */
  function dropSessionCookies() {
    for (const { domain, path, key, expires, maxAge } of jar.serializeSync()
      .cookies) {
      if (!expires && !maxAge) {
        jar.store.removeCookie(domain, path, key);
      }
    }
  }

  return {
    httpTransport: createHttpTransport(axiosInstance),
    cookieJar: createCookieJar(jar),
    axiosInstance,
    dropSessionCookies,
  };
}

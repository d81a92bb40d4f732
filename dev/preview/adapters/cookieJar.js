/** A browser hides HttpOnly cookies, so the fake server reads and writes them. */
export function createBrowserCookieJar(server, network) {
  function sendRequest(method, data) {
    return network.trackRequest(
      server.client.request({ method, url: '/cookies', data }),
    );
  }

  // Cookies ignore the port.
  function isServerHost(url) {
    return new URL(url).hostname === new URL(server.origin).hostname;
  }

  return {
    async getCookies(url) {
      const cookies = isServerHost(url) ? (await sendRequest('GET')).data : {};
      return Object.entries(cookies).map(([name, value]) => ({ name, value }));
    },
    async setCookies(url, cookies) {
      if (isServerHost(url)) {
        await sendRequest('PUT', cookies);
      }
    },
    async clearCookies() {
      await sendRequest('DELETE');
    },
  };
}

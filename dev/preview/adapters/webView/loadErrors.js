function createIosError(code, description) {
  return {
    domain: 'NSURLErrorDomain',
    code,
    description,
    didFailProvisionalNavigation: true,
  };
}

/** The members of the `onError` event, by platform and failure type. */
export const LOAD_ERRORS = {
  android: {
    offline: { code: -2, description: 'net::ERR_INTERNET_DISCONNECTED' },
    dns: { code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' },
    connection: { code: -6, description: 'net::ERR_CONNECTION_REFUSED' },
    certificate: {
      code: 3,
      description: 'SSL error: The certificate authority is not trusted',
    },
  },
  ios: {
    offline: createIosError(
      -1009,
      'The Internet connection appears to be offline.',
    ),
    dns: createIosError(
      -1003,
      'A server with the specified hostname could not be found.',
    ),
    connection: createIosError(-1004, 'Could not connect to the server.'),
    certificate: createIosError(
      -1202,
      'The certificate for this server is invalid.',
    ),
  },
};

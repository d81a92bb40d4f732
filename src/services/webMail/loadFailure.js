// Android's ERROR_FAILED_SSL_HANDSHAKE, then NSURLError codes.
const CERTIFICATE_CODES = [
  -11, -1200, -1201, -1202, -1203, -1204, -1205, -1206,
];
const HOST_LOOKUP_CODES = [-2, -1003, -1006];
const TIMEOUT_CODES = [-8, -1001];

/** The causes that a change of network can remove. */
export const CONNECTION_CAUSES = [
  'offline',
  'network',
  'hostNotFound',
  'timeout',
  'certificate',
  'serverError',
];

export function isCertificateError({ code, description }) {
  return CERTIFICATE_CODES.includes(code) || /^SSL error/.test(description);
}

/** Returns the cause of a web view `onError` event. */
export function getLoadErrorCause(error) {
  if (isCertificateError(error)) {
    return 'certificate';
  }
  if (HOST_LOOKUP_CODES.includes(error.code)) {
    return 'hostNotFound';
  }
  return TIMEOUT_CODES.includes(error.code) ? 'timeout' : 'network';
}

/** Returns the cause of a web view `onHttpError` event. */
export function getHttpErrorCause({ statusCode }) {
  if (statusCode === 401) {
    return 'httpChallenge';
  }
  return statusCode >= 500 || statusCode === 429
    ? 'serverError'
    : 'unknownPage';
}

import { parseUrl } from '../../utils/url';
import { ExchangeError } from './ExchangeError';
import { getPathType } from './owaUrls';

const SESSION_LIMIT_PATTERN = /TooManyObjectsOpened|SessionLimit/i;
const THROTTLING_PATTERN = /ServerBusy|OverBudget|throttl/i;
const PASSWORD_FIELD_PATTERN = /<input[^<>]+type=["']?password/i;
const FORM_TARGET_PATTERN = /^\/owa\/auth\.owa$/i;

const ERROR_CODES_BY_STATUS = {
  401: 'unauthorized',
  403: 'forbidden',
  404: 'forbidden',
  429: 'throttled',
  440: 'sessionEnded',
  449: 'staleCanary',
};

function parseFinalUrl(finalUrl) {
  const url = parseUrl(finalUrl);
  if (!url) {
    throw new ExchangeError(
      'invalidResponse',
      `finalUrl must be an absolute URL, got ${finalUrl}`,
    );
  }
  return url;
}

function getStatusErrorCode({ status, body }) {
  if (status >= 500) {
    return THROTTLING_PATTERN.test(body) ? 'throttled' : 'serverError';
  }
  return status === 200
    ? null
    : (ERROR_CODES_BY_STATUS[status] ?? 'invalidResponse');
}

/** Returns the error code of a `service.svc` response, or null if it has a body to parse. */
export function getServiceErrorCode(response, requestUrl) {
  if (response.finalUrl === requestUrl) {
    return getStatusErrorCode(response);
  }
  const { pathname, search } = parseFinalUrl(response.finalUrl);
  if (getPathType(pathname) === 'error') {
    return SESSION_LIMIT_PATTERN.test(search) ? 'sessionLimit' : 'staleCanary';
  }
  return getStatusErrorCode(response) ?? 'sessionEnded';
}

/**
 * Classifies the page that a request ended on. Returns `{ errorCode }`, or
 * `{ pageType }` with 'mailbox', 'signIn' (Exchange asks for the password),
 * 'userAction' (only the user can continue) or 'other'.
 */
export function classifyPage(response, accountOrigin) {
  const { origin, pathname, search } = parseFinalUrl(response.finalUrl);
  const isAccountOrigin = origin === accountOrigin;
  const pathType = isAccountOrigin ? getPathType(pathname) : 'other';
  if (pathType === 'error') {
    return {
      errorCode: SESSION_LIMIT_PATTERN.test(search)
        ? 'sessionLimit'
        : 'serverError',
    };
  }
  if (response.status === 401) {
    return { pageType: isAccountOrigin ? 'signIn' : 'userAction' };
  }
  if (response.status !== 200) {
    return { errorCode: getStatusErrorCode(response) };
  }
  if (['mailbox', 'signIn', 'userAction'].includes(pathType)) {
    return { pageType: pathType };
  }
  if (PASSWORD_FIELD_PATTERN.test(response.body)) {
    return {
      pageType: pathType === 'authentication' ? 'signIn' : 'userAction',
    };
  }
  // Exchange always redirects from its form's target, so something else answered.
  return FORM_TARGET_PATTERN.test(pathname)
    ? { errorCode: 'invalidResponse' }
    : { pageType: 'other' };
}

/** Tells whether `url` is where Exchange sends a browser after a wrong password. */
export function isRejectionUrl(url) {
  const { pathname, searchParams } = parseFinalUrl(url);
  return (
    getPathType(pathname) === 'signIn' && searchParams.get('reason') === '2'
  );
}

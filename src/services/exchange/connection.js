import { URLSearchParams } from 'whatwg-url-minimum';
import { getOrigin } from '../../utils/url';
import { ExchangeError } from './ExchangeError';
import { CANARY_NAME, getOwaRootUrl } from './owaUrls';
import { parseServiceResponse } from './responses';
import {
  classifyPage,
  getServiceErrorCode,
  isRejectionUrl,
} from './responseStatus';

export const REQUEST_TIMEOUT_MS = 15000;
// iOS ends a background task after about 30 s, and device writes follow the requests.
const DEFAULT_TIME_BUDGET_MS = 24000;
const PRIVATE_COMPUTER_FLAG = '4';

/** The HTTP calls to one server, sharing one time budget. It never retries. */
export function createConnection(
  { httpTransport, cookieJar },
  { serverUrl, signal, timeBudgetMs = DEFAULT_TIME_BUDGET_MS },
) {
  const rootUrl = getOwaRootUrl(serverUrl);
  const deadline = Date.now() + timeBudgetMs;

  async function sendRequest(request) {
    const timeoutMs = Math.min(REQUEST_TIMEOUT_MS, deadline - Date.now());
    if (timeoutMs <= 0) {
      throw new ExchangeError(
        'timeout',
        `timeBudgetMs of ${timeBudgetMs} has elapsed`,
      );
    }
    return httpTransport.sendRequest({ ...request, timeoutMs, signal });
  }

  async function getCanary() {
    const cookies = await cookieJar.getCookies(rootUrl);
    return cookies.find(cookie => cookie.name === CANARY_NAME)?.value;
  }

  async function callService({ action, body }) {
    // Any response can rotate the canary, so it is read for each call.
    const canary = await getCanary();
    if (!canary) {
      throw new ExchangeError('staleCanary', `cookie ${CANARY_NAME} is absent`);
    }
    const url = `${rootUrl}service.svc?action=${action}`;
    const response = await sendRequest({
      method: 'POST',
      url,
      headers: {
        Action: action,
        [CANARY_NAME]: canary,
        'Content-Type': 'application/json; charset=utf-8',
      },
      body,
    });
    const errorCode = getServiceErrorCode(response, url);
    if (errorCode) {
      throw new ExchangeError(
        errorCode,
        `${action} failed with status ${response.status}`,
      );
    }
    const serverTime = Date.parse(response.headers.date);
    if (Number.isNaN(serverTime)) {
      throw new ExchangeError(
        'invalidResponse',
        `Date header must be a date, got ${response.headers.date}`,
      );
    }
    // Read after the response, so that latency can only move a baseline earlier.
    const phoneTime = Date.now();
    return { ...parseServiceResponse(response.body), serverTime, phoneTime };
  }

  async function getPageType(response) {
    const { errorCode, pageType } = classifyPage(response, getOrigin(rootUrl));
    if (errorCode) {
      throw new ExchangeError(
        errorCode,
        `page request failed with status ${response.status}`,
      );
    }
    if (pageType === 'mailbox' && !(await getCanary())) {
      throw new ExchangeError(
        'invalidResponse',
        `page at ${rootUrl} set no ${CANARY_NAME} cookie`,
      );
    }
    return pageType;
  }

  /** Loads the mail page, which renews the canary, and returns the page type reached. */
  async function openMailbox() {
    return getPageType(await sendRequest({ method: 'GET', url: rootUrl }));
  }

  /** Posts Exchange's sign-in form and returns the page type reached. */
  async function postSignInForm({ username, password }) {
    const response = await sendRequest({
      method: 'POST',
      url: `${rootUrl}auth.owa`,
      headers: { 'Content-Type': 'application/x-www-form-urlencoded' },
      body: new URLSearchParams({
        destination: rootUrl,
        flags: PRIVATE_COMPUTER_FLAG,
        forcedownlevel: '0',
        username,
        password,
        passwordText: '',
        isUtf8: '1',
      }).toString(),
    });
    // The redirect is the rejection, even if its target fails to load.
    return isRejectionUrl(response.finalUrl) ? 'signIn' : getPageType(response);
  }

  function logOff() {
    return sendRequest({ method: 'GET', url: `${rootUrl}logoff.owa` });
  }

  return { callService, openMailbox, postSignInForm, logOff };
}

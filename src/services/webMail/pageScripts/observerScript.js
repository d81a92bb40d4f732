import { RESOURCE_VERSION_PATTERN } from '../../account/serverVersion';
import { CANARY_NAME } from '../../exchange/owaUrls';
import { buildInboxFolderRequest } from '../../exchange/requests';
import { SIGN_IN_FORM_SOURCE } from './signInForm';

const OBSERVER_SOURCE = String.raw`
  // The web view can inject this twice into one document.
  if (window.top !== window || window.stopPostbellObserver) {
    return;
  }

  ${SIGN_IN_FORM_SOURCE}

  const POLL_INTERVAL_MS = 200;
  const MIN_RETRY_DELAY_MS = 1000;
  const documentId = Math.random().toString(36);
  let lastReport = null;
  let retryDelayMs = 0;
  let nextRequestAt = 0;
  let isMailboxRequestRunning = false;
  let mailboxVersion = null;

  function findResourceVersion() {
    const resources = document.querySelectorAll('link[href], script[src], img[src], style');
    const markup = Array.from(resources, element => element.outerHTML).join();
    const match = markup.match(${RESOURCE_VERSION_PATTERN});
    return match && match[1];
  }

  function hasSignInError() {
    return findVisibleElements('#signInErrorDiv, #errorText, #usernameError, #passwordError')
      .some(element => element.textContent.trim() !== '');
  }

  // The cookie alone can be stale, so the Inbox is confirmed by a request.
  function requestMailbox(canary) {
    isMailboxRequestRunning = true;
    const headers = { Action: options.request.action, 'Content-Type': 'application/json; charset=utf-8' };
    headers[options.canaryName] = canary;
    fetch('/owa/service.svc?action=' + options.request.action, { method: 'POST', headers, body: options.request.body })
      .then(response => {
        // Each further use of a rejected session could count as a failed sign-in.
        if (response.status === 401) {
          retryDelayMs = Infinity;
        }
        return response.json();
      })
      .then(({ Header, Body }) => {
        if (Body.ResponseMessages.Items[0].ResponseCode === 'NoError') {
          mailboxVersion = Header.ServerVersionInfo.MajorVersion + '.' + Header.ServerVersionInfo.MinorVersion;
        }
      })
      .catch(() => {})
      .then(() => {
        isMailboxRequestRunning = false;
        nextRequestAt = Date.now() + retryDelayMs;
        retryDelayMs = Math.max(MIN_RETRY_DELAY_MS, 2 * retryDelayMs);
        reportPage();
      });
  }

  function reportPage() {
    const form = mailboxVersion ? null : findSignInForm();
    const canaryMatch = document.cookie.match('(?:^|; )' + options.canaryName + '=([^;]+)');
    const isMailboxPath = /^\/owa(\/(?!auth|languageselection)|$)/i.test(location.pathname);
    const canRequestMailbox =
      !mailboxVersion && !isMailboxRequestRunning && Date.now() >= nextRequestAt;
    if (isMailboxPath && canaryMatch && !form && canRequestMailbox) {
      requestMailbox(canaryMatch[1]);
    }
    const report = JSON.stringify({
      token: options.token,
      documentId,
      url: location.href,
      mailboxVersion,
      isLoadingMailbox: isMailboxRequestRunning,
      resourceVersion: findResourceVersion(),
      hasInputs: findVisibleElements('input, select, button').length > 0,
      hasError: hasSignInError(),
      form: form && {
        provider: form.provider,
        hasPassword: Boolean(form.passwordField),
        actionOrigins: form.actionOrigins,
      },
    });
    if (report !== lastReport) {
      lastReport = report;
      window.ReactNativeWebView.postMessage(report);
    }
  }

  // Entra builds its form by script and reveals it by animation, which fires no DOM event.
  const pollTimer = setInterval(reportPage, POLL_INTERVAL_MS);
  window.stopPostbellObserver = () => clearInterval(pollTimer);
  reportPage();
`;

export const STOP_OBSERVER_SCRIPT =
  'window.stopPostbellObserver && window.stopPostbellObserver(); true;';

/**
 * Returns the script that describes each loaded page to the app. It holds no
 * credentials. `token` tells its reports from the messages of other frames.
 */
export function buildObserverScript(token) {
  const options = {
    token,
    canaryName: CANARY_NAME,
    request: buildInboxFolderRequest(),
  };
  return `(function (options) {${OBSERVER_SOURCE}})(${JSON.stringify(options)}); true;`;
}

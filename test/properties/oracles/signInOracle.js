import { isOffTime } from './offTime';

const MAX_UNVERIFIED_ATTEMPT_COUNT = 3;
const MAX_UNDISTURBED_LATENCY_MS = 1000;

function readPassword({ url, body }) {
  return url.endsWith('/auth.owa')
    ? new URLSearchParams(body).get('password')
    : null;
}

/** Follows the password submissions, the server's sessions and the account notification. */
export function createSignInOracle(simulation) {
  const { server, device, user, countEvent, verifyEqual } = simulation;
  let rejectedPassword = null;
  let hasJustReceivedRejection = false;
  let unverifiedAttemptCount = 0;
  let accountAlertCount = 0;

  function isAccountAlertShown() {
    return device.alertScheduler.shownAlerts.some(
      ({ kind }) => kind === 'account',
    );
  }

  function verifySubmission(password) {
    countEvent('backgroundSignIns');
    unverifiedAttemptCount += 1;
    verifyEqual(
      'rejectedPassword',
      'password submission',
      {
        wasRejectedBefore: password === rejectedPassword,
        isOverLimit: unverifiedAttemptCount > MAX_UNVERIFIED_ATTEMPT_COUNT,
      },
      { wasRejectedBefore: false, isOverLimit: false },
    );
  }

  function recordResponse(request, { status, finalUrl, body }) {
    const password = readPassword(request);
    if (password && (status === 401 || finalUrl.includes('reason=2'))) {
      countEvent('rejections');
      rejectedPassword = password;
      hasJustReceivedRejection = true;
    } else if (body.includes('"ResponseCode":"NoError"')) {
      unverifiedAttemptCount = 0;
    }
  }

  function shouldSucceed(check) {
    const isDisturbed =
      check.isOffline ||
      check.serverFault ||
      check.callFault ||
      check.concurrent ||
      check.latencyMs > MAX_UNDISTURBED_LATENCY_MS;
    return (
      !isDisturbed &&
      user.isSignedIn &&
      !isOffTime(user.settings) &&
      !isAccountAlertShown()
    );
  }

  const listeners = {
    callStart({ name, parameters: [parameter] }) {
      hasJustReceivedRejection = false;
      if (name === 'httpTransport.sendRequest' && readPassword(parameter)) {
        verifySubmission(readPassword(parameter));
      }
    },
    callEnd({ name, parameters: [parameter], result, hasCrashed }) {
      if (name === 'httpTransport.sendRequest' && !hasCrashed) {
        recordResponse(parameter, result);
      }
      if (parameter?.kind === 'account' && !parameter.isSilent) {
        countEvent('accountAlerts');
        accountAlertCount += 1;
        verifyEqual('accountAlert', 'alert count', accountAlertCount, 1);
      }
    },
    crash() {
      // No adapter call followed the rejection, so the next process cannot know of it.
      if (hasJustReceivedRejection) {
        rejectedPassword = null;
      }
    },
    signIn() {
      rejectedPassword = null;
      unverifiedAttemptCount = 0;
      accountAlertCount = 0;
    },
    checkEnd({ check, outcome }) {
      const { isLockedOut, hasReachedSessionLimit } = server;
      verifyEqual('rejectedPassword', 'lockout', isLockedOut, false);
      verifyEqual('sessionLimit', 'limit', hasReachedSessionLimit, false);
      const isBackoff =
        check.trigger === 'scheduled' && outcome.reason === 'backoff';
      if (shouldSucceed(check) && !isBackoff) {
        verifyEqual(
          'accountAlert',
          'outcome of an undisturbed check with no account notification',
          outcome.reason ?? outcome.result,
          'checked',
        );
      }
    },
  };

  return { listeners, isAccountAlertShown };
}

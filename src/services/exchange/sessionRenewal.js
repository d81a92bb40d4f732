import { ExchangeError } from './ExchangeError';

/** The background sign-in, as the recovery callbacks of `createExchangeClient`. */
export function createSessionRenewal(
  { signInGuard, accountStatus, sessionCookies },
  { account, connection },
) {
  async function failWithSuspension(suspendReason) {
    await accountStatus.suspendChecks(suspendReason, { shouldAlert: true });
    throw new ExchangeError(
      suspendReason,
      `checks are suspended with reason ${suspendReason}`,
    );
  }

  async function failWithRejection() {
    await accountStatus.recordRejection();
    throw new ExchangeError(
      'authFailed',
      'server rejected the saved credentials',
    );
  }

  async function submitPassword() {
    const { password, refusal } = await signInGuard.beginAttempt('background');
    if (['attemptsExhausted', 'passwordMissing'].includes(refusal)) {
      return failWithSuspension(refusal);
    }
    if (refusal) {
      throw new ExchangeError(refusal, `sign-in guard refused with ${refusal}`);
    }
    try {
      return await connection.postSignInForm({
        username: account.username,
        password,
      });
    } finally {
      signInGuard.endAttempt('background');
    }
  }

  async function renewSession(knownPageType) {
    if (!account.canSignInInBackground) {
      return failWithSuspension('sessionEnded');
    }
    // The password is sent only once the server has shown that it is up and
    // that no other sign-in page stands in front of it.
    const startPageType = knownPageType ?? (await connection.openMailbox());
    if (startPageType === 'userAction') {
      return failWithSuspension('userActionNeeded');
    }
    if (startPageType === 'other') {
      throw new ExchangeError(
        'invalidResponse',
        'mail page redirected to a page with no sign-in form',
      );
    }

    const resultPageType = await submitPassword();
    if (resultPageType === 'signIn') {
      return failWithRejection();
    }
    if (resultPageType !== 'mailbox') {
      return failWithSuspension('userActionNeeded');
    }
    await sessionCookies.saveCookies();
  }

  return { renewSession, onUnauthorized: failWithRejection };
}

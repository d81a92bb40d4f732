import moment from 'moment';
import { runTrialCheck } from '../checks/trialCheck';
import { CONNECTION_CAUSES } from './loadFailure';

const ALERT_AFTER_LEAVING = { shouldAlert: true, isShownInApp: true };

/** What Web Mail's sign-in means for the saved account and its checks. */
export function createWebSignIn({
  adapters,
  stores,
  signInGuard,
  accountStatus,
  sessionCookies,
  checkRunner,
}) {
  const { getAccount, updateAccount } = stores.account;

  /** Resumes suspended checks if a background call works now. */
  async function retryTrialCheck() {
    const result = await runTrialCheck(adapters, getAccount());
    if (stores.runtime.getState().isAccountLocked) {
      return result;
    }
    if (result === 'blocked') {
      await accountStatus.suspendChecks('blocked', { shouldAlert: false });
    } else {
      await accountStatus.resumeChecks();
      await checkRunner.runBackgroundCheck({ trigger: 'event' });
    }
    return result;
  }

  async function handleInbox() {
    updateAccount({ attemptCount: 0, lastVerifiedAt: moment().toISOString() });
    // The next check saves the cookies again.
    await Promise.allSettled([sessionCookies.saveCookies()]);
    if (getAccount()?.suspendReason) {
      await retryTrialCheck();
    } else {
      await checkRunner.runBackgroundCheck({ trigger: 'event' });
    }
  }

  /** Call this when `page` leaves the 'signingIn' phase or loads the Inbox again. */
  async function handlePhase(page) {
    const { phase, failureCause } = page.store.getState();
    signInGuard.endAttempt('webView');
    if (phase === 'inbox') {
      await handleInbox();
    } else if (failureCause === 'rejected') {
      await accountStatus.recordRejection();
    } else if (
      ['attemptsExhausted', 'passwordMissing'].includes(failureCause)
    ) {
      await accountStatus.suspendChecks(failureCause, ALERT_AFTER_LEAVING);
    } else if (phase === 'userAction' && page.hasSubmittedPassword()) {
      await accountStatus.suspendChecks(
        'userActionNeeded',
        ALERT_AFTER_LEAVING,
      );
    } else if (
      CONNECTION_CAUSES.includes(failureCause) &&
      !page.hasSubmittedPassword()
    ) {
      // The alert status must not say "working" beside a server that is down.
      await checkRunner.runBackgroundCheck({ trigger: 'event' });
    }
  }

  function handleSignOut() {
    return Promise.all([
      accountStatus.suspendChecks('signedOut', { shouldAlert: false }),
      sessionCookies.deleteSavedCookies(),
    ]);
  }

  return { handlePhase, handleSignOut, retryTrialCheck };
}

import { ACCOUNT_ALERT_ID, buildAccountAlert } from '../alerts/accountAlert';

/** Stops and resumes an account's checks, and tells the user once when they stop. */
export function createAccountStatus({ adapters, stores, sessionCookies }) {
  const { alertScheduler, cookieJar } = adapters;
  const { getAccount, updateAccount } = stores.account;

  async function postPendingAlert() {
    const account = getAccount();
    if (account?.isAlertPending) {
      await alertScheduler.post(
        buildAccountAlert(account, stores.settings.getState()),
      );
      updateAccount({ isAlertPending: false });
    }
  }

  async function recordRejection() {
    if (getAccount()?.status === 'authFailed') {
      return;
    }
    updateAccount({ status: 'authFailed', isAlertPending: true });
    await postPendingAlert();
    // Exchange's session cookie holds the password, so each later use of it
    // could count as another failed sign-in.
    await cookieJar.clearCookies();
    await sessionCookies.deleteSavedCookies();
  }

  async function suspendChecks(suspendReason, { shouldAlert }) {
    const isAlreadySuspended = Boolean(getAccount()?.suspendReason);
    updateAccount({
      suspendReason,
      isAlertPending: shouldAlert && !isAlreadySuspended,
    });
    await postPendingAlert();
  }

  async function resumeChecks() {
    updateAccount({ suspendReason: null, isAlertPending: false });
    await alertScheduler.cancel(ACCOUNT_ALERT_ID);
  }

  return { postPendingAlert, recordRejection, suspendChecks, resumeChecks };
}

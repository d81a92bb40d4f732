import { Mutex } from 'async-mutex';
import { ACCOUNT_ALERT_ID, buildAccountAlert } from '../alerts/accountAlert';

/** Stops and resumes an account's checks, and tells the user once when they stop. */
export function createAccountStatus({ adapters, stores, sessionCookies }) {
  const { alertScheduler, appState, cookieJar } = adapters;
  const { getAccount, updateAccount } = stores.account;
  const mutex = new Mutex();
  let isAlertDeferred = false;

  function isAlertPending() {
    const { account, isErasePending } = stores.account.getState();
    return account?.isAlertPending && !isErasePending;
  }

  async function postAlertOnce() {
    const shownAlerts = await alertScheduler.getShownAlerts();
    if (!isAlertPending()) {
      return;
    }
    const alert = buildAccountAlert(getAccount(), stores.settings.getState());
    // An earlier process may have posted it and ended before saving.
    if (!shownAlerts.some(({ data }) => data.reason === alert.data.reason)) {
      await alertScheduler.post(alert);
    }
    updateAccount({ isAlertPending: false });
  }

  async function postPendingAlert() {
    if (isAlertPending() && !(isAlertDeferred && appState.isActive())) {
      await mutex.runExclusive(postAlertOnce);
    }
  }

  async function recordRejection() {
    if (getAccount()?.status === 'authFailed') {
      return;
    }
    isAlertDeferred = false;
    updateAccount({ status: 'authFailed', isAlertPending: true });
    await postPendingAlert();
    // Exchange's session cookie holds the password, so each later use of it
    // could count as another failed sign-in.
    await cookieJar.clearCookies();
    await sessionCookies.deleteSavedCookies();
  }

  /**
   * With `isShownInApp`, the alert waits for the first check that finds the app
   * in the background, because the user may still remove the cause.
   */
  async function suspendChecks(
    suspendReason,
    { shouldAlert, isShownInApp = false },
  ) {
    const account = getAccount();
    const isUserInformed = account?.suspendReason && !account.isAlertPending;
    isAlertDeferred = isShownInApp;
    updateAccount({
      suspendReason,
      isAlertPending: shouldAlert && !isUserInformed,
    });
    await postPendingAlert();
  }

  async function resumeChecks() {
    updateAccount({ suspendReason: null, isAlertPending: false });
    await alertScheduler.cancel(ACCOUNT_ALERT_ID);
  }

  return { postPendingAlert, recordRejection, suspendChecks, resumeChecks };
}

import moment from 'moment';
import { getOrigin } from '../../utils/url';
import { ACCOUNT_ALERT_ID } from '../alerts/accountAlert';

/** Two accounts with the same id are the same user on the same server. */
export function getAccountId({ serverUrl, username }) {
  return `${getOrigin(serverUrl)}/${username.toLowerCase()}`;
}

export function createAccountSaver({
  adapters,
  stores,
  sessionCookies,
  mailAlerts,
}) {
  const { credentialStorage } = adapters;

  /** Saves an account together with the session that the cookie jar holds now. */
  return async function saveAccount({ password, ...account }) {
    await sessionCookies.deleteSavedCookies();
    if (account.autoLogin) {
      await credentialStorage.setSecret('password', password);
    } else {
      await credentialStorage.deleteSecret('password');
    }
    mailAlerts.requestBaseline();
    stores.checks.setState({ failureCount: 0, lastErrorCode: null });
    stores.account.setState({
      hasTestCookies: false,
      isErasePending: false,
      account: {
        id: getAccountId(account),
        status: 'ok',
        suspendReason: null,
        attemptCount: 0,
        isAlertPending: false,
        lastVerifiedAt: moment().toISOString(),
        ...account,
      },
    });
    await sessionCookies.saveCookies();
    await adapters.alertScheduler.cancel(ACCOUNT_ALERT_ID);
  };
}

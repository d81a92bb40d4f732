export const ACCOUNT_ALERT_ID = 'account';

const SIGN_IN_AGAIN = 'Sign in again';
const OPEN_APP = 'Open Postbell to resume alerts';

const CONTENT_BY_REASON = {
  authFailed: {
    title: SIGN_IN_AGAIN,
    body: 'Your password was not accepted, so alerts have stopped.',
    destination: 'account',
  },
  passwordMissing: {
    title: SIGN_IN_AGAIN,
    body: 'Your saved password is no longer on this phone, so alerts have stopped.',
    destination: 'account',
  },
  attemptsExhausted: {
    title: OPEN_APP,
    body: 'Notifications need auto login to reach Inbox. The last three sign-ins did not finish.',
    destination: 'inbox',
  },
  userActionNeeded: {
    title: OPEN_APP,
    body: 'Notifications need auto login to reach Inbox. The sign-in page needs something from you.',
    destination: 'inbox',
  },
  sessionEnded: {
    title: OPEN_APP,
    body: 'Your company sign-in has expired.',
    destination: 'inbox',
  },
};

export function buildAccountAlert(account, settings) {
  const reason =
    account.status === 'authFailed' ? 'authFailed' : account.suspendReason;
  const { title, body, destination } = CONTENT_BY_REASON[reason];
  return {
    id: ACCOUNT_ALERT_ID,
    kind: 'account',
    title,
    body,
    isLightOn: settings.ledBlink,
    data: { destination, reason },
  };
}

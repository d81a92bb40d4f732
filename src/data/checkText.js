import { formatCount } from '../utils/text';

function describeUnreachable(detail) {
  return { icon: 'cloud-off-outline', title: 'Server unreachable', detail };
}

function describeSignIn(title, detail) {
  return { icon: 'account-key-outline', title, detail };
}

/** The text for each reason that a check was skipped or failed. */
export const CHECK_REASONS = {
  offTime: { icon: 'moon-waning-crescent', title: 'Off time' },
  paused: { icon: 'bell-sleep-outline', title: 'Paused' },
  offline: { icon: 'wifi-off', title: 'This phone is offline' },
  backoff: {
    icon: 'timer-sand',
    title: 'Waiting to try again',
    detail: 'After repeated failures',
  },
  secureStoreUnreadable: {
    icon: 'lock-outline',
    title: 'Secure storage was locked',
  },
  signInInProgress: describeSignIn('Web Mail was signing in'),
  noAccount: describeSignIn('Your account is being changed'),

  authFailed: describeSignIn(
    'Your password was not accepted',
    'Enter your current password',
  ),
  autoLoginOff: describeSignIn(
    'Auto login is off',
    'Checks need your saved password',
  ),
  passwordMissing: describeSignIn(
    'Your saved password is missing',
    'Enter it again',
  ),
  attemptsExhausted: describeSignIn(
    'Sign-in did not finish',
    'Stopped after three tries',
  ),
  userActionNeeded: describeSignIn(
    'The sign-in page needs you',
    'For example, for a code or a new password',
  ),
  sessionEnded: describeSignIn(
    'Your session has ended',
    'Open Web Mail to renew it',
  ),
  signedOut: describeSignIn('You signed out of web mail'),
  blocked: {
    icon: 'cancel',
    title: 'Your server blocks background checks',
    detail: 'Your IT team can allow them',
  },

  timeout: describeUnreachable('No answer in 15 seconds'),
  network: describeUnreachable('Could not connect'),
  serverError: describeUnreachable('The server reported an error'),
  throttled: describeUnreachable('The server is busy'),
  sessionLimit: describeUnreachable('Too many web mail sessions are open'),
  invalidResponse: describeUnreachable('The server sent an unexpected answer'),
  staleCanary: describeUnreachable('The server did not accept the session'),
  forbidden: describeUnreachable('The server refused the check'),
  tooManyItems: {
    icon: 'calendar-alert',
    title: 'Too many events',
    detail: 'Over 1,000 in the next 7 days',
  },
  responseTooLarge: {
    icon: 'alert-circle-outline',
    title: 'Too much data',
    detail: 'The server sent over 10 MB',
  },
  deviceError: {
    icon: 'cellphone-remove',
    title: 'Could not update this phone',
    detail: 'An alert or event was not saved',
  },
};

/** Returns the icon, title and detail of a check's outcome. */
export function describeCheck({ reason, newMessageCount }) {
  const newMail = newMessageCount > 0 && {
    icon: 'email-outline',
    title: formatCount(newMessageCount, 'new message'),
  };
  if (reason) {
    const text = CHECK_REASONS[reason];
    return newMail ? { ...newMail, detail: `Calendar: ${text.detail}` } : text;
  }
  if (newMessageCount === undefined) {
    return { icon: 'calendar-check-outline', title: 'Calendar updated' };
  }
  return newMail || { icon: 'check', title: 'Nothing new' };
}

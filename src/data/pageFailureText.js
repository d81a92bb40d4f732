import { getProductName } from '../services/account/serverVersion';

const CONNECTION_MESSAGES = {
  offline: 'This phone is offline. Connect and try again.',
  hostNotFound:
    'No server was found at that address. Check it, and turn on your company VPN if you need one.',
  network:
    'The server did not answer. Check your connection, and turn on your company VPN if you need one.',
  timeout:
    'The server did not answer in 15 seconds. Check your connection and try again.',
  certificate:
    "This phone does not trust the server's certificate, so Postbell did not connect. Ask your IT team to fix it or to install your company's certificate.",
  serverError: 'The server reported an error. Try again in a few minutes.',
  crashed: 'The page closed unexpectedly. Close other apps and try again.',
};

const UNRECOGNISED_PAGE_MESSAGES = {
  unknownPage:
    'That address does not lead to a web mail page that Postbell knows. Check it in a browser, or try Federated company sign-in.',
  httpChallenge:
    'The server asks for a Basic or Windows sign-in instead of showing a sign-in page. Ask your IT team for an address that has one.',
};

/** Returns the reason for a failed Test, its cause, and the field to correct. */
export function describeSetupFailure({ cause, version }) {
  if (cause === 'rejected') {
    return {
      title: 'Wrong credentials',
      message: 'Check your username and password. Nothing was saved.',
      field: 'password',
    };
  }
  if (cause === 'wrongVersion') {
    return {
      title: 'Not version 2016',
      message: `This server runs ${getProductName(version)} (version ${version}). Postbell works only with Exchange 2016.`,
      field: 'serverAddress',
    };
  }
  if (cause in UNRECOGNISED_PAGE_MESSAGES) {
    return {
      title: 'Page not recognised',
      message: UNRECOGNISED_PAGE_MESSAGES[cause],
      field: 'serverAddress',
    };
  }
  if (cause in CONNECTION_MESSAGES) {
    return {
      title: 'Server unreachable',
      message: CONNECTION_MESSAGES[cause],
      field: cause === 'hostNotFound' ? 'serverAddress' : null,
    };
  }
  return {
    title: 'Could not save',
    message:
      "This phone's secure storage is not available. Restart the phone and try again.",
  };
}

const WEB_MAIL_FAILURES = {
  offline: {
    icon: 'cloud-off-outline',
    title: 'You are offline',
    message:
      'Your mail will open when you are connected again. Your meetings are in Reminders.',
  },
  certificate: {
    icon: 'shield-alert-outline',
    tone: 'error',
    title: 'This connection is not secure',
  },
  serverError: { icon: 'server-off', title: 'The server has a problem' },
  crashed: { icon: 'alert-circle-outline', title: 'The page stopped working' },
  unknownPage: {
    icon: 'help-circle-outline',
    title: 'Page not available',
    message: 'The server could not show that page.',
  },
  httpChallenge: {
    icon: 'help-circle-outline',
    title: 'Page not recognised',
    message: UNRECOGNISED_PAGE_MESSAGES.httpChallenge,
  },
  rejected: {
    icon: 'account-key-outline',
    tone: 'error',
    title: 'Sign in again',
    message:
      'Your password was not accepted. Postbell has stopped using it, so that your account does not get locked.',
    nextStep: 'openAccount',
  },
  passwordMissing: {
    icon: 'account-key-outline',
    title: 'Sign in again',
    message: 'Your saved password is no longer on this phone.',
    nextStep: 'openAccount',
  },
  attemptsExhausted: {
    icon: 'account-clock-outline',
    title: 'Sign-in did not finish',
    message:
      'Postbell stopped after three tries, so that your account does not get locked.',
    nextStep: 'signIn',
  },
  signedOut: {
    icon: 'logout',
    tone: 'primary',
    title: 'You signed out of web mail',
    message: 'Alerts are off until you sign in again.',
    nextStep: 'signIn',
  },
};

export function describeWebMailFailure(cause) {
  return {
    icon: 'lan-disconnect',
    tone: 'warning',
    title: 'Server unreachable',
    message: CONNECTION_MESSAGES[cause],
    nextStep: 'retry',
    ...WEB_MAIL_FAILURES[cause],
  };
}

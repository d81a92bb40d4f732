export const FAULTS = {
  '': 'None',
  unauthorized: '401 Unauthorized',
  timeout: 'No answer',
  connectionReset: 'Connection reset',
  truncated: 'Truncated response',
  throttled: 'Throttled',
  serverError: '503 Unavailable',
  htmlPage: 'Maintenance page',
  sessionLimit: 'Session limit',
  oversized: 'Over 10 MB',
  blocked: 'Checks blocked',
};

export const FAULT_SCOPES = {
  all: 'All requests',
  service: 'Service calls',
  mail: 'Mail query',
  calendar: 'Calendar query',
  signIn: 'Sign-in',
};

export const VERSIONS = {
  '14.3.513.0': 'Exchange 2010',
  '15.0.1497.2': 'Exchange 2013',
  '15.1.2507.39': 'Exchange 2016',
  '15.2.1544.4': 'Exchange 2019',
};

export const SIGN_IN_MODES = {
  forms: 'Exchange form',
  adfs: 'AD FS',
  entra: 'Entra',
  proxy: 'Reverse proxy',
  basic: 'Basic challenge',
  unrecognized: 'Another site',
};

export const SIGN_IN_INTERRUPTIONS = {
  '': 'None',
  secondFactor: 'Second factor',
  expiredPassword: 'Expired password',
  languageSelection: 'Language page',
};

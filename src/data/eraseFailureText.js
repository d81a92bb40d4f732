const NAMES_BY_STEP = {
  password: 'your saved password',
  savedCookies: 'your session',
  cookies: 'your session',
  tasks: 'background checks',
  copiedEvents: 'copied events',
  alerts: 'notifications',
  badge: 'the app badge',
  webStorage: 'saved web pages',
  attachments: 'cached attachments',
};

/** Describes the steps of `eraseAccount` that failed. */
export function describeEraseFailure(failedSteps) {
  const names = [...new Set(failedSteps.map(step => NAMES_BY_STEP[step]))].join(
    ', ',
  );
  const nextStep = failedSteps.includes('copiedEvents')
    ? 'Delete the events in your calendar app.'
    : 'Reinstall Postbell to remove everything.';
  return `Could not remove ${names}. ${nextStep}`;
}

import { describeAlertStatus } from '../../../src/data/alertStatusText';
import { getAlertStatus } from '../../../src/services/checks/alertStatus';
import { createDateFormatter } from '../../../src/utils/dateFormatter';
import { parseTime, parseTimestamp } from '../../support/clock';
import { buildAccount, buildState } from '../../support/records';

const NEEDS_AUTO_LOGIN = 'Notifications need auto login to reach Inbox';
const clock = {
  now: parseTime('20:00'),
  dateFormatter: createDateFormatter({
    languageTag: 'en-GB',
    uses24HourClock: true,
  }),
};

function getStatus({
  account,
  settings,
  checks,
  permissions,
  ...changes
} = {}) {
  const status = getAlertStatus({
    platform: 'android',
    account: buildAccount(account),
    settings: buildState('settings', settings),
    checks: buildState('checks', {
      lastAttemptAt: parseTimestamp('19:58'),
      ...checks,
    }),
    permissions: {
      isAllowed: true,
      blockedKinds: [],
      canScheduleExact: true,
      isBatteryOptimized: false,
      isBackgroundRefreshOn: true,
      ...permissions,
    },
    isOnline: true,
    now: clock.now,
    ...changes,
  });
  return { ...status, ...describeAlertStatus(status, clock) };
}

function buildHistory(...times) {
  return times.map(time => ({
    at: parseTimestamp(time),
    trigger: 'scheduled',
    intervalMin: 15,
    result: 'checked',
  }));
}

it.each`
  state                                                                 | reason                    | level        | action                        | detail
  ${{}}                                                                 | ${'working'}              | ${'working'} | ${undefined}                  | ${'Last checked 2 min ago'}
  ${{ checks: { lastAttemptAt: null } }}                                | ${'noChecksYet'}          | ${'working'} | ${undefined}                  | ${'Waiting for the first check'}
  ${{ account: { status: 'authFailed' } }}                              | ${'authFailed'}           | ${'stopped'} | ${'openAccount'}              | ${NEEDS_AUTO_LOGIN}
  ${{ account: { autoLogin: false } }}                                  | ${'autoLoginOff'}         | ${'stopped'} | ${'openAccount'}              | ${NEEDS_AUTO_LOGIN}
  ${{ account: { suspendReason: 'passwordMissing' } }}                  | ${'passwordMissing'}      | ${'stopped'} | ${'openAccount'}              | ${NEEDS_AUTO_LOGIN}
  ${{ account: { suspendReason: 'attemptsExhausted' } }}                | ${'attemptsExhausted'}    | ${'stopped'} | ${'signIn'}                   | ${NEEDS_AUTO_LOGIN}
  ${{ account: { suspendReason: 'userActionNeeded' } }}                 | ${'userActionNeeded'}     | ${'stopped'} | ${'signIn'}                   | ${NEEDS_AUTO_LOGIN}
  ${{ account: { suspendReason: 'sessionEnded' } }}                     | ${'sessionEnded'}         | ${'stopped'} | ${'signIn'}                   | ${NEEDS_AUTO_LOGIN}
  ${{ account: { suspendReason: 'signedOut' } }}                        | ${'signedOut'}            | ${'stopped'} | ${'signIn'}                   | ${NEEDS_AUTO_LOGIN}
  ${{ account: { suspendReason: 'blocked' } }}                          | ${'blocked'}              | ${'stopped'} | ${'retryTrialCheck'}          | ${'Your server blocks background checks'}
  ${{ checks: { lastErrorCode: 'forbidden', failureCount: 1 } }}        | ${'blocked'}              | ${'stopped'} | ${'retryTrialCheck'}          | ${'Your server blocks background checks'}
  ${{ permissions: { isAllowed: false } }}                              | ${'notificationsDenied'}  | ${'stopped'} | ${'allowNotifications'}       | ${'Notifications are not allowed'}
  ${{ permissions: { blockedKinds: ['mail'] } }}                        | ${'channelBlocked'}       | ${'stopped'} | ${'openNotificationSettings'} | ${'A notification category is off'}
  ${{ platform: 'ios', permissions: { isBackgroundRefreshOn: false } }} | ${'backgroundRefreshOff'} | ${'stopped'} | ${'openAppSettings'}          | ${'Background App Refresh is off'}
  ${{ settings: { pausedUntil: parseTimestamp('21:00') } }}             | ${'paused'}               | ${'off'}     | ${'resumeAlerts'}             | ${'No checks until 21:00'}
  ${{ settings: { offTimeOn: true } }}                                  | ${'offTime'}              | ${'off'}     | ${'openSettings'}             | ${'No checks until Wed 07:00'}
  ${{ settings: { mailNotify: false } }}                                | ${'mailNotifyOff'}        | ${'off'}     | ${'openSettings'}             | ${'You turned them off in Settings'}
  ${{ isOnline: false }}                                                | ${'offline'}              | ${'late'}    | ${'checkNow'}                 | ${'This phone is offline'}
  ${{ checks: { lastErrorCode: 'timeout' } }}                           | ${'checkFailed'}          | ${'late'}    | ${'checkNow'}                 | ${'Server unreachable. No answer in 15 seconds.'}
  ${{ checks: { lastErrorCode: 'tooManyItems' } }}                      | ${'checkFailed'}          | ${'late'}    | ${'checkNow'}                 | ${'Too many events. Over 1,000 in the next 7 days.'}
  ${{ permissions: { canScheduleExact: false } }}                       | ${'exactAlarmsDenied'}    | ${'late'}    | ${'openAlarmSettings'}        | ${'On-time alerts are not allowed'}
  ${{ permissions: { isBatteryOptimized: true } }}                      | ${'batteryOptimized'}     | ${'late'}    | ${'openBatterySettings'}      | ${'Battery saver limits Postbell'}
  ${{ checks: { history: buildHistory('19:58', '19:10', '18:20') } }}   | ${'checksDelayed'}        | ${'late'}    | ${'openAppSettings'}          | ${'Your phone is holding checks back'}
  ${{ checks: { history: buildHistory('15:00') } }}                     | ${'checksDelayed'}        | ${'late'}    | ${'openAppSettings'}          | ${'Your phone is holding checks back'}
`(
  'names $reason ("$detail") and offers $action',
  ({ state, ...expectedStatus }) => {
    expect(getStatus(state)).toMatchObject(expectedStatus);
  },
);

it('reports a stop ahead of a delay, and marks both preconditions', () => {
  const status = getStatus({
    permissions: { isAllowed: false, isBatteryOptimized: true },
  });

  expect(status.reason).toBe('notificationsDenied');
  expect(status.preconditions.filter(({ problem }) => problem)).toMatchObject([
    { id: 'notifications' },
    { id: 'battery' },
  ]);
});

it('ignores a blocked channel that is not in use', () => {
  const status = getStatus({
    settings: { remindersOn: false },
    permissions: { blockedKinds: ['reminder'] },
  });

  expect(status.reason).toBe('working');
});

it('lists no Android precondition on iOS', () => {
  const { preconditions } = getStatus({ platform: 'ios' });

  expect(preconditions.map(({ id }) => id)).toEqual([
    'autoLogin',
    'backgroundCalls',
    'notifications',
    'backgroundRefresh',
  ]);
});

it.each([
  [{ offTimeOn: true }, 'Off until 07:00'],
  [{ offTimeOn: true, wholeDaysOff: [3, 4] }, 'Off until Fri'],
  [{ offTimeOn: true, wholeDaysOff: [0, 1, 2, 3, 4, 5, 6] }, 'Off every day'],
])('labels the chip for %j as "%s"', (settings, expectedLabel) => {
  expect(getStatus({ settings }).chipLabel).toBe(expectedLabel);
});

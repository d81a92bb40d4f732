import moment from 'moment';
import { getAchievedIntervalMin } from './checkHistory';
import { getOffPeriod, isOffTime, isPaused } from './offTime';
import { getAccountStopReason } from './skipReason';

// Checks count as late once they are this many intervals apart.
const LATE_INTERVAL_FACTOR = 2;

// Every reason that stops or delays alerts, most important first. `precondition`
// is the row of the Alert status screen that the reason fails.
const PROBLEMS = [
  ['authFailed', 'stopped', 'openAccount', 'autoLogin'],
  ['autoLoginOff', 'stopped', 'openAccount', 'autoLogin'],
  ['passwordMissing', 'stopped', 'openAccount', 'autoLogin'],
  ['attemptsExhausted', 'stopped', 'signIn', 'autoLogin'],
  ['userActionNeeded', 'stopped', 'signIn', 'autoLogin'],
  ['sessionEnded', 'stopped', 'signIn', 'autoLogin'],
  ['signedOut', 'stopped', 'signIn', 'autoLogin'],
  ['blocked', 'stopped', 'retryTrialCheck', 'backgroundCalls'],
  ['notificationsDenied', 'stopped', 'allowNotifications', 'notifications'],
  ['channelBlocked', 'stopped', 'openNotificationSettings', 'notifications'],
  ['backgroundRefreshOff', 'stopped', 'openAppSettings', 'backgroundRefresh'],
  ['paused', 'off', 'resumeAlerts'],
  ['offTime', 'off', 'openSettings'],
  ['mailNotifyOff', 'off', 'openSettings'],
  ['offline', 'late', 'checkNow'],
  ['checkFailed', 'late', 'checkNow'],
  ['exactAlarmsDenied', 'late', 'openAlarmSettings', 'exactAlarms'],
  ['batteryOptimized', 'late', 'openBatterySettings', 'battery'],
  ['checksDelayed', 'late', 'openAppSettings'],
].map(([reason, level, action, precondition]) => ({
  reason,
  level,
  action,
  precondition,
}));

const PRECONDITIONS_BY_PLATFORM = {
  android: [
    'autoLogin',
    'backgroundCalls',
    'notifications',
    'exactAlarms',
    'battery',
  ],
  ios: ['autoLogin', 'backgroundCalls', 'notifications', 'backgroundRefresh'],
};

function isDelayed({ platform, settings, checks, now }, achievedIntervalMin) {
  // iOS promises no interval, and no setting there would shorten it.
  if (platform === 'ios' || checks.history.length === 0) {
    return false;
  }
  const [{ at, lastAt = at }] = checks.history;
  const currentGapMin = moment(now).diff(lastAt, 'minutes');
  return (
    Math.max(currentGapMin, achievedIntervalMin) >
    settings.intervalMin * LATE_INTERVAL_FACTOR
  );
}

function findProblems(state, achievedIntervalMin) {
  const { account, settings, checks, permissions, isOnline, now } = state;
  const isKindInUse = {
    mail: settings.mailNotify,
    reminder: settings.remindersOn,
    account: true,
  };
  const isPresent = {
    blocked: checks.lastErrorCode === 'forbidden' && checks.failureCount > 0,
    notificationsDenied: !permissions.isAllowed,
    channelBlocked: permissions.blockedKinds.some(kind => isKindInUse[kind]),
    backgroundRefreshOff: !permissions.isBackgroundRefreshOn,
    paused: isPaused(settings, now),
    offTime: isOffTime(settings, now),
    mailNotifyOff: !settings.mailNotify,
    offline: !isOnline,
    checkFailed: checks.lastErrorCode !== null,
    exactAlarmsDenied: !permissions.canScheduleExact,
    batteryOptimized: permissions.isBatteryOptimized,
    checksDelayed: isDelayed(state, achievedIntervalMin),
  };
  const accountStopReason = getAccountStopReason(account);
  return PROBLEMS.filter(
    ({ reason }) => reason === accountStopReason || isPresent[reason],
  );
}

/**
 * Derives whether alerts work. The result has the most important `reason`, its
 * `level` ('working', 'late', 'stopped' or 'off') and the `action` that fixes
 * it, and each precondition with the `problem` that fails it.
 */
export function getAlertStatus(state) {
  const { platform, settings, checks, now } = state;
  const achievedIntervalMin = getAchievedIntervalMin(
    checks.history,
    settings.intervalMin,
  );
  const problems = findProblems(state, achievedIntervalMin);
  const { reason, level, action } = problems[0] ?? {
    reason: checks.lastAttemptAt ? 'working' : 'noChecksYet',
    level: 'working',
  };
  return {
    reason,
    level,
    action,
    preconditions: PRECONDITIONS_BY_PLATFORM[platform].map(id => ({
      id,
      problem: problems.find(problem => problem.precondition === id) ?? null,
    })),
    achievedIntervalMin,
    offUntil: isOffTime(settings, now) ? getOffPeriod(settings, now).end : null,
    lastAttemptAt: checks.lastAttemptAt,
    lastErrorCode: checks.lastErrorCode,
  };
}

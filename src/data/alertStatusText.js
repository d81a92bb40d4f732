import moment from 'moment';
import { formatTimeSince } from '../utils/dateFormatter';
import { CHECK_REASONS } from './checkText';

const LEVELS = {
  working: {
    icon: 'bell-check-outline',
    tone: 'success',
    title: 'Alerts are working',
    shortLabel: 'Alerts on',
  },
  late: {
    icon: 'bell-alert-outline',
    tone: 'warning',
    title: 'Alerts may arrive late',
    shortLabel: 'May be late',
  },
  stopped: {
    icon: 'bell-off-outline',
    tone: 'error',
    title: 'Alerts are off',
    shortLabel: 'Alerts off',
  },
  off: {
    icon: 'bell-off-outline',
    tone: 'primary',
    title: 'Mail alerts are off',
    shortLabel: 'Mail muted',
  },
};

const OFF_PERIODS = {
  offTime: { title: 'Off time', shortLabel: 'Off' },
  paused: { title: 'Alerts are paused', shortLabel: 'Paused' },
};

const PROBLEMS = {
  ...CHECK_REASONS,
  mailNotifyOff: { title: 'You turned them off in Settings' },
  notificationsDenied: { title: 'Notifications are not allowed' },
  channelBlocked: {
    title: 'A notification category is off',
    detail: "Turn on all of Postbell's categories",
  },
  backgroundRefreshOff: {
    title: 'Background App Refresh is off',
    detail: 'Low Power Mode also turns it off',
  },
  exactAlarmsDenied: {
    title: 'On-time alerts are not allowed',
    detail: 'They can be up to an hour late',
  },
  batteryOptimized: {
    title: 'Battery saver limits Postbell',
    detail: 'Set its battery use to unrestricted',
  },
  checksDelayed: { title: 'Your phone is holding checks back' },
};

const MET_PRECONDITIONS = {
  autoLogin: 'Auto login reaches the Inbox',
  backgroundCalls: 'Background checks allowed',
  notifications: 'Notifications allowed',
  exactAlarms: 'On-time reminders allowed',
  battery: 'No battery limits',
  backgroundRefresh: 'Background App Refresh is on',
};

export function describePrecondition({ id, problem }) {
  if (!problem) {
    return {
      icon: 'check-circle',
      iconColor: 'success',
      title: MET_PRECONDITIONS[id],
    };
  }
  const { title, detail } = PROBLEMS[problem.reason];
  return {
    icon: 'alert-circle',
    iconColor: LEVELS[problem.level].tone,
    title,
    detail,
  };
}

function describeOffPeriod({ reason, offUntil }, { now, dateFormatter }) {
  const { title, shortLabel } = OFF_PERIODS[reason];
  const text = {
    ...LEVELS.off,
    icon: PROBLEMS[reason].icon,
    title,
    shortLabel,
  };
  if (offUntil === null) {
    return {
      ...text,
      chipLabel: 'Off every day',
      detail: 'Every day is set as a day off',
    };
  }
  const isWithinOneDay = moment(offUntil).diff(now, 'hours') < 24;
  const end = isWithinOneDay
    ? dateFormatter.formatTime(offUntil)
    : dateFormatter.formatDay(offUntil, now);
  return {
    ...text,
    chipLabel: `${shortLabel} until ${end}`,
    detail: `No checks until ${dateFormatter.formatDayAndTime(offUntil, now)}`,
  };
}

function getDetail(
  { reason, preconditions, lastAttemptAt, lastErrorCode },
  now,
) {
  if (reason === 'working') {
    return `Last checked ${formatTimeSince(lastAttemptAt, now)}`;
  }
  if (reason === 'noChecksYet') {
    return 'Waiting for the first check';
  }
  if (reason === 'checkFailed') {
    return `${PROBLEMS[lastErrorCode].title}. ${PROBLEMS[lastErrorCode].detail}.`;
  }
  const needsAutoLogin = preconditions.some(
    ({ id, problem }) => id === 'autoLogin' && problem,
  );
  return needsAutoLogin
    ? 'Notifications need auto login to reach Inbox'
    : PROBLEMS[reason].title;
}

/** Returns the icon, tone and texts of a result of `getAlertStatus`. */
export function describeAlertStatus(status, clock) {
  if (status.reason in OFF_PERIODS) {
    return describeOffPeriod(status, clock);
  }
  const level = LEVELS[status.level];
  return {
    ...level,
    chipLabel: level.shortLabel,
    detail: getDetail(status, clock.now),
  };
}

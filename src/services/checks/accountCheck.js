import moment from 'moment';
import { CALENDAR_RANGE_DAYS } from '../../constants/settingLimits';
import { createConnection } from '../exchange/connection';
import { createExchangeClient } from '../exchange/exchangeClient';
import { ExchangeError } from '../exchange/ExchangeError';
import { fetchCalendarItems, fetchUnreadMessages } from '../exchange/mailbox';
import { createSessionRenewal } from '../exchange/sessionRenewal';
import { estimateQueryStart, getQueryStart } from './newMessages';
import { isOffTime } from './offTime';
import { getSkipReason } from './skipReason';

// Refusals of the sign-in guard that say nothing about the server.
const SKIP_CODES = ['signInInProgress', 'secureStoreUnreadable'];

/** Resolves to `{ value }` or `{ errorCode }`, so that one half cannot stop the other. */
function captureResult(promise) {
  return promise.then(
    value => ({ value }),
    error => ({
      errorCode: error instanceof ExchangeError ? error.code : 'deviceError',
    }),
  );
}

/** Runs one half. `isAnswered` tells whether the mailbox answered, even if `applyData` failed. */
async function runHalf(fetchData, applyData, signal) {
  const { value, errorCode } = await captureResult(fetchData());
  if (errorCode || signal.aborted) {
    return { errorCode, isAnswered: false };
  }
  return {
    ...(await captureResult(applyData(value, signal))),
    isAnswered: true,
  };
}

/** One check: the mail half, then the calendar half. */
export function createAccountCheck(dependencies) {
  const {
    adapters,
    stores,
    sessionCookies,
    accountStatus,
    mailAlerts,
    calendarReconciler,
  } = dependencies;

  async function fetchMail(client) {
    const mailState = stores.mail.getState();
    const estimatedStart = estimateQueryStart(mailState, Date.now());
    const response = await fetchUnreadMessages(client, estimatedStart);
    const queryStart = getQueryStart(mailState, response);
    return queryStart < estimatedStart
      ? fetchUnreadMessages(client, queryStart)
      : response;
  }

  function fetchCalendar(client) {
    const start = Date.now();
    const end = moment(start).add(CALENDAR_RANGE_DAYS, 'days').valueOf();
    return fetchCalendarItems(client, { start, end });
  }

  function recordAttempt({ mail, calendar, errorCode }) {
    const now = moment().toISOString();
    const { status, attemptCount } = stores.account.getAccount();
    const { failureCount, calendarUpdatedAt } = stores.checks.getState();
    const isAnswered = half => half.isAnswered;
    const halves = mail ? [mail, calendar] : [calendar];
    // A half that keeps failing must not slow the other one down.
    const hasReachedMailbox = halves.some(isAnswered);
    const reachability = halves.every(isAnswered) ? 'ok' : 'unreachable';
    stores.account.updateAccount({
      status: status === 'authFailed' ? status : reachability,
      attemptCount: hasReachedMailbox ? 0 : attemptCount,
    });
    stores.checks.setState({
      lastAttemptAt: now,
      lastErrorCode: errorCode ?? null,
      failureCount: hasReachedMailbox ? 0 : failureCount + 1,
      calendarUpdatedAt: isAnswered(calendar) ? now : calendarUpdatedAt,
    });
  }

  async function checkServer(signal) {
    const account = stores.account.getAccount();
    const settings = stores.settings.getState();
    const connection = createConnection(adapters, {
      serverUrl: account.serverUrl,
      signal,
    });
    const client = createExchangeClient(
      connection,
      createSessionRenewal(dependencies, { account, connection }),
    );

    const shouldCheckMail =
      settings.mailNotify && !isOffTime(settings, Date.now());
    const mail = shouldCheckMail
      ? await runHalf(
          () => fetchMail(client),
          mailAlerts.applyUnreadMessages,
          signal,
        )
      : null;
    const calendar = await runHalf(
      () => fetchCalendar(client),
      calendarReconciler.applyServerItems,
      signal,
    );
    if (signal.aborted) {
      return { result: 'skipped', reason: 'aborted' };
    }
    const errorCode = mail?.errorCode ?? calendar.errorCode;
    if (SKIP_CODES.includes(errorCode)) {
      return { result: 'skipped', reason: errorCode };
    }
    recordAttempt({ mail, calendar, errorCode });
    await sessionCookies.saveCookies();
    return {
      result: errorCode ? 'failed' : 'checked',
      reason: errorCode,
      newMessageCount: mail?.value,
    };
  }

  async function findSkipReason(trigger) {
    const isOnline = await adapters.networkMonitor.isOnline();
    const skipReason = getSkipReason({
      account: stores.account.getAccount(),
      settings: stores.settings.getState(),
      checks: stores.checks.getState(),
      isOnline,
      trigger,
      now: Date.now(),
    });
    if (skipReason) {
      return skipReason;
    }
    const { errorCode } = await captureResult(sessionCookies.restoreCookies());
    return errorCode ? 'secureStoreUnreadable' : null;
  }

  /** Returns the outcome: `{ result, reason, newMessageCount }`. */
  return async function checkAccount({ trigger, signal }) {
    await accountStatus.postPendingAlert();
    const skipReason = await findSkipReason(trigger);
    const outcome = skipReason
      ? { result: 'skipped', reason: skipReason }
      : await checkServer(signal);
    if (outcome.result !== 'checked' && !signal.aborted) {
      // Only the earliest reminders are scheduled, and the rest need no server.
      await calendarReconciler.reconcileReminders({ signal });
    }
    return outcome;
  };
}

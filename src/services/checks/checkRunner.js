import { Mutex } from 'async-mutex';
import moment from 'moment';
import { addHistoryEntry } from './checkHistory';

/** Runs one check at a time, and none while the account is being changed. */
export function createCheckRunner(services) {
  const { stores, checkAccount } = services;
  const accountLock = new Mutex();
  let runningCheck = null;
  let abortController = null;

  async function runAndRecordCheck(trigger, signal) {
    const at = moment().toISOString();
    const { intervalMin } = stores.settings.getState();
    const outcome = await checkAccount({ trigger, signal }).catch(() => ({
      result: 'failed',
      reason: 'deviceError',
    }));
    if (!signal.aborted) {
      stores.checks.setState(({ history }) => ({
        history: addHistoryEntry(history, {
          at,
          trigger,
          intervalMin,
          ...outcome,
        }),
      }));
    }
    return outcome;
  }

  /**
   * Runs a check, or joins the one in progress, and returns its outcome.
   * `trigger` is 'scheduled', 'event' (resume or reconnect; ignores backoff) or
   * 'manual' (also updates the calendar in off time).
   */
  async function runBackgroundCheck({ trigger = 'scheduled' } = {}) {
    const { account, isErasePending } = stores.account.getState();
    if (isErasePending && !accountLock.isLocked()) {
      // Read at call time, because accountEraser is built on this runner.
      await services.accountEraser.eraseLeftovers();
    }
    if (!account || isErasePending || accountLock.isLocked()) {
      return { result: 'skipped', reason: 'noAccount' };
    }
    if (!runningCheck) {
      abortController = new AbortController();
      runningCheck = runAndRecordCheck(trigger, abortController.signal).finally(
        () => {
          runningCheck = null;
          stores.runtime.setState({ isChecking: false });
        },
      );
      stores.runtime.setState({ isChecking: true });
    }
    return runningCheck;
  }

  async function waitUntilIdle() {
    await Promise.allSettled([runningCheck]);
  }

  /** Aborts a running check, and gives `task` sole use of the account and its cookies. */
  function runWithAccountLock(task) {
    abortController?.abort();
    return accountLock.runExclusive(async () => {
      stores.runtime.setState({ isAccountLocked: true });
      try {
        await waitUntilIdle();
        return await task();
      } finally {
        stores.runtime.setState({ isAccountLocked: false });
      }
    });
  }

  return { runBackgroundCheck, waitUntilIdle, runWithAccountLock };
}

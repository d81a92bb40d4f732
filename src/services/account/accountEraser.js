const USER_STORE_NAMES = ['settings', 'mail', 'calendar', 'checks'];

/** Removes everything that an account put on the phone. */
export function createAccountEraser({
  adapters,
  stores,
  sessionCookies,
  calendarReconciler,
  checkRunner,
  downloads,
}) {
  const { alertScheduler, credentialStorage } = adapters;

  const secretSteps = {
    password: () => credentialStorage.deleteSecret('password'),
    savedCookies: () => sessionCookies.deleteSavedCookies(),
    cookies: () => adapters.cookieJar.clearCookies(),
  };
  const allSteps = {
    ...secretSteps,
    // This waits for a running reconciliation, so it precedes the alerts step.
    copiedEvents: () => calendarReconciler.deleteAllCopies(),
    alerts: () => alertScheduler.cancelAll(),
    badge: () => alertScheduler.setBadgeCount(0),
    webStorage: () => adapters.webStorage.clearAll(),
    attachments: () => downloads.clearDownloads(),
    // Last, so that the background task can finish an interrupted sign-out.
    tasks: () => adapters.backgroundScheduler.stop(),
  };

  async function runSteps(steps) {
    const failedSteps = [];
    for (const [name, runStep] of Object.entries(steps)) {
      await runStep().catch(() => failedSteps.push(name));
    }
    return failedSteps;
  }

  async function eraseData(storeNames) {
    stores.account.setState({ isErasePending: true });
    const failedSteps = await runSteps(allSteps);
    stores.runtime.setState({ deniedSettings: [], pendingDestination: null });
    storeNames.forEach(name => stores[name].resetState());
    return failedSteps;
  }

  /**
   * Returns the names of the steps that failed. The caller holds the account
   * lock, and then replaces the account record.
   */
  function eraseAccount() {
    return eraseData(USER_STORE_NAMES);
  }

  /** Returns the names of the steps that failed. */
  function signOut() {
    // Saved before the wait for a running check, during which the process can end.
    stores.account.setState({ isErasePending: true });
    return checkRunner.runWithAccountLock(async () => {
      const account = stores.account.getAccount();
      if (account) {
        await Promise.allSettled([sessionCookies.restoreCookies()]);
        await Promise.allSettled([
          sessionCookies.endServerSession(account.serverUrl),
        ]);
      }
      stores.license.resetState();
      // In one step, or a screen would render in between and save a setting.
      return eraseData([...USER_STORE_NAMES, 'account']);
    });
  }

  /** Keeps the account and the open page, and deletes the saved password and cookies. */
  async function disableAutoLogin() {
    await secretSteps.password();
    stores.account.updateAccount({ autoLogin: false });
    await checkRunner.waitUntilIdle();
    await secretSteps.savedCookies();
  }

  /**
   * Finishes an interrupted sign-out or `disableAutoLogin`, and removes the
   * secrets that iOS keeps after an uninstall.
   */
  async function eraseLeftovers() {
    const { account, isErasePending } = stores.account.getState();
    if (isErasePending) {
      await signOut();
    } else if (!account) {
      await checkRunner.runWithAccountLock(() => runSteps(secretSteps));
    } else if (!account.autoLogin) {
      await Promise.allSettled([secretSteps.savedCookies()]);
    }
  }

  return { eraseAccount, signOut, disableAutoLogin, eraseLeftovers };
}

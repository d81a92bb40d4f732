import { createStore } from 'zustand/vanilla';
import { getViewUrl } from '../exchange/owaUrls';
import { CONNECTION_CAUSES } from './loadFailure';
import { createWebPage } from './webPage';

// A content process that ends again within this time is not reloaded.
const CRASH_LOOP_WINDOW_MS = 30000;
// A check gives these suspend reasons after it has lost the session.
const SESSION_END_REASONS = [
  'sessionEnded',
  'userActionNeeded',
  'attemptsExhausted',
];

/** The page of the Web Mail screen: when it loads, signs in and is replaced. */
export function createWebMail({
  adapters,
  stores,
  signInGuard,
  sessionCookies,
  checkRunner,
  webSignIn,
  links,
}) {
  const { appState, deviceInfo } = adapters;
  const store = createStore(() => ({ page: null }));
  const getPage = () => store.getState().page;
  const getPhase = () => getPage()?.store.getState().phase;
  const isOnline = () => stores.runtime.getState().isOnline;
  let isStarted = false;
  let loadCount = 0;
  let pendingView = null;
  let hasSignedOut = false;
  let lastCrashAt = -Infinity;

  function waitUntilActive() {
    return new Promise(resolve => {
      if (appState.isActive()) {
        resolve();
        return;
      }
      const unsubscribe = appState.subscribe(() => {
        unsubscribe();
        resolve();
      });
    });
  }

  function canLoad() {
    const account = stores.account.getAccount();
    return (
      isStarted &&
      account !== null &&
      account.status !== 'authFailed' &&
      !stores.runtime.getState().isAccountLocked
    );
  }

  function closePage() {
    loadCount += 1;
    getPage()?.failSignIn('closed');
    store.setState({ page: null });
  }

  async function requestPassword(page, attempt) {
    await waitUntilActive();
    await checkRunner.waitUntilIdle();
    if (page.store.getState().phase === 'failed') {
      return null;
    }
    if (hasSignedOut) {
      page.failSignIn('signedOut');
      return null;
    }
    // A check has signed in since this page loaded, and a new view shares its session.
    if (
      signInGuard.getBackgroundAttemptCount() !== attempt.backgroundAttemptCount
    ) {
      loadPage();
      return null;
    }
    // Exchange's form after a company's form is a second attempt by the same page.
    signInGuard.endAttempt('webView');
    const { password = null, refusal } = await signInGuard.beginAttempt(
      'webView',
      attempt,
    );
    // A tap allows one attempt.
    attempt.isUserRequested = false;
    if (refusal === 'attemptsExhausted' || refusal === 'passwordMissing') {
      page.failSignIn(refusal);
    }
    return password;
  }

  function takePendingUrl() {
    const view = pendingView ?? { view: 'inbox' };
    pendingView = null;
    return getViewUrl(stores.account.getAccount().serverUrl, view);
  }

  function handlePhaseChange(page, phase) {
    if (phase === 'inbox') {
      hasSignedOut = false;
      if (deviceInfo.platform === 'android') {
        page.clearHistory();
      }
      if (pendingView) {
        page.openUrl(takePendingUrl());
      }
    }
    if (phase === 'userAction' && hasSignedOut) {
      page.failSignIn('signedOut');
    } else if (phase !== 'signingIn') {
      webSignIn.handlePhase(page);
    }
  }

  function handleSignOut() {
    hasSignedOut = true;
    webSignIn.handleSignOut();
  }

  async function loadPage({ isUserRequested = false } = {}) {
    closePage();
    const loadNumber = loadCount;
    // iOS can mount the screens during a background launch.
    await waitUntilActive();
    if (canLoad()) {
      // Without the saved cookies the page asks for a sign-in, which is handled.
      await Promise.allSettled([sessionCookies.restoreCookies()]);
    }
    if (loadNumber !== loadCount || !canLoad()) {
      return;
    }
    const attempt = {
      isUserRequested,
      backgroundAttemptCount: signInGuard.getBackgroundAttemptCount(),
    };
    const page = createWebPage({
      account: stores.account.getAccount(),
      url: takePendingUrl(),
      isSetup: false,
      appState,
      requestPassword: () => requestPassword(page, attempt),
      isOnline,
      onLink: links.handleLink,
      onSignOut: handleSignOut,
    });
    page.store.subscribe((state, previous) => {
      if (state.phase !== previous.phase) {
        handlePhaseChange(page, state.phase);
      } else if (state.inboxDocumentId !== previous.inboxDocumentId) {
        webSignIn.handlePhase(page);
      }
    });
    if (!isOnline()) {
      page.failSignIn('offline');
    }
    store.setState({ page });
  }

  /** The user's own request to sign in, which overrides a sign-out and the attempt limit. */
  function signIn() {
    hasSignedOut = false;
    return loadPage({ isUserRequested: true });
  }

  function reloadPage() {
    if (getPhase() !== 'inbox') {
      loadPage();
    } else if (isOnline()) {
      getPage().reloadPage();
    }
  }

  /** An open page may not notice that its session has ended, and only its sign-in resumes checks. */
  function reloadIfSessionEnded() {
    const suspendReason = stores.account.getAccount()?.suspendReason;
    if (
      SESSION_END_REASONS.includes(suspendReason) &&
      getPhase() === 'inbox' &&
      appState.isActive() &&
      isOnline()
    ) {
      getPage().reloadUnlessDraft();
    }
  }

  /** Shows `{ view, itemId }` now, or once the Inbox has been reached. */
  function showView(view) {
    pendingView = view;
    if (getPhase() === 'inbox') {
      getPage().openUrl(takePendingUrl());
      // The notification that asks to open the app leads here.
      if (view.view === 'inbox') {
        reloadIfSessionEnded();
      }
    } else if (getPhase() === 'failed') {
      loadPage();
    }
  }

  function handleProcessEnd(page) {
    // iOS also reports this for a view that is being removed.
    if (page !== getPage() || getPhase() === 'failed') {
      return;
    }
    if (Date.now() - lastCrashAt < CRASH_LOOP_WINDOW_MS) {
      page.failSignIn('crashed');
    } else {
      lastCrashAt = Date.now();
      loadPage();
    }
  }

  function handleRuntimeChange(state, previous) {
    const failureCause = getPage()?.store.getState().failureCause;
    const hasReconnected = state.isOnline && !previous.isOnline;
    if (
      state.isAccountLocked !== previous.isAccountLocked ||
      (hasReconnected && CONNECTION_CAUSES.includes(failureCause))
    ) {
      loadPage();
    }
  }

  /** Keeps a page loaded until the returned function is called. */
  function startWebMail() {
    isStarted = true;
    const stopFunctions = [
      stores.runtime.subscribe(handleRuntimeChange),
      appState.subscribe(reloadIfSessionEnded),
    ];
    loadPage();
    return () => {
      isStarted = false;
      stopFunctions.forEach(stop => stop());
      closePage();
    };
  }

  return {
    store,
    startWebMail,
    signIn,
    reloadPage,
    showView,
    handleProcessEnd,
  };
}

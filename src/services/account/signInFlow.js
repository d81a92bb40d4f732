import { createStore } from 'zustand/vanilla';
import { getOrigin } from '../../utils/url';
import { REQUEST_TIMEOUT_MS } from '../exchange/connection';
import { buildFillScript } from '../webMail/pageScripts/fillScript';
import { STOP_OBSERVER_SCRIPT } from '../webMail/pageScripts/observerScript';
import { setForegroundTimeout } from './foregroundTimeout';
import {
  getSignInStep,
  getTrustedOrigins,
  includesPassword,
} from './signInStep';

// How long an unrecognised page is given to redirect or to build its form.
const SETTLE_DELAY_MS = 2500;

/**
 * The sign-in state machine of one web view, for Setup's Test and Web Mail.
 *
 * Phases: 'signingIn' (the page is covered), 'confirmOrigin', 'userAction' (the
 * page is shown), 'inbox' and 'failed', which is final. `requestPassword`
 * resolves to the password, or to null to leave the form to the user.
 */
export function createSignInFlow({
  account,
  isSetup,
  appState,
  requestPassword,
  injectScript,
}) {
  const store = createStore(() => ({
    phase: 'signingIn',
    account,
    pageOrigin: getOrigin(account.serverUrl),
    hasLoadedPage: false,
    progress: 0,
    version: null,
    submissions: [],
    unconfirmedOrigin: null,
    inboxOrigin: null,
    inboxDocumentId: null,
    failureCause: null,
  }));
  const { getState, setState } = store;
  let currentPage = null;
  let shownPages = [];
  let isRequestingPassword = false;
  // Only the 'signingIn' phase has a timeout.
  let cancelTimeout = null;

  function isFailed() {
    return getState().phase === 'failed';
  }

  function restartTimeout(callback, delayMs) {
    cancelTimeout?.();
    cancelTimeout = setForegroundTimeout(appState, callback, delayMs);
  }

  function enterPhase(phase, changes) {
    if (isFailed()) {
      return;
    }
    if (phase === 'signingIn') {
      restartTimeout(handleTimeout, REQUEST_TIMEOUT_MS);
    } else {
      cancelTimeout();
    }
    // Leaving the Inbox starts a new sign-in.
    const submissions =
      getState().phase === 'inbox' ? [] : getState().submissions;
    setState({ phase, inboxOrigin: null, submissions, ...changes });
  }

  function failSignIn(failureCause, changes) {
    enterPhase('failed', { failureCause, ...changes });
  }

  function handleTimeout() {
    if (currentPage && getState().progress === 1) {
      enterPhase('userAction');
    } else {
      failSignIn('timeout');
    }
  }

  function fillForm(password) {
    const trustedOrigins = getTrustedOrigins(getState().account);
    injectScript(
      buildFillScript({ username: account.username, password, trustedOrigins }),
    );
  }

  function submitForm(password) {
    enterPhase('signingIn');
    setState({ submissions: [...getState().submissions, currentPage] });
    shownPages = [];
    fillForm(password);
  }

  async function submitPassword() {
    enterPhase('signingIn');
    isRequestingPassword = true;
    const password = await requestPassword();
    isRequestingPassword = false;
    if (isFailed()) {
      return;
    }
    // The page can change while the password is being read.
    if (getNextStep().type !== 'submitPassword') {
      runNextStep();
    } else if (password === null) {
      fillForm(null);
      enterPhase('userAction');
    } else {
      submitForm(password);
    }
  }

  function showPage() {
    // Once signed in, any other page on the mail origin is the user's own navigation.
    if (currentPage.origin !== getState().inboxOrigin) {
      shownPages.push(currentPage);
      enterPhase('userAction');
    }
  }

  const stepHandlers = {
    wait: () => getState().phase === 'signingIn' && enterPhase('signingIn'),
    showPage,
    confirmOrigin: ({ origin }) =>
      enterPhase('confirmOrigin', { unconfirmedOrigin: origin }),
    submitUsername: () => submitForm(null),
    submitPassword,
    fail: ({ cause, version = null }) => failSignIn(cause, { version }),
    inbox: ({ origin, version }) => {
      injectScript(STOP_OBSERVER_SCRIPT);
      enterPhase('inbox', {
        inboxOrigin: origin,
        inboxDocumentId: currentPage.documentId,
        version,
      });
    },
  };

  function getNextStep() {
    const { phase, submissions } = getState();
    return getSignInStep(currentPage, {
      account: getState().account,
      isSetup,
      submissions: phase === 'inbox' ? [] : submissions,
      shownPages,
    });
  }

  function runNextStep() {
    const step = getNextStep();
    const applyStep = () => stepHandlers[step.type](step);
    const { phase, progress } = getState();
    if (!step.shouldSettle || phase === 'inbox') {
      applyStep();
    } else if (phase === 'signingIn') {
      const delayMs = progress < 1 ? REQUEST_TIMEOUT_MS : SETTLE_DELAY_MS;
      restartTimeout(applyStep, delayMs);
    }
  }

  function handlePage(page) {
    if (isFailed()) {
      return;
    }
    currentPage = page;
    setState({
      pageOrigin: page.origin,
      hasLoadedPage: true,
      version: getState().version ?? page.resourceVersion,
    });
    if (!isRequestingPassword) {
      runNextStep();
    }
  }

  function handleProgress(progress) {
    setState({ progress });
    if (progress < 1) {
      stepHandlers.wait();
    } else if (
      getState().phase === 'signingIn' &&
      currentPage &&
      getNextStep().shouldSettle
    ) {
      // iOS reports a page before it has finished loading.
      runNextStep();
    }
  }

  /** Covers the page before a sign-in form can appear in it. */
  function handleSignInNavigation(pageOrigin) {
    if (getState().phase === 'inbox') {
      enterPhase('signingIn');
    }
    setState({ pageOrigin });
  }

  function confirmOrigin() {
    const { account: currentAccount, unconfirmedOrigin } = getState();
    const signInOrigins = [...currentAccount.signInOrigins, unconfirmedOrigin];
    enterPhase('signingIn', { account: { ...currentAccount, signInOrigins } });
    runNextStep();
  }

  function hasSubmittedPassword() {
    const { phase, submissions } = getState();
    return phase !== 'inbox' && includesPassword(submissions);
  }

  enterPhase('signingIn');
  return {
    store,
    handlePage,
    handleProgress,
    handleSignInNavigation,
    confirmOrigin,
    hasSubmittedPassword,
    failSignIn,
  };
}

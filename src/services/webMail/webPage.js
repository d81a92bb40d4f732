import { getOrigin } from '../../utils/url';
import { createSignInFlow } from '../account/signInFlow';
import { getTrustedOrigins } from '../account/signInStep';
import { isRejectionUrl } from '../exchange/responseStatus';
import {
  getHttpErrorCause,
  getLoadErrorCause,
  isCertificateError,
} from './loadFailure';
import { getNavigationAction, isSignOutUrl } from './navigationPolicy';
import { parsePageReport } from './pageReport';
import {
  buildNavigationScript,
  RELOAD_SCRIPT,
  RELOAD_UNLESS_DRAFT_SCRIPT,
} from './pageScripts/navigationScript';
import { buildObserverScript } from './pageScripts/observerScript';

function removeFragment(url) {
  return url.split('#')[0];
}

/**
 * One web view's lifetime. It feeds the view's events to the sign-in flow and
 * the navigation policy. `onLink(action, url)` receives what does not load in
 * the view, and `onSignOut` a sign-out inside the page.
 */
export function createWebPage({
  account,
  url,
  isSetup,
  appState,
  requestPassword,
  isOnline,
  onLink,
  onSignOut,
}) {
  const id = Math.random().toString(36).slice(2);
  const webViewRef = { current: null };
  const injectScript = script => webViewRef.current?.injectJavaScript(script);
  const flow = createSignInFlow({
    account,
    isSetup,
    appState,
    requestPassword,
    injectScript,
  });
  let currentUrl = url;
  let requestedUrl = url;
  let canGoBack = false;

  function getAction(request) {
    return getNavigationAction(request, flow.store.getState());
  }

  function canRejectPassword(responseUrl) {
    const trustedOrigins = getTrustedOrigins(flow.store.getState().account);
    return (
      flow.hasSubmittedPassword() &&
      trustedOrigins.includes(getOrigin(responseUrl))
    );
  }

  function trackSignInUrl(signInUrl) {
    // In the background this is the page's inactivity timeout, not the user.
    if (isSignOutUrl(signInUrl) && appState.isActive()) {
      onSignOut?.();
    }
    if (isRejectionUrl(signInUrl) && canRejectPassword(signInUrl)) {
      flow.failSignIn('rejected');
    }
    flow.handleSignInNavigation(getOrigin(signInUrl));
  }

  /** Returns whether the view may load the request. Android waits only 250 ms for it. */
  function handleRequest(request) {
    const action = getAction(request);
    if (action !== 'load' && action !== 'signIn') {
      onLink?.(action, request.url);
      return false;
    }
    if (request.isTopFrame === false) {
      return true;
    }
    const isSignedIn = flow.store.getState().phase === 'inbox';
    // A failed load would replace the page, and any draft in it.
    if (
      isSignedIn &&
      !isOnline() &&
      removeFragment(request.url) !== removeFragment(currentUrl)
    ) {
      return false;
    }
    // The sign-in pages stay in the history on iOS.
    if (
      isSignedIn &&
      action === 'signIn' &&
      request.navigationType === 'backforward'
    ) {
      return false;
    }
    requestedUrl = request.url;
    if (action === 'signIn') {
      trackSignInUrl(request.url);
    }
    return true;
  }

  function openUrl(targetUrl, { isPopUp } = {}) {
    if (
      handleRequest({ url: targetUrl, isPopUp }) &&
      (isOnline() || targetUrl !== currentUrl)
    ) {
      injectScript(buildNavigationScript(targetUrl));
    }
  }

  // iOS cancels a response that it cannot show and reports it here.
  function handleFileDownload(fileUrl) {
    const isOnMailOrigin = getAction({ url: fileUrl }) === 'load';
    onLink?.(
      isOnMailOrigin ? 'download' : getAction({ url: fileUrl }),
      fileUrl,
    );
  }

  // Android does not ask before a POST, so its result is seen only here.
  function handleNavigationState(state) {
    currentUrl = state.url;
    canGoBack = state.canGoBack;
    if (getAction(state) === 'signIn') {
      trackSignInUrl(state.url);
    }
  }

  function handleMessage(message) {
    const page = parsePageReport(message, id);
    if (page) {
      flow.handlePage(page);
    }
  }

  function handleLoadError(error) {
    flow.failSignIn(isOnline() ? getLoadErrorCause(error) : 'offline');
  }

  // Android reports a certificate error here if the view does not show that URL yet.
  function handleResourceError(error) {
    const isSigningIn = flow.store.getState().phase !== 'inbox';
    if (
      isSigningIn &&
      isCertificateError(error) &&
      error.url.startsWith(`${getOrigin(requestedUrl)}/`)
    ) {
      flow.failSignIn('certificate');
    }
  }

  function handleHttpError(error) {
    const cause = getHttpErrorCause(error);
    flow.failSignIn(
      cause === 'httpChallenge' && canRejectPassword(error.url)
        ? 'rejected'
        : cause,
    );
  }

  /** Returns false if the page has no history to go back to. */
  function goBack() {
    if (canGoBack) {
      webViewRef.current?.goBack();
    }
    return canGoBack;
  }

  /** Android only. It keeps Back from returning to the sign-in pages. */
  function clearHistory() {
    webViewRef.current?.clearHistory();
    canGoBack = false;
  }

  return {
    id,
    url,
    webViewRef,
    store: flow.store,
    observerScript: buildObserverScript(id),
    confirmOrigin: flow.confirmOrigin,
    hasSubmittedPassword: flow.hasSubmittedPassword,
    failSignIn: flow.failSignIn,
    handleProgress: flow.handleProgress,
    handleRequest,
    handleFileDownload,
    handleNavigationState,
    handleMessage,
    handleLoadError,
    handleResourceError,
    handleHttpError,
    openUrl,
    reloadPage: () => injectScript(RELOAD_SCRIPT),
    reloadUnlessDraft: () => injectScript(RELOAD_UNLESS_DRAFT_SCRIPT),
    goBack,
    clearHistory,
  };
}

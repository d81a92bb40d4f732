import { createEventDispatcher } from './createEventDispatcher';

const PING_TIMEOUT_MS = 1000;
const BLANK_PAGE = { title: '', canGoBack: false, canGoForward: false };

/** The preview's half of the fake web view; the page's half is the fake server's webViewBridge.js. */
export function createFrameController({ host, getFrameWindow, getProps }) {
  const dispatcher = createEventDispatcher(host.platform, getProps);
  // Null while the frame holds no document of the fake server.
  let page = null;
  let requestedUrl = null;
  let isAwaitingCommit = false;
  let historyIndex = 0;
  let firstHistoryIndex = 0;
  let pingTimer;

  const describeTarget = url => ({ ...BLANK_PAGE, ...page, url });

  // As on a phone, a command reaches whichever document is current.
  function sendCommand(type, details) {
    getFrameWindow()?.postMessage({ type, ...details }, '*');
  }

  function sendReachability() {
    if (page) {
      sendCommand('setReachable', {
        isReachable: !host.getFailureType(page.url),
      });
    }
  }

  function discardPage() {
    page = null;
    isAwaitingCommit = false;
    getFrameWindow().location.replace('about:blank');
  }

  function reportStart(url) {
    requestedUrl = url;
    isAwaitingCommit = true;
    dispatcher.emitProgress(describeTarget(url), 0.1);
  }

  function reportFailure(url, failureType) {
    requestedUrl = url;
    // Android replaces the page with an error page. iOS keeps it, unless the
    // browser has already replaced it.
    if (host.platform === 'android' || failureType === 'connection') {
      discardPage();
    }
    dispatcher.emitError(describeTarget(url), failureType);
  }

  function loadUrl(url, navigationType) {
    clearTimeout(pingTimer);
    const failureType = host.getFailureType(url);
    const isFragmentChange = url.startsWith(`${page?.url.split('#')[0]}#`);
    if (failureType && !isFragmentChange) {
      reportFailure(url, failureType);
    } else if (page) {
      sendCommand('navigate', { targetUrl: url, navigationType });
    } else {
      reportStart(url);
      getFrameWindow().location.replace(url);
    }
  }

  const pageEventHandlers = {
    commit({ statusCode }) {
      requestedUrl = page.url;
      isAwaitingCommit = false;
      sendReachability();
      dispatcher.emitCommit(page, statusCode);
    },
    load() {
      sendCommand('runScript', { script: getProps().injectedJavaScript ?? '' });
      dispatcher.emitLoad(page);
    },
    navigationRequest({ targetUrl, navigationType }) {
      if (dispatcher.shouldStartLoad(describeTarget(targetUrl))) {
        loadUrl(targetUrl, navigationType);
      }
    },
    navigationStart: ({ targetUrl }) => reportStart(targetUrl),
    navigationFailure: ({ targetUrl }) =>
      reportFailure(targetUrl, host.getFailureType(targetUrl) ?? 'offline'),
    historyChange: () => dispatcher.emitHistoryChange(page),
    message: ({ data }) => dispatcher.emitMessage(page, data),
    openWindow: ({ targetUrl }) => dispatcher.emitOpenWindow(targetUrl),
  };

  function handleMessage({ source, data }) {
    if (source === getFrameWindow() && data?.page) {
      clearTimeout(pingTimer);
      historyIndex = data.historyIndex;
      // The index restarts when the frame changes origin.
      firstHistoryIndex = Math.min(firstHistoryIndex, historyIndex);
      page = { ...data.page, canGoBack: historyIndex > firstHistoryIndex };
      pageEventHandlers[data.type]?.(data);
    }
  }

  function clearHistory() {
    firstHistoryIndex = historyIndex;
    page &&= { ...page, canGoBack: false };
  }

  function endContentProcess() {
    discardPage();
    dispatcher.emitProcessEnd();
  }

  return {
    /** Returns the function that disconnects. */
    connectFrame() {
      window.addEventListener('message', handleMessage);
      const unsubscribers = [
        host.onDeviceChange(sendReachability),
        host.onContentProcessEnd(endContentProcess),
      ];
      return () => {
        window.removeEventListener('message', handleMessage);
        unsubscribers.forEach(unsubscribe => unsubscribe());
        clearTimeout(pingTimer);
      };
    },

    /** Loads asynchronously, as a native view does. Returns the function that cancels. */
    loadSource(url) {
      const timer = setTimeout(() => {
        if (url === page?.url) {
          return;
        }
        // Android does not ask before it loads `source`.
        if (
          host.platform === 'android' ||
          dispatcher.shouldStartLoad(describeTarget(url))
        ) {
          loadUrl(url, 'push');
        }
      });
      return () => clearTimeout(timer);
    },

    /** An iframe also fires `load` for the browser's error page, which answers no ping. */
    verifyLoad() {
      if (isAwaitingCommit) {
        clearTimeout(pingTimer);
        sendCommand('ping');
        pingTimer = setTimeout(
          () => reportFailure(requestedUrl, 'connection'),
          PING_TIMEOUT_MS,
        );
      }
    },

    refMethods: {
      injectJavaScript: script => sendCommand('runScript', { script }),
      goBack: () => page?.canGoBack && sendCommand('goBack'),
      ...(host.platform === 'android' && { clearHistory }),
    },
  };
}

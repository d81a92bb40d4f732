import { act, screen, waitFor } from '@testing-library/react-native';
import NativeWebViewModule from 'react-native-webview/src/NativeRNCWebViewModule';
import { Commands } from 'react-native-webview/src/RNCWebViewNativeComponent';
import AndroidWebView from 'react-native-webview/src/WebView.android';
import IosWebView from 'react-native-webview/src/WebView.ios';

// The library's own JavaScript runs. Only its native half is replaced.
jest.mock('react-native-webview/src/NativeRNCWebViewModule', () => ({
  shouldStartLoadWithLockIdentifier: jest.fn(),
}));
jest.mock('react-native-webview/src/RNCWebViewNativeComponent', () => ({
  __esModule: true,
  default: 'RNCWebView',
  Commands: {
    injectJavaScript: jest.fn(),
    goBack: jest.fn(),
    clearHistory: jest.fn(),
  },
}));

const LOAD_ERRORS = {
  android: {
    hostNotFound: { code: -2, description: 'net::ERR_NAME_NOT_RESOLVED' },
    certificate: {
      code: 3,
      description: 'SSL error: The certificate authority is not trusted',
    },
  },
  ios: {
    hostNotFound: {
      code: -1003,
      domain: 'NSURLErrorDomain',
      description: 'Host not found.',
    },
    certificate: {
      code: -1202,
      domain: 'NSURLErrorDomain',
      description: 'The certificate is invalid.',
    },
  },
};

beforeEach(() => jest.clearAllMocks());

function queryView() {
  return screen.container.queryAll(({ type }) => type === 'RNCWebView').at(-1);
}

function emitEvent(propName, nativeEvent) {
  let isPrevented = false;
  return act(async () =>
    queryView()?.props[propName]({
      nativeEvent,
      persist() {},
      preventDefault: () => (isPrevented = true),
      isDefaultPrevented: () => isPrevented,
    }),
  );
}

/** Emits the native events of react-native-webview, in the shapes and order of `platform`. */
export function createWebViewDriver(platform) {
  const isAndroid = platform === 'android';

  async function findView() {
    await waitFor(() => expect(queryView()).toBeDefined());
    return queryView();
  }

  /** Returns whether the app allowed the load. */
  async function requestLoad(url, iosMembers) {
    const members = isAndroid
      ? {}
      : { isTopFrame: true, navigationType: 'click', ...iosMembers };
    await emitEvent('onShouldStartLoadWithRequest', {
      url,
      lockIdentifier: 1,
      ...members,
    });
    return NativeWebViewModule.shouldStartLoadWithLockIdentifier.mock
      .lastCall[0];
  }

  // Android does not ask before a first load or a POST.
  async function startLoad(url) {
    await findView();
    if (!isAndroid) {
      await requestLoad(url);
    }
    await emitEvent('onLoadingProgress', { url, progress: 0.1 });
    await emitEvent('onLoadingStart', { url, loading: true, canGoBack: false });
  }

  async function finishLoad(url) {
    await emitEvent('onLoadingProgress', { url, progress: 0.9 });
    await emitEvent('onLoadingProgress', { url, progress: 1 });
    await emitEvent('onLoadingFinish', {
      url,
      loading: false,
      canGoBack: false,
    });
  }

  async function postReport(report, senderUrl = report.url) {
    const [, token] =
      queryView()?.props.injectedJavaScript.match(/"token":"(\w+)"/) ?? [];
    const url = isAndroid ? new URL(senderUrl).origin : senderUrl;
    await emitEvent('onMessage', {
      url,
      data: JSON.stringify({ token, ...report }),
    });
  }

  /** iOS runs the injected script before the load finishes, and Android after. */
  async function loadPage(report) {
    await startLoad(report.url);
    if (isAndroid) {
      await finishLoad(report.url);
      await postReport(report);
    } else {
      await postReport(report);
      await finishLoad(report.url);
    }
  }

  async function failLoad(url, cause) {
    const error = { url, ...LOAD_ERRORS[platform][cause] };
    await startLoad(url);
    if (isAndroid && cause === 'certificate') {
      await emitEvent('onLoadingSubResourceError', error);
      return;
    }
    if (isAndroid) {
      await finishLoad(url);
    }
    await emitEvent('onLoadingError', error);
  }

  async function respondWithStatus(url, statusCode) {
    await startLoad(url);
    await emitEvent('onHttpError', { url, statusCode });
    await finishLoad(url);
  }

  return {
    WebView: isAndroid ? AndroidWebView : IosWebView,
    commands: Commands,
    queryView,
    findView,
    emitEvent,
    requestLoad,
    startLoad,
    postReport,
    loadPage,
    failLoad,
    respondWithStatus,
    pushHistory: url =>
      emitEvent(isAndroid ? 'onLoadingStart' : 'onLoadingFinish', {
        url,
        loading: false,
        canGoBack: true,
      }),
    endProcess: () =>
      emitEvent(
        isAndroid ? 'onRenderProcessGone' : 'onContentProcessDidTerminate',
        {},
      ),
    countScriptsWith: text =>
      Commands.injectJavaScript.mock.calls.filter(([, script]) =>
        script.includes(text),
      ).length,
  };
}

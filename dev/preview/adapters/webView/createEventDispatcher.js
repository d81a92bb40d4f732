import { LOAD_ERRORS } from './loadErrors';

/**
 * Calls the event props with the shapes and in the order that
 * react-native-webview uses on `platform`. A `page` is
 * `{ url, title, canGoBack, canGoForward }`.
 */
export function createEventDispatcher(platform, getProps) {
  const isAndroid = platform === 'android';

  function emitEvent(propName, nativeEvent) {
    const event = new Event(propName, { cancelable: true });
    getProps()[propName]?.(Object.assign(event, { nativeEvent }));
  }

  function emitNavigationState(propNames, page, loading) {
    const nativeEvent = { ...page, loading };
    propNames.forEach(propName => emitEvent(propName, nativeEvent));
    getProps().onNavigationStateChange?.(nativeEvent);
  }

  function emitProgress(page, progress) {
    emitEvent('onLoadProgress', { ...page, progress });
  }

  function emitLoad(page) {
    emitProgress(page, 1);
    emitNavigationState(['onLoad', 'onLoadEnd'], page, false);
  }

  return {
    emitProgress,
    emitLoad,
    shouldStartLoad(page) {
      const iosMembers = {
        isTopFrame: true,
        mainDocumentURL: page.url,
        navigationType: 'other',
      };
      const request = isAndroid ? page : { ...page, ...iosMembers };
      const { onShouldStartLoadWithRequest = () => true } = getProps();
      return onShouldStartLoadWithRequest(request);
    },
    emitCommit(page, statusCode) {
      if (statusCode >= 400) {
        emitEvent('onHttpError', { ...page, statusCode, description: '' });
      }
      emitNavigationState(['onLoadStart'], page, true);
      emitProgress(page, 0.6);
    },
    emitHistoryChange(page) {
      const propNames = isAndroid ? ['onLoadStart'] : ['onLoad', 'onLoadEnd'];
      emitNavigationState(propNames, page, false);
    },
    emitError(page, failureType) {
      // Android reports a failed load as finished first.
      if (isAndroid) {
        emitLoad(page);
      } else {
        emitProgress(page, 1);
      }
      const nativeEvent = { ...page, ...LOAD_ERRORS[platform][failureType] };
      emitEvent('onError', nativeEvent);
      emitEvent('onLoadEnd', nativeEvent);
    },
    emitMessage(page, data) {
      const url = isAndroid ? new URL(page.url).origin : page.url;
      emitEvent('onMessage', { ...page, url, data });
    },
    emitOpenWindow(targetUrl) {
      emitEvent('onOpenWindow', { targetUrl });
    },
    emitProcessEnd() {
      if (isAndroid) {
        emitEvent('onRenderProcessGone', { didCrash: false });
      } else {
        emitEvent('onContentProcessDidTerminate', {});
      }
    },
  };
}

/* global navigation */

// In a web view the page is the top frame. An iframe's `window.top` cannot be
// redefined, so an injected script gets a proxy of the window instead.
function runAsTopFrame(script) {
  const selfNames = ['window', 'self', 'top', 'parent'];
  const windowProxy = new Proxy(
    {},
    {
      get(_, key) {
        const value = selfNames.includes(key) ? windowProxy : window[key];
        const isMethod = typeof value === 'function' && !value.prototype;
        return isMethod ? value.bind(window) : value;
      },
      set: (_, key, value) => Reflect.set(window, key, value),
    },
  );
  // eslint-disable-next-line no-new-func
  new Function(...selfNames, script)(...selfNames.map(() => windowProxy));
}

// The page's half of the preview's fake web view: it reports what a native web
// view observes, and runs the commands that one can give.
function connectWebView(previewOrigin) {
  const nativeFetch = window.fetch;
  let isReachable = true;
  let isNavigationApproved = false;

  function sendEvent(type, details) {
    const page = {
      url: location.href,
      title: document.title,
      canGoForward: navigation.canGoForward,
    };
    const historyIndex = navigation.currentEntry?.index ?? 0;
    parent.postMessage({ type, page, historyIndex, ...details }, previewOrigin);
  }

  const commands = {
    ping: () => sendEvent('pong'),
    goBack: () => navigation.back(),
    setReachable(command) {
      isReachable = command.isReachable;
    },
    runScript: ({ script }) => runAsTopFrame(script),
    navigate({ targetUrl, navigationType }) {
      const method = navigationType === 'push' ? 'assign' : navigationType;
      isNavigationApproved = true;
      location[method](targetUrl);
      isNavigationApproved = false;
    },
  };

  function handleNavigation(event) {
    const { destination, navigationType, formData, cancelable } = event;
    if (destination.sameDocument) {
      return;
    }
    const targetUrl = destination.url;
    const needsApproval =
      !isNavigationApproved &&
      !formData &&
      ['push', 'replace'].includes(navigationType);
    if (needsApproval) {
      event.preventDefault();
      sendEvent('navigationRequest', { targetUrl, navigationType });
    } else if (!isReachable && cancelable) {
      event.preventDefault();
      sendEvent('navigationFailure', { targetUrl });
    } else {
      sendEvent('navigationStart', { targetUrl });
    }
  }

  // New windows and other schemes do not reach the navigate event.
  function handleClick(event) {
    const link = event.target.closest('a[href]');
    if (link?.target === '_blank') {
      event.preventDefault();
      window.open(link.href);
    } else if (link && !link.protocol.startsWith('http')) {
      event.preventDefault();
      sendEvent('navigationRequest', {
        targetUrl: link.href,
        navigationType: 'push',
      });
    }
  }

  window.ReactNativeWebView = {
    postMessage: data => sendEvent('message', { data: String(data) }),
  };
  window.open = url => {
    sendEvent('openWindow', { targetUrl: new URL(url, location.href).href });
    return null;
  };
  window.fetch = (...args) =>
    isReachable
      ? nativeFetch(...args)
      : Promise.reject(new TypeError('Failed to fetch'));

  addEventListener('message', ({ source, origin, data }) => {
    if (source === parent && origin === previewOrigin) {
      commands[data.type](data);
    }
  });
  addEventListener('click', handleClick);
  addEventListener('load', () => sendEvent('load'));
  navigation.addEventListener('navigate', handleNavigation);
  navigation.addEventListener('currententrychange', () =>
    sendEvent('historyChange'),
  );

  const [{ responseStatus }] = performance.getEntriesByType('navigation');
  sendEvent('commit', { statusCode: responseStatus });
}

if (parent !== window) {
  connectWebView(document.currentScript.dataset.previewOrigin);
}

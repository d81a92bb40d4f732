import { useTheme } from '@react-navigation/native';
import { memo } from 'react';
import { useServices } from '../hooks/useServices';

// The library opens anything outside this list without asking the navigation policy.
const ALL_ORIGINS = ['*'];

/** Connects a web view to a page from `createWebPage`. */
function MailWebView({ page, onProcessEnd }) {
  const { WebView } = useServices().adapters;
  const { colors } = useTheme();

  function handleError(event) {
    // Otherwise the library covers the page with its own error view.
    event.preventDefault();
    page.handleLoadError(event.nativeEvent);
  }

  return (
    <WebView
      key={page.id}
      ref={page.webViewRef}
      source={{ uri: page.url }}
      originWhitelist={ALL_ORIGINS}
      injectedJavaScript={page.observerScript}
      onMessage={({ nativeEvent }) => page.handleMessage(nativeEvent)}
      onShouldStartLoadWithRequest={page.handleRequest}
      onOpenWindow={({ nativeEvent }) =>
        page.openUrl(nativeEvent.targetUrl, { isPopUp: true })
      }
      onFileDownload={({ nativeEvent }) =>
        page.handleFileDownload(nativeEvent.downloadUrl)
      }
      onNavigationStateChange={page.handleNavigationState}
      onLoadProgress={({ nativeEvent }) =>
        page.handleProgress(nativeEvent.progress)
      }
      onError={handleError}
      onHttpError={({ nativeEvent }) => page.handleHttpError(nativeEvent)}
      onLoadSubResourceError={({ nativeEvent }) =>
        page.handleResourceError(nativeEvent)
      }
      onRenderProcessGone={() => onProcessEnd(page)}
      onContentProcessDidTerminate={() => onProcessEnd(page)}
      allowsBackForwardNavigationGestures
      // A preview would load the link without the navigation policy.
      allowsLinkPreview={false}
      contentMode="mobile"
      style={{ backgroundColor: colors.webPage }}
    />
  );
}

export default memo(MailWebView);

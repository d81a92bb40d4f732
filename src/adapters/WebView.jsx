import { WebView as NativeWebView } from 'react-native-webview';
import { USER_AGENT } from './userAgent';

/** A web view with the cookies and the user agent of `httpTransport`. */
export default function WebView(props) {
  return (
    <NativeWebView sharedCookiesEnabled userAgent={USER_AGENT} {...props} />
  );
}

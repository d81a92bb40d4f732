import { createBrowserCookieJar } from './cookieJar';
import { createBrowserHttpTransport } from './httpTransport';
import TimePickerDialog from './TimePickerDialog';
import TimePickerFields from './TimePickerFields';
import FakeWebView from './webView/FakeWebView';

/** The adapters that need a browser; `device` provides the others. */
export function createBrowserAdapters({
  device,
  network,
  server,
  contentProcessEnd,
}) {
  const { platform } = device.deviceInfo;
  const webViewHost = {
    platform,
    getFailureType: network.getFailureType,
    onDeviceChange: device.subscribe,
    onContentProcessEnd: contentProcessEnd.subscribe,
  };

  return {
    httpTransport: createBrowserHttpTransport(network),
    cookieJar: createBrowserCookieJar(server, network),
    fileDownloader: {
      ...device.fileDownloader,
      async downloadToCache(request) {
        network.assertReachable(request.url);
        return device.fileDownloader.downloadToCache(request);
      },
    },
    WebView: props => <FakeWebView {...props} host={webViewHost} />,
    TimePicker: platform === 'ios' ? TimePickerFields : TimePickerDialog,
  };
}

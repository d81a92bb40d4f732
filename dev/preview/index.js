import { installClock } from './phone/installClock';
import { installViewport } from './phone/installViewport';

if (location.hostname === 'localhost') {
  // Libraries capture these globals as they load, so the import comes after.
  const clock = installClock();
  installViewport(document.getElementById('screen'));
  window.phoneReady = import('./startPreview').then(({ startPreview }) =>
    startPreview(clock),
  );
} else {
  // The fake server's cookies reach the app only from the same host name.
  location.hostname = 'localhost';
}

import { Dimensions } from 'react-native';

function getFontScale() {
  return Number(document.body.style.getPropertyValue('--font-scale') || 1);
}

/** Makes `visualViewport`, the source of `Dimensions`, describe the phone's screen. */
export function installViewport(screenElement) {
  const viewport = new EventTarget();

  function measureScreen() {
    const { clientWidth: width, clientHeight: height } = screenElement;
    Object.assign(viewport, { width, height, scale: 1 });
    viewport.dispatchEvent(new Event('resize'));
    // react-native-web always reports 1.
    Object.defineProperty(Dimensions.get('window'), 'fontScale', {
      get: getFontScale,
    });
  }

  measureScreen();
  new ResizeObserver(measureScreen).observe(screenElement);
  window.visualViewport = viewport;
}

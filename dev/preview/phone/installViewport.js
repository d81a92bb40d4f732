/** Makes `visualViewport`, the source of `Dimensions`, describe the phone's screen. */
export function installViewport(screenElement) {
  const viewport = new EventTarget();

  function measureScreen() {
    const { clientWidth: width, clientHeight: height } = screenElement;
    Object.assign(viewport, { width, height, scale: 1 });
    viewport.dispatchEvent(new Event('resize'));
  }

  measureScreen();
  new ResizeObserver(measureScreen).observe(screenElement);
  window.visualViewport = viewport;
}

:root {
  color-scheme: light dark;
}

body {
  --screen-height: 100dvh;
  --status-bar-height: 0px;
  --home-bar-height: 0px;
  --system-bar-display: none;

  display: flex;
  align-items: center;
  justify-content: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: var(--background);
  color: var(--text);
  font:
    14px Roboto,
    system-ui,
    sans-serif;
}

#screen {
  position: relative;
  flex: none;
  width: 100%;
  height: var(--screen-height);
  contain: strict;

  * {
    scrollbar-width: none;
  }
}

#app {
  display: flex;
  flex-direction: column;
  height: 100%;
  isolation: isolate;
}

#screen:has(.home-screen) #app {
  visibility: hidden;
}

#panel {
  display: none;
}

/* The safe area is measured on an element that is padded with
   env(safe-area-inset-*), from the edges of the browser window. */
body > [style*='safe-area-inset'] {
  --screen-margin: calc((100dvh - var(--screen-height)) / 2);

  padding-top: calc(var(--screen-margin) + var(--status-bar-height)) !important;
  padding-bottom: calc(
    var(--screen-margin) + var(--home-bar-height)
  ) !important;
}

.web-view {
  position: absolute;
  width: 100%;
  height: 100%;
  border: 0;
  color-scheme: light;
}

.icon {
  font: 18px/1 MaterialDesignIcons;
}

body.has-system-bars {
  --status-bar-height: 44px;
  --home-bar-height: 20px;
  --system-bar-display: flex;
}

/* A smaller window shows the app alone. */
@media (min-width: 860px) and (min-height: 520px) {
  body:not(.is-full-screen) {
    --screen-height: min(844px, 100dvh - 40px);
    --status-bar-height: 44px;
    --home-bar-height: 20px;
    --system-bar-display: flex;

    gap: 44px;
    padding: 0 16px 0 32px;
    background: light-dark(#dde3e7, #080d10);

    #screen {
      width: 390px;
      border-radius: 38px;
      box-shadow:
        0 0 0 9px #11191e,
        0 0 0 11px #47555e,
        0 18px 48px rgb(0 0 0 / 30%);
    }

    #panel {
      display: block;
    }
  }
}

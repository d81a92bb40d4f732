.status-bar {
  position: absolute;
  inset: 0 0 auto;
  display: var(--system-bar-display);
  align-items: center;
  gap: 6px;
  height: var(--status-bar-height);
  padding: 0 26px;
  color: #fff;
  font-weight: 500;
  pointer-events: none;

  /* Two blended layers give white on a dark backdrop and black on a light one. */
  &[data-layer='darken'] {
    color: #808080;
    mix-blend-mode: color-burn;
  }

  &[data-layer='invert'] {
    mix-blend-mode: difference;
  }

  /* Generated text is not matched by a test that looks for a time in the app. */
  [data-time]::before {
    content: attr(data-time);
  }

  .icon {
    font-size: 16px;
  }

  .spacer {
    flex: 1;
  }
}

.home-indicator {
  position: absolute;
  inset: auto calc(50% - 56px) 7px;
  display: var(--system-bar-display);
  height: 4px;
  border-radius: 2px;
  background: #8a969d;
  pointer-events: none;
}

.home-screen {
  position: absolute;
  inset: 0;
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 110px 0 80px;
  background: linear-gradient(170deg, #0d1c25, #35607a 60%, #5e8397);
  color: #fff;
  font-size: 17px;

  p {
    margin: 0;
  }

  .home-time {
    font-size: 72px;
    font-weight: 300;
  }

  button {
    position: relative;
    display: grid;
    gap: 6px;
    margin-top: auto;
    padding: 0;
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    font-size: 13px;
    cursor: pointer;
  }

  img {
    width: 64px;
    border-radius: 16px;
    box-shadow: 0 4px 14px rgb(0 0 0 / 30%);
  }
}

.home-badge {
  position: absolute;
  top: -7px;
  right: -7px;
  padding: 0 7px;
  border-radius: 11px;
  background: #d92d20;
  font-weight: 500;
  line-height: 22px;
}

/* The system's text size. Icons are text too, but do not scale. */
#app :is(div, h1, h2)[dir='auto']:not([style*='MaterialDesignIcons']) {
  zoom: var(--font-scale);
}

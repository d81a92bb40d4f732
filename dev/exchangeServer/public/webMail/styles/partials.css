:root {
  /* Centres the content at tablet widths. */
  --gutter: max(0px, (100vw - 760px) / 2);
}

strong,
h1,
h2 {
  font-weight: 500;
}

time {
  color: var(--text-secondary);
  font-size: 12.5px;
  white-space: nowrap;
}

.secondary-text {
  color: var(--text-secondary);
  font-size: 14px;
}

.single-line {
  flex: 1;
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.icon {
  flex: none;
  width: 21px;
  height: 21px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.icon-button {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 44px;
  height: 44px;
  border-radius: 50%;
  color: var(--text-secondary);

  &:active,
  &:has(:focus-visible) {
    background: var(--accent-container);
  }

  input {
    position: absolute;
    inset: 0;
    width: 100%;
    opacity: 0;
  }
}

.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 2.7em;
  height: 2.7em;
  border-radius: 50%;
  background: oklch(0.92 0.05 var(--hue));
  color: oklch(0.42 0.11 var(--hue));
  font-weight: 500;
}

.empty-state {
  display: grid;
  justify-items: center;
  gap: 4px;
  padding: 24vh 24px 0;
  font-size: 18px;

  .icon {
    width: 80px;
    height: 80px;
    margin-bottom: 12px;
    padding: 22px;
    border-radius: 50%;
    overflow: visible;
    background: var(--accent-container);
    color: var(--accent);
  }
}

.floating-button {
  position: fixed;
  right: calc(var(--gutter) + 16px);
  bottom: 24px;
  width: 56px;
  height: 56px;
  padding: 0;
  border-radius: 18px;
  box-shadow: 0 4px 14px rgb(24 99 180 / 35%);
}

.notice {
  position: fixed;
  inset: auto 16px 96px;
  width: fit-content;
  margin: auto;
  padding: 12px 18px;
  border-radius: 10px;
  background: var(--text);
  color: #fff;
  font-size: 14px;
}

a[href^='tel:'] {
  white-space: nowrap;
}

:root {
  --accent: #1863b4;
  --accent-container: #e7f0fa;
  --text: #1b232b;
  --text-secondary: #5c6873;
  --border: #e6eaee;
  --outline: #8793a0;
  --surface: #f4f6f8;
  --error: #b42318;
  --error-container: #fdecea;
}

* {
  box-sizing: border-box;
  margin: 0;
  -webkit-tap-highlight-color: transparent;
}

html {
  scrollbar-width: none;
}

body {
  background: #fff;
  color: var(--text);
  font:
    15px/1.4 Roboto,
    system-ui,
    sans-serif;
}

a {
  color: var(--accent);
  text-decoration: none;
}

button,
input,
select,
textarea {
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: -1px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border-radius: 10px;
  background: var(--accent);
  color: #fff;
  font-weight: 500;
  cursor: pointer;

  &.secondary {
    background: var(--accent-container);
    color: var(--accent);
  }

  &:active,
  &:disabled {
    opacity: 0.75;
  }

  &:focus-visible {
    outline-offset: 2px;
  }
}

.error {
  padding: 10px 14px;
  border-radius: 10px;
  background: var(--error-container);
  color: var(--error);
  font-size: 14px;
}

.time-fields,
.time-dialog-scrim {
  color: var(--text);
  color-scheme: light;

  &[data-dark='true'] {
    color-scheme: dark;
  }
}

.time-fields {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  padding: 20px 0;
  font-size: 44px;

  select {
    width: 88px;
    min-width: 0;
    height: 76px;
    border: 0;
    border-radius: 12px;
    appearance: none;
    background: var(--primaryContainer);
    color: inherit;
    font: inherit;
    text-align: center;
    cursor: pointer;

    &:nth-of-type(3) {
      width: 56px;
      font-size: 18px;
    }
  }

  option {
    font-size: 16px;
  }
}

.time-dialog-scrim {
  position: absolute;
  inset: 0;
  display: flex;
  align-items: center;
  justify-content: center;
  background: var(--scrim);
}

.time-dialog {
  width: min(264px, 100% - 72px);
  padding: 24px 24px 12px;
  border-radius: 28px;
  background: var(--card);

  p {
    margin: 0;
    color: var(--textSecondary);
    font-weight: 500;
  }

  footer {
    margin-right: -12px;
    text-align: right;
  }

  button {
    height: 48px;
    padding: 0 16px;
    border: 0;
    border-radius: 24px;
    background: none;
    color: var(--primary);
    font: inherit;
    font-weight: 500;
    cursor: pointer;

    &:active {
      background: var(--pressed);
    }
  }
}

.time-fields select[aria-label='Date'] {
  width: auto;
  font-size: 22px;
}

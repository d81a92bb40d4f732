:where(#panel) :is(button, select, input) {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;

  &:focus-visible {
    outline: 2px solid var(--primary);
    outline-offset: 1px;
  }
}

.buttons {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  margin: 8px 0;

  > * {
    flex: 1 1 40%;
  }

  &.compact {
    flex-wrap: nowrap;
    margin-top: 0;
  }
}

.button,
.icon-button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 6px;
  border-radius: 10px;
  white-space: nowrap;

  &:enabled:hover {
    background-image: linear-gradient(var(--pressed), var(--pressed));
  }

  &:active,
  &:disabled {
    opacity: 0.5;
  }

  &:disabled {
    cursor: default;
  }
}

.button {
  height: 36px;
  background-color: var(--primaryContainer);
  color: var(--primary);
  font-size: 13px;
  font-weight: 500;
}

.icon-button {
  flex: none;
  width: 32px;
  height: 32px;
  color: var(--textSecondary);
}

.row select {
  width: 160px;
  height: 28px;
  padding: 0 6px;
  border-right: 6px solid transparent;
  border-radius: 8px;
  background: var(--background);
  font-size: 13px;
}

.row input {
  width: 36px;
  height: 20px;
  padding: 3px;
  border-radius: 10px;
  appearance: none;
  background: var(--outline);

  &::before {
    content: '';
    display: block;
    width: 14px;
    height: 14px;
    border-radius: 50%;
    background: var(--card);
    transition: translate 0.15s;
  }

  &:checked {
    background: var(--primary);

    &::before {
      translate: 16px;
    }
  }
}

.detail {
  display: flex;
  flex-direction: column;
  gap: 16px;
  padding: 18px calc(var(--gutter) + 18px) 40px;
  overflow-wrap: anywhere;

  h1 {
    font-size: 21px;
    line-height: 1.3;
  }

  > .button {
    align-self: start;
  }
}

.byline,
.property,
.file {
  display: flex;
  align-items: center;
  gap: 12px;
}

.property .icon {
  align-self: start;
  color: var(--text-secondary);
}

.body-text {
  line-height: 1.5;
  white-space: pre-line;
}

.responses {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 140px));
  gap: 8px;
  padding: 4px 0 20px;
  border-bottom: 1px solid var(--border);

  .button {
    padding: 0;
  }
}

.files {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(240px, 1fr));
  gap: 8px;

  &:not(:has(.file)) {
    display: none;
  }
}

.file {
  min-height: 48px;
  padding: 0 14px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
  color: inherit;

  > .icon {
    color: var(--error);
  }

  .icon-button {
    margin: 0 -12px 0 -8px;
  }
}

.compose {
  display: flex;
  flex-direction: column;
  min-height: 100vh;

  .toolbar {
    gap: 4px;
    min-height: 56px;
  }

  label {
    display: flex;
    align-items: center;
    margin: 0 calc(var(--gutter) + 18px);
    border-bottom: 1px solid var(--border);

    &:focus-within {
      border-color: var(--accent);
    }

    span {
      width: 66px;
      color: var(--text-secondary);
    }
  }

  label input,
  textarea {
    flex: 1;
    min-width: 0;
    min-height: 50px;
    outline: none;
    font-size: 16px;
  }

  .files,
  textarea {
    padding: 16px calc(var(--gutter) + 18px) 0;
    resize: none;
  }
}

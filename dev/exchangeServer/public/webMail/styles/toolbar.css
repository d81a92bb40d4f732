.toolbar {
  position: sticky;
  top: 0;
  z-index: 1;
  display: flex;
  align-items: center;
  min-height: 48px;
  padding: 0 calc(var(--gutter) + 8px);
  border-bottom: 1px solid var(--border);
  background: #fff;

  nav {
    display: flex;
    flex: 1;
    align-self: stretch;
  }

  h1 {
    font-size: inherit;
  }

  .avatar {
    font-size: 11.5px;
  }
}

.tab {
  position: relative;
  display: flex;
  align-items: center;
  gap: 6px;
  padding: 0 12px;
  color: var(--text-secondary);
  font-weight: 500;
}

h1.tab {
  color: var(--accent);

  &::after {
    content: '';
    position: absolute;
    inset: auto 10px -1px;
    height: 3px;
    border-radius: 3px 3px 0 0;
    background: var(--accent);
  }
}

.count {
  min-width: 20px;
  padding: 0 6px;
  border-radius: 10px;
  background: var(--accent-container);
  color: var(--accent);
  font-size: 12px;
  line-height: 20px;
  text-align: center;
}

.back-link {
  display: flex;
  align-items: center;
  gap: 8px;
  margin-right: auto;
  padding: 12px 8px;
  font-weight: 500;
}

#account {
  inset: 52px calc(var(--gutter) + 12px) auto auto;
  width: 230px;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 14px;
  box-shadow: 0 8px 28px rgb(27 35 43 / 16%);
  color: inherit;

  .button {
    margin-top: 14px;
  }
}

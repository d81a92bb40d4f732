#panel {
  flex: 0 1 720px;
  box-sizing: border-box;
  height: 100dvh;
  padding: calc((100dvh - var(--screen-height)) / 2 - 10px) 8px;
  overflow-y: auto;
  line-height: 20px;
  scrollbar-width: thin;
}

:where(#panel *) {
  box-sizing: border-box;
  min-width: 0;
  margin: 0;
  padding: 0;
  list-style: none;
}

.panel-header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 12px;

  img {
    width: 36px;
    border-radius: 10px;
  }

  h1 {
    flex: 1;
    font-size: 20px;
    font-weight: 500;
  }

  .button {
    padding: 0 14px;
    background-color: var(--card);
  }
}

.panel-columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(320px, 1fr));
  align-items: start;
  gap: 12px;

  > div {
    display: grid;
    gap: inherit;
  }
}

.card {
  padding: 12px 16px 8px;
  border-radius: 16px;
  background: var(--card);

  > header {
    display: flex;
    margin-bottom: 4px;
  }

  h2 {
    color: var(--textSecondary);
    font-size: 13px;
    font-weight: 500;
  }
}

.chip {
  margin-left: auto;
  padding: 0 8px;
  border-radius: 10px;
  background: var(--background);
  color: var(--textSecondary);
  font-size: 12px;
  font-weight: 500;
}

.detail {
  color: var(--textSecondary);
  font-size: 13px;
}

.row,
.item {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: 32px;
}

summary {
  cursor: pointer;

  [open] > & .icon {
    rotate: 180deg;
  }
}

.item {
  padding: 3px 0 3px 12px;
  border-left: 2px solid var(--border);

  p {
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
}

.login-row {
  display: grid;
  grid-template-columns: 76px 1fr auto;
  align-items: center;

  code {
    font: inherit;
    font-weight: 500;
    user-select: all;
  }
}

.empty-tray,
.notification {
  margin: 8px 0;
  border-radius: 12px;
  background: var(--background);
}

.empty-tray {
  padding: 20px 12px;
  text-align: center;
}

.notification {
  display: grid;
  grid-template-columns: 1fr auto;
  padding: 4px;

  .buttons {
    margin: 0 0 6px 36px;
  }

  .button {
    flex: none;
    padding: 0 12px;
  }
}

.notification-content {
  display: grid;
  grid-template-columns: 28px 1fr;
  padding: 6px 0 6px 8px;
  text-align: left;
  overflow-wrap: anywhere;

  .icon {
    color: var(--primary);
    line-height: 20px;
  }

  strong {
    font-weight: 500;
  }

  > :not(.icon) {
    grid-column: 2;
  }
}

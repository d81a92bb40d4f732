.list {
  padding: 0 var(--gutter) 96px;

  ul {
    padding: 0;
    list-style: none;
  }

  h2 {
    padding: 8px 18px;
    background: var(--surface);
    color: var(--text-secondary);
    font-size: 13px;
  }
}

.row {
  position: relative;
  display: flex;
  gap: 12px;
  padding: 11px 16px 11px 18px;
  color: inherit;

  &:active {
    background: var(--surface);
  }

  li + li > &::before {
    content: '';
    position: absolute;
    inset: 0 0 auto 70px;
    border-top: 1px solid var(--border);
  }
}

.row-text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.row-line {
  display: flex;
  align-items: center;
  gap: 8px;

  .icon {
    width: 16px;
    height: 16px;
    color: var(--text-secondary);
  }
}

.message-row {
  .avatar {
    margin-top: 3px;
  }

  .sender {
    font-size: 16px;
  }

  .subject {
    font-size: 14px;
  }

  &:has(.unread) {
    .sender {
      font-weight: 700;
    }

    .subject,
    time {
      color: var(--accent);
      font-weight: 500;
    }
  }
}

.unread {
  position: absolute;
  top: 30px;
  left: 5px;
  padding: 4px;
  border-radius: 50%;
  background: var(--accent);
}

.event-row {
  gap: 0;

  .event-times {
    width: 52px;
    font-size: 14px;
    line-height: 21px;
  }

  .row-text {
    padding-left: 12px;
    border-left: 3px solid var(--accent);
  }

  &[data-response='Tentative'] .row-text {
    border-left-color: #9dbfe3;
  }

  &[data-response='Decline'] .row-text {
    border-left-color: var(--border);
    text-decoration: line-through;
  }
}

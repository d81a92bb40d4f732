import { html, nothing } from '/static/lit-html/lit-html.js';
import { formatReceivedTime, formatSender, formatSubject } from '../format.js';
import { getRouteUrl, openRoute } from '../routes.js';
import { renderIcon } from './icons.js';
import { renderAvatar, renderEmptyState } from './partials.js';
import { renderMainToolbar } from './toolbars.js';

const UNREAD_MARK = html`<i class="unread" role="img" aria-label="Unread"></i>`;

function renderMessageRow(message, now) {
  const senderName = formatSender(message);
  return html`<li>
    <a class="row message-row" href=${getRouteUrl('message', message.id)}>
      ${message.isRead ? nothing : UNREAD_MARK} ${renderAvatar(senderName)}
      <div class="row-text">
        <p class="row-line">
          <span class="sender single-line">${senderName}</span>
          <time>${formatReceivedTime(message.receivedAt, now)}</time>
        </p>
        <p class="row-line">
          <span class="subject single-line">${formatSubject(message)}</span>
          ${message.attachments.length ? renderIcon('attachment') : nothing}
        </p>
        <p class="secondary-text single-line" aria-hidden="true">
          ${message.body}
        </p>
      </div>
    </a>
  </li>`;
}

export function renderInbox(mailbox) {
  const rows = mailbox.messages.map(message =>
    renderMessageRow(message, mailbox.now),
  );
  const content = rows.length
    ? html`<ul>
        ${rows}
      </ul>`
    : renderEmptyState('mail', 'All caught up', 'New mail will appear here.');

  return html`${renderMainToolbar(mailbox, 'inbox')}
    <main class="list">
      ${content}
      <button
        class="button floating-button"
        aria-label="New message"
        @click=${() => openRoute('compose')}
      >
        ${renderIcon('compose')}
      </button>
    </main>`;
}

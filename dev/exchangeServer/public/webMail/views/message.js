import { html } from '/static/lit-html/lit-html.js';
import { getAttachmentUrl, runAction } from '../api.js';
import { formatReceivedTime, formatSender, formatSubject } from '../format.js';
import { openRoute } from '../routes.js';
import { EMPTY_DRAFT, updateState } from '../store.js';
import { renderIcon } from './icons.js';
import {
  renderAvatar,
  renderEmptyState,
  renderFileSummary,
  renderIconButton,
  renderLinkedText,
} from './partials.js';
import { renderDetailToolbar } from './toolbars.js';

function openInNewWindow(id) {
  window.open(
    `/owa/?ItemID=${encodeURIComponent(id)}&exvsurl=1&viewmodel=ReadMessageItem`,
  );
}

async function runActionAndClose(name, parameters) {
  if (await runAction(name, parameters)) {
    openRoute('inbox');
  }
}

function startReply(message) {
  const subject = `Re: ${formatSubject(message).replace(/^Re: /, '')}`;
  updateState({
    draft: { ...EMPTY_DRAFT, to: message.senderAddress, subject },
  });
  openRoute('compose');
}

function renderActions({ id }) {
  return [
    renderIconButton('newWindow', 'Open in new window', () =>
      openInNewWindow(id),
    ),
    renderIconButton('mail', 'Mark as unread', () =>
      runActionAndClose('markMessageRead', { id, isRead: false }),
    ),
    renderIconButton('delete', 'Delete', () =>
      runActionAndClose('deleteMessage', { id }),
    ),
  ];
}

function renderAttachment(attachment) {
  return html`<a class="file" href=${getAttachmentUrl(attachment)}>
    ${renderFileSummary(attachment.name, attachment.byteCount)}
  </a>`;
}

export function renderMessage({ messages, user, now }, itemId) {
  const message = messages.find(({ id }) => id === itemId);
  if (!message) {
    return [
      renderDetailToolbar('inbox'),
      renderEmptyState(
        'mail',
        'Message not found',
        'It may have been deleted.',
      ),
    ];
  }
  const senderName = formatSender(message);

  return html`${renderDetailToolbar('inbox', renderActions(message))}
    <main class="detail">
      <h1>${formatSubject(message)}</h1>
      <div class="byline">
        ${renderAvatar(senderName)}
        <div class="row-text">
          <strong>${senderName}</strong>
          <p class="secondary-text">To ${user.displayName}</p>
        </div>
        <time>${formatReceivedTime(message.receivedAt, now)}</time>
      </div>
      <div class="files">${message.attachments.map(renderAttachment)}</div>
      <p class="body-text">${renderLinkedText(message.body)}</p>
      <button class="button secondary" @click=${() => startReply(message)}>
        ${renderIcon('reply')} Reply
      </button>
    </main>`;
}

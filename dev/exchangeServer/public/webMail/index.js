import { html, render } from '/static/lit-html/lit-html.js';
import { pollMailbox, runAction } from './api.js';
import { getRoute } from './routes.js';
import { state, stateEvents } from './store.js';
import { renderAgenda } from './views/agenda.js';
import { renderCompose } from './views/compose.js';
import { renderEvent } from './views/event.js';
import { renderInbox } from './views/inbox.js';
import { renderMessage } from './views/message.js';

const VIEWS = {
  inbox: renderInbox,
  message: renderMessage,
  compose: renderCompose,
  calendar: renderAgenda,
  event: renderEvent,
};

function renderPage() {
  if (!state.mailbox) {
    return;
  }
  const { name, itemId } = getRoute();
  const notice =
    state.notice && html`<p class="notice" role="status">${state.notice}</p>`;
  render(
    [VIEWS[name](state.mailbox, itemId), notice],
    document.getElementById('app'),
  );
}

function markOpenMessageRead() {
  const { itemId } = getRoute();
  const message = state.mailbox?.messages.find(({ id }) => id === itemId);
  if (message && !message.isRead) {
    runAction('markMessageRead', { id: itemId, isRead: true });
  }
}

addEventListener('hashchange', () => {
  renderPage();
  scrollTo(0, 0);
  markOpenMessageRead();
});
stateEvents.addEventListener('change', renderPage);
stateEvents.addEventListener('change', markOpenMessageRead, { once: true });
pollMailbox();

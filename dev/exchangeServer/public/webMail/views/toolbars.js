import { html, nothing } from '/static/lit-html/lit-html.js';
import { getRouteUrl } from '../routes.js';
import { renderIcon } from './icons.js';
import { renderAvatar } from './partials.js';

const TAB_LABELS = { inbox: 'Inbox', calendar: 'Calendar' };

function renderTab(routeName, activeRouteName, count) {
  const badge = count
    ? html`<span class="count" aria-hidden="true">${count}</span>`
    : nothing;
  const content = [TAB_LABELS[routeName], badge];
  return routeName === activeRouteName
    ? html`<h1 class="tab">${content}</h1>`
    : html`<a class="tab" href=${getRouteUrl(routeName)}>${content}</a>`;
}

export function renderMainToolbar({ user, unreadCount }, activeRouteName) {
  return html`<header class="toolbar">
    <nav>
      ${renderTab('inbox', activeRouteName, unreadCount)}
      ${renderTab('calendar', activeRouteName)}
    </nav>
    <button class="icon-button" aria-label="Account" popovertarget="account">
      ${renderAvatar(user.displayName)}
    </button>
    <div id="account" popover>
      <strong>${user.displayName}</strong>
      <p class="secondary-text">${user.emailAddress}</p>
      <a class="button secondary" href="/owa/logoff.owa">
        ${renderIcon('signOut')} Sign out
      </a>
    </div>
  </header>`;
}

export function renderDetailToolbar(parentRouteName, actions) {
  const label = TAB_LABELS[parentRouteName];
  return html`<header class="toolbar">
    <a
      class="back-link"
      href=${getRouteUrl(parentRouteName)}
      aria-label="Back to ${label}"
    >
      ${renderIcon('back')} ${label}
    </a>
    ${actions}
  </header>`;
}

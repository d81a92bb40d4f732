import { html } from '/static/lit-html/lit-html.js';
import { formatByteCount } from '../format.js';
import { renderIcon } from './icons.js';

const AVATAR_HUES = [20, 65, 150, 195, 250, 300, 345];
const LINK_PATTERN = /(https:\/\/\S+|[\w.]+@[\w.]+\w|\+\d[\d ]+\d)/;

export function renderAvatar(name) {
  const initials = name
    .split(' ', 2)
    .map(([initial]) => initial)
    .join('');
  const checksum = [...name].reduce(
    (sum, character) => sum + character.codePointAt(0),
    0,
  );
  const hue = AVATAR_HUES[checksum % AVATAR_HUES.length];
  return html`<span class="avatar" style="--hue: ${hue}" aria-hidden="true">
    ${initials}
  </span>`;
}

export function renderIconButton(iconName, label, onClick) {
  return html`<button
    type="button"
    class="icon-button"
    aria-label=${label}
    @click=${onClick}
  >
    ${renderIcon(iconName)}
  </button>`;
}

export function renderEmptyState(iconName, title, text) {
  return html`<div class="empty-state">
    ${renderIcon(iconName)}
    <strong>${title}</strong>
    <p class="secondary-text">${text}</p>
  </div>`;
}

export function renderFileSummary(name, byteCount) {
  return html`${renderIcon('file')}
    <span class="single-line">${name}</span>
    <span class="secondary-text">${formatByteCount(byteCount)}</span>`;
}

function renderLink(text) {
  if (text.startsWith('https:')) {
    return html`<a href=${text} target="_blank">${text}</a>`;
  }
  const url = text.includes('@')
    ? `mailto:${text}`
    : `tel:${text.replaceAll(' ', '')}`;
  return html`<a href=${url}>${text}</a>`;
}

/** Turns web addresses, email addresses and phone numbers into links. */
export function renderLinkedText(text) {
  return text
    .split(LINK_PATTERN)
    .map((part, index) => (index % 2 ? renderLink(part) : part));
}

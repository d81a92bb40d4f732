import { html, nothing } from '/static/lit-html/lit-html.js';
import { runAction } from '../api.js';
import { formatDay, formatSubject, formatTime } from '../format.js';
import { renderIcon } from './icons.js';
import { renderEmptyState, renderLinkedText } from './partials.js';
import { renderDetailToolbar } from './toolbars.js';

const RESPONSE_TYPES = ['Accept', 'Tentative', 'Decline'];

function renderProperty(iconName, text) {
  return text
    ? html`<p class="property">
        ${renderIcon(iconName)} <span>${renderLinkedText(text)}</span>
      </p>`
    : nothing;
}

function renderResponseButton(event, responseType) {
  const isSelected = event.responseType === responseType;
  return html`<button
    class="button ${isSelected ? '' : 'secondary'}"
    aria-pressed=${isSelected}
    @click=${() => runAction('respondToEvent', { id: event.id, responseType })}
  >
    ${responseType}
  </button>`;
}

function renderEventDetails(event, now) {
  const timeRange = `${formatTime(event.start)} – ${formatTime(event.end)}`;
  return html`<main class="detail">
    <h1>${formatSubject(event)}</h1>
    ${renderProperty('calendar', formatDay(event.start, now))}
    ${renderProperty('clock', event.isAllDay ? 'All day' : timeRange)}
    ${renderProperty('location', event.location)}
    ${renderProperty('person', `Organised by ${event.organizerName}`)}
    <div class="responses">
      ${RESPONSE_TYPES.map(type => renderResponseButton(event, type))}
    </div>
    <p class="body-text">${renderLinkedText(event.body)}</p>
  </main>`;
}

export function renderEvent({ events, now }, itemId) {
  const event = events.find(({ id }) => id === itemId);
  const content = event
    ? renderEventDetails(event, now)
    : renderEmptyState(
        'calendar',
        'Event not found',
        'It may have been cancelled.',
      );
  return [renderDetailToolbar('calendar'), content];
}

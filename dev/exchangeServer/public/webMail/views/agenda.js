import { html } from '/static/lit-html/lit-html.js';
import {
  formatDay,
  formatSubject,
  formatTime,
  getDayOffset,
} from '../format.js';
import { getRouteUrl } from '../routes.js';
import { renderEmptyState } from './partials.js';
import { renderMainToolbar } from './toolbars.js';

function renderEventRow(event) {
  const isOnline = event.location.startsWith('https:');
  const times = event.isAllDay
    ? html`<strong>All day</strong>`
    : html`<strong>${formatTime(event.start)}</strong>
        <p class="secondary-text">${formatTime(event.end)}</p>`;

  return html`<li>
    <a
      class="row event-row"
      href=${getRouteUrl('event', event.id)}
      data-response=${event.responseType}
    >
      <div class="event-times">${times}</div>
      <div class="row-text">
        <strong>${formatSubject(event)}</strong>
        <p class="secondary-text single-line">
          ${isOnline ? 'Online meeting' : event.location || event.organizerName}
        </p>
      </div>
    </a>
  </li>`;
}

function renderDay([dayLabel, events]) {
  return html`<h2>${dayLabel}</h2>
    <ul>
      ${events.map(renderEventRow)}
    </ul>`;
}

export function renderAgenda(mailbox) {
  const { events, now } = mailbox;
  // `end` is exclusive: an event that ends at midnight belongs to the day before.
  const currentEvents = events.filter(
    ({ end }) => getDayOffset(Date.parse(end) - 1, now) >= 0,
  );
  const days = Map.groupBy(currentEvents, ({ start }) => formatDay(start, now));
  const content = days.size
    ? [...days].map(renderDay)
    : renderEmptyState(
        'calendar',
        'Nothing planned',
        'Meetings will appear here.',
      );

  return html`${renderMainToolbar(mailbox, 'calendar')}
    <main class="list">${content}</main>`;
}

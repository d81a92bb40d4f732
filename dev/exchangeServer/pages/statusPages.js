import { PATHS } from '../urls';
import { html } from './html';
import { renderCard } from './partials';

function renderStatusPage(heading, text, { product, footer } = {}) {
  const content = html`<p>${text}</p>
    ${footer}`;
  return { title: heading, body: renderCard({ product, heading, content }) };
}

export const renderUnauthorizedPage = () =>
  renderStatusPage('401 Unauthorized', 'Access to this site is denied.');

export const renderForbiddenPage = () =>
  renderStatusPage('403 Forbidden', 'Company policy blocks this request.');

export const renderNotFoundPage = () =>
  renderStatusPage('404 Not Found', 'There is no page at this address.');

export const renderLoginTimeoutPage = () =>
  renderStatusPage('440 Login Timeout', 'Your session has ended.');

export const renderUnavailablePage = () =>
  renderStatusPage('503 Service Unavailable', 'Try again in a few minutes.');

export const renderMaintenancePage = () =>
  renderStatusPage('Planned maintenance', 'Mail will be back shortly.');

export const renderErrorPage = exceptionName =>
  renderStatusPage('Something went wrong', 'Your request wasn’t completed.', {
    footer: html`<code>${exceptionName}</code>`,
  });

export const renderSignedOutPage = () =>
  renderStatusPage('You have signed out', 'Your session has ended.', {
    footer: html`<a class="button" href="${PATHS.webMail}">Sign in</a>`,
  });

export const renderIntranetPage = () =>
  renderStatusPage(
    'Welcome to the staff portal',
    'Company news, policies and the canteen menu are published here.',
    { product: 'Intranet' },
  );

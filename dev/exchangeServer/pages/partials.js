import { html } from './html';

/** The layout of every page outside web mail. `product` follows the company name. */
export function renderCard({ product = 'Mail', heading, content }) {
  return html`<main class="card" data-product="${product}">
    <p class="brand">
      <span class="brand-mark" aria-hidden="true"></span>
      <span><strong>Contoso</strong> ${product}</span>
    </p>
    ${heading && html`<h1>${heading}</h1>`} ${content}
  </main>`;
}

export function renderField({ label, name, id = name, type = 'text', value }) {
  return html`<label for="${id}">${label}</label>
    <input
      id="${id}"
      name="${name}"
      type="${type}"
      value="${value}"
      autocapitalize="off"
      spellcheck="false"
    />`;
}

export function renderHiddenFields(fields) {
  return Object.entries(fields).map(
    ([name, value]) =>
      html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

export function renderError(errorText) {
  return errorText && html`<p class="error" role="alert">${errorText}</p>`;
}

import { html } from './html';

export function renderWebMailPage(version) {
  const resourcePath = `/owa/prem/${version}`;
  return {
    title: 'Contoso Mail',
    stylesheet: `${resourcePath}/webMail.css`,
    head: html`<script type="module" src="${resourcePath}/index.js"></script>`,
    body: html`<div id="app"></div>`,
  };
}

import { html } from './html';

/** A page is `{ title, body, head?, stylesheet? }`. */
export function renderDocument(
  { previewOrigin },
  { title, head, body, stylesheet = '/static/signIn/signIn.css' },
) {
  const bridgeScript = html`<script
    src="/static/webViewBridge.js"
    data-preview-origin="${previewOrigin}"
  ></script>`;

  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        <link rel="icon" href="data:," />
        ${previewOrigin && bridgeScript}
        <link rel="stylesheet" href="/static/base.css" />
        <link rel="stylesheet" href="${stylesheet}" />
        ${head}
      </head>
      <body>
        ${body}
      </body>
    </html>`.source;
}

import { html } from '/static/lit-html/lit-html.js';

const ICON_PATHS = {
  attachment:
    'M17 7v9a5 5 0 0 1-10 0V6.5a3.3 3.3 0 0 1 6.6 0V15.5a1.6 1.6 0 0 1-3.2 0V7.5',
  back: 'M20 12H5m6-7-7 7 7 7',
  calendar:
    'M4 10h16M8 3v4m8-4v4M6 5h12a2 2 0 0 1 2 2v11a2 2 0 0 1-2 2H6a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2z',
  clock: 'M12 7v5l3 2m6-2a9 9 0 1 1-18 0 9 9 0 0 1 18 0z',
  close: 'M6 6l12 12M18 6 6 18',
  compose: 'M4 20l1-4L16 5a2.1 2.1 0 0 1 3 3L8 19zM14 7l3 3',
  delete: 'M4 7h16M9 7V4h6v3M6 7l1 13h10l1-13M10 11v5m4-5v5',
  file: 'M14 3H6v18h13V8zm0 0v5h5M9.5 13h6m-6 4h6',
  location:
    'M12 21s7-6 7-11a7 7 0 0 0-14 0c0 5 7 11 7 11zm2-11a2 2 0 1 1-4 0 2 2 0 0 1 4 0z',
  mail: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2zM3 8l9 6 9-6',
  newWindow: 'M14 4h6v6m0-6-9 9M10 6H4v14h14v-6',
  person: 'M16 8a4 4 0 1 1-8 0 4 4 0 0 1 8 0zM4 20c2-6 14-6 16 0',
  reply: 'M9 6l-5 5 5 5m-5-5h10a6 6 0 0 1 6 6v1',
  send: 'M4 4l17 8-17 8 3-8zm3 8h6',
  signOut: 'M10 4H5v16h5m5-12 4 4-4 4m4-4H9',
};

export function renderIcon(name) {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d=${ICON_PATHS[name]} />
  </svg>`;
}

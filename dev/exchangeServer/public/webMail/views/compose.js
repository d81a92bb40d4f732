import { html } from '/static/lit-html/lit-html.js';
import { runAction } from '../api.js';
import { openRoute } from '../routes.js';
import { EMPTY_DRAFT, showNotice, state, updateState } from '../store.js';
import { renderIcon } from './icons.js';
import { renderFileSummary, renderIconButton } from './partials.js';

function updateDraft(changes) {
  updateState({ draft: { ...state.draft, ...changes } });
}

function closeDraft() {
  updateDraft(EMPTY_DRAFT);
  openRoute('inbox');
}

function handleInput({ target }) {
  updateDraft({ [target.name]: target.value });
}

function addFiles({ target }) {
  updateDraft({ files: [...state.draft.files, ...target.files] });
  target.value = '';
}

async function sendDraft(event) {
  event.preventDefault();
  const formData = new FormData(event.target);
  state.draft.files.forEach(file => formData.append('files', file));

  updateState({ isSending: true });
  const isSent = await runAction('sendMessage', formData);
  updateState({ isSending: false });
  if (isSent) {
    closeDraft();
    showNotice('Message sent');
  }
}

function renderFile(file, index) {
  const removeFile = () =>
    updateDraft({ files: state.draft.files.toSpliced(index, 1) });
  return html`<div class="file">
    ${renderFileSummary(file.name, file.size)}
    ${renderIconButton('close', `Remove ${file.name}`, removeFile)}
  </div>`;
}

export function renderCompose() {
  const { to, subject, body, files } = state.draft;
  return html`<form class="compose" autocomplete="off" @submit=${sendDraft}>
    <header class="toolbar">
      ${renderIconButton('close', 'Discard', closeDraft)}
      <h1 class="single-line">New message</h1>
      <span class="icon-button">
        ${renderIcon('attachment')}
        <input
          type="file"
          multiple
          aria-label="Attach files"
          @change=${addFiles}
        />
      </span>
      <button class="button" ?disabled=${state.isSending}>
        ${renderIcon('send')} Send
      </button>
    </header>
    <label>
      <span>To</span>
      <input
        name="to"
        type="email"
        required
        .value=${to}
        @input=${handleInput}
      />
    </label>
    <label>
      <span>Subject</span>
      <input name="subject" .value=${subject} @input=${handleInput} />
    </label>
    <div class="files">${files.map(renderFile)}</div>
    <textarea
      name="body"
      aria-label="Message"
      placeholder="Write your message"
      .value=${body}
      @input=${handleInput}
    ></textarea>
  </form>`;
}

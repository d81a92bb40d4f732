import { html, nothing, render } from '/static/lit-html/lit-html.js';

const FIRST_RENDER_DELAY_MS = 200;

const container = document.getElementById('lightbox');
const { action, rejectedUsername } = container.dataset;

// As on the real page, a value counts only after an input event.
const state = {
  isPasswordStep: Boolean(rejectedUsername),
  username: rejectedUsername,
  password: '',
  errorText: rejectedUsername && 'Your account or password is incorrect.',
};

function updateState(changes) {
  Object.assign(state, changes);
  render(
    state.isPasswordStep ? renderPasswordStep() : renderUsernameStep(),
    container,
  );
}

function renderError(id) {
  return state.errorText
    ? html`<div id=${id} class="error" role="alert">${state.errorText}</div>`
    : nothing;
}

async function submitUsername(event) {
  event.preventDefault();
  const response = await fetch('/common/GetCredentialType', {
    method: 'POST',
    body: new URLSearchParams({ username: state.username }),
  });
  const isKnown = (await response.json()).IfExistsResult === 0;
  updateState({
    isPasswordStep: isKnown,
    errorText: isKnown ? '' : 'We couldn’t find an account with that name.',
  });
}

function submitPassword(event) {
  if (!state.password) {
    event.preventDefault();
    updateState({ errorText: 'Please enter your password.' });
  }
}

function renderUsernameStep() {
  return html`<form
    name="f1"
    method="post"
    action=${action}
    novalidate
    @submit=${submitUsername}
  >
    <h1>Sign in</h1>
    <label for="i0116">Email address</label>
    <input
      id="i0116"
      name="loginfmt"
      type="email"
      @input=${event => updateState({ username: event.target.value })}
    />
    <input
      id="i0118"
      name="passwd"
      type="password"
      class="moveOffScreen"
      tabindex="-1"
      aria-hidden="true"
      autocomplete="off"
    />
    ${renderError('usernameError')}
    <input id="idSIButton9" class="button" type="submit" value="Next" />
  </form>`;
}

function renderPasswordStep() {
  return html`<form
    name="f1"
    method="post"
    action=${action}
    @submit=${submitPassword}
  >
    <h1>Enter password</h1>
    <p id="displayName">${state.username}</p>
    <input name="login" type="hidden" value=${state.username} />
    <input
      name="loginfmt"
      value=${state.username}
      class="moveOffScreen"
      tabindex="-1"
      aria-hidden="true"
    />
    <label for="i0118">Password</label>
    <input
      id="i0118"
      name="passwd"
      type="password"
      autocomplete="off"
      @input=${event => updateState({ password: event.target.value })}
    />
    ${renderError('passwordError')}
    <input id="idSIButton9" class="button" type="submit" value="Sign in" />
  </form>`;
}

addEventListener('load', () => setTimeout(updateState, FIRST_RENDER_DELAY_MS));

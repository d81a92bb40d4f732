import { html } from './html';
import { renderCard, renderField, renderHiddenFields } from './partials';

const PRODUCT = 'Identity';

export function renderAdfsPage({ action, rejectedAttempt }) {
  const fields = [
    {
      label: 'User account',
      name: 'UserName',
      id: 'userNameInput',
      type: 'email',
      value: rejectedAttempt?.username,
    },
    {
      label: 'Password',
      name: 'Password',
      id: 'passwordInput',
      type: 'password',
    },
  ];
  // #errorText exists on every AD FS page; only its text reports a rejection.
  const errorText = rejectedAttempt && 'Incorrect user ID or password.';
  const content = html`<p id="loginMessage">Use your organizational account.</p>
    <form
      id="loginForm"
      method="post"
      action="${action}"
      autocomplete="off"
      novalidate
    >
      ${fields.map(renderField)}
      <label id="kmsiArea" class="checkbox" style="display: none">
        <input id="kmsiInput" name="Kmsi" type="checkbox" value="true" />
        Keep me signed in
      </label>
      <div id="error" class="error" ${!errorText && 'hidden'}>
        <span id="errorText" role="alert">${errorText}</span>
      </div>
      <span
        id="submitButton"
        class="button"
        role="button"
        tabindex="0"
        onclick="return Login.submitLoginRequest();"
        >Sign in</span
      >
      ${renderHiddenFields({ AuthMethod: 'FormsAuthentication' })}
    </form>
    <script type="module" src="/static/signIn/adfs.js"></script>`;

  return {
    title: 'Sign In',
    body: renderCard({ product: PRODUCT, heading: 'Company sign-in', content }),
  };
}

/** The response has no form: entra.js builds it after the page has loaded. */
export function renderEntraPage({ action, rejectedAttempt }) {
  const content = html`<div
      id="lightbox"
      data-action="${action}"
      data-rejected-username="${rejectedAttempt?.username}"
    ></div>
    <script type="module" src="/static/signIn/entra.js"></script>`;

  return {
    title: 'Sign in to your account',
    head: html`<meta name="PageID" content="ConvergedSignIn" />`,
    body: renderCard({ product: PRODUCT, content }),
  };
}

export function renderStaySignedInPage(action) {
  const content = html`<p id="KmsiDescription">
      You will be asked to sign in less often on this device.
    </p>
    <form method="post" action="${action}">
      <input id="idSIButton9" class="button" type="submit" value="Yes" />
      <input
        id="idBtn_Back"
        class="button secondary"
        type="submit"
        value="No"
      />
    </form>`;

  return {
    title: 'Sign in to your account',
    head: html`<meta name="PageID" content="KmsiInterrupt" />`,
    body: renderCard({ product: PRODUCT, heading: 'Stay signed in?', content }),
  };
}

export function renderTokenPostPage({ action, token, destination }) {
  const fields = { wa: 'wsignin1.0', wresult: token, wctx: destination };
  return {
    title: 'Working…',
    body: html`<form name="hiddenform" method="POST" action="${action}">
        ${renderHiddenFields(fields)}
      </form>
      <script>
        setTimeout(() => document.forms.hiddenform.submit());
      </script>`,
  };
}

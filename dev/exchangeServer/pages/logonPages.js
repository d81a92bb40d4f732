import { buildUrl, PATHS } from '../urls';
import { html } from './html';
import { renderCard, renderField, renderHiddenFields } from './partials';

/** Before sign-in, only this path shows the version, without its revision. */
function getResourcePath(version) {
  return `/owa/auth/${version.split('.').slice(0, 3).join('.')}/themes/resources`;
}

/** The script-only page that moves the URL fragment into the `url` parameter. */
export function renderLogonRedirectPage({ destination, query, version }) {
  const resourcePath = getResourcePath(version);
  const formUrl = buildUrl(PATHS.logon, {
    replaceCurrent: 1,
    ...query,
    url: destination,
  });
  return {
    title: 'Contoso Mail',
    stylesheet: `${resourcePath}/signIn.css`,
    body: html`<noscript>To use web mail, allow scripts to run.</noscript>
      <script
        src="${resourcePath}/logonRedirect.js"
        data-form-url="${formUrl}"
      ></script>`,
  };
}

export function renderLogonPage({ destination, version, notice, isRejected }) {
  const resourcePath = getResourcePath(version);
  const rejection = html`<div id="signInErrorDiv" class="error" role="alert">
    The user name or password you entered isn’t correct. Try entering it again.
  </div>`;
  const content = html`<p>${notice ?? 'Use your work account.'}</p>
    <form
      name="logonForm"
      action="${PATHS.formsSignIn}"
      method="POST"
      autocomplete="off"
    >
      ${renderHiddenFields({ destination, flags: '4', forcedownlevel: '0' })}
      ${renderField({ label: 'Domain\\user name', name: 'username' })}
      ${renderField({ label: 'Password', name: 'password', type: 'password' })}
      <input
        id="passwordText"
        name="passwordText"
        aria-label="Shown password"
        style="display: none"
      />
      <label class="checkbox">
        <input id="showPasswordCheck" type="checkbox" /> Show password
      </label>
      ${isRejected && rejection}
      <div class="signInEnter">
        <div
          class="signinbutton button"
          role="button"
          tabindex="0"
          onclick="clkLgn()"
        >
          Sign in
        </div>
      </div>
      ${renderHiddenFields({ isUtf8: '1' })}
    </form>
    <script type="module" src="${resourcePath}/logon.js"></script>`;

  return {
    title: 'Contoso Mail',
    stylesheet: `${resourcePath}/signIn.css`,
    body: renderCard({ heading: 'Sign in', content }),
  };
}

import { SECOND_FACTOR_CODE } from '../testLogins';
import { html } from './html';
import {
  renderCard,
  renderError,
  renderField,
  renderHiddenFields,
} from './partials';

const PASSWORD_CHANGE_FIELDS = [
  { label: 'Domain\\user name', name: 'username' },
  { label: 'Current password', name: 'oldPwd', type: 'password' },
  { label: 'New password', name: 'newPwd1', type: 'password' },
  { label: 'Confirm new password', name: 'newPwd2', type: 'password' },
];

export function renderSecondFactorPage(errorText) {
  const heading = 'Enter your code';
  const content = html`<p id="idDiv_SAOTCAS_Description">
      Type the code from your authenticator app. On this test server it is
      <strong>${SECOND_FACTOR_CODE}</strong>.
    </p>
    <form method="post">
      ${renderField({ label: 'Code', name: 'otc', type: 'tel' })}
      ${renderError(errorText)}
      <input class="button" type="submit" value="Verify" />
    </form>`;
  return {
    title: heading,
    body: renderCard({ product: 'Identity', heading, content }),
  };
}

export function renderExpiredPasswordPage(errorText) {
  const heading = 'Change password';
  const content = html`<p>Your password has expired. Choose a new one.</p>
    <form method="post" autocomplete="off">
      ${PASSWORD_CHANGE_FIELDS.map(renderField)} ${renderError(errorText)}
      <input class="button" type="submit" value="Submit" />
    </form>`;
  return { title: heading, body: renderCard({ heading, content }) };
}

export function renderLanguagePage(destination) {
  const heading = 'Language and time zone';
  const content = html`<p>Choose how your mailbox is shown.</p>
    <form method="post" action="lang.owa">
      ${renderHiddenFields({ destination })}
      <label for="lcid">Language</label>
      <select id="lcid" name="lcid">
        <option value="2057">English (United Kingdom)</option>
        <option value="1033">English (United States)</option>
      </select>
      <label for="tzid">Time zone</label>
      <select id="tzid" name="tzid">
        <option value="GMT Standard Time">London, Dublin, Lisbon</option>
        <option value="W. Europe Standard Time">Berlin, Rome, Vienna</option>
        <option value="Pacific Standard Time">Pacific Time</option>
      </select>
      <input class="button" type="submit" value="Save" />
    </form>`;
  return { title: heading, body: renderCard({ heading, content }) };
}

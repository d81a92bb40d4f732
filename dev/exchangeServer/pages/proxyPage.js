import { html } from './html';
import {
  renderCard,
  renderError,
  renderField,
  renderHiddenFields,
} from './partials';

const FIELDS = [
  { label: 'Username', name: 'username', id: 'input_1' },
  { label: 'Password', name: 'password', id: 'input_2', type: 'password' },
];

export function renderProxyPage({ action, isRejected }) {
  const content = html`<p>Sign in to reach company sites from outside.</p>
    <form id="auth_form" method="post" action="${action}" autocomplete="off">
      ${FIELDS.map(renderField)} ${renderHiddenFields({ vhost: 'standard' })}
      ${isRejected && renderError('The username or password is not correct.')}
      <input class="button" type="submit" value="Logon" />
    </form>`;

  return {
    title: 'Contoso Gateway',
    body: renderCard({ product: 'Gateway', heading: 'Secure logon', content }),
  };
}

import { SIGN_IN_FORM_SOURCE } from './signInForm';

const FILL_SOURCE = String.raw`
  const isTrustedOrigin = origin => options.trustedOrigins.includes(origin);

  ${SIGN_IN_FORM_SOURCE}

  function setFieldValue(field, value) {
    // Frameworks replace the element's own setter and would miss the change.
    Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value').set.call(field, value);
    field.dispatchEvent(new Event('input', { bubbles: true }));
    field.dispatchEvent(new Event('change', { bubbles: true }));
  }

  const signInForm = findSignInForm();
  if (!signInForm || !signInForm.actionOrigins.every(isTrustedOrigin)) {
    return;
  }
  if (signInForm.usernameField) {
    setFieldValue(signInForm.usernameField, options.username);
  }
  if (signInForm.passwordField) {
    if (options.password === null) {
      return;
    }
    setFieldValue(signInForm.passwordField, options.password);
  }
  if (signInForm.submitControl) {
    signInForm.submitControl.click();
  } else {
    signInForm.form.requestSubmit();
  }
`;

/**
 * Returns the script that fills the sign-in form and submits it. With a null
 * `password` it fills the username, and submits only a username step.
 */
export function buildFillScript({ username, password, trustedOrigins }) {
  // The page can change before the script arrives. A page can redefine any
  // function but not top or location, so this test calls none, and the
  // credentials are evaluated only after it.
  const originTest = trustedOrigins
    .map(origin => `location.origin === ${JSON.stringify(origin)}`)
    .join(' || ');
  const options = JSON.stringify({ username, password, trustedOrigins });
  return `if (window.top === window && (${originTest})) { (function (options) {${FILL_SOURCE}})(${options}); } true;`;
}

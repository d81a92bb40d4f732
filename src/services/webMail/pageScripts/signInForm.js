/**
 * Source of `findSignInForm()`, shared by the observer and the fill script.
 * Page scripts are strings, because Hermes does not keep function source.
 *
 * It returns null unless the page asks for exactly a username, a password or
 * both. A form with one of the two is recognised only for Entra and AD FS.
 */
export const SIGN_IN_FORM_SOURCE = String.raw`
  function isVisible(element) {
    const box = element.getBoundingClientRect();
    const style = getComputedStyle(element);
    return (
      box.width > 1 && box.height > 1 && box.right + scrollX > 0 &&
      style.visibility === 'visible' && style.opacity !== '0' &&
      !element.closest('.moveOffScreen, [aria-hidden="true"]')
    );
  }

  function findVisibleElements(selector, root) {
    return Array.from((root || document).querySelectorAll(selector)).filter(isVisible);
  }

  function getAttributeUrl(element, name) {
    const value = element && element.getAttribute(name);
    return value ? new URL(value, document.baseURI) : null;
  }

  function getProvider(actionUrl) {
    if (document.querySelector('input[name="loginfmt"]')) {
      return 'entra';
    }
    if (document.querySelector('#loginForm #passwordInput')) {
      return 'adfs';
    }
    return actionUrl.pathname.toLowerCase() === '/owa/auth.owa' ? 'exchange' : 'generic';
  }

  function asksForOtherSecret(field) {
    const description = [field.name, field.id, field.autocomplete].join(' ');
    return /new.?(pass|pwd)|one-time-code|passcode|\botp\b/i.test(description);
  }

  function findSubmitControl(form) {
    return (
      findVisibleElements('#idSIButton9, #submitButton, #nextButton, .signinbutton')[0] ||
      findVisibleElements('[type="submit"], button:not([type])', form)[0]
    );
  }

  // A form with neither attribute is submitted by the page's own script.
  function putsFieldsInUrl(form) {
    const method = form.getAttribute('method');
    return method ? method.toLowerCase() !== 'post' : form.hasAttribute('action');
  }

  function findSignInForm() {
    const passwordFields = findVisibleElements('input[type="password"]');
    const usernameFields = findVisibleElements('input').filter(field =>
      ['text', 'email', 'tel', 'number'].includes(field.type),
    );
    const passwordField = passwordFields[0];
    const usernameField = usernameFields[0];
    if (passwordFields.length > 1 || usernameFields.length > 1 || !(passwordField || usernameField)) {
      return null;
    }
    const form = (passwordField || usernameField).form;
    const submitControl = findSubmitControl(form);
    const actionUrl = getAttributeUrl(form, 'action') || location;
    const provider = getProvider(actionUrl);
    const hasBothFields = passwordField && usernameField && usernameField.form === form;
    if (
      (!hasBothFields && !['entra', 'adfs'].includes(provider)) ||
      (!passwordField && !usernameField.matches('[name="loginfmt"], #userNameInput')) ||
      (passwordField && asksForOtherSecret(passwordField)) ||
      (form ? putsFieldsInUrl(form) : !submitControl)
    ) {
      return null;
    }
    const targetUrls = [actionUrl, getAttributeUrl(submitControl, 'formaction')];
    const actionOrigins = targetUrls.filter(Boolean).map(url => url.origin);
    return { provider, form, usernameField, passwordField, submitControl, actionOrigins };
  }
`;

import { renderUnauthorizedPage } from '../pages/statusPages';
import { SESSION_LIMIT_URL } from '../urls';
import { startSession } from './signInFlow';

function isFromPreview(request) {
  return (
    request.get('Sec-Fetch-Dest') === 'iframe' ||
    request.get('Sec-Fetch-Site') === 'same-site'
  );
}

export function requireBasicAuth(context) {
  return (request, response, next) => {
    const user =
      request.get('Authorization') &&
      request.signInAttempt &&
      context.userDirectory.authenticateUser(request.signInAttempt);
    if (!user) {
      // A desktop browser opens a login dialog for a scheme that it knows. A
      // web view does not, so the preview gets an unknown scheme.
      const scheme = isFromPreview(request) ? 'X-Basic' : 'Basic';
      return response
        .status(401)
        .set('WWW-Authenticate', `${scheme} realm="${request.hostname}"`)
        .sendPage(renderUnauthorizedPage());
    }
    request.session ??= startSession(context, response, user);
    return request.session ? next() : response.redirect(SESSION_LIMIT_URL);
  };
}

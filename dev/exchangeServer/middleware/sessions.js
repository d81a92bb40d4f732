import { CANARY_NAME, setCookie } from '../cookies';
import { renderLoginTimeoutPage } from '../pages/statusPages';
import { getSignInUrl } from '../signIn/signInFlow';
import { MISSING_CANARY_URL, PATHS } from '../urls';

/** Sets `request.session` if the cookies belong to a live session. */
export function attachSession(context) {
  return (request, response, next) => {
    request.session = context.sessionStore.findSession(request.cookies);
    next();
  };
}

export function requireSession(context) {
  return (request, response, next) => {
    const { isOffice365, signInMode } = context.settings;
    if (request.session) {
      request.session.lastUsedAt = context.getTime();
      response.set('X-OWA-Version', context.getVersion());
    }
    // Office 365 accepts only a bearer token here.
    if (isOffice365 && request.path.toLowerCase() === PATHS.service) {
      return response.status(401).end();
    }
    if (request.session) {
      return next();
    }
    // A reverse proxy redirects every method; 440 is specific to Exchange.
    if (request.method === 'POST' && signInMode !== 'proxy') {
      response.statusMessage = 'Login Timeout';
      return response.status(440).sendPage(renderLoginTimeoutPage());
    }
    response.redirect(
      getSignInUrl(context, context.origin + request.originalUrl),
    );
  };
}

export function issueCanary(context, request, response) {
  const canary = context.sessionStore.rotateCanary(request.session);
  setCookie(response, CANARY_NAME, canary);
}

/** Accepts a recent canary, which `readCanary` takes from the request, and issues the next. */
export function requireCanary(context, readCanary) {
  return (request, response, next) => {
    if (context.settings.isOffice365) {
      return next();
    }
    const canary = readCanary(request);
    if (!canary) {
      return response.redirect(MISSING_CANARY_URL);
    }
    const isValid = request.session.canaries.includes(canary);
    issueCanary(context, request, response);
    if (!isValid) {
      response.statusMessage = 'Retry With';
      return response.status(449).end();
    }
    next();
  };
}

import { setCookie } from '../cookies';
import { renderTokenPostPage } from '../pages/federationPages';
import { createToken } from '../state/identifiers';
import {
  buildUrl,
  PATHS,
  resolveDestination,
  SESSION_LIMIT_URL,
} from '../urls';

export const LOGON_REASONS = {
  none: '0',
  signedOut: '1',
  rejected: '2',
  passwordChanged: '4',
};

export const INTERRUPTION_PATHS = {
  secondFactor: { mail: '/owa/auth/verify.aspx', federation: '/verify' },
  expiredPassword: {
    mail: '/owa/auth/expiredpassword.aspx',
    federation: '/updatepassword',
  },
};

/** Returns the sign-in page of the current mode, which leads to `destination`. */
export function getSignInUrl(
  { settings, origin, federationOrigin },
  destination,
  reason = LOGON_REASONS.none,
) {
  switch (settings.signInMode) {
    case 'adfs':
      return buildUrl(federationOrigin + PATHS.adfsSignIn, {
        wa: 'wsignin1.0',
        wtrealm: origin + PATHS.webMail,
        wctx: destination,
      });
    case 'entra':
      return buildUrl(federationOrigin + PATHS.entraAuthorize, {
        redirect_uri: origin + PATHS.webMail,
        state: destination,
      });
    case 'proxy':
      return buildUrl(PATHS.proxySignIn, { url: destination });
    default:
      return buildUrl(PATHS.logon, { url: destination, reason });
  }
}

/** Sets the cookies of a new session and returns it, or returns null at the session limit. */
export function startSession(context, response, user) {
  const session = context.sessionStore.createSession(user);
  if (session) {
    session.needsLanguage =
      context.settings.signInInterruption === 'languageSelection';
    for (const { name, value } of session.cookies) {
      setCookie(response, name, value);
    }
  }
  return session;
}

export function completeSignIn(context, response, { user, destination }) {
  const session = startSession(context, response, user);
  response.redirect(
    session ? resolveDestination(context, destination) : SESSION_LIMIT_URL,
  );
}

/** Sends the page that posts a single-use token back to the mail origin. */
export function completeFederatedSignIn(context, response, signIn) {
  const token = createToken();
  context.federationTokens.set(token, signIn);
  response.sendPage(
    renderTokenPostPage({
      action: context.origin + PATHS.webMail,
      token,
      destination: signIn.destination,
    }),
  );
}

/** Keeps `signIn` until the next step, and returns the token that identifies it. */
export function suspendSignIn(context, signIn) {
  const flowToken = createToken();
  context.pendingSignIns.set(flowToken, signIn);
  return flowToken;
}

/** Sets `request.signIn` from the `flowToken` query parameter. */
export function requirePendingSignIn(context) {
  return (request, response, next) => {
    request.signIn = context.pendingSignIns.get(request.query.flowToken);
    if (!request.signIn) {
      return response.redirect(context.origin + PATHS.webMail);
    }
    next();
  };
}

/**
 * Continues after an accepted password: with the configured interruption, or
 * with `signIn.complete`. `signIn.host` is 'mail' or 'federation'.
 */
function continueSignIn(context, response, signIn) {
  const paths = INTERRUPTION_PATHS[context.settings.signInInterruption];
  if (!paths) {
    return signIn.complete(context, response, signIn);
  }
  const flowToken = suspendSignIn(context, signIn);
  response.redirect(buildUrl(paths[signIn.host], { flowToken }));
}

/** Creates the handler of a password POST. */
export function createPasswordHandler(
  context,
  { host, complete, readDestination, onRejected },
) {
  return (request, response) => {
    const user = context.userDirectory.authenticateUser(request.signInAttempt);
    const destination = resolveDestination(context, readDestination(request));
    if (!user) {
      return onRejected(request, response, destination);
    }
    continueSignIn(context, response, { user, destination, host, complete });
  };
}

import { Router } from 'express';
import { clearCookies, SESSION_COOKIE_NAMES } from '../cookies';
import {
  renderErrorPage,
  renderIntranetPage,
  renderSignedOutPage,
} from '../pages/statusPages';
import { PATHS } from '../urls';
import { createFormsRouter } from './createFormsRouter';
import { createProxyRouter } from './createProxyRouter';
import { requireBasicAuth } from './requireBasicAuth';
import { completeSignIn, getSignInUrl, LOGON_REASONS } from './signInFlow';

const SIGNED_OUT_PATH = '/owa/auth/signout.aspx';

/** Accepts the token that the federation server posts back. */
function createTokenRouter(context) {
  return Router().post(PATHS.webMail, (request, response, next) => {
    const token = request.body?.wresult;
    const signIn = context.federationTokens.get(token);
    context.federationTokens.delete(token);
    return signIn ? completeSignIn(context, response, signIn) : next();
  });
}

/** The routes of the mail origin that need no session. */
export function createFrontEndRouter(context) {
  const router = Router();
  const handlerByMode = {
    forms: createFormsRouter(context),
    adfs: createTokenRouter(context),
    entra: createTokenRouter(context),
    proxy: createProxyRouter(context),
    basic: requireBasicAuth(context),
    unrecognized: (request, response) =>
      response.sendPage(renderIntranetPage()),
  };

  router.get(PATHS.error, (request, response) =>
    response.sendPage(renderErrorPage(request.query.owaError)),
  );

  router.use((request, response, next) =>
    handlerByMode[context.settings.signInMode](request, response, next),
  );

  router.get('/owa/logoff.owa', (request, response) => {
    context.sessionStore.endSession(request.session);
    // The canary cookie stays, so it is no evidence of a session.
    clearCookies(response, SESSION_COOKIE_NAMES);
    const destination = context.origin + PATHS.webMail;
    response.redirect(
      context.settings.signInMode === 'forms'
        ? getSignInUrl(context, destination, LOGON_REASONS.signedOut)
        : SIGNED_OUT_PATH,
    );
  });

  router.get(SIGNED_OUT_PATH, (request, response) =>
    response.sendPage(renderSignedOutPage()),
  );

  return router;
}

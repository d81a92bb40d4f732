import { Router } from 'express';
import {
  renderExpiredPasswordPage,
  renderSecondFactorPage,
} from '../pages/interruptionPages';
import { SECOND_FACTOR_CODE } from '../testLogins';
import {
  getSignInUrl,
  INTERRUPTION_PATHS,
  LOGON_REASONS,
  requirePendingSignIn,
} from './signInFlow';

function getPasswordChangeError(user, { oldPwd, newPwd1, newPwd2 } = {}) {
  if (oldPwd !== user.password) {
    return 'The current password isn’t correct.';
  }
  if (!newPwd1 || newPwd1 !== newPwd2) {
    return 'The new passwords don’t match.';
  }
  return null;
}

/** The pages that can need the user between the password and the session. */
export function createInterruptionRouter(context) {
  const router = Router();

  router
    .route(Object.values(INTERRUPTION_PATHS.secondFactor))
    .all(requirePendingSignIn(context))
    .get((request, response) => response.sendPage(renderSecondFactorPage()))
    .post(({ body, signIn }, response) => {
      if (body?.otc !== SECOND_FACTOR_CODE) {
        return response.sendPage(
          renderSecondFactorPage('That code didn’t work. Try again.'),
        );
      }
      signIn.complete(context, response, signIn);
    });

  router
    .route(Object.values(INTERRUPTION_PATHS.expiredPassword))
    .all(requirePendingSignIn(context))
    .get((request, response) => response.sendPage(renderExpiredPasswordPage()))
    .post(({ body, signIn: { user, destination } }, response) => {
      const errorText = getPasswordChangeError(user, body);
      if (errorText) {
        return response.sendPage(renderExpiredPasswordPage(errorText));
      }
      user.password = body.newPwd1;
      context.settings.signInInterruption = null;
      response.redirect(
        getSignInUrl(context, destination, LOGON_REASONS.passwordChanged),
      );
    });

  return router;
}

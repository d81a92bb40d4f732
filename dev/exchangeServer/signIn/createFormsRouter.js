import { Router } from 'express';
import { setCookie } from '../cookies';
import { renderLogonPage, renderLogonRedirectPage } from '../pages/logonPages';
import { createToken } from '../state/identifiers';
import { PATHS, resolveDestination } from '../urls';
import {
  completeSignIn,
  createPasswordHandler,
  getSignInUrl,
  LOGON_REASONS,
} from './signInFlow';

const NOTICES = {
  [LOGON_REASONS.signedOut]: 'You have signed out.',
  [LOGON_REASONS.passwordChanged]:
    'Your password has been changed. Sign in with the new one.',
};

function requireFormFields(request, response, next) {
  const { destination, flags } = request.body ?? {};
  return destination && flags ? next() : response.sendStatus(400);
}

/** Exchange's own forms authentication. */
export function createFormsRouter(context) {
  const router = Router();

  router.get(PATHS.logon, (request, response) => {
    const { replaceCurrent, reason = LOGON_REASONS.none, url } = request.query;
    const destination = resolveDestination(context, url);
    const version = context.getVersion();
    if (!replaceCurrent) {
      const query = reason === LOGON_REASONS.none ? {} : { reason };
      return response.sendPage(
        renderLogonRedirectPage({ destination, query, version }),
      );
    }
    setCookie(response, 'ClientId', request.cookies.ClientId ?? createToken());
    setCookie(response, 'PrivateComputer', 'true');
    response.sendPage(
      renderLogonPage({
        destination,
        version,
        notice: NOTICES[reason],
        isRejected: reason === LOGON_REASONS.rejected,
      }),
    );
  });

  router.post(
    PATHS.formsSignIn,
    requireFormFields,
    createPasswordHandler(context, {
      host: 'mail',
      complete: completeSignIn,
      readDestination: request => request.body.destination,
      onRejected: (request, response, destination) =>
        response.redirect(
          getSignInUrl(context, destination, LOGON_REASONS.rejected),
        ),
    }),
  );

  return router;
}

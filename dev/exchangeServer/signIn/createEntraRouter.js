import { Router } from 'express';
import {
  renderEntraPage,
  renderStaySignedInPage,
} from '../pages/federationPages';
import { buildUrl, getQueryString, PATHS } from '../urls';
import {
  completeFederatedSignIn,
  createPasswordHandler,
  requirePendingSignIn,
  suspendSignIn,
} from './signInFlow';

const STAY_SIGNED_IN_PATH = '/kmsi';

function sendForm(request, response) {
  response.sendPage(
    renderEntraPage({
      action: PATHS.entraSignIn + getQueryString(request),
      rejectedAttempt: request.signInAttempt,
    }),
  );
}

function sendStaySignedInPage(context, response, signIn) {
  const flowToken = suspendSignIn(context, signIn);
  response.sendPage(
    renderStaySignedInPage(buildUrl(STAY_SIGNED_IN_PATH, { flowToken })),
  );
}

export function createEntraRouter(context) {
  const router = Router();

  router.get(PATHS.entraAuthorize, sendForm);

  router.post('/common/GetCredentialType', (request, response) => {
    const user = context.userDirectory.findUser(request.body?.username);
    response.json({ IfExistsResult: user ? 0 : 1 });
  });

  router.post(
    PATHS.entraSignIn,
    createPasswordHandler(context, {
      host: 'federation',
      complete: sendStaySignedInPage,
      readDestination: request => request.query.state,
      onRejected: sendForm,
    }),
  );

  router.post(
    STAY_SIGNED_IN_PATH,
    requirePendingSignIn(context),
    (request, response) =>
      completeFederatedSignIn(context, response, request.signIn),
  );

  return router;
}

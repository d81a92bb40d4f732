import { Router } from 'express';
import { renderAdfsPage } from '../pages/federationPages';
import { PATHS } from '../urls';
import { completeFederatedSignIn, createPasswordHandler } from './signInFlow';

function sendForm({ originalUrl, signInAttempt }, response) {
  response.sendPage(
    renderAdfsPage({ action: originalUrl, rejectedAttempt: signInAttempt }),
  );
}

export function createAdfsRouter(context) {
  const handlePassword = createPasswordHandler(context, {
    host: 'federation',
    complete: completeFederatedSignIn,
    readDestination: request => request.query.wctx,
    onRejected: sendForm,
  });

  return Router()
    .get(PATHS.adfsSignIn, sendForm)
    .post(PATHS.adfsSignIn, handlePassword);
}

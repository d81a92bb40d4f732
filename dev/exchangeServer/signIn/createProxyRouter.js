import { Router } from 'express';
import { renderProxyPage } from '../pages/proxyPage';
import { PATHS } from '../urls';
import { completeSignIn, createPasswordHandler } from './signInFlow';

function sendForm(request, response) {
  response.sendPage(
    renderProxyPage({
      action: request.originalUrl,
      isRejected: request.method === 'POST',
    }),
  );
}

/** A reverse proxy's own form on the mail origin, modelled on F5 APM. */
export function createProxyRouter(context) {
  const handlePassword = createPasswordHandler(context, {
    host: 'mail',
    complete: completeSignIn,
    readDestination: request => request.query.url,
    onRejected: sendForm,
  });

  return Router()
    .get(PATHS.proxySignIn, sendForm)
    .post(PATHS.proxySignIn, handlePassword);
}

import express, { Router } from 'express';
import { clearCookies, setCookie } from './cookies';

function getStatus({ userDirectory, sessionStore, settings }) {
  const user = userDirectory.primaryUser;
  return {
    settings,
    password: user.password,
    isLockedOut: user.isLockedOut,
    sessionCount: sessionStore.countSessions(user),
    events: user.mailbox.events,
  };
}

/** Lets the preview, and no other page, control the server and reach HttpOnly cookies. */
export function createPreviewRouter(context, controls) {
  const router = Router();

  router.use((request, response, next) => {
    const { previewOrigin } = context;
    const isAllowed = previewOrigin && request.get('Origin') === previewOrigin;
    return isAllowed ? next() : response.sendStatus(403);
  }, express.json());

  router.get('/status', (request, response) =>
    response.json(getStatus(context)),
  );

  for (const [name, command] of Object.entries(controls)) {
    router.post(`/commands/${name}`, (request, response) => {
      command(...request.body);
      response.json(getStatus(context));
    });
  }

  router
    .route('/cookies')
    .get((request, response) => response.json(request.cookies))
    .put((request, response) => {
      request.body.forEach(({ name, value }) =>
        setCookie(response, name, value),
      );
      response.sendStatus(204);
    })
    .delete((request, response) => {
      clearCookies(response);
      response.sendStatus(204);
    });

  // Under /owa, so that requests carry the cookies that are scoped to it.
  return Router().use('/owa/preview', router);
}

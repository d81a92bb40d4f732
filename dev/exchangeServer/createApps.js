import cookieParser from 'cookie-parser';
import cors from 'cors';
import express from 'express';
import { createPreviewRouter } from './createPreviewRouter';
import { createStaticRouter } from './createStaticRouter';
import { injectFault } from './middleware/injectFault';
import { recordRequest } from './middleware/recordRequest';
import { attachSession, requireSession } from './middleware/sessions';
import { renderDocument } from './pages/renderDocument';
import { renderNotFoundPage } from './pages/statusPages';
import { createAttachmentRouter } from './service/createAttachmentRouter';
import { createServiceRouter } from './service/createServiceRouter';
import { createAdfsRouter } from './signIn/createAdfsRouter';
import { createEntraRouter } from './signIn/createEntraRouter';
import { createFrontEndRouter } from './signIn/createFrontEndRouter';
import { createInterruptionRouter } from './signIn/createInterruptionRouter';
import { createLanguageRouter } from './signIn/createLanguageRouter';
import { createPageApiRouter } from './webMail/createPageApiRouter';
import { createWebMailRouter } from './webMail/createWebMailRouter';

/** Lets the preview read what a phone's HTTP client can. */
function allowPreviewOrigin({ previewOrigin }) {
  return cors({
    // A browser sends the origin "null" after a redirect to another origin.
    origin: previewOrigin ? [previewOrigin, 'null'] : false,
    credentials: true,
    maxAge: 600,
    exposedHeaders: [
      'Content-Disposition',
      'Date',
      'WWW-Authenticate',
      'X-OWA-Version',
    ],
  });
}

/** `unrecordedRouters` bypass the request log, the latency and the faults. */
function createApp(context, { unrecordedRouters = [], routers }) {
  const app = express();
  app.set('etag', false);
  app.response.sendPage = function sendPage(page) {
    this.type('html').send(renderDocument(context, page));
  };

  return app.use(
    allowPreviewOrigin(context),
    cookieParser(),
    createStaticRouter(),
    ...unrecordedRouters,
    express.urlencoded(),
    express.text({ type: 'application/json' }),
    recordRequest(context),
    injectFault(context),
    ...routers,
    (request, response) => response.status(404).sendPage(renderNotFoundPage()),
  );
}

export function createMailApp(context, controls) {
  return createApp(context, {
    unrecordedRouters: [
      createPreviewRouter(context, controls),
      createPageApiRouter(context),
    ],
    routers: [
      attachSession(context),
      createFrontEndRouter(context),
      createInterruptionRouter(context),
      requireSession(context),
      createLanguageRouter(context),
      createServiceRouter(context),
      createAttachmentRouter(context),
      createWebMailRouter(context),
    ],
  });
}

export function createFederationApp(context) {
  return createApp(context, {
    routers: [
      createAdfsRouter(context),
      createEntraRouter(context),
      createInterruptionRouter(context),
    ],
  });
}

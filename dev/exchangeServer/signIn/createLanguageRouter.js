import { Router } from 'express';
import { renderLanguagePage } from '../pages/interruptionPages';
import { buildUrl, PATHS, resolveDestination } from '../urls';

/** Holds a first-time session at the language page until the user saves it. */
export function createLanguageRouter(context) {
  const router = Router();

  router.get(PATHS.languageSelection, (request, response) =>
    response.sendPage(renderLanguagePage(request.query.url)),
  );

  router.post('/owa/lang.owa', (request, response) => {
    request.session.needsLanguage = false;
    context.settings.signInInterruption = null;
    response.redirect(resolveDestination(context, request.body?.destination));
  });

  router.use((request, response, next) => {
    if (!request.session.needsLanguage) {
      return next();
    }
    const path = request.method === 'GET' ? request.originalUrl : PATHS.webMail;
    response.redirect(
      buildUrl(PATHS.languageSelection, { url: context.origin + path }),
    );
  });

  return router;
}

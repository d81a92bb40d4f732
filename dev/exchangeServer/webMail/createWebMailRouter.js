import { Router } from 'express';
import { setCookie } from '../cookies';
import { issueCanary } from '../middleware/sessions';
import { renderWebMailPage } from '../pages/webMailPage';
import { createToken } from '../state/identifiers';
import { getQueryString, PATHS } from '../urls';

const MAIL_DOMAIN = 'contoso.com';

function createRedirect(status, path) {
  return (request, response) =>
    response.redirect(status, path + getQueryString(request));
}

export function createWebMailRouter(context) {
  const router = Router({ strict: true });

  router.get('/owa', createRedirect(301, PATHS.webMail));

  router.get(
    ['/', `/owa/${MAIL_DOMAIN}{/}`],
    createRedirect(302, PATHS.webMail),
  );

  router.get(PATHS.webMail, (request, response) => {
    if (context.settings.isOffice365) {
      return response.redirect(PATHS.office365Mail + getQueryString(request));
    }
    const version = context.getVersion();
    issueCanary(context, request, response);
    setCookie(response, 'X-BackEndCookie', createToken());
    setCookie(response, 'UC', createToken());
    setCookie(response, 'AppcacheVer', `${version}:en-gbbase`);
    response.sendPage(renderWebMailPage(version));
  });

  router.get(PATHS.office365Mail, (request, response, next) =>
    context.settings.isOffice365
      ? response.sendPage(renderWebMailPage(context.getVersion()))
      : next(),
  );

  return router;
}

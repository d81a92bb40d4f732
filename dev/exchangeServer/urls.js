export const PATHS = {
  webMail: '/owa/',
  office365Mail: '/mail/',
  service: '/owa/service.svc',
  logon: '/owa/auth/logon.aspx',
  error: '/owa/auth/errorfe.aspx',
  languageSelection: '/owa/languageselection.aspx',
  formsSignIn: '/owa/auth.owa',
  proxySignIn: '/my.policy',
  adfsSignIn: '/adfs/ls/',
  entraAuthorize: '/common/oauth2/authorize',
  entraSignIn: '/common/login',
};

export function buildUrl(path, query) {
  return `${path}?${new URLSearchParams(query)}`;
}

export const SESSION_LIMIT_URL = buildUrl(PATHS.error, {
  httpCode: 500,
  owaError: 'Microsoft.Exchange.Data.Storage.TooManyObjectsOpenedException',
  inex: 'Microsoft.Mapi.MapiExceptionSessionLimit',
});

// Exchange spells this path in two cases.
export const MISSING_CANARY_URL = '/owa/auth/errorFE.aspx?httpCode=500';

/** Returns `url` if it is on the mail origin, or else the web mail URL. */
export function resolveDestination({ origin }, url) {
  return String(url).startsWith(`${origin}/`) ? url : origin + PATHS.webMail;
}

export function getQueryString(request) {
  return request.originalUrl.replace(/^[^?]*/, '');
}

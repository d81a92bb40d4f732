import { getOrigin, parseUrl } from '../../utils/url';
import { getPathType, isOffice365Origin } from '../exchange/owaUrls';

const FRAME_PROTOCOLS = ['https:', 'http:', 'about:', 'blob:', 'data:'];
const ACTIONS_BY_PROTOCOL = {
  'https:': 'openExternally',
  'http:': 'openExternally',
  'tel:': 'openExternally',
  'mailto:': 'chooseMailApp',
};

export function isSignOutUrl(url) {
  const { pathname, searchParams } = parseUrl(url);
  const pathType = getPathType(pathname);
  return (
    pathType === 'signOut' ||
    (pathType === 'signIn' && searchParams.get('reason') === '1') ||
    searchParams.get('wa') === 'wsignout1.0' ||
    /\/oauth2\/(v2\.0\/)?logout$/.test(pathname)
  );
}

/**
 * Decides what happens to a link, pop-up or redirect: 'load', 'signIn' (load it
 * as part of signing in), 'download', 'openExternally', 'chooseMailApp' or
 * 'ignore'. `inboxOrigin` is null until the Inbox has been reached.
 */
export function getNavigationAction(
  { url: targetUrl, isTopFrame = true, isPopUp = false },
  { account, inboxOrigin },
) {
  const url = parseUrl(targetUrl);
  if (!url) {
    return 'ignore';
  }
  // A blob: URL also has an origin, that of the page which made it.
  const isWebUrl = ['https:', 'http:'].includes(url.protocol);
  const isMailOrigin =
    isWebUrl &&
    ([getOrigin(account.serverUrl), inboxOrigin].includes(url.origin) ||
      (isOffice365Origin(inboxOrigin) && isOffice365Origin(url.origin)));
  const pathType = isMailOrigin ? getPathType(url.pathname) : null;

  if (pathType === 'attachment') {
    return 'download';
  }
  if (!isTopFrame) {
    return FRAME_PROTOCOLS.includes(url.protocol) ? 'load' : 'ignore';
  }
  if (isMailOrigin) {
    return [
      'signIn',
      'signOut',
      'authentication',
      'userAction',
      'error',
    ].includes(pathType)
      ? 'signIn'
      : 'load';
  }
  const isSignInOrigin = isWebUrl && account.signInOrigins.includes(url.origin);
  // A link in a message opens as a pop-up. At the sign-in host it would get an
  // automatic sign-in to any service that the sender chose.
  const isSignIn =
    inboxOrigin === null
      ? isSignInOrigin || url.protocol === 'https:'
      : isSignInOrigin && !isPopUp;
  if (isSignIn) {
    return 'signIn';
  }
  return ACTIONS_BY_PROTOCOL[url.protocol] ?? 'ignore';
}

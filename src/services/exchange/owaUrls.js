import { getOrigin } from '../../utils/url';

export const CANARY_NAME = 'X-OWA-CANARY';

const OFFICE_365_ORIGINS = [
  'https://outlook.office365.com',
  'https://outlook.office.com',
  'https://outlook.cloud.microsoft',
  'https://outlook.office365.us',
];

// Servers vary the case of these paths. The first match applies.
const PATH_TYPES = [
  ['error', /^\/owa\/(auth\/)?errorfe\.aspx$/i],
  ['userAction', /^\/owa\/(auth\/expiredpassword|languageselection)\.aspx$/i],
  ['signOut', /^\/owa\/(.+\/)?(logoff\.(owa|aspx)|signout\.aspx)$/i],
  ['signIn', /^\/owa\/auth\/logon\.aspx$/i],
  ['authentication', /^\/owa\/auth[/.]/i],
  [
    'attachment',
    /^\/owa\/(.+\/)?(service\.svc\/s\/Get\w*Attachment\w*|attachment\.ashx)$/i,
  ],
  ['mailbox', /^\/owa(\/|$)/i],
  ['office365Mailbox', /^\/(mail|calendar)(\/|$)/i],
];

/** Returns the role of a path on a mail origin, or 'other'. */
export function getPathType(pathname) {
  return (
    PATH_TYPES.find(([, pattern]) => pattern.test(pathname))?.[0] ?? 'other'
  );
}

export function isOffice365Origin(origin) {
  return OFFICE_365_ORIGINS.includes(origin);
}

/** Returns the `/owa/` directory, without a federated address's mail domain. */
export function getOwaRootUrl(serverUrl) {
  return `${getOrigin(serverUrl)}/owa/`;
}

/** Returns the phone layout's URL for `{ view: 'inbox' | 'calendar' | 'event', itemId }`. */
export function getViewUrl(serverUrl, { view, itemId }) {
  const phoneLayoutUrl = `${serverUrl}?layout=tnarrow`;
  if (view === 'event') {
    return `${phoneLayoutUrl}&itemid=${encodeURIComponent(itemId)}&exvsurl=1&path=/calendar/item`;
  }
  return `${phoneLayoutUrl}#path=${view === 'calendar' ? '/calendar' : '/mail/inbox'}`;
}

import { isInDomain, parseUrl } from '../../utils/url';
import { isOffice365Origin } from '../exchange/owaUrls';

const MAX_ADDRESS_LENGTH = 4096;
const MAX_CREDENTIAL_LENGTH = 256;
const LOOPBACK_HOSTNAMES = ['localhost', '127.0.0.1', '[::1]'];
const HOSTNAME_PATTERN = /^(\[.+\]|[\w-]+(\.[\w-]+)*)$/;
// Zero-width and direction marks that come along with pasted text.
const INVISIBLE_CHARACTERS =
  /[\u00AD\u200B\u200E\u200F\u202A-\u202E\u2060\u2066-\u2069\uFEFF]/g;
const ENCLOSING_PUNCTUATION = /^[<("'“‘]+|[>)"'”’.,;]+$/g;
// Also matches the common slips "https//" and "https:/".
const WEB_SCHEME_PATTERN = /^(https?)(?::[/\\]{1,3}|\/\/)/i;

const CONSUMER_DOMAINS = [
  'aol.com',
  'fastmail.com',
  'gmail.com',
  'gmx.com',
  'gmx.de',
  'gmx.net',
  'google.com',
  'googlemail.com',
  'hotmail.co.uk',
  'hotmail.com',
  'icloud.com',
  'live.com',
  'mail.com',
  'mail.ru',
  'me.com',
  'msn.com',
  'outlook.com',
  'proton.me',
  'protonmail.com',
  'qq.com',
  'web.de',
  'yahoo.co.jp',
  'yahoo.co.uk',
  'yahoo.com',
  'yandex.com',
  'yandex.ru',
  'zoho.com',
];

/** Setup input that cannot be used. The message is shown beside `field`. */
export class InputError extends Error {
  constructor(field, message) {
    super(message);
    this.name = 'InputError';
    this.field = field;
  }
}

function cleanText(text) {
  return text.replace(INVISIBLE_CHARACTERS, '').trim();
}

function createAddressError(message) {
  return new InputError('serverAddress', message);
}

function parseAddress(serverAddress, allowLoopbackHttp) {
  if (serverAddress.length > MAX_ADDRESS_LENGTH) {
    throw createAddressError(
      'That address is too long. The first part, like mail.company.com, is enough.',
    );
  }
  const text = cleanText(serverAddress.normalize('NFKC')).replace(
    ENCLOSING_PUNCTUATION,
    '',
  );
  if (!text) {
    throw createAddressError('Enter your web mail address.');
  }
  const location = text.replace(WEB_SCHEME_PATTERN, '').trim();
  if (/^[^/?#]*@/.test(location)) {
    throw createAddressError(
      'That is an email address. Enter the web address of your mail, like mail.company.com.',
    );
  }
  const isHttp = text.match(WEB_SCHEME_PATTERN)?.[1].toLowerCase() === 'http';
  const url = parseUrl(`${isHttp ? 'http' : 'https'}://${location}`);
  const hostname = url?.hostname.replace(/\.$/, '') ?? '';
  if (!HOSTNAME_PATTERN.test(hostname) || /^[^/?#]*:\/\//.test(location)) {
    throw createAddressError(
      'That is not a web address. It should look like mail.company.com.',
    );
  }
  url.hostname = hostname;
  if (!(allowLoopbackHttp && LOOPBACK_HOSTNAMES.includes(hostname))) {
    url.protocol = 'https:';
  }
  return url;
}

function getAddressDomain(url) {
  const domain =
    url.searchParams.get('realm') ??
    url.pathname.match(/^\/owa\/([^/]+)\/?$/i)?.[1];
  return /^[\w-]+(\.[\w-]+)+$/.test(domain) && !/\.(owa|aspx)$/i.test(domain)
    ? domain.toLowerCase()
    : null;
}

/** Returns the `/owa/` URL for an address as people type or paste it. */
export function parseServerUrl(
  { serverAddress, signInType, username },
  { allowLoopbackHttp = false } = {},
) {
  const url = parseAddress(serverAddress, allowLoopbackHttp);
  const addressDomain = getAddressDomain(url);
  // outlook.com is consumer mail unless a company's mail domain follows it.
  if (
    addressDomain &&
    (isOffice365Origin(url.origin) || url.host === 'outlook.com')
  ) {
    return `${url.origin}/owa/${addressDomain}`;
  }
  if (CONSUMER_DOMAINS.some(domain => isInDomain(url.hostname, domain))) {
    throw createAddressError(
      `${url.hostname} is not an Exchange 2016 server. Postbell works only with company web mail.`,
    );
  }
  if (signInType !== 'federated') {
    return `${url.origin}/owa/`;
  }
  if (!isOffice365Origin(url.origin)) {
    return `${url.origin}/owa/${addressDomain ?? ''}`;
  }
  const usernameDomain = parseUrl(
    `https://${cleanText(username).split('@')[1] ?? ''}`,
  )?.hostname;
  if (!usernameDomain) {
    throw new InputError(
      'username',
      'Enter your work email address, so that Office 365 can find your company.',
    );
  }
  return `${url.origin}/owa/${usernameDomain}`;
}

function parseUsername({ username }) {
  if (username.length > MAX_CREDENTIAL_LENGTH) {
    throw new InputError(
      'username',
      `A username has at most ${MAX_CREDENTIAL_LENGTH} characters.`,
    );
  }
  // Windows names cannot contain a slash, which phone keyboards offer first.
  const name = cleanText(username)
    .replace(/\s*[/\\]+\s*/, '\\')
    .replace(/\s*@\s*/, '@');
  if (!name) {
    throw new InputError('username', 'Enter your username.');
  }
  if (/^[\\@]|[\\@]$/.test(name)) {
    throw new InputError(
      'username',
      'That username is incomplete. Use domain\\user or your email address.',
    );
  }
  return name;
}

function parsePassword({ password }) {
  if (!password) {
    throw new InputError('password', 'Enter your password.');
  }
  if (password.length > MAX_CREDENTIAL_LENGTH) {
    throw new InputError(
      'password',
      `A password has at most ${MAX_CREDENTIAL_LENGTH} characters.`,
    );
  }
  return password;
}

/** Returns the account to test, and a message for each Setup field that is invalid. */
export function parseAccountInput(input, options) {
  const errors = {};

  function parseField(parse) {
    try {
      return parse(input, options);
    } catch (error) {
      if (!(error instanceof InputError)) {
        throw error;
      }
      errors[error.field] = { message: error.message };
      return null;
    }
  }

  const values = {
    serverUrl: parseField(parseServerUrl),
    username: parseField(parseUsername),
    password: parseField(parsePassword),
    signInType: input.signInType,
    autoLogin: input.autoLogin,
  };
  return { values, errors };
}

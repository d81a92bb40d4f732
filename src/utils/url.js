import { URL } from 'whatwg-url-minimum';

/** Returns the parsed URL, or null if `text` is not an absolute URL. */
export function parseUrl(text) {
  try {
    return new URL(text);
  } catch {
    return null;
  }
}

export function getOrigin(url) {
  return new URL(url).origin;
}

export function getHost(url) {
  return new URL(url).host;
}

export function isInDomain(hostname, domain) {
  return hostname === domain || hostname.endsWith(`.${domain}`);
}

/** Returns `text` unchanged if it is not valid percent-encoding, like "100% done". */
export function decodePercentEscapes(text) {
  try {
    return decodeURIComponent(text);
  } catch {
    return text;
  }
}

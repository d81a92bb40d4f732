import { parseUrl } from '../../utils/url';

const HTTPS_LINK_PATTERN = /https:\/\/[^\s<>"]*[^\s<>"'.,;:!?)\]]/i;

/** Returns the https link in an event's location, or null. */
export function findMeetingLink(location) {
  const [link] = location.match(HTTPS_LINK_PATTERN) ?? [];
  const url = link && parseUrl(link);
  // A user name in a link can disguise its host.
  return url && !url.username ? url.href : null;
}

/** Returns the location with its meeting link shortened to the host. */
export function formatLocation(location) {
  const link = findMeetingLink(location);
  return link
    ? location.replace(HTTPS_LINK_PATTERN, () => parseUrl(link).host)
    : location;
}

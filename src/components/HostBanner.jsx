import { getHost } from '../utils/url';
import Banner from './Banner';

/** Names the site of a sign-in page, since the web view has no address bar. */
export default function HostBanner({ origin, action }) {
  return (
    <Banner
      icon="lock-outline"
      tone="primary"
      text={getHost(origin)}
      action={action}
    />
  );
}

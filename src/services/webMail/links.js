import { createStore } from 'zustand/vanilla';
import { decodePercentEscapes, parseUrl } from '../../utils/url';

/** Carries out the navigation policy's actions that leave the web view. */
export function createLinks({ adapters, downloads }) {
  const store = createStore(() => ({
    // `{ url, address }` of a mailto: link that waits for the user's choice.
    mailLink: null,
    failureCount: 0,
  }));

  async function openExternally(url) {
    try {
      await adapters.linkOpener.openUrl(url);
    } catch {
      store.setState(({ failureCount }) => ({
        failureCount: failureCount + 1,
      }));
    }
  }

  function handleLink(action, url) {
    if (action === 'download') {
      downloads.downloadAttachment(url);
    } else if (action === 'openExternally') {
      openExternally(url);
    } else if (action === 'chooseMailApp') {
      store.setState({
        mailLink: {
          url,
          address: decodePercentEscapes(parseUrl(url).pathname),
        },
      });
    }
  }

  function dismissMailLink() {
    store.setState({ mailLink: null });
  }

  return { store, handleLink, openExternally, dismissMailLink };
}

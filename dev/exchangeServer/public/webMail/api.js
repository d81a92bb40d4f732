import { showNotice, updateState } from './store.js';

const POLL_INTERVAL_MS = 2000;

/** Returns 'ok', 'signedOut' or 'unavailable'. */
async function sendCommand(name, parameters = {}) {
  const body =
    parameters instanceof FormData
      ? parameters
      : new Blob([JSON.stringify(parameters)], { type: 'application/json' });
  const { status, mailbox } = await fetch(`/owa/page/${name}`, {
    method: 'POST',
    body,
  })
    .then(response => response.json())
    .catch(() => ({ status: 'unavailable' }));

  if (status === 'ok') {
    updateState({ mailbox });
  } else if (status === 'signedOut') {
    location.reload();
  }
  return status;
}

export async function pollMailbox() {
  if ((await sendCommand('getMailbox')) !== 'signedOut') {
    setTimeout(pollMailbox, POLL_INTERVAL_MS);
  }
}

/** Runs a user's action, shows a failure, and returns whether it succeeded. */
export async function runAction(name, parameters) {
  const status = await sendCommand(name, parameters);
  if (status === 'unavailable') {
    showNotice('Can’t reach the server. Try again later.');
  }
  return status === 'ok';
}

export function getAttachmentUrl({ id }) {
  const canary = document.cookie.match(/X-OWA-CANARY=([^;]+)/)?.[1] ?? '';
  const query = new URLSearchParams({ id, 'X-OWA-CANARY': canary });
  return `/owa/service.svc/s/GetFileAttachment?${query}`;
}

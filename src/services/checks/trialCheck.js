import { createConnection } from '../exchange/connection';
import { createExchangeClient } from '../exchange/exchangeClient';
import { ExchangeError } from '../exchange/ExchangeError';
import { fetchUnreadMessages } from '../exchange/mailbox';

const BLOCKED_CODES = ['sessionEnded', 'forbidden', 'invalidResponse'];

async function refuseRenewal() {
  throw new ExchangeError(
    'sessionEnded',
    'server did not accept the web view session',
  );
}

/**
 * Tries a background call with the web view's session. It sends no password
 * and saves nothing. Returns 'ok', 'blocked' or 'unreachable'.
 */
export async function runTrialCheck(adapters, { serverUrl, signal }) {
  const connection = createConnection(adapters, { serverUrl, signal });
  const client = createExchangeClient(connection, {
    renewSession: refuseRenewal,
  });
  try {
    await fetchUnreadMessages(client, Date.now());
    return 'ok';
  } catch (error) {
    return BLOCKED_CODES.includes(error.code) ? 'blocked' : 'unreachable';
  }
}

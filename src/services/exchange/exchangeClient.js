/**
 * Adds recovery to a connection: one canary refresh for each call, and at most
 * one session renewal in the client's lifetime.
 *
 * `renewSession(pageType)` signs in or throws; `pageType` is given if the mail
 * page has just been loaded. `onUnauthorized` handles a 401 after the renewal.
 */
export function createExchangeClient(
  connection,
  { renewSession, onUnauthorized },
) {
  let renewal = null;

  async function callService(request, canRefreshCanary = true) {
    // Rethrows the error of a failed renewal, so that later calls send nothing.
    await renewal;
    try {
      return await connection.callService(request);
    } catch (error) {
      if (error.code === 'staleCanary' && canRefreshCanary) {
        const pageType = await connection.openMailbox();
        if (pageType !== 'mailbox') {
          renewal ??= renewSession(pageType);
        }
        return callService(request, false);
      }
      if (['sessionEnded', 'unauthorized'].includes(error.code) && !renewal) {
        renewal = renewSession();
        return callService(request, canRefreshCanary);
      }
      if (error.code === 'unauthorized') {
        renewal = onUnauthorized();
        await renewal;
      }
      throw error;
    }
  }

  return { callService };
}

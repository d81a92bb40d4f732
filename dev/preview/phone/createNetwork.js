const LOOPBACK_HOSTS = ['localhost', '127.0.0.1'];
const IDLE_PERIOD_MS = 50;
const IDLE_TIMEOUT_MS = 3000;

/** The phone's connection, shared by the HTTP adapters and the web view. */
export function createNetwork(getSettings) {
  let startedCount = 0;
  let finishedCount = 0;

  /** Returns why `url` cannot be reached, or null if it can be tried. */
  function getFailureType(url) {
    const { isOnline, hasCertificateError } = getSettings();
    if (!isOnline) {
      return 'offline';
    }
    if (!LOOPBACK_HOSTS.includes(URL.parse(url)?.hostname)) {
      return 'dns';
    }
    return hasCertificateError ? 'certificate' : null;
  }

  function assertReachable(url) {
    const failureType = getFailureType(url);
    if (failureType) {
      throw new Error(`Network Error (${failureType})`);
    }
  }

  function trackRequest(request) {
    startedCount += 1;
    return request.finally(() => {
      finishedCount += 1;
    });
  }

  /** Waits for a period with no tracked request; a hanging one times out. */
  async function waitForIdle() {
    const deadline = performance.now() + IDLE_TIMEOUT_MS;
    let countBeforePeriod;
    do {
      countBeforePeriod = finishedCount;
      await new Promise(resolve => setTimeout(resolve, IDLE_PERIOD_MS));
    } while (startedCount > countBeforePeriod && performance.now() < deadline);
  }

  return { getFailureType, assertReachable, trackRequest, waitForIdle };
}

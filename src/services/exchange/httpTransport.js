import { ExchangeError } from './ExchangeError';

const TIMEOUT_CODES = ['ECONNABORTED', 'ETIMEDOUT'];
const MAX_RESPONSE_LENGTH = 10 * 1024 * 1024;

/** Builds the `httpTransport` adapter on an entry point's axios instance. */
export function createHttpTransport(axiosInstance) {
  async function sendRequest({
    method,
    url,
    headers,
    body,
    timeoutMs,
    signal,
  }) {
    const startedAt = Date.now();
    let response;
    try {
      response = await axiosInstance.request({
        method,
        url,
        headers,
        data: body,
        timeout: timeoutMs,
        signal,
        responseType: 'text',
        validateStatus: null,
      });
    } catch (error) {
      // Android reports a timeout as ERR_NETWORK.
      const isTimeout =
        TIMEOUT_CODES.includes(error.code) ||
        Date.now() - startedAt >= timeoutMs;
      // The axios error is not kept as the cause: it holds the request body,
      // which can contain the password.
      throw new ExchangeError(
        isTimeout ? 'timeout' : 'network',
        `${method} ${url} failed: ${error.message}`,
      );
    }
    if (response.data.length > MAX_RESPONSE_LENGTH) {
      throw new ExchangeError(
        'responseTooLarge',
        `response length must be at most ${MAX_RESPONSE_LENGTH}, got ${response.data.length}`,
      );
    }
    return {
      status: response.status,
      headers: response.headers,
      body: response.data,
      finalUrl: response.request.responseURL,
    };
  }

  return { sendRequest };
}

import axios from 'axios';
import { createHttpTransport } from '../../../src/services/exchange/httpTransport';

export function createBrowserHttpTransport(network) {
  const axiosInstance = axios.create({ withCredentials: true });

  axiosInstance.interceptors.request.use(config => {
    network.assertReachable(config.url);
    // XHR's own timeout does not follow the preview's clock.
    const timeoutController = new AbortController();
    setTimeout(() => timeoutController.abort(), config.timeout);
    const signals = [timeoutController.signal, config.signal].filter(Boolean);
    return { ...config, signal: AbortSignal.any(signals) };
  });

  const { sendRequest } = createHttpTransport(axiosInstance);
  return { sendRequest: request => network.trackRequest(sendRequest(request)) };
}

import axios from 'axios';
import { createHttpTransport } from '../services/exchange/httpTransport';
import { USER_AGENT } from './userAgent';

// The XHR adapter has a native timeout and uses no JS timer. Android stops JS
// timers in the background.
export const httpTransport = createHttpTransport(
  axios.create({
    adapter: 'xhr',
    withCredentials: true,
    headers: { 'User-Agent': USER_AGENT },
  }),
);

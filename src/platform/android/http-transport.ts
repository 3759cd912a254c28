import { fetch } from 'expo/fetch';

import type { HttpTransport } from '../http-transport';
import { openSocket } from './web-socket';

export const http: HttpTransport = {
  fetch: (url, request) => fetch(url, { ...request, credentials: 'omit' }),
  openSocket,
};

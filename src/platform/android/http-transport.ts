import { fetch } from 'expo/fetch';

import type { HttpTransport } from '../http-transport';

export const http: HttpTransport = {
  fetch: (url, request) => fetch(url, { ...request, credentials: 'omit' }),
};

import { openSocket } from '../../src/platform/android/web-socket';
import type { HttpTransport } from '../../src/platform/http-transport';

/** Reaches a real server. The Android socket adapter uses only the standard API, so it runs here too. */
export const standardTransport: HttpTransport = {
  fetch: (url, request) => fetch(url, request),
  openSocket,
};

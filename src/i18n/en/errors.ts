export const errors = {
  storage: {
    disk_full: 'Storage is full. Free up some space and try again.',
    permission_denied: 'Parapet has no access to this location. Check file access in Settings.',
    unknown: 'That did not work. Try again.',
  },
  offline: 'There is no connection. Check your network and try again.',
  timeout: 'The server took too long to answer. Try again.',
  server: 'The server has a problem. Try again in a few minutes.',
  unauthorized: 'Your sign-in has expired. Sign in again.',
  startFailed: 'Parapet could not start',
  startFailedMessage: 'Your files are safe. If this keeps happening, restart the device.',
  screenFailed: 'This screen could not be shown',
  screenFailedMessage: 'Your files and settings are not affected.',
} as const;

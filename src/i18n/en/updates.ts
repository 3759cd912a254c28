export const updates = {
  updateNow: 'Update now',
  downloading: 'Downloading',
  installing: 'Installing',
  updated: 'Threat database updated',
  current: 'The threat database is up to date.',
  failures: {
    offline: 'The update failed: there is no connection.',
    timeout: 'The update failed: the server took too long.',
    server_error: 'The update failed: the server has a problem.',
    unauthorized: 'The update failed: your sign-in has expired.',
    license_required: 'Updates have stopped because your account has no license.',
    license_unverified:
      'Updates stopped after 30 days without a license check. Go online to resume them.',
    invalid_payload: 'The update could not be verified, so it was not installed.',
    disk_full: 'The update failed: storage is full. Free up some space.',
    unknown: 'The update could not be installed.',
  },
} as const;

export const permissions = {
  names: {
    storage: 'File access',
    deviceAdmin: 'Device administrator',
    accessibility: 'Accessibility',
    vpn: 'VPN connection',
    notifications: 'Notifications',
  },
  on: 'On',
  off: 'Off – permission needed',
  needed: 'Permission needed',
  turnOn: 'Turn on',
  turnOnNamed: 'Turn on {{name}}',
  stillOff: 'The permission is still off.',
  allowStorage: 'Allow file access',
  storageOff: 'Without file access, Parapet can check your apps but not your files.',
  restrictedTitle: 'Is the switch grayed out?',
  restrictedMessage:
    'Open App info for Parapet, tap the ⋮ menu and choose “Allow restricted settings”. Then try again.',
} as const;

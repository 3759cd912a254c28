export const onboarding = {
  progress: 'Step {{step}} of {{stepCount}}',
  skip: 'Skip for now',
  continue: 'Continue',
  turnsOn: 'This permission turns on',
  isOn: 'Permission granted',
  steps: {
    storage: {
      title: 'Let Parapet check your files',
      message:
        'Malware often arrives as a download. Files are checked on this device and never leave it.',
      action: 'Allow file access',
    },
    deviceAdmin: {
      title: 'Keep Parapet from being removed',
      message:
        'As a device administrator, Parapet cannot be uninstalled in one tap. It never erases your data.',
      action: 'Open settings',
    },
    accessibility: {
      title: 'Let Parapet see which app is open',
      message:
        'Parapet reads the name of the open app and the address in your browser. Neither leaves this device.',
      action: 'Open settings',
    },
    vpn: {
      title: 'Decide which apps go online',
      message:
        'Android calls this a VPN, but it runs on this device. Your traffic never passes through our servers.',
      action: 'Allow connection',
    },
    notifications: {
      title: 'Hear about threats right away',
      message: 'Parapet notifies you when something needs your decision. It sends no promotions.',
      action: 'Allow notifications',
    },
  },
  features: {
    scanner: { title: 'Scanner', summary: 'Checks your files and each new download' },
    quarantine: { title: 'Quarantine', summary: 'Isolates a threat without deleting it' },
    removalProtection: { title: 'Removal protection', summary: 'Keeps parental control in place' },
    urlFilter: { title: 'URL filter', summary: 'Blocks dangerous and unwanted sites' },
    appLock: { title: 'App lock', summary: 'Asks for a PIN before an app opens' },
    unlockAssistant: {
      title: 'Unlock Assistant',
      summary: 'Frees a screen that an app has locked',
    },
    firewall: { title: 'Firewall', summary: 'Allows or blocks each app’s connections' },
    trafficMonitor: { title: 'Traffic monitor', summary: 'Shows where your apps connect' },
    threatAlerts: { title: 'Threat alerts', summary: 'Tells you when a threat is found' },
  },
} as const;

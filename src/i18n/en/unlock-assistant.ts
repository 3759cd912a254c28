export const unlockAssistant = {
  title: 'Unlock Assistant',
  rowSubtitle: 'Frees a screen that an app has locked',
  section: 'If your screen gets locked',
  titles: {
    locker: 'An app is locking your screen',
    suspect: 'Is this app locking your screen?',
    list: 'Is your screen locked?',
    removed: 'The app is gone',
  },
  messages: {
    locker: 'Don’t pay and don’t enter anything. Removing the app frees your screen.',
    suspect: 'Remove it if you don’t know it or it asks for money. Its data is deleted with it.',
    list: 'Parapet sees no app locking it right now. If one does, choose it below.',
    removed:
      'Parapet checked that {{name}} is no longer installed. If you gave it a password or card number, change them now.',
  },
  cover: 'Remove {{name}} to free your screen. Don’t pay and don’t enter anything.',
  banner: {
    title: 'Screen locked by an app?',
    message: 'Tap to open the Unlock Assistant',
    dismiss: 'Dismiss',
  },
  installed: 'Installed: {{time}}',
  sources: { store: 'Installed from an app store', other: 'Not installed from an app store' },
  evidence: {
    survives_home: 'Covers the screen, even after you press Home',
    forces_front: 'Keeps forcing itself back to the front',
    covers_screen: 'Covers the screen and blocks other apps',
    returned: 'Came back to the front after you left it',
  },
  removeApp: 'Remove app',
  trustApp: 'I trust this app',
  done: 'Done',
  admin: {
    title: 'First, turn off its administrator rights',
    steps: [
      'Open the settings and choose this app.',
      'Choose Deactivate. Ignore any warning that the app shows.',
      'Parapet comes back, so that you can remove the app.',
    ],
    open: 'Open administrator settings',
  },
  failed: {
    title: 'The app is still installed',
    message: 'Try again. If it gets in the way, remove it in Safe Mode.',
  },
  candidates: {
    title: 'Apps to check',
    inFront: 'On screen now',
    emptyTitle: 'No apps to check',
    emptyMessage: 'All your apps came with the device or from an app store.',
  },
  safeMode: {
    title: 'Last resort: Safe Mode',
    row: 'If nothing else works',
    message:
      'Safe Mode stops every app that you installed, Parapet too. Write these steps down first.',
    lastResort: 'If that fails, use Safe Mode.',
    phone: [
      'Hold the power button, or power and volume up, until the power menu appears.',
      'Touch and hold Power off, then choose Safe Mode.',
      'In Settings, search for “device admin” and turn the app off if it is listed.',
      'In Settings, open Apps, choose the app and uninstall it. Then restart.',
    ],
    tv: [
      'Unplug the TV and plug it in again.',
      'When the start-up animation appears, hold volume down until “Safe mode” shows. Some TVs use another button: see the manual.',
      'In Settings, open Apps, choose the app and uninstall it. Then restart.',
    ],
  },
  guide: {
    automaticTitle: 'It opens by itself',
    automatic:
      'When an app covers the screen and stays after you press Home, or keeps forcing itself to the front.',
    gestureTitle: 'Or open it yourself',
    gesture: {
      phone: 'Press volume down three times within 2 seconds.',
      tv: 'Switch the screen off and on twice within 10 seconds.',
    },
    permissionOff: 'Parapet cannot see a locked screen or open over it.',
    allow: 'Turn on accessibility',
    trusted: 'Trusted apps',
    noTrusted: 'No trusted apps',
    noTrustedSubtitle: 'The assistant stays closed for apps you trust.',
    untrust: 'Stop trusting',
    untrustNamed: 'Stop trusting {{name}}',
  },
} as const;

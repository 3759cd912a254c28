const checks = {
  developer_options: {
    name: 'Developer options',
    title: 'Developer options are on',
    explanation:
      'They let a person or an app change how this device protects itself. Turn them off unless you build apps.',
  },
  usb_debugging: {
    name: 'USB debugging',
    title: 'USB debugging is on',
    explanation: 'A connected computer can install apps and copy your data.',
  },
  wireless_debugging: {
    name: 'Wireless debugging',
    title: 'Wireless debugging is on',
    explanation: 'A paired computer on your network can install apps and copy your data.',
  },
  screen_lock: {
    name: 'Screen lock',
    title: 'There is no screen lock',
    explanation: 'Anyone who picks up this device can open your apps. Set a PIN or a password.',
  },
  system_update: {
    name: 'Security updates',
    title: 'Security updates are overdue',
    explanation:
      'The last one is more than three months old. Known flaws stay open until you install a newer one.',
  },
  unknown_sources: {
    name: 'Installing unknown apps',
    title: 'Apps can install other apps',
    explanation: 'Most malware arrives this way. Allow it only for an app store that you trust.',
  },
  device_admins: {
    name: 'Device administrators',
    title: 'Apps have administrator rights',
    explanation: 'They may lock or erase this device, and are hard to remove.',
  },
  accessibility: {
    name: 'Accessibility services',
    title: 'Apps can control the screen',
    explanation:
      'With accessibility access, an app can read and tap everything, passwords included.',
  },
  notification_listeners: {
    name: 'Notification access',
    title: 'Apps can read your notifications',
    explanation: 'That includes messages and sign-in codes.',
  },
  user_certificates: {
    name: 'Added certificates',
    title: 'A certificate was added',
    explanation:
      'Its owner may be able to read secure web traffic. Keep it only if work or school needs it.',
  },
  root: {
    name: 'Root access',
    title: 'This device may be rooted',
    explanation:
      'An app with root access can get past every protection. If you did not root it, ask the maker to reinstall Android.',
  },
  battery: {
    name: 'Battery limits',
    title: 'Battery saving may stop Parapet',
    explanation: 'In App info, open Battery and choose Unrestricted.',
  },
  database: {
    name: 'Threat database',
    title: 'The threat database is outdated',
    explanation: 'Parapet cannot recognize the newest threats until it updates.',
  },
  file_recovery: {
    name: 'File recovery',
    title: 'File recovery is off',
    explanation: 'Files that ransomware encrypts come back only from copies made beforehand.',
  },
  permission_storage: {
    name: 'File access',
    title: 'Parapet has no file access',
    explanation: 'It can check your apps, but not your files.',
  },
  permission_deviceAdmin: {
    name: 'Device administrator',
    title: 'Parapet is easy to remove',
    explanation: 'Administrator rights make it harder to uninstall without your PIN.',
  },
  permission_accessibility: {
    name: 'Accessibility',
    title: 'Parapet has no accessibility access',
    explanation: 'The URL filter, app lock and Unlock Assistant need it.',
  },
  permission_vpn: {
    name: 'VPN connection',
    title: 'The firewall has no permission',
    explanation: 'It needs a VPN connection, which stays on this device.',
  },
  permission_notifications: {
    name: 'Notifications',
    title: 'Parapet cannot alert you',
    explanation: 'Without notifications, you see a threat only when you open Parapet.',
  },
} as const;

export const auditor = {
  title: 'Security auditor',
  checks,
  severities: { high: 'High risk', medium: 'Medium risk', low: 'Low risk' },
  issueCount_zero: 'No issues',
  issueCount_one: '{{count}} issue',
  issueCount_other: '{{count}} issues',
  passedCount_one: '{{count}} check passed',
  passedCount_other: '{{count}} checks passed',
  severeCount_one: '{{count}} needs attention',
  severeCount_other: '{{count}} need attention',
  noIssues: 'No issues found',
  noIssuesMessage: 'Parapet checks again each time you open it.',
  someUnverified: 'Android hides some settings from apps. Check those below yourself.',
  fix: 'Fix',
  fixNamed: 'Fix: {{title}}',
  ignore: 'Ignore',
  ignoreNamed: 'Ignore: {{title}}',
  ignoredToast: 'Issue ignored',
  ignored: 'Ignored',
  show: 'Show',
  showNamed: 'Show: {{title}}',
  unverified: 'Cannot verify',
  checkYourself: 'Check it in Settings',
  hidden: 'Android does not reveal this',
  privacy: {
    title: 'App privacy',
    hint: 'Who can use your camera, messages and more',
    appCount_one: '{{count, number}} app',
    appCount_other: '{{count, number}} apps',
    filter: 'Access',
    rights: {
      all: 'All',
      sms: 'Text messages',
      microphone: 'Microphone',
      camera: 'Camera',
      location: 'Location',
      accessibility: 'Accessibility',
      overlay: 'Over other apps',
    },
    preinstalled: 'Came with this device',
    installedBy: 'Installed by {{installer}}',
    unknownSource: 'From an unknown source',
    empty: 'No app has this access',
  },
} as const;

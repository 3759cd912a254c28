export const scanner = {
  title: 'Scanner',
  subtitle: 'Your files never leave this device',
  types: { quick: 'Quick scan', full: 'Full scan', custom: 'Custom scan' },
  summaries: {
    quick: 'Apps, downloads and media',
    full: 'Apps and every file in storage',
    custom: 'Files and folders that you choose',
  },
  tile: {
    idle: 'Ready',
    running: 'Scanning',
    appsOnly: 'Apps only',
    caption: 'Quick, full or custom',
  },
  recentScans: 'Recent scans',
  runningTitle: '{{type}} in progress',
  outcomes: {
    clean: 'Clean',
    apps_only: 'Apps only',
    nothing_checked: 'No files',
    cancelled: 'Cancelled',
    failed: 'Failed',
  },
} as const;

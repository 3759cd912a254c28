export const about = {
  title: 'About',
  rowTitle: 'About Parapet',
  rowSubtitle: 'Version {{version}} and data sources',
  version: 'Version {{version}}',
  summary:
    'Parapet checks your files on this device and never uploads them. It knows threats thanks to the people behind the lists below.',
  sources: 'Data sources',
  license: 'License: {{license}}',
  emptyTitle: 'No data sources yet',
  emptyMessage: 'They are listed here once the threat database has been downloaded.',
} as const;

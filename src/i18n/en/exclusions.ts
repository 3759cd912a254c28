export const exclusions = {
  title: 'Exclusions',
  subtitle: 'Scans skip these files',
  emptyTitle: 'No exclusions',
  emptyMessage: 'A file that you ignore or restore is listed here.',
  contentNote: 'If an ignored or restored file changes, it is checked again.',
  removed: 'Exclusion removed',
} as const;

export const exclusions = {
  title: 'Exclusions',
  subtitle: 'Scans skip these files and folders',
  emptyTitle: 'No exclusions',
  emptyMessage:
    'A file that you ignore or restore is listed here. You can also add a file or folder.',
  contentNote: 'If an ignored or restored file changes, it is checked again.',
  add: 'Add exclusion',
  addSubtitle: 'Parapet will not check it or anything in it',
  pathLabel: 'File or folder',
  pathExample: 'Download/Games',
  suggestions: 'On this device',
  exclude: 'Exclude',
  added: 'Exclusion added',
  empty: 'Enter a path such as Download/Games, or choose one below.',
  refusals: {
    not_found: 'There is no such file or folder. Enter a path such as Download/Games.',
    whole_storage: 'This is all of your storage. Choose a file or folder in it.',
    already_excluded: 'This is already excluded.',
  },
  removed: 'Exclusion removed',
} as const;

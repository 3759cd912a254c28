export const quarantine = {
  title: 'Quarantine',
  subtitle_one: '{{count, number}} file, isolated from other apps',
  subtitle_other: '{{count, number}} files, isolated from other apps',
  emptyTitle: 'No quarantined items',
  emptyMessage: 'A file that you quarantine is kept here, where it can do no harm.',
  threat: 'Threat',
  origin: 'From',
  date: 'Date',
  restore: 'Restore',
  restored: 'Restored to {{path}}',
  restoredElsewhere: 'Its original place was not available. Restored to {{path}}',
  copyDamaged: 'The quarantined copy is damaged, so it was not restored.',
} as const;

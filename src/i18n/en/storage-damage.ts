export const storageDamage = {
  document: {
    title: 'Some settings were reset',
    message: 'They could not be read. Check your settings, exclusions, site lists and locked apps.',
  },
  database: {
    title: 'Parapet’s records were damaged',
    message:
      'Logs and scan results were lost, so run a full scan. Quarantined files are still in Quarantine. Recovery copies are in File recovery, among the deleted files.',
  },
  dismiss: 'Got it',
  startupTitle: 'Part of Parapet could not start',
  startupMessage: 'Free up some storage, then try again.',
  unknownThreat: 'Unknown threat',
  unknownThreatReason: 'It was in Quarantine when Parapet’s records were damaged.',
} as const;

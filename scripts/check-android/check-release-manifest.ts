const REQUIRED_ATTRIBUTES = [
  'android:allowBackup="false"',
  'android:dataExtractionRules=',
  'android:usesCleartextTraffic="false"',
];

/** Reports the privacy attributes that are missing from the generated release manifest. */
export function checkReleaseManifest(manifestText: string): string[] {
  return REQUIRED_ATTRIBUTES.filter((attribute) => !manifestText.includes(attribute)).map(
    (attribute) => `The release manifest lacks ${attribute}`,
  );
}

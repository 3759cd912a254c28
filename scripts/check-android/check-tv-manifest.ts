const REQUIRED_ENTRIES = [
  'android.intent.category.LEANBACK_LAUNCHER',
  'android:banner="@drawable/',
  'android:name="android.software.leanback" android:required="false"',
  'android:name="android.hardware.touchscreen" android:required="false"',
  'android:name="android.hardware.wifi" android:required="false"',
];

const ORIENTATION_LOCK = /android:screenOrientation="(?!unspecified")/;

/** Reports what would keep the app out of a TV's store or launcher. */
export function checkTvManifest(manifestText: string): string[] {
  const failures = REQUIRED_ENTRIES.filter((entry) => !manifestText.includes(entry)).map(
    (entry) => `The release manifest lacks the TV entry ${entry}`,
  );
  return ORIENTATION_LOCK.test(manifestText)
    ? [...failures, 'The release manifest locks android:screenOrientation']
    : failures;
}

import { checkTvManifest } from './check-tv-manifest';

const MANIFEST = `
  <uses-feature android:name="android.software.leanback" android:required="false"/>
  <uses-feature android:name="android.hardware.touchscreen" android:required="false"/>
  <uses-feature android:name="android.hardware.wifi" android:required="false"/>
  <application android:banner="@drawable/tv_banner">
  <activity android:screenOrientation="unspecified">
  <category android:name="android.intent.category.LEANBACK_LAUNCHER"/>`;

it.each([
  ['touchscreen" android:required="false', 'touchscreen" android:required="true', 'touchscreen'],
  ['LEANBACK_LAUNCHER', 'LAUNCHER', 'LEANBACK_LAUNCHER'],
  ['unspecified', 'portrait', 'screenOrientation'],
])('reports only the replacement of %s with %s', (text, replacement, expected) => {
  const failures = checkTvManifest(MANIFEST.replace(text, replacement));

  expect(failures).toEqual([expect.stringContaining(expected)]);
});

import { checkReleaseManifest } from './check-release-manifest';

it('reports only the attribute that permits cleartext traffic', () => {
  const manifest = `<application android:allowBackup="false" android:dataExtractionRules="@xml/rules"
    android:usesCleartextTraffic="true" />`;

  expect(checkReleaseManifest(manifest)).toEqual([expect.stringContaining('usesCleartextTraffic')]);
});

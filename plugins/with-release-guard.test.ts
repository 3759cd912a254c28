import { addReleaseGuard } from './with-release-guard';

const BUILD_GRADLE = 'apply plugin: "com.android.application"\n';

it('records the profile of the prebuild after the existing script', () => {
  const buildGradle = addReleaseGuard(BUILD_GRADLE, 'development');

  expect(buildGradle.startsWith(BUILD_GRADLE)).toBe(true);
  expect(buildGradle).toContain("parapetPrebuildProfile = 'development'");
});

it('replaces the guard of an earlier prebuild', () => {
  const buildGradle = addReleaseGuard(addReleaseGuard(BUILD_GRADLE, 'release'), 'development');

  expect(buildGradle).toBe(addReleaseGuard(BUILD_GRADLE, 'development'));
});

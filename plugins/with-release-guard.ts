import { type ConfigPlugin, withAppBuildGradle } from 'expo/config-plugins';

import type { BuildProfile } from './build-settings';

const GUARD_MARKER = '// Parapet release guard';

/**
 * Appends the guard to app/build.gradle, replacing an earlier one. expo-constants evaluates app.config.ts again
 * during each Gradle build, so the guard checks the profile at that time as well as `prebuildProfile`.
 */
export function addReleaseGuard(buildGradle: string, prebuildProfile: BuildProfile): string {
  const [original = ''] = buildGradle.split(GUARD_MARKER);
  return `${original.trimEnd()}

${GUARD_MARKER}
// The template would sign a release with its public debug key.
android.buildTypes.release.signingConfig = null

def parapetPrebuildProfile = '${prebuildProfile}'
def parapetAppConfig = providers.exec {
    workingDir = rootDir.parentFile
    commandLine 'node', 'node_modules/expo/bin/cli', 'config', '--json'
}.standardOutput.asText

tasks.matching { it.name == 'preReleaseBuild' }.configureEach {
    doFirst {
        if (parapetPrebuildProfile != 'release' || !parapetAppConfig.get().contains('"buildProfile":"release"')) {
            throw new GradleException('The release variant requires PARAPET_BUILD_PROFILE=release for both "expo prebuild" and Gradle.')
        }
    }
}
`;
}

/** Makes Gradle refuse the release variant under the development profile. */
export const withReleaseGuard: ConfigPlugin<BuildProfile> = (config, buildProfile) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = addReleaseGuard(mod.modResults.contents, buildProfile);
    return mod;
  });

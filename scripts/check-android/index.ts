import { existsSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { checkBundleSources } from './check-bundle';
import { checkModule } from './check-module';
import { checkManifestClasses, checkResourceReferences } from './check-references';
import { checkReleaseManifest } from './check-release-manifest';
import { checkTvManifest } from './check-tv-manifest';
import { exportBundle, listAutolinkedClasses, runPrebuild } from './expo-commands';
import { readSourceFiles } from './source-files';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const APP_NAMESPACE = 'app.parapet';

function checkLocalModules(): string[] {
  const modulesDirectory = path.join(PROJECT_DIRECTORY, 'modules');
  const directories = readdirSync(modulesDirectory)
    .map((name) => path.join(modulesDirectory, name))
    .filter((directory) => existsSync(path.join(directory, 'android')));
  console.log(`Checking modules: ${directories.map((name) => path.basename(name)).join(', ')}`);
  const linkedClassNames = listAutolinkedClasses(PROJECT_DIRECTORY);
  return directories.flatMap((directory) => checkModule(directory, linkedClassNames));
}

function checkGeneratedProject(copyDirectory: string): string[] {
  console.log('Running prebuild');
  runPrebuild(PROJECT_DIRECTORY, copyDirectory);
  const mainDirectory = path.join(copyDirectory, 'android/app/src/main');
  const files = readSourceFiles(mainDirectory);
  const manifestText = readFileSync(path.join(mainDirectory, 'AndroidManifest.xml'), 'utf8');
  return [
    ...checkManifestClasses(files, APP_NAMESPACE),
    ...checkResourceReferences(files),
    ...checkReleaseManifest(manifestText),
    ...checkTvManifest(manifestText),
  ];
}

function checkBundle(outputDirectory: string): string[] {
  console.log('Exporting the release bundle');
  return checkBundleSources(exportBundle(PROJECT_DIRECTORY, outputDirectory));
}

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'parapet-check-android-'));
try {
  const failures = [
    ...checkLocalModules(),
    ...checkGeneratedProject(path.join(temporaryDirectory, 'project')),
    ...checkBundle(path.join(temporaryDirectory, 'bundle')),
  ];
  if (failures.length > 0) {
    console.error(failures.join('\n'));
    process.exitCode = 1;
  } else {
    console.log('The Android checks passed');
  }
} finally {
  rmSync(temporaryDirectory, { recursive: true });
}

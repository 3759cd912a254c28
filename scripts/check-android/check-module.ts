import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { checkModuleInterface } from './check-module-interface';
import {
  checkManifestClasses,
  checkResourceReferences,
  listKotlinClasses,
} from './check-references';
import { listCaptures, readSourceFiles } from './source-files';

const CORE_SOURCES_PATH = 'core/src/main/kotlin';
/** Without `->`, a lambda fits both Expo's overload with no parameter and the one with one parameter. */
const AMBIGUOUS_COROUTINE_PATTERN = /"(\w+)"\) Coroutine \{(?![^{}()]*->)/g;

/** Checks the local Expo module in `directory`. `linkedClassNames` are the module classes that autolinking found. */
export function checkModule(directory: string, linkedClassNames: readonly string[]): string[] {
  const files = readSourceFiles(path.join(directory, 'android/src/main'));
  const buildGradle = readFileSync(path.join(directory, 'android/build.gradle'), 'utf8');
  const [namespace = ''] = listCaptures(buildGradle, /namespace\s*=?\s*['"]([\w.]+)/g);
  const definitionFiles = files.filter(({ text }) => /\bModuleDefinition\s*\{/.test(text));

  const failures = [
    ...checkManifestClasses(files, namespace),
    ...checkResourceReferences(files),
    ...checkModuleInterface(
      readFileSync(path.join(directory, 'index.ts'), 'utf8'),
      definitionFiles.map(({ text }) => text).join('\n'),
    ),
    ...definitionFiles
      .flatMap(({ text }) => listCaptures(text, AMBIGUOUS_COROUTINE_PATTERN))
      .map((name) => `AsyncFunction ${name} needs "Coroutine { ->" to compile`),
    ...definitionFiles
      .filter((file) => !listKotlinClasses([file]).some((name) => linkedClassNames.includes(name)))
      .map((file) => `${file.path} defines a module that is not autolinked`),
  ];
  if (existsSync(path.join(directory, 'core')) && !buildGradle.includes(CORE_SOURCES_PATH)) {
    failures.push(`android/build.gradle does not add ${CORE_SOURCES_PATH}`);
  }
  return failures.map((failure) => `${path.basename(directory)}: ${failure}`);
}

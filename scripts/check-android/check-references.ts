import path from 'node:path';

import { listCaptures, type SourceFile } from './source-files';

const COMPONENT_NAME =
  /<(?:application|activity|service|receiver|provider)\s[^>]*?android:name="([^"]+)"/g;
const XML_RESOURCE_REFERENCE = /[">]@(\w+\/[\w.]+)["<]/g;
const KOTLIN_RESOURCE_REFERENCE = /(?<!\bandroid\.)\bR\.(\w+\.\w+)/g;
const VALUE_DEFINITION = /<(?!item\b)(\w+)(-array)?\s[^>]*?\bname="([^"]+)"/g;

/** Returns the qualified names of the top-level classes in the Kotlin files. */
export function listKotlinClasses(files: readonly SourceFile[]): string[] {
  return files.flatMap(({ text }) =>
    listCaptures(text, /^package ([\w.]+)/gm).flatMap((packageName) =>
      listCaptures(text, /^(?:(?:internal|open) )*class (\w+)/gm).map(
        (className) => `${packageName}.${className}`,
      ),
    ),
  );
}

/** Reports the components that a manifest in `files` declares and no Kotlin file defines. */
export function checkManifestClasses(files: readonly SourceFile[], namespace: string): string[] {
  const classNames = listKotlinClasses(files);
  return files
    .filter((file) => path.basename(file.path) === 'AndroidManifest.xml')
    .flatMap((manifest) =>
      listCaptures(manifest.text, COMPONENT_NAME)
        .map((name) => (name.startsWith('.') ? namespace + name : name))
        .filter((name) => !classNames.includes(name))
        .map((name) => `${manifest.path} declares class ${name}, which does not exist`),
    );
}

/** Reports the resources that XML or Kotlin in `files` refers to and `files` does not define. */
export function checkResourceReferences(files: readonly SourceFile[]): string[] {
  const resources = new Set(files.flatMap(listDefinedResources));
  return files.flatMap((file) =>
    [
      ...listCaptures(file.text, XML_RESOURCE_REFERENCE),
      ...listCaptures(file.text, KOTLIN_RESOURCE_REFERENCE).map((name) => name.replace('.', '/')),
    ]
      // Names that start with abc_ belong to AppCompat, which Expo's template uses.
      .filter((reference) => !resources.has(reference) && !reference.includes('/abc_'))
      .map((reference) => `${file.path} refers to resource @${reference}, which does not exist`),
  );
}

function listDefinedResources(file: SourceFile): string[] {
  const [, type, name] = /\/res\/([a-z]+)[^/]*\/(\w+)\.[^/]+$/.exec(file.path) ?? [];
  if (type === undefined) {
    return [];
  }
  if (type === 'values') {
    return [...file.text.matchAll(VALUE_DEFINITION)].map(
      ([, tag, arraySuffix, valueName]) => `${arraySuffix ? 'array' : tag}/${valueName}`,
    );
  }
  return [`${type}/${name}`, ...listCaptures(file.text, /"@\+(id\/\w+)"/g)];
}

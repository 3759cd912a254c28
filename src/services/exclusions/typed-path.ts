import type { FileInfo } from '../../platform/file-system';
import type { Platform } from '../../platform/platform';
import type { StorageVolume } from '../../platform/shared-storage';
import { containsPath, getFileName, joinPath } from '../files/paths';

const MAX_SUGGESTION_COUNT = 30;

export interface TypedPathMatch {
  /** The path as directory listings spell it. */
  path: string;
  volume: StorageVolume;
}

export interface PathSuggestion {
  name: string;
  isDirectory: boolean;
  /** The input that selects this entry. */
  text: string;
}

/** Shared storage ignores case, but exclusions are compared exactly. */
function foldName(name: string): string {
  return name.normalize('NFC').toLowerCase();
}

function cleanInput(text: string): string {
  return text
    .trim()
    .replace(/^["'“‘](.*)["'”’]$/, '$1')
    .replace(/^file:\/\//, '')
    .replace(/[\\/]+/g, '/')
    .replace(/^\/sdcard(?=\/|$)/i, '');
}

async function listChildren({ files }: Platform, directory: string): Promise<FileInfo[]> {
  const [listing] = await files.listDirectories([directory]);
  return listing && 'entries' in listing ? listing.entries.filter((entry) => 'type' in entry) : [];
}

/** Returns the volume that `input` starts with, by path or by label, and the rest. The default is internal storage. */
function splitVolume(volumes: StorageVolume[], input: string): [StorageVolume | undefined, string] {
  for (const volume of volumes) {
    const prefix = [volume.path, volume.label].find((candidate) =>
      containsPath(foldName(candidate), foldName(input)),
    );
    if (prefix !== undefined) {
      return [volume, input.slice(prefix.length)];
    }
  }
  return [volumes[0], input];
}

/** Finds the file or directory in shared storage that the user means by `text`. */
export async function findTypedPath(
  platform: Platform,
  text: string,
): Promise<TypedPathMatch | null> {
  const [volume, relativePath] = splitVolume(
    await platform.sharedStorage.listVolumes(),
    cleanInput(text),
  );
  if (volume === undefined) {
    return null;
  }
  let path = volume.path;
  for (const name of relativePath.split('/').filter((part) => part !== '' && part !== '.')) {
    const children = await listChildren(platform, path);
    const exactPath = joinPath(path, name);
    const child =
      children.find((entry) => entry.path === exactPath) ??
      children.find((entry) => foldName(entry.path) === foldName(exactPath));
    if (child === undefined) {
      return null;
    }
    path = child.path;
  }
  return { path, volume };
}

/** Returns the entries whose name continues the last part of `text`, directories first. */
export async function listPathSuggestions(
  platform: Platform,
  text: string,
): Promise<PathSuggestion[]> {
  const parentText = text.slice(0, text.lastIndexOf('/') + 1);
  const namePrefix = foldName(text.slice(parentText.length).trimStart());
  const parent = await findTypedPath(platform, parentText);
  const children = parent === null ? [] : await listChildren(platform, parent.path);
  return children
    .map(({ path, type }) => ({ name: getFileName(path), isDirectory: type === 'directory' }))
    .filter(({ name }) => foldName(name).startsWith(namePrefix))
    .sort((a, b) => Number(b.isDirectory) - Number(a.isDirectory) || (a.name < b.name ? -1 : 1))
    .slice(0, MAX_SUGGESTION_COUNT)
    .map((entry) => ({ ...entry, text: parentText + entry.name + (entry.isDirectory ? '/' : '') }));
}

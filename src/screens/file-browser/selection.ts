import { containsPath, getParentDirectory } from '../../services/files/paths';

/** Selected paths. A directory stands for everything below it, so no member contains another. */
export type Selection = ReadonlySet<string>;

export function isPathSelected(selection: Selection, path: string): boolean {
  return (
    selection.has(path) || (path !== '/' && isPathSelected(selection, getParentDirectory(path)))
  );
}

/**
 * `listings` maps each open directory, outermost first, to the paths of its entries. Deselecting
 * `path` inside a selected directory replaces that directory with its other entries.
 */
export function togglePath(
  selection: Selection,
  path: string,
  listings: ReadonlyMap<string, readonly string[]>,
): Selection {
  if (!isPathSelected(selection, path)) {
    return new Set([...selection].filter((selected) => !containsPath(path, selected))).add(path);
  }
  const result = new Set(selection);
  for (const [directory, entryPaths] of listings) {
    if (directory !== path && result.delete(directory)) {
      entryPaths.forEach((entryPath) => result.add(entryPath));
    }
  }
  result.delete(path);
  return result;
}

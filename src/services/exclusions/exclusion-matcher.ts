import { getParentDirectory } from '../files/paths';

export interface ExclusionMatcher {
  isPathExcluded(path: string): boolean;
  isContentExcluded(path: string, sha256: string): boolean;
}

/** The cost of a lookup does not depend on the number of `exclusions`. */
export function createExclusionMatcher(
  exclusions: readonly { path: string; sha256: string | null }[],
): ExclusionMatcher {
  const paths = new Set<string>();
  const contentKeys = new Set<string>();
  for (const { path, sha256 } of exclusions) {
    if (sha256 === null) {
      paths.add(path);
    } else {
      contentKeys.add(sha256 + path);
    }
  }
  // A scan asks for the files of one directory in a row.
  let lastDirectory = { path: '/', isExcluded: paths.has('/') };

  function isDirectoryExcluded(path: string): boolean {
    return paths.has(path) || (path !== '/' && isDirectoryExcluded(getParentDirectory(path)));
  }

  return {
    isContentExcluded: (path, sha256) => contentKeys.has(sha256 + path),
    isPathExcluded(path) {
      if (paths.size === 0) {
        return false;
      }
      const directory = getParentDirectory(path);
      if (directory !== lastDirectory.path) {
        lastDirectory = { path: directory, isExcluded: isDirectoryExcluded(directory) };
      }
      return lastDirectory.isExcluded || paths.has(path);
    },
  };
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function getParentDirectory(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || '/';
}

export function joinPath(directory: string, name: string): string {
  return directory === '/' ? `/${name}` : `${directory}/${name}`;
}

/** True if `path` is `ancestor` or lies below it: `/a/b` contains `/a/b/c`, but not `/a/bc`. */
export function containsPath(ancestor: string, path: string): boolean {
  return path === ancestor || path.startsWith(joinPath(ancestor, ''));
}

/** Inserts `copyNumber` before the extension: `report.pdf` becomes `report (2).pdf`. */
export function addCopyNumber(name: string, copyNumber: number): string {
  return name.replace(/(?!^)(\.[^.]*)?$/, (extension) => ` (${copyNumber})${extension}`);
}

export const INTERNAL_STORAGE_PATH = '/storage/emulated/0';
export const DOWNLOADS_PATH = `${INTERNAL_STORAGE_PATH}/Download`;
/** Every volume is mounted below this directory. Access needs the storage permission. */
export const SHARED_STORAGE_ROOT = '/storage';

export const PRIVATE_DIRECTORIES = {
  quarantine: '/data/user/0/app.parapet/no_backup/quarantine',
  cache: '/data/user/0/app.parapet/cache',
};

export function getParentPath(path: string): string {
  return path.slice(0, path.lastIndexOf('/')) || '/';
}

export function getFileName(path: string): string {
  return path.slice(path.lastIndexOf('/') + 1);
}

export function joinPath(directory: string, name: string): string {
  return directory === '/' ? `/${name}` : `${directory}/${name}`;
}

export function isWithinDirectory(path: string, directory: string): boolean {
  return path === directory || path.startsWith(joinPath(directory, ''));
}

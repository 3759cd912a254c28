export const INTERNAL_STORAGE_PATH = '/storage/emulated/0';
export const DOWNLOADS_PATH = `${INTERNAL_STORAGE_PATH}/Download`;
/** Every volume is mounted below this directory. Access needs the storage permission. */
export const SHARED_STORAGE_ROOT = '/storage';

export const PRIVATE_DIRECTORIES = {
  quarantine: '/data/user/0/app.parapet/no_backup/quarantine',
  cache: '/data/user/0/app.parapet/cache',
};

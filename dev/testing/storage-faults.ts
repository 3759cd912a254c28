import { DATABASE_NAME } from '../../src/storage/app-database';
import type { TestApp } from './test-app';

/** Ends the process and returns the stored bytes of database `name`, which can be changed in place. */
export function getDatabaseImage({ device }: TestApp, name = DATABASE_NAME): Uint8Array {
  device.restart();
  const image = device.getState().databaseImages.get(name);
  if (image === undefined) {
    throw new Error(`No database has name "${name}"`);
  }
  return image;
}

/** Ends the process and overwrites the root page of `table`. The database still opens, and its other tables work. */
export async function corruptTable(app: TestApp, table: string, name = DATABASE_NAME) {
  app.device.restart();
  const connection = await app.device.sqlite.openDatabase(name);
  const [page] = await connection.query<{ endOffset: number; sizeBytes: number }>(
    `SELECT rootpage * page_size AS endOffset, page_size AS sizeBytes
     FROM sqlite_schema, pragma_page_size WHERE name = ?`,
    [table],
  );
  await connection.close();
  if (page === undefined) {
    throw new Error(`Database "${name}" has no table "${table}"`);
  }
  getDatabaseImage(app, name).fill(7, page.endOffset - page.sizeBytes, page.endOffset);
}

/** Ends the process and runs `sql` on database `name`. */
export async function editDatabase({ device }: TestApp, name: string, sql: string) {
  device.restart();
  const connection = await device.sqlite.openDatabase(name);
  await connection.execute(sql);
  await connection.close();
}

export function setDiskFull({ device }: TestApp, isFull: boolean) {
  const error = isFull ? new Error('database or disk is full') : null;
  device.files.setDiskFull(isFull);
  device.sqlite.setDiskFull(isFull);
  device.keyValueStore.setWriteError(error);
  device.secureStore.setWriteError(error);
}

/** Ends the process, corrupts document `key` and deletes its backup. */
export async function corruptDocumentAndBackup(app: TestApp, key: string) {
  await editDatabase(app, DATABASE_NAME, `DELETE FROM document_backups WHERE key = '${key}'`);
  app.device.keyValueStore.items.set(key, '{');
}

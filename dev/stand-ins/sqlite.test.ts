import { createSqlite } from './sqlite';

async function openNotes(images = new Map()) {
  const sqlite = await createSqlite(images, () => {});
  const connection = await sqlite.openDatabase('notes.db');
  await connection.execute('PRAGMA journal_mode = WAL; CREATE TABLE IF NOT EXISTS notes (text)');
  return { sqlite, connection, images };
}

it('keeps only committed rows when connections are dropped', async () => {
  const { sqlite, connection } = await openNotes();
  await connection.execute("INSERT INTO notes VALUES ('committed')");
  await connection.execute("BEGIN; INSERT INTO notes VALUES ('uncommitted')");

  sqlite.dropConnections();

  const reopened = await sqlite.openDatabase('notes.db');
  expect(await reopened.query('SELECT text FROM notes', [])).toEqual([{ text: 'committed' }]);
  await expect(connection.execute('COMMIT')).rejects.toThrow('closed');
});

it('copies an open database to its image without resetting the connection', async () => {
  const { sqlite, connection, images } = await openNotes();
  await connection.execute("PRAGMA foreign_keys = ON; INSERT INTO notes VALUES ('saved')");

  sqlite.updateImages();

  const copy = await openNotes(new Map(images));
  expect(await copy.connection.query('SELECT text FROM notes', [])).toEqual([{ text: 'saved' }]);
  expect(await connection.query('PRAGMA foreign_keys', [])).toEqual([{ foreign_keys: 1 }]);
});

it('leaves an open transaction intact when images are updated', async () => {
  const { sqlite, connection } = await openNotes();
  await connection.execute("BEGIN; INSERT INTO notes VALUES ('pending')");

  sqlite.updateImages();
  await connection.execute('ROLLBACK');

  expect(await connection.query('SELECT text FROM notes', [])).toEqual([]);
});

it('rejects a write that needs a new page while the disk is full', async () => {
  const { sqlite, connection } = await openNotes();

  sqlite.setDiskFull(true);

  await expect(connection.execute('INSERT INTO notes VALUES (zeroblob(100000))')).rejects.toThrow(
    'database or disk is full',
  );
});

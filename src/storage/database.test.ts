import { createSqlite } from '../../dev/stand-ins/sqlite';
import { createAppDatabase, migrateDatabase } from './app-database';
import { createDatabase, getSchemaVersion } from './database';

const CREATE_TABLE = 'CREATE TABLE numbers (value)';
const INSERT_ONE = 'INSERT INTO numbers VALUES (1)';

let database;
beforeEach(async () => {
  const sqlite = await createSqlite(new Map(), () => {});
  database = createDatabase(() => sqlite.openDatabase('test.db'));
  await migrateDatabase(database, [CREATE_TABLE]);
});

const listNumbers = () => database.query('SELECT value FROM numbers');

it("rolls back a failed transaction, but not another caller's statement", async () => {
  await Promise.allSettled([
    database.runTransaction(async (transaction) => {
      await transaction.execute(INSERT_ONE);
      throw new Error('Operation failed');
    }),
    database.execute('INSERT INTO numbers VALUES (2)'),
  ]);

  expect(await listNumbers()).toEqual([{ value: 2 }]);
});

it('runs each migration once', async () => {
  await migrateDatabase(database, [CREATE_TABLE, INSERT_ONE]);
  await migrateDatabase(database, [CREATE_TABLE, INSERT_ONE]);

  expect(await listNumbers()).toHaveLength(1);
});

it('leaves no trace of a failed migration', async () => {
  const migrations = [CREATE_TABLE, `${INSERT_ONE}; INVALID`];

  await expect(migrateDatabase(database, migrations)).rejects.toThrow('syntax error');
  expect(await listNumbers()).toEqual([]);
  expect(await getSchemaVersion(database)).toBe(1);
});

it('refuses a database from a newer release', async () => {
  await expect(migrateDatabase(database, [])).rejects.toThrow('Schema version 1 is newer');
});

it("syncs each commit of the app's database, on which quarantine relies", async () => {
  const appDatabase = createAppDatabase(await createSqlite(new Map(), () => {}));

  // 2 is FULL.
  expect(await appDatabase.query('PRAGMA synchronous')).toEqual([{ synchronous: 2 }]);
});

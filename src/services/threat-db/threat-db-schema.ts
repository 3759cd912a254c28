export const TABLE_NAMES = [
  'file_hashes',
  'certificates',
  'packages',
  'domains',
  'heuristic_rules',
  'sources',
] as const;

export type TableName = (typeof TABLE_NAMES)[number];

/** A file with another schema version is discarded and downloaded again; it holds nothing of the user's. */
export const SCHEMA_VERSION = 1;

/** Returns the SQL that turns a payload key into a stored key. Digests are stored as bytes, at half the size. */
export function buildKeySql(table: TableName, expression: string): string {
  return table === 'file_hashes' || table === 'certificates' ? `unhex(${expression})` : expression;
}

export const CREATE_SCHEMA_SQL = [
  ...TABLE_NAMES.map(
    (table) => `CREATE TABLE ${table} (key PRIMARY KEY, value NOT NULL) WITHOUT ROWID`,
  ),
  `CREATE TABLE metadata (
     version INTEGER NOT NULL, released_at INTEGER NOT NULL, signature_count INTEGER NOT NULL,
     revision TEXT NOT NULL
   )`,
  `PRAGMA user_version = ${SCHEMA_VERSION}`,
].join(';');

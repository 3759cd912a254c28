// The row in pending_rebuild is deleted by the transaction that runs the rebuild handlers.
export const REBUILD_MIGRATION = `
  CREATE TABLE document_backups (key TEXT PRIMARY KEY, text TEXT NOT NULL);

  CREATE TABLE pending_rebuild (id INTEGER PRIMARY KEY);
  INSERT INTO pending_rebuild VALUES (1)
`;

import type { SqlExecutor } from './database';

/** Second copies of documents, in another file than AsyncStorage's: Android deletes that one if it is corrupt. */
export interface DocumentBackups {
  findText(key: string): Promise<string | null>;
  saveText(key: string, text: string): Promise<void>;
}

export function createDocumentBackups(executor: SqlExecutor): DocumentBackups {
  return {
    async findText(key) {
      const sql = 'SELECT text FROM document_backups WHERE key = ?';
      const [row] = await executor.query<{ text: string }>(sql, [key]);
      return row?.text ?? null;
    },
    async saveText(key, text) {
      await executor.query(
        `INSERT INTO document_backups VALUES (?, ?)
         ON CONFLICT DO UPDATE SET text = excluded.text WHERE text != excluded.text`,
        [key, text],
      );
    },
  };
}

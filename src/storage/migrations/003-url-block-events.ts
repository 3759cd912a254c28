export const URL_BLOCK_EVENTS_MIGRATION = `
  CREATE TABLE url_block_events (
    id TEXT NOT NULL,
    host TEXT NOT NULL,
    reason TEXT NOT NULL,
    category TEXT,
    at INTEGER NOT NULL
  );
  CREATE INDEX url_block_events_by_time ON url_block_events (at)
`;

export const DAILY_COUNTERS_MIGRATION = `
  CREATE TABLE daily_counters (
    day TEXT NOT NULL,
    name TEXT NOT NULL,
    value INTEGER NOT NULL,
    PRIMARY KEY (day, name)
  ) WITHOUT ROWID
`;

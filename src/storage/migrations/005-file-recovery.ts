export const FILE_RECOVERY_MIGRATION = `
  CREATE TABLE recovery_files (
    path TEXT PRIMARY KEY,
    directory TEXT NOT NULL,
    status TEXT NOT NULL,
    fingerprint TEXT,
    size_bytes INTEGER NOT NULL,
    is_opaque INTEGER NOT NULL,
    created_at INTEGER NOT NULL,
    changed_at INTEGER NOT NULL,
    evidence_at INTEGER
  ) WITHOUT ROWID;
  CREATE INDEX recovery_files_by_status ON recovery_files (status, size_bytes);
  CREATE INDEX recovery_files_by_directory ON recovery_files (directory, changed_at);
  CREATE INDEX recovery_files_by_evidence ON recovery_files (evidence_at) WHERE evidence_at IS NOT NULL;

  CREATE TABLE recovery_versions (
    id INTEGER PRIMARY KEY AUTOINCREMENT,
    path TEXT NOT NULL REFERENCES recovery_files ON DELETE CASCADE,
    sha256 TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    is_trusted INTEGER NOT NULL,
    copied_at INTEGER NOT NULL,
    replaced_at INTEGER
  );
  CREATE INDEX recovery_versions_by_path ON recovery_versions (path);
  CREATE INDEX recovery_versions_by_content ON recovery_versions (size_bytes, sha256);
  CREATE INDEX recovery_versions_by_hash ON recovery_versions (sha256);

  CREATE TABLE recovery_restores (
    version_id INTEGER PRIMARY KEY REFERENCES recovery_versions ON DELETE CASCADE,
    state TEXT NOT NULL,
    target_path TEXT
  );

  CREATE TABLE recovery_alert (
    id INTEGER PRIMARY KEY CHECK (id = 1),
    raised_at INTEGER NOT NULL
  )
`;

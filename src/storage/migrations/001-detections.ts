export const DETECTIONS_MIGRATION = `
  CREATE TABLE detections (
    id TEXT PRIMARY KEY,
    path TEXT NOT NULL,
    sha256 TEXT NOT NULL,
    size_bytes INTEGER NOT NULL,
    subject TEXT NOT NULL,
    threat_name TEXT NOT NULL,
    kind TEXT NOT NULL,
    verdict TEXT NOT NULL,
    reasons TEXT NOT NULL,
    member_path TEXT,
    facts TEXT NOT NULL,
    facts_version INTEGER NOT NULL,
    action TEXT NOT NULL,
    detected_at INTEGER NOT NULL
  );
  CREATE UNIQUE INDEX pending_detections ON detections (path, sha256) WHERE action = 'pending';

  CREATE TABLE scan_detections (
    scan_id TEXT NOT NULL,
    detection_id TEXT NOT NULL REFERENCES detections ON DELETE CASCADE,
    PRIMARY KEY (scan_id, detection_id)
  ) WITHOUT ROWID;

  CREATE TABLE skipped_files (
    scan_id TEXT NOT NULL,
    path TEXT NOT NULL,
    reason TEXT NOT NULL,
    PRIMARY KEY (scan_id, path)
  ) WITHOUT ROWID;

  CREATE TABLE quarantine_items (
    id TEXT PRIMARY KEY,
    detection_id TEXT NOT NULL REFERENCES detections,
    original_path TEXT NOT NULL,
    state TEXT NOT NULL,
    restore_path TEXT,
    created_at INTEGER NOT NULL
  )
`;

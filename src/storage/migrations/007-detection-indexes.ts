// Without the first two indexes, the foreign key checks read both tables for each deleted detection.
// A row in pending_recheck means that pending detections were lost and have not yet been found again.
export const DETECTION_INDEXES_MIGRATION = `
  CREATE INDEX scan_detections_by_detection ON scan_detections (detection_id);
  CREATE INDEX quarantine_items_by_detection ON quarantine_items (detection_id);
  CREATE INDEX quarantine_items_by_state ON quarantine_items (state);
  CREATE INDEX recovery_restores_by_state ON recovery_restores (state);

  CREATE TABLE pending_recheck (id INTEGER PRIMARY KEY)
`;

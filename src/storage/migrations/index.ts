import { DETECTIONS_MIGRATION } from './001-detections';
import { DAILY_COUNTERS_MIGRATION } from './002-daily-counters';
import { URL_BLOCK_EVENTS_MIGRATION } from './003-url-block-events';
import { FIREWALL_MIGRATION } from './004-firewall';
import { FILE_RECOVERY_MIGRATION } from './005-file-recovery';
import { REBUILD_MIGRATION } from './006-rebuild';
import { DETECTION_INDEXES_MIGRATION } from './007-detection-indexes';

/** Append only: a database's `user_version` is the number of migrations that it has run. */
export const MIGRATIONS: readonly string[] = [
  DETECTIONS_MIGRATION,
  DAILY_COUNTERS_MIGRATION,
  URL_BLOCK_EVENTS_MIGRATION,
  FIREWALL_MIGRATION,
  FILE_RECOVERY_MIGRATION,
  REBUILD_MIGRATION,
  DETECTION_INDEXES_MIGRATION,
];

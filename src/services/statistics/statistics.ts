import { startOfDay } from 'date-fns/startOfDay';
import { subDays } from 'date-fns/subDays';

import type { ChangeTopic } from '../change-feed';
import { joinPath } from '../files/paths';
import { shareBytes } from '../files/share-bytes';
import type { ServiceContext } from '../service-context';
import type { UpdateHistory, UpdateRecord } from '../threat-db/update-history';
import { COUNTER_NAMES, type CounterName, getDayKey } from './daily-counters';
import { buildLogArchive } from './log-archive';

const ARCHIVE_FILE_NAME = 'parapet-logs.zip';

/** The topics whose changes come with new counts or updates. */
const SOURCE_TOPICS: readonly ChangeTopic[] = [
  'blocked-sites',
  'detections',
  'firewall-log',
  'scans',
  'threat-db',
];

export type Counts = Record<CounterName, number>;

export interface DayCounts {
  /** Wall time of the local day's start. */
  startTime: number;
  counts: Counts;
}

export interface PeriodCounts {
  /** Every local day of the period, oldest first. The last one is today. */
  days: DayCounts[];
  totals: Counts;
}

export interface Statistics {
  readPeriod(dayCount: number): Promise<PeriodCounts>;
  /** Newest first. */
  listUpdates(): Promise<UpdateRecord[]>;
  /** Opens the share sheet with a ZIP of CSV files. */
  exportLogs(): Promise<void>;
}

interface CounterRow {
  day: string;
  name: CounterName;
  value: number;
}

function sumCounters(rows: readonly CounterRow[]): Counts {
  const counts = Object.fromEntries(COUNTER_NAMES.map((name) => [name, 0])) as Counts;
  for (const { name, value } of rows) {
    counts[name] += value;
  }
  return counts;
}

export function createStatistics(
  context: ServiceContext,
  updateHistory: UpdateHistory,
): Statistics {
  const { platform, database, changes, logs } = context;

  changes.subscribe((topic) => {
    if (SOURCE_TOPICS.includes(topic)) {
      changes.publishChange('statistics');
    }
  });
  logs.addClearHandler(async () => {
    await database.execute('DELETE FROM daily_counters');
    changes.publishChange('statistics');
    await deleteArchive();
  });

  function deleteArchive(): Promise<void> {
    return platform.files.deleteFile(
      joinPath(platform.privateDirectories.cache, ARCHIVE_FILE_NAME),
    );
  }

  async function listUpdates(): Promise<UpdateRecord[]> {
    return (await updateHistory.readHistory()).updates;
  }

  return {
    listUpdates,

    async readPeriod(dayCount) {
      const now = platform.clock.getWallTime();
      // `subDays` steps by calendar days, which last 23 or 25 hours at a daylight-saving change.
      const getStartTime = (index: number): number =>
        startOfDay(subDays(now, dayCount - 1 - index)).getTime();
      const rows = await database.query<CounterRow>(
        'SELECT day, name, value FROM daily_counters WHERE day BETWEEN ? AND ?',
        [getDayKey(getStartTime(0)), getDayKey(now)],
      );
      const days = Array.from({ length: dayCount }, (_value, index) => {
        const startTime = getStartTime(index);
        const dayKey = getDayKey(startTime);
        return { startTime, counts: sumCounters(rows.filter(({ day }) => day === dayKey)) };
      });
      return { days, totals: sumCounters(rows) };
    },

    async exportLogs() {
      const archive = await buildLogArchive(database, await listUpdates());
      try {
        await shareBytes(platform, ARCHIVE_FILE_NAME, 'application/zip', archive);
      } catch (error) {
        // A partial archive would occupy the last free space of a full disk.
        await deleteArchive();
        throw error;
      }
    },
  };
}

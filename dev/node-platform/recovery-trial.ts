import { randomBytes } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { DEVICE_EVENTS_TASK, type FileEvent } from '../../src/platform/protection-service';
import { createServices } from '../../src/services/create-services';
import { createLifecycle } from '../stand-ins/app-lifecycle';
import { createBackgroundStandIns } from '../stand-ins/background';
import { createManualClock } from '../stand-ins/clock';
import type { AttackMode } from '../stand-ins/file-attack';
import { createPermissions } from '../stand-ins/permissions';
import { measureMilliseconds } from './measure-milliseconds';
import { createNodePlatform } from './node-platform';

export interface TrialResult {
  /** How many files had been overwritten when the notification was shown. */
  alertFileCount: number;
  /** How many files equal their original after the restore. */
  recoveredCount: number;
  copyMs: number;
  /** The handling of the events that follow the alert. */
  inspectMs: number;
  restoreMs: number;
}

const FILE_KINDS: [string, (sizeBytes: number) => Buffer][] = [
  ['jpg', (size) => Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), randomBytes(size)])],
  ['pdf', (size) => Buffer.concat([Buffer.from('%PDF-1.7\n'), randomBytes(size)])],
  ['docx', (size) => Buffer.concat([Buffer.from('504b0304', 'hex'), randomBytes(size)])],
  ['txt', (size) => Buffer.from(randomBytes(size / 2).toString('hex'))],
  ['dat', (size) => randomBytes(size)],
];

function writeOriginals(directory: string, fileCount: number): Map<string, Buffer> {
  const originals = new Map<string, Buffer>();
  for (let index = 0; originals.size < fileCount; index += 1) {
    for (const [extension, createBytes] of FILE_KINDS.slice(0, fileCount - originals.size)) {
      const path = join(directory, `group-${index % 10}`, `${extension}-${index}.${extension}`);
      const bytes = createBytes(200 + ((index * 7918) % 60_000));
      fs.mkdirSync(dirname(path), { recursive: true });
      fs.writeFileSync(path, bytes);
      originals.set(path, bytes);
    }
  }
  return originals;
}

function overwriteFile(path: string, sizeBytes: number, mode: AttackMode): FileEvent[] {
  fs.writeFileSync(path, randomBytes(sizeBytes));
  if (mode === 'in_place') {
    return [{ type: 'written', path }];
  }
  fs.renameSync(path, `${path}.locked`);
  return [{ type: 'renamed', path: `${path}.locked`, previousPath: path }];
}

async function runTrialIn(root: string, fileCount: number, mode: AttackMode): Promise<TrialResult> {
  const storage = join(root, 'storage');
  const originals = writeOriginals(join(storage, 'Documents'), fileCount);
  const nodePlatform = createNodePlatform(root);
  const clock = createManualClock();
  const permissions = createPermissions(new Map([['storage', 'granted']]));
  permissions.setStatus('notifications', 'granted');
  const background = createBackgroundStandIns({ clock, lifecycle: createLifecycle(), permissions });
  const events: FileEvent[] = [];
  const services = createServices({
    ...nodePlatform,
    ...background,
    clock,
    protectionService: {
      ...background.protectionService,
      takeBatches: async () => [{ id: 'trial', events: events.splice(0) }],
    },
    sharedStorage: {
      ...nodePlatform.sharedStorage,
      listVolumes: async () => [{ path: storage, label: 'Storage', isRemovable: false }],
    },
  });
  const { fileRecovery } = services;
  await services.start();
  const copyMs = await measureMilliseconds(async () => {
    await fileRecovery.setEnabled(true);
    await fileRecovery.synchronize();
  });

  let alertFileCount = Infinity;
  for (const [index, [path, bytes]] of [...originals].entries()) {
    clock.skipTime(10);
    events.push(...overwriteFile(path, bytes.length, mode));
    if (alertFileCount === Infinity) {
      await background.backgroundTasks.runTask(DEVICE_EVENTS_TASK);
      const isAlertShown = background.notifier
        .readShown()
        .some(({ channel }) => channel === 'threats');
      alertFileCount = isAlertShown ? index + 1 : Infinity;
    }
  }
  const inspectMs = await measureMilliseconds(() =>
    background.backgroundTasks.runTask(DEVICE_EVENTS_TASK),
  );

  const restoreMs = await measureMilliseconds(async () => {
    const versions = await fileRecovery.listVersions('damaged');
    await fileRecovery.startRestore(versions.map(({ id }) => id));
    await fileRecovery.finishRestore();
  });
  const recoveredCount = [...originals].filter(
    ([path, bytes]) => fs.existsSync(path) && fs.readFileSync(path).equals(bytes),
  ).length;
  return { alertFileCount, recoveredCount, copyMs, inspectMs, restoreMs };
}

/**
 * Generates files in a new temporary directory, copies them, overwrites each with random bytes and restores them.
 * Until the alert, each file's event is handled before the next file is overwritten.
 */
export async function runRecoveryTrial(fileCount: number, mode: AttackMode): Promise<TrialResult> {
  const root = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'parapet-recovery-')));
  try {
    return await runTrialIn(root, fileCount, mode);
  } finally {
    fs.rmSync(root, { recursive: true });
  }
}

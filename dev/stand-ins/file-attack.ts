import { randomBytes } from '@noble/hashes/utils.js';

import { INTERNAL_STORAGE_PATH } from './paths';
import type { SimulatedDevice } from './simulated-device';

export const DOCUMENTS_PATH = `${INTERNAL_STORAGE_PATH}/Documents`;
export const PICTURES_PATH = `${INTERNAL_STORAGE_PATH}/Pictures`;
export const ATTACKER_APP = { packageName: 'test.parapet.videoplayer', label: 'HD Video Player' };

/** The most that one `getRandomValues` call returns. */
const MAX_RANDOM_SIZE_BYTES = 65_536;

export type AttackMode = 'in_place' | 'rename';

/** Replaces a file of the simulated device with random bytes. With `rename`, it becomes NAME.locked. */
export function overwriteFile({ files }: SimulatedDevice, path: string, mode: AttackMode): void {
  const bytes = randomBytes(Math.min(files.readFile(path)?.length ?? 0, MAX_RANDOM_SIZE_BYTES));
  if (mode === 'rename') {
    files.writeFile(`${path}.locked`, bytes);
    files.removePath(path);
  } else {
    files.writeFile(path, bytes);
  }
}

/** Installs an app and overwrites the simulated Documents and Pictures. */
export function simulateAttack(device: SimulatedDevice, mode: AttackMode): void {
  device.apps.installApp(ATTACKER_APP);
  [DOCUMENTS_PATH, PICTURES_PATH]
    .flatMap((directory) => device.files.listFilePaths(directory))
    .forEach((path) => overwriteFile(device, path, mode));
}

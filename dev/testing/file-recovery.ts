import { createHash } from 'node:crypto';

import type { VersionGroup } from '../../src/services/file-recovery/recovery-queries';
import { type AttackMode, DOCUMENTS_PATH, overwriteFile } from '../stand-ins/file-attack';
import { createClosedApp, deliverEvents } from './background';
import type { TestApp } from './test-app';

export type FileContents = Map<string, Uint8Array>;

/** The same `seed` gives the same bytes. */
export function createRandomBytes(seed: string, sizeBytes: number): Uint8Array {
  return Uint8Array.from(createHash('shake128', { outputLength: sizeBytes }).update(seed).digest());
}

/** A JPEG signature before a body that is random, as compressed data is. */
export function createPhotoBytes(seed: string, sizeBytes = 4000): Uint8Array {
  const bytes = createRandomBytes(seed, sizeBytes);
  bytes.set([0xff, 0xd8, 0xff, 0xe0]);
  return bytes;
}

export function createContents(
  fileCount: number,
  createBytes: (seed: string) => Uint8Array = createPhotoBytes,
): FileContents {
  const paths = Array.from(
    { length: fileCount },
    (_, index) => `${DOCUMENTS_PATH}/Trip/${index}.jpg`,
  );
  return new Map(paths.map((path) => [path, createBytes(path)]));
}

/** Delivers the events, and waits for the copies that they cause. */
export async function applyChanges(app: TestApp) {
  await deliverEvents(app);
  await deliverEvents(app);
}

/** An app with File recovery on and a copy of each of `contents`. */
export async function createCoveredApp(contents: FileContents): Promise<TestApp> {
  const app = await createClosedApp();
  contents.forEach((bytes, path) => app.device.files.writeFile(path, bytes));
  await deliverEvents(app);
  await app.services.fileRecovery.setEnabled(true);
  await app.services.fileRecovery.synchronize();
  await deliverEvents(app);
  return app;
}

export async function attackFiles(app: TestApp, paths: Iterable<string>, mode: AttackMode) {
  [...paths].forEach((path) => overwriteFile(app.device, path, mode));
  await applyChanges(app);
}

export async function restoreGroup({ services }: Pick<TestApp, 'services'>, group: VersionGroup) {
  const versions = await services.fileRecovery.listVersions(group);
  await services.fileRecovery.startRestore(versions.map(({ id }) => id));
  await services.fileRecovery.finishRestore();
}

export async function isAlertRaised({ services }: Pick<TestApp, 'services'>) {
  return (await services.fileRecovery.getStatus()).alertRaisedAt !== null;
}

export function readContents({ device }: TestApp, paths: Iterable<string>) {
  return new Map([...paths].map((path) => [path, device.files.readFile(path)]));
}

export function listCopyPaths({ device }: TestApp) {
  return device.files.listFilePaths(device.recoveryStorage.copyDirectory);
}

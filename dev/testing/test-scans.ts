import { createFileCache } from '../../src/services/scanner/file-cache';
import { MIN_FINGERPRINT_AGE_MS } from '../../src/services/scanner/file-reader';
import { DOWNLOADS_PATH } from '../stand-ins/paths';
import { createProtectedApp, runScan, type TestApp } from './test-app';

/** A protected app that checks a file only when the test asks for it. */
export async function createScanTestApp(): Promise<TestApp> {
  const app = await createProtectedApp();
  await app.services.protection.settings.updateSettings({ isRealtimeEnabled: false });
  await app.services.recheck.runIfNeeded();
  return app;
}

/** Runs a full scan once the files are old enough to be cached, and empties `files.hashedPaths`. */
export async function scanIntoCache(app: TestApp) {
  await app.device.clock.advance(MIN_FINGERPRINT_AGE_MS);
  const scan = await runScan(app, { type: 'full' });
  app.device.files.hashedPaths.length = 0;
  return scan;
}

/** Ends the app's process, which holds the cache's connection. */
export async function listCachedPaths({ device }: TestApp): Promise<string[]> {
  device.restart();
  const paths: string[] = [];
  await createFileCache(device.sqlite).forEachPage('/', async (entries) => {
    paths.push(...entries.map(({ path }) => path));
  });
  return paths;
}

export function addCleanFiles({ device }: TestApp, fileCount: number): void {
  for (let index = 0; index < fileCount; index += 1) {
    device.files.writeFile(`${DOWNLOADS_PATH}/${index}.txt`, `content ${index}`);
  }
}

import { existsSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { FileError } from '../../src/platform/file-system';
import {
  createScanServices,
  type ScanServices,
} from '../../src/services/scanner/create-scan-services';
import { createServiceContext } from '../../src/services/service-context';
import { InvalidPayloadError } from '../../src/services/threat-db/payload';
import { createThreatDatabase } from '../../src/services/threat-db/threat-database';
import { createNodePlatform } from '../node-platform/node-platform';
import { selectThreatDb } from '../node-platform/select-threat-db';
import { lockDirectory } from './lock-directory';
import { CommandError, runCommand } from './run-command';

const USAGE = 'Usage: npm run -s scan -- [--threatdb FILE] [--state-directory DIR] PATH...';
const EXIT_CODES = { clean: 0, found: 1, error: 2 };

interface ScanOptions {
  paths: string[];
  threatDbPath: string | undefined;
  stateDirectory: string | undefined;
}

/** npm runs a script in the package's root and passes the caller's directory in INIT_CWD. */
function resolvePath(path: string): string {
  if (path === '') {
    throw new CommandError(`A path is empty.\n${USAGE}`);
  }
  return resolve(process.env.INIT_CWD ?? '.', path);
}

function resolveExistingPath(path: string): string {
  const absolutePath = resolvePath(path);
  if (!existsSync(absolutePath)) {
    throw new CommandError(`Path "${absolutePath}" does not exist or is not accessible.`);
  }
  return absolutePath;
}

function createStateDirectory(path: string): string {
  const absolutePath = resolvePath(path);
  try {
    mkdirSync(absolutePath, { recursive: true });
  } catch (error) {
    throw new CommandError(`Cannot use --state-directory "${absolutePath}": ${String(error)}`);
  }
  return absolutePath;
}

function parseOptions(): ScanOptions {
  try {
    const { values, positionals } = parseArgs({
      options: { threatdb: { type: 'string' }, 'state-directory': { type: 'string' } },
      allowPositionals: true,
    });
    const { threatdb, 'state-directory': stateDirectory } = values;
    if (positionals.length === 0) {
      throw new CommandError(USAGE);
    }
    return {
      paths: positionals.map(resolveExistingPath),
      threatDbPath: threatdb === undefined ? undefined : resolveExistingPath(threatdb),
      stateDirectory:
        stateDirectory === undefined ? undefined : createStateDirectory(stateDirectory),
    };
  } catch (error) {
    throw error instanceof TypeError ? new CommandError(`${error.message}\n${USAGE}`) : error;
  }
}

async function scanPaths({ scanner, detections }: ScanServices, paths: string[]): Promise<number> {
  const { finished } = scanner.startScan({ type: 'custom', paths });
  process.once('SIGINT', scanner.cancelScan).once('SIGTERM', scanner.cancelScan);
  const scan = await finished;
  const found = await detections.listScanDetections(scan.id);
  const report = {
    filesChecked: scan.filesChecked,
    detections: found.map(({ path, threatName, kind }) => ({ path, threatName, kind })),
    skipped: await scanner.listSkippedFiles(scan.id),
  };
  console.log(JSON.stringify(report));
  if (scan.state !== 'completed') {
    throw new CommandError(`The scan did not complete: ${scan.failure ?? scan.state}.`);
  }
  return found.length > 0 ? EXIT_CODES.found : EXIT_CODES.clean;
}

async function runScan(options: ScanOptions, stateDirectory: string): Promise<number> {
  lockDirectory(join(stateDirectory, 'parapet', 'lock'));
  const platform = createNodePlatform(stateDirectory);
  process.prependOnceListener('exit', platform.sqlite.closeConnections);
  try {
    const context = createServiceContext(platform, () => Promise.resolve());
    const threatDb = createThreatDatabase(context);
    const services = createScanServices(context, threatDb);
    await selectThreatDb(platform, threatDb, options.threatDbPath);
    await services.scanner.recoverScans();
    return await scanPaths(services, options.paths);
  } catch (error) {
    throw error instanceof InvalidPayloadError || error instanceof FileError
      ? new CommandError(`Cannot use threat database "${options.threatDbPath}": ${error.message}.`)
      : error;
  }
}

runCommand(async () => {
  const options = parseOptions();
  if (options.stateDirectory !== undefined) {
    return runScan(options, options.stateDirectory);
  }
  const temporaryDirectory = mkdtempSync(join(tmpdir(), 'parapet-scan-'));
  process.once('exit', () => rmSync(temporaryDirectory, { recursive: true }));
  return runScan(options, temporaryDirectory);
}, EXIT_CODES.error);

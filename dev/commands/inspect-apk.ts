import { createHash } from 'node:crypto';
import { createReadStream, mkdtempSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';

import seed from '../../server/dev/seed.json';
import heuristicRules from '../../server/parapet/threatdb/heuristic_rules.json';
import { getReasonText } from '../../src/i18n/reason-text';
import { createAnalyzer } from '../../src/services/analysis/analyzer';
import type { HashedFile } from '../../src/services/analysis/facts';
import { createNodePlatform } from '../node-platform/node-platform';
import { createThreatTables } from '../stand-ins/threat-tables';
import { CommandError, runCommand } from './run-command';

const USAGE = 'Usage: npm run -s inspect-apk -- FILE';

async function hashFile(path: string): Promise<HashedFile> {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats?.isFile()) {
    throw new CommandError(`Path "${path}" does not exist or is not a regular file.`);
  }
  const hash = createHash('sha256');
  for await (const chunk of createReadStream(path)) {
    hash.update(chunk as Buffer);
  }
  return { path, sizeBytes: stats.size, sha256: hash.digest('hex'), isZipCandidate: true };
}

async function inspectApk(path: string, stateDirectory: string): Promise<void> {
  const analyzer = createAnalyzer(
    createNodePlatform(stateDirectory),
    createThreatTables({ ...seed, heuristic_rules: heuristicRules }),
  );
  const context = { fileName: basename(path), installedApp: null };
  const { signal } = new AbortController();
  const facts = await analyzer.readFacts(await hashFile(path), context, signal);
  const { apk, skipReason } = facts;
  if (!apk) {
    throw new CommandError(`File "${path}" is not an APK${skipReason ? ` (${skipReason})` : ''}.`);
  }
  if (skipReason) {
    console.error(`Part of "${path}" was not checked (${skipReason}).`);
  }
  const [judgement] = await analyzer.judgeFiles([{ facts, context }]);
  const report = {
    packageName: apk.packageName,
    versionCode: apk.versionCode,
    permissions: apk.permissions,
    signerSha256: apk.signers[0]?.sha256 ?? null,
    verdict: judgement?.threat?.verdict ?? 'clean',
    reasons: judgement?.threat?.reasons.map(getReasonText) ?? [],
  };
  console.log(JSON.stringify(report));
}

runCommand(async () => {
  const [path, ...otherArguments] = process.argv.slice(2);
  if (!path || path.startsWith('--') || otherArguments.length > 0) {
    throw new CommandError(USAGE);
  }
  const stateDirectory = mkdtempSync(join(tmpdir(), 'parapet-inspect-'));
  try {
    // npm runs a script in the package's root and passes the caller's directory in INIT_CWD.
    await inspectApk(resolve(process.env.INIT_CWD ?? '.', path), stateDirectory);
  } finally {
    rmSync(stateDirectory, { recursive: true });
  }
  return 0;
}, 2);

import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import fc from 'fast-check';

import heuristicRules from '../../server/parapet/threatdb/heuristic_rules.json';
import { createAnalyzer } from '../../src/services/analysis/analyzer';
import { createManualClock } from '../stand-ins/clock';
import { InMemoryFileSystem } from '../stand-ins/file-system';
import { createDirectoryNode } from '../stand-ins/file-tree';
import { PRIVATE_DIRECTORIES } from '../stand-ins/paths';
import { createThreatTables } from '../stand-ins/threat-tables';
import { createZipDetector } from '../stand-ins/zip-detector';
import { createPortableZipEntries } from '../stand-ins/zip-entries';

/** A ZIP writer that is independent of ours. */
export { zipSync as buildLibraryZip } from 'fflate';

export const SIDELOADED = { fileName: 'app.apk', installedApp: null };

export function hashBytes(bytes) {
  return bytesToHex(sha256(bytes));
}

export function createInstalledContext(installerPackageName, isSystem = false) {
  return { fileName: 'base.apk', installedApp: { isSystem, installerPackageName } };
}

/** An analyzer on in-memory files, with the shipped rules unless `rows` has others. */
export function createTestAnalyzer(rows = {}) {
  const files = new InMemoryFileSystem({
    root: createDirectoryNode(0),
    clock: createManualClock(),
    isAccessible: () => true,
    onChange: () => {},
  });
  files.createDirectory(PRIVATE_DIRECTORIES.cache);
  const zipEntries = createPortableZipEntries(files);
  const analyzer = createAnalyzer(
    { files, zipEntries, privateDirectories: PRIVATE_DIRECTORIES },
    createThreatTables({ heuristic_rules: heuristicRules, ...rows }),
  );

  function readFacts(bytes, context = SIDELOADED, signal = new AbortController().signal) {
    const detector = createZipDetector();
    detector.update(bytes);
    files.writeFile('/file', bytes);
    const file = {
      path: '/file',
      sizeBytes: bytes.length,
      sha256: hashBytes(bytes),
      isZipCandidate: detector.isZipCandidate(),
    };
    return analyzer.readFacts(file, context, signal);
  }

  /** Passes the facts through JSON, as the cache does. */
  async function judgeFacts(facts, context = SIDELOADED) {
    const cachedFacts = JSON.parse(JSON.stringify(facts));
    const [judgement] = await analyzer.judgeFiles([{ facts: cachedFacts, context }]);
    return judgement;
  }

  async function findThreat(bytes, context = SIDELOADED) {
    return (await judgeFacts(await readFacts(bytes, context), context)).threat;
  }

  return { files, zipEntries, readFacts, judgeFacts, findThreat };
}

/** Generates copies of `original` with overwritten bytes, some of them truncated. */
export function createMutations(original) {
  const offset = fc.noBias(fc.nat(original.length - 1));
  const replacement = fc.oneof(
    fc.uint8Array({ minLength: 1, maxLength: 4 }),
    fc.constantFrom([0, 0, 0, 0], [0xff, 0xff, 0xff, 0xff], [0xff, 0xff, 0xff, 0x7f], [0x80]),
  );
  const edits = fc.array(fc.tuple(offset, replacement), { minLength: 1, maxLength: 6 });
  return fc.tuple(edits, fc.option(offset, { freq: 2 })).map(([editList, truncatedLength]) => {
    const bytes = original.slice();
    for (const [start, values] of editList) {
      bytes.set(values.slice(0, bytes.length - start), start);
    }
    return bytes.slice(0, truncatedLength ?? undefined);
  });
}

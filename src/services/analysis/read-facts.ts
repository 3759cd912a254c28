import { v4 as createUuid } from 'uuid';

import { FileError, type FileSystem } from '../../platform/file-system';
import type { PrivateDirectories } from '../../platform/platform';
import type { EntryHash, ZipEntries } from '../../platform/zip-entries';
import { isDexEntry, listInterpretations, selectPayloadEntries } from '../apk/apk-entries';
import type { ApkFacts } from '../apk/apk-facts';
import { readApk } from '../apk/read-apk';
import { decodeUtf8 } from '../archives/bytes';
import {
  getMaxExpandedSize,
  MAX_DEPTH,
  MAX_ENTRY_COUNT,
  MAX_EXTRACTED_SIZE_BYTES,
  MAX_NESTED_ARCHIVE_COUNT,
} from '../archives/limits';
import {
  type FileRange,
  findStoredRange,
  hasKnownMethod,
  readZipDirectory,
  type ZipArchive,
  type ZipEntry,
} from '../archives/zip-directory';
import { joinPath } from '../files/paths';
import { evaluateRules } from '../heuristics/evaluate-rules';
import type { Rule } from '../heuristics/rules';
import type { ContentSkipReason, FileContext, FileFacts, HashedFile, MemberFacts } from './facts';
import { getMemberContext } from './member-context';

const HASH_BATCH_SIZE = 512;
/** Entry names can have 65,535 bytes. The end is kept, for its extension. */
const MAX_PATH_LENGTH = 300;
const EMPTY_DEFLATE_STREAM_SIZE = 2;

export interface ReadingPlatform {
  files: Pick<FileSystem, 'readRange' | 'deleteFile'>;
  zipEntries: ZipEntries;
  privateDirectories: PrivateDirectories;
}

interface ReadingOptions {
  platform: ReadingPlatform;
  getRules: () => Promise<Rule[]>;
  signal: AbortSignal;
}

/** The state of reading one file, shared by every depth. */
interface Reading extends ReadingOptions {
  members: MemberFacts[];
  skipReason: ContentSkipReason | null;
  remainingBytes: number;
  remainingEntryCount: number;
  remainingArchiveCount: number;
}

/** The file itself, or a member that may be an archive. */
interface Container {
  /** Receives the APK facts as soon as they are known, so that a later failure does not lose them. */
  facts: { apk?: ApkFacts };
  context: FileContext;
  /** Precedes the names of its entries in `MemberFacts.path`. */
  pathPrefix: string;
  depth: number;
  isInsideApk: boolean;
}

function reportLimit(reading: Reading, reason: ContentSkipReason): void {
  reading.skipReason ??= reason;
}

/** Apps often bundle data in private or encrypted formats, which does not make the app unchecked. */
function reportDefect(reading: Reading, isInsideApk: boolean, reason: ContentSkipReason): void {
  if (!isInsideApk) {
    reportLimit(reading, reason);
  }
}

/** Returns the `entries` that fit into what remains of the limits, and charges them. */
function reserveEntries(reading: Reading, entries: readonly ZipEntry[]): ZipEntry[] {
  return entries.filter(({ sizeBytes, compressedSizeBytes, isDeflated }) => {
    // A deflate stream of empty blocks costs time without expanding, and many entries can share one.
    const costBytes = isDeflated ? Math.max(sizeBytes, compressedSizeBytes) : sizeBytes;
    if (reading.remainingEntryCount === 0 || costBytes > reading.remainingBytes) {
      reportLimit(reading, reading.remainingEntryCount ? 'archive_too_large' : 'too_many_entries');
      return false;
    }
    reading.remainingEntryCount -= 1;
    reading.remainingBytes -= costBytes;
    return true;
  });
}

function selectArchiveEntries(
  reading: Reading,
  { entries }: ZipArchive,
  { isInsideApk }: Container,
): ZipEntry[] {
  return entries.filter((entry) => {
    if (entry.sizeBytes === 0 && entry.compressedSizeBytes <= EMPTY_DEFLATE_STREAM_SIZE) {
      return false;
    }
    if (entry.hasEncryptionFlag || !hasKnownMethod(entry)) {
      const reason = entry.hasEncryptionFlag ? 'encrypted_archive' : 'unsupported_compression';
      reportDefect(reading, isInsideApk, reason);
      return false;
    }
    return true;
  });
}

async function readNestedArchive(
  reading: Reading,
  path: string,
  entry: ZipEntry,
  { sizeBytes }: EntryHash,
  container: Container,
): Promise<void> {
  const { files, zipEntries, privateDirectories } = reading.platform;
  if (container.depth > MAX_DEPTH) {
    return reportLimit(reading, 'archive_too_deep');
  }
  if (reading.remainingArchiveCount === 0) {
    return reportLimit(reading, 'too_many_entries');
  }
  if (reading.remainingBytes < 0 || (entry.isDeflated && sizeBytes > MAX_EXTRACTED_SIZE_BYTES)) {
    return reportLimit(reading, 'archive_too_large');
  }
  reading.remainingArchiveCount -= 1;
  if (!entry.isDeflated) {
    const range = await findStoredRange(files, path, entry);
    return range ? readArchive(reading, range, container) : reportLimit(reading, 'corrupt_archive');
  }
  const copyPath = joinPath(privateDirectories.cache, `nested-${createUuid()}.zip`);
  try {
    await zipEntries.extractEntry(path, entry, copyPath, reading.signal);
    await readArchive(reading, { path: copyPath, offset: 0, sizeBytes }, container);
  } finally {
    await files.deleteFile(copyPath);
  }
}

async function readMembers(
  reading: Reading,
  path: string,
  entries: readonly ZipEntry[],
  parent: Container,
): Promise<void> {
  const isInsideApk = parent.isInsideApk || parent.facts.apk !== undefined;
  const nestedArchives: [ZipEntry, EntryHash, MemberFacts][] = [];
  for (let start = 0; start < entries.length; start += HASH_BATCH_SIZE) {
    const batch = entries.slice(start, start + HASH_BATCH_SIZE);
    const hashes = await reading.platform.zipEntries.hashEntries(path, batch, reading.signal);
    batch.forEach((entry, index) => {
      const hash = hashes[index];
      if (hash?.sizeBytes !== entry.sizeBytes) {
        reportDefect(reading, isInsideApk, 'corrupt_archive');
      }
      if (hash) {
        const name = decodeUtf8(entry.rawName.slice(-MAX_PATH_LENGTH));
        const memberPath = (parent.pathPrefix + name).slice(-MAX_PATH_LENGTH);
        const member = { path: memberPath, sha256: hash.sha256 };
        reading.members.push(member);
        if (hash.isZipCandidate) {
          nestedArchives.push([entry, hash, member]);
        }
      }
    });
  }
  for (const [entry, hash, member] of nestedArchives) {
    await readNestedArchive(reading, path, entry, hash, {
      facts: member,
      context: getMemberContext(parent.context, member.path),
      pathPrefix: `${member.path}/`,
      depth: parent.depth + 1,
      isInsideApk,
    });
  }
}

async function searchCodeStrings(
  reading: Reading,
  { range, entries }: ZipArchive,
  apk: ApkFacts,
  context: FileContext,
): Promise<ApkFacts['codeStrings']> {
  const { undecidedStrings } = evaluateRules(await reading.getRules(), { apk, context });
  if (undecidedStrings.length === 0) {
    return {};
  }
  const foundStrings = await reading.platform.zipEntries.findStrings(
    range.path,
    reserveEntries(reading, entries.filter(isDexEntry).flatMap(listInterpretations)),
    undecidedStrings,
    reading.signal,
  );
  return Object.fromEntries(undecidedStrings.map((text) => [text, foundStrings.includes(text)]));
}

async function readArchive(
  reading: Reading,
  range: FileRange,
  container: Container,
): Promise<void> {
  const { files, zipEntries } = reading.platform;
  if (reading.signal.aborted) {
    throw new FileError('io_error', range.path);
  }
  const archive = await readZipDirectory(files, range);
  if (archive === 'not_zip') {
    return;
  }
  if (archive === 'too_many_entries') {
    return reportLimit(reading, archive);
  }
  if (archive === 'corrupt_archive' || archive.isDamaged) {
    reportDefect(reading, container.isInsideApk, 'corrupt_archive');
  }
  if (archive === 'corrupt_archive') {
    return;
  }

  const onExpand = (sizeBytes: number): void => {
    reading.remainingBytes -= sizeBytes;
  };
  onExpand(archive.directorySizeBytes);
  const apk = await readApk({ files, zipEntries, onExpand }, archive);
  if (apk === null) {
    const entries = reserveEntries(reading, selectArchiveEntries(reading, archive, container));
    return readMembers(reading, range.path, entries, container);
  }

  container.facts.apk = apk;
  const firstMemberIndex = reading.members.length;
  const payloadEntries = reserveEntries(reading, await selectPayloadEntries(zipEntries, archive));
  await readMembers(reading, range.path, payloadEntries, container);
  apk.embeddedApkPaths = reading.members
    .slice(firstMemberIndex)
    .filter((member) => member.apk)
    .map(({ path }) => path);
  apk.codeStrings = await searchCodeStrings(reading, archive, apk, container.context);
}

export async function readFacts(
  options: ReadingOptions,
  { path, sizeBytes, sha256, isZipCandidate }: HashedFile,
  context: FileContext,
): Promise<FileFacts> {
  const facts: FileFacts = { sha256 };
  if (!isZipCandidate) {
    return facts;
  }
  const reading: Reading = {
    ...options,
    members: [],
    skipReason: null,
    remainingBytes: getMaxExpandedSize(sizeBytes),
    remainingEntryCount: MAX_ENTRY_COUNT,
    remainingArchiveCount: MAX_NESTED_ARCHIVE_COUNT,
  };
  try {
    const container = { facts, context, pathPrefix: '', depth: 1, isInsideApk: false };
    await readArchive(reading, { path, offset: 0, sizeBytes }, container);
  } catch (error) {
    if (!(error instanceof FileError)) {
      throw error;
    }
    reading.skipReason = 'unreadable';
  }
  return {
    ...facts,
    ...(reading.members.length > 0 && { members: reading.members }),
    ...(reading.skipReason && { skipReason: reading.skipReason }),
  };
}

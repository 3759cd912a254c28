import type { ZipEntries } from '../../platform/zip-entries';
import { decodeCodeUnits, tryParse } from '../archives/bytes';
import {
  hasKnownMethod,
  type RangeReader,
  type ZipArchive,
  type ZipEntry,
} from '../archives/zip-directory';
import {
  isDexEntry,
  isSignatureEntry,
  listInterpretations,
  MANIFEST_NAME,
  RESOURCE_TABLE_NAME,
} from './apk-entries';
import { APK_ANOMALIES, type ApkAnomaly, type ApkFacts, type Signer } from './apk-facts';
import { EMPTY_MANIFEST_FACTS, type Manifest, parseManifest } from './manifest';
import { listPkcs7Certificates } from './pkcs7';
import { findStringResource } from './resource-table';
import { listBlockCertificates, readSigningBlock } from './signing-block';

const MAX_MANIFEST_SIZE_BYTES = 8 * 1024 * 1024;
const MAX_RESOURCE_TABLE_SIZE_BYTES = 16 * 1024 * 1024;
const MAX_SIGNATURE_SIZE_BYTES = 256 * 1024;
const MAX_MANIFEST_COUNT = 4;
const MAX_SIGNER_COUNT = 16;
/** The subjects of the SDK's debug keys and of the Android source tree's test keys. */
const TEST_KEY_PATTERN = /Android Debug|android@android\.com/;

export interface ApkReader {
  files: RangeReader;
  zipEntries: ZipEntries;
  /** Called with the size of each entry that is read into memory. */
  onExpand: (sizeBytes: number) => void;
}

/** Returns the first non-null result of `parse` for the ways in which Android may read `entries`. */
async function parseEntry<Result>(
  { zipEntries, onExpand }: ApkReader,
  { range }: ZipArchive,
  entries: readonly ZipEntry[],
  maxSizeBytes: number,
  parse: (bytes: Uint8Array) => Result,
): Promise<Result | null> {
  for (const entry of entries.flatMap(listInterpretations)) {
    onExpand(Math.max(Math.min(entry.sizeBytes, maxSizeBytes), entry.compressedSizeBytes));
    const bytes = await zipEntries.readEntry(range.path, entry, maxSizeBytes);
    const result = bytes && tryParse(() => parse(bytes));
    if (result !== null) {
      return result;
    }
  }
  return null;
}

async function readLabel(
  reader: ApkReader,
  archive: ZipArchive,
  { facts, labelResourceId }: Manifest,
): Promise<string | null> {
  const table = archive.entries.find(({ rawName }) => rawName === RESOURCE_TABLE_NAME);
  if (labelResourceId === null || !table || table.sizeBytes > MAX_RESOURCE_TABLE_SIZE_BYTES) {
    return facts.label;
  }
  return parseEntry(reader, archive, [table], MAX_RESOURCE_TABLE_SIZE_BYTES, (bytes) =>
    findStringResource(bytes, labelResourceId),
  );
}

/** Returns at most one signer more than `MAX_SIGNER_COUNT`. */
async function readSigners(
  reader: ApkReader,
  archive: ZipArchive,
  signatureEntries: readonly ZipEntry[],
): Promise<Signer[]> {
  const block = await readSigningBlock(reader.files, archive);
  const certificates = listBlockCertificates(block);
  for (const entry of signatureEntries.slice(0, MAX_SIGNER_COUNT)) {
    const v1Certificates = await parseEntry(
      reader,
      archive,
      [entry],
      MAX_SIGNATURE_SIZE_BYTES,
      listPkcs7Certificates,
    );
    certificates.push(...(v1Certificates ?? []));
  }
  const bytesByText = new Map(certificates.map((bytes) => [decodeCodeUnits(bytes), bytes]));
  return Promise.all(
    [...bytesByText].slice(0, MAX_SIGNER_COUNT + 1).map(async ([text, bytes]) => ({
      ...(await reader.zipEntries.hashCertificate(bytes)),
      isTestKey: TEST_KEY_PATTERN.test(text),
    })),
  );
}

/**
 * Returns null unless `archive` is an APK. One with code and a manifest that cannot be parsed still gives its signers,
 * since Android may accept what this parser does not. The caller fills in `embeddedApkPaths` and `codeStrings`.
 */
export async function readApk(reader: ApkReader, archive: ZipArchive): Promise<ApkFacts | null> {
  const { entries } = archive;
  const manifestEntries = entries
    .filter(({ rawName }) => rawName === MANIFEST_NAME)
    .slice(0, MAX_MANIFEST_COUNT);
  let isManifestExpanded = false;
  const manifest = await parseEntry(
    reader,
    archive,
    manifestEntries,
    MAX_MANIFEST_SIZE_BYTES,
    (bytes) => {
      // Source archives and libraries have a manifest in text form, which has no zero byte.
      isManifestExpanded ||= bytes.includes(0);
      return parseManifest(bytes);
    },
  );
  // Encrypted or differently compressed data is not a malformed manifest.
  const isPlainEntry = (entry: ZipEntry): boolean =>
    !entry.hasEncryptionFlag && hasKnownMethod(entry);
  if (
    manifest === null &&
    !(isManifestExpanded && manifestEntries.every(isPlainEntry) && entries.some(isDexEntry))
  ) {
    return null;
  }

  const signatureEntries = entries.filter(isSignatureEntry);
  const signers = await readSigners(reader, archive, signatureEntries);
  const hasAnomaly: Record<ApkAnomaly, boolean> = {
    false_encryption_flag: entries.some(({ hasEncryptionFlag }) => hasEncryptionFlag),
    unknown_compression: !entries.every(hasKnownMethod),
    duplicate_entry: new Set(entries.map(({ rawName }) => rawName)).size < entries.length,
    leading_bytes: archive.hasLeadingBytes,
    malformed_manifest: manifest?.isMalformed ?? true,
    excess_signers: Math.max(signers.length, signatureEntries.length) > MAX_SIGNER_COUNT,
  };
  return {
    ...(manifest?.facts ?? EMPTY_MANIFEST_FACTS),
    label: manifest && (await readLabel(reader, archive, manifest)),
    signers,
    anomalies: APK_ANOMALIES.filter((anomaly) => hasAnomaly[anomaly]),
    embeddedApkPaths: [],
    codeStrings: {},
  };
}

import { ed25519 } from '@noble/curves/ed25519.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes, hexToBytes } from '@noble/hashes/utils.js';
import { gzipSync, strToU8 } from 'fflate';

import signingKey from '../../server/dev/signing-key.json';
import { TABLE_NAMES, type TableName } from '../../src/services/threat-db/threat-db-schema';

export type TableRows = Partial<Record<TableName, Record<string, unknown>>>;
export type TableKeys = Partial<Record<TableName, readonly string[]>>;

export interface PayloadOptions {
  /** Null for a snapshot. */
  fromVersion: number | null;
  version: number;
  /** An ISO 8601 string, or milliseconds since the Unix epoch. */
  releasedAt: string | number;
  upserts?: TableRows;
  deletes?: TableKeys;
  /** Default for each table: its row count in `upserts`, which is correct for a snapshot. */
  entryCounts?: Partial<Record<TableName, number>>;
  /** Hex-encoded Ed25519 key. Default: the development key. */
  privateKey?: string;
  maxRowsPerChunk?: number;
}

interface Chunk {
  table: TableName;
  operation: 'upsert' | 'delete';
  rowCount: number;
  bytes: Uint8Array;
}

const MAGIC = 'PTDB';
const MAX_ROWS_PER_CHUNK = 20_000;

export function countEntries(rows: TableRows): Partial<Record<TableName, number>> {
  return Object.fromEntries(
    TABLE_NAMES.map((table) => [table, Object.keys(rows[table] ?? {}).length]),
  );
}

/** Builds a signed payload in the layout of docs/threat-database-format.md. */
export function buildPayload(options: PayloadOptions): Uint8Array<ArrayBuffer> {
  const { upserts = {}, privateKey = signingKey.privateKey } = options;
  const chunks = TABLE_NAMES.flatMap((table) => buildChunks(table, options));
  const manifest = strToU8(
    JSON.stringify({
      format: 1,
      fromVersion: options.fromVersion,
      version: options.version,
      releasedAt: new Date(options.releasedAt).toISOString(),
      entryCounts: { ...countEntries(upserts), ...options.entryCounts },
      chunks: chunks.map(({ bytes, ...chunk }) => ({
        ...chunk,
        sizeBytes: bytes.length,
        sha256: bytesToHex(sha256(bytes)),
      })),
    }),
  );
  const manifestSize = new Uint8Array(4);
  new DataView(manifestSize.buffer).setUint32(0, manifest.length);
  const signature = ed25519.sign(manifest, hexToBytes(privateKey));
  return concatBytes(
    strToU8(MAGIC),
    manifestSize,
    signature,
    manifest,
    ...chunks.map(({ bytes }) => bytes),
  );
}

function buildChunks(table: TableName, options: PayloadOptions): Chunk[] {
  const { upserts, deletes, maxRowsPerChunk = MAX_ROWS_PER_CHUNK } = options;
  const rows = upserts?.[table] ?? {};
  const createChunk = (operation: Chunk['operation'], keys: string[]): Chunk => {
    const content =
      operation === 'delete' ? keys : Object.fromEntries(keys.map((key) => [key, rows[key]]));
    const bytes = gzipSync(strToU8(JSON.stringify(content)), { mtime: 0 });
    return { table, operation, rowCount: keys.length, bytes };
  };
  return [
    ...splitKeys(deletes?.[table] ?? [], maxRowsPerChunk).map((keys) =>
      createChunk('delete', keys),
    ),
    ...splitKeys(Object.keys(rows), maxRowsPerChunk).map((keys) => createChunk('upsert', keys)),
  ];
}

function splitKeys(keys: readonly string[], groupSize: number): string[][] {
  const sortedKeys = [...keys].sort();
  return Array.from({ length: Math.ceil(keys.length / groupSize) }, (_, index) =>
    sortedKeys.slice(index * groupSize, (index + 1) * groupSize),
  );
}

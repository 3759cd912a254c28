import { ed25519 } from '@noble/curves/ed25519.js';
import { hexToBytes } from '@noble/curves/utils.js';
import * as z from 'zod';

import type { Platform } from '../../platform/platform';
import { TABLE_NAMES } from './threat-db-schema';

// The layout is specified in docs/threat-database-format.md.
const MAGIC = 0x50544442; // "PTDB"
const MANIFEST_SIZE_OFFSET = 4;
const SIGNATURE_OFFSET = 8;
export const MANIFEST_OFFSET = 72;
const MAX_MANIFEST_SIZE_BYTES = 1024 * 1024;
const MAX_CHUNK_SIZE_BYTES = 8 * 1024 * 1024;

const chunkSchema = z.object({
  table: z.enum(TABLE_NAMES),
  operation: z.enum(['upsert', 'delete']),
  sizeBytes: z.int().positive().max(MAX_CHUNK_SIZE_BYTES),
  sha256: z.string(),
});

const manifestSchema = z.object({
  format: z.literal(1),
  fromVersion: z.int().nullable(),
  version: z.int().positive(),
  releasedAt: z.iso.datetime({ offset: true }),
  entryCounts: z.record(z.enum(TABLE_NAMES), z.int()),
  chunks: z.array(chunkSchema),
});

export type Manifest = z.infer<typeof manifestSchema>;
export type Chunk = z.infer<typeof chunkSchema> & { json: string };

export interface Payload {
  manifest: Manifest;
  /** Verifies and decompresses one chunk at a time, in order. Rejects at the first invalid chunk. */
  forEachChunk(applyChunk: (chunk: Chunk) => Promise<void>): Promise<void>;
}

/** The payload is truncated, altered, not signed by a trusted key, or not applicable to the installed version. */
export class InvalidPayloadError extends Error {
  override name = 'InvalidPayloadError';
}

async function readExactly(
  { files }: Platform,
  path: string,
  offset: number,
  length: number,
): Promise<Uint8Array> {
  const bytes = await files.readRange(path, offset, length);
  if (bytes.length !== length) {
    throw new InvalidPayloadError(`Payload ends within the ${length} bytes at offset ${offset}`);
  }
  return bytes;
}

async function readSignedManifest(platform: Platform, path: string): Promise<Uint8Array> {
  const header = await readExactly(platform, path, 0, MANIFEST_OFFSET);
  const view = new DataView(header.buffer, header.byteOffset);
  const manifestSize = view.getUint32(MANIFEST_SIZE_OFFSET);
  if (view.getUint32(0) !== MAGIC || manifestSize > MAX_MANIFEST_SIZE_BYTES) {
    throw new InvalidPayloadError('Payload has an invalid magic number or manifest size');
  }
  const manifestBytes = await readExactly(platform, path, MANIFEST_OFFSET, manifestSize);
  const signature = header.subarray(SIGNATURE_OFFSET);
  const isTrusted = platform.configuration.threatDbPublicKeys.some((publicKey) =>
    ed25519.verify(signature, manifestBytes, hexToBytes(publicKey), { zip215: false }),
  );
  if (!isTrusted) {
    throw new InvalidPayloadError('Manifest signature matches none of threatDbPublicKeys');
  }
  return manifestBytes;
}

/** Rejects unless the manifest of the payload file at `path` is signed by a key of this build. */
export async function openPayload(platform: Platform, path: string): Promise<Payload> {
  const manifestBytes = await readSignedManifest(platform, path);
  const parsed = manifestSchema.safeParse(JSON.parse(new TextDecoder().decode(manifestBytes)));
  if (!parsed.success) {
    throw new InvalidPayloadError('Manifest is not in format 1', { cause: parsed.error });
  }
  const manifest = parsed.data;

  return {
    manifest,
    async forEachChunk(applyChunk) {
      let offset = MANIFEST_OFFSET + manifestBytes.length;
      for (const chunk of manifest.chunks) {
        const bytes = await readExactly(platform, path, offset, chunk.sizeBytes);
        if ((await platform.codec.computeSha256(bytes)) !== chunk.sha256) {
          throw new InvalidPayloadError(`Chunk at offset ${offset} lacks SHA-256 ${chunk.sha256}`);
        }
        const json = await platform.codec.decompressText(bytes, MAX_CHUNK_SIZE_BYTES);
        await applyChunk({ ...chunk, json });
        offset += chunk.sizeBytes;
      }
    },
  };
}

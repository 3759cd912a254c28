import * as z from 'zod';

import { TABLE_NAMES } from './threat-db-schema';

// The layout is specified in docs/threat-database-format.md.
export const MANIFEST_OFFSET = 72;
export const MAX_CHUNK_SIZE_BYTES = 8 * 1024 * 1024;

const chunkSchema = z.object({
  table: z.enum(TABLE_NAMES),
  operation: z.enum(['upsert', 'delete']),
  sizeBytes: z.int().positive().max(MAX_CHUNK_SIZE_BYTES),
  sha256: z.string(),
});

export const manifestSchema = z.object({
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
  /** Applies the verified chunks in order, and decompresses the next meanwhile. Rejects at the first invalid chunk. */
  forEachChunk(applyChunk: (chunk: Chunk) => Promise<void>): Promise<void>;
}

/** The payload is truncated, altered, not signed by a trusted key, or not applicable to the installed version. */
export class InvalidPayloadError extends Error {
  override name = 'InvalidPayloadError';
}

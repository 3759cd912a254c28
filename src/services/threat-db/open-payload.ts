import { ed25519 } from '@noble/curves/ed25519.js';
import { hexToBytes } from '@noble/curves/utils.js';

import type { Platform } from '../../platform/platform';
import {
  InvalidPayloadError,
  MANIFEST_OFFSET,
  manifestSchema,
  MAX_CHUNK_SIZE_BYTES,
  type Payload,
} from './payload';

const MAGIC = 0x50544442; // "PTDB"
const MANIFEST_SIZE_OFFSET = 4;
const SIGNATURE_OFFSET = 8;
const MAX_MANIFEST_SIZE_BYTES = 1024 * 1024;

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
      let applyPrevious = (): Promise<void> => Promise.resolve();
      for (const chunk of manifest.chunks) {
        const bytes = await readExactly(platform, path, offset, chunk.sizeBytes);
        if ((await platform.codec.computeSha256(bytes)) !== chunk.sha256) {
          throw new InvalidPayloadError(`Chunk at offset ${offset} lacks SHA-256 ${chunk.sha256}`);
        }
        const decompressing = platform.codec.decompressText(bytes, MAX_CHUNK_SIZE_BYTES);
        const applying = applyPrevious();
        // Both must end before a rejection, or a statement could run after the caller's rollback.
        await Promise.allSettled([decompressing, applying]);
        await applying;
        const json = await decompressing;
        applyPrevious = () => applyChunk({ ...chunk, json });
        offset += chunk.sizeBytes;
      }
      await applyPrevious();
    },
  };
}

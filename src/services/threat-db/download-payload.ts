import type { Download } from '../../api/api-client';
import type { FileSystem } from '../../platform/file-system';
import { InvalidPayloadError } from './payload';

/** About five times a snapshot of 1,000,000 hashes and 1,000,000 domains. */
export const MAX_PAYLOAD_SIZE_BYTES = 256 * 1024 * 1024;

/** Streams `download` to `path` and returns its size. The bytes are not verified yet. */
export async function saveDownload(
  files: FileSystem,
  download: Download,
  path: string,
  onProgress: (receivedBytes: number) => void,
): Promise<number> {
  const writer = await files.openWriter(path);
  let receivedBytes = 0;
  try {
    for (let bytes = await download.readBytes(); bytes; bytes = await download.readBytes()) {
      receivedBytes += bytes.length;
      if (Math.max(receivedBytes, download.sizeBytes ?? 0) > MAX_PAYLOAD_SIZE_BYTES) {
        throw new InvalidPayloadError(`Payload exceeds ${MAX_PAYLOAD_SIZE_BYTES} bytes`);
      }
      await writer.write(bytes);
      onProgress(receivedBytes);
    }
  } finally {
    await writer.close();
  }
  return receivedBytes;
}

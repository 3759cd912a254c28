import type { Platform } from '../../platform/platform';
import { joinPath } from './paths';

/** Opens the share sheet for `bytes` as a file named `name`, which replaces the previous export of that name. */
export async function shareBytes(
  { files, privateDirectories, sharing }: Platform,
  name: string,
  mimeType: string,
  bytes: Uint8Array,
): Promise<void> {
  const path = joinPath(privateDirectories.cache, name);
  const writer = await files.openWriter(path);
  try {
    await writer.write(bytes);
  } finally {
    await writer.close();
  }
  await sharing.shareFile(path, mimeType);
}

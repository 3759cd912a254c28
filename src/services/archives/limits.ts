const MEBIBYTE = 1024 * 1024;

/** Archives that contain each other, counting the file itself. */
export const MAX_DEPTH = 8;
/** In one ZIP directory, and also the checked members of one file at all depths. */
export const MAX_ENTRY_COUNT = 100_000;
export const MAX_DIRECTORY_SIZE_BYTES = 32 * MEBIBYTE;
/** In one file, at all depths. */
export const MAX_NESTED_ARCHIVE_COUNT = 2000;
/** A compressed nested archive is written to the private cache before it is read. */
export const MAX_EXTRACTED_SIZE_BYTES = 2048 * MEBIBYTE;

/** Returns how many bytes may be expanded from a file, at all depths. A small decompression bomb gets little time. */
export function getMaxExpandedSize(fileSizeBytes: number): number {
  return Math.min(256 * MEBIBYTE + 100 * fileSizeBytes, 32_768 * MEBIBYTE);
}

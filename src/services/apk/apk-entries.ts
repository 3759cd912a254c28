import type { ZipEntries } from '../../platform/zip-entries';
import { hasKnownMethod, type ZipArchive, type ZipEntry } from '../archives/zip-directory';

export const MANIFEST_NAME = 'AndroidManifest.xml';
export const RESOURCE_TABLE_NAME = 'resources.arsc';

const DEX_PATTERN = /^classes\d*\.dex$/;
const SIGNATURE_PATTERN = /^META-INF\/.*\.(RSA|DSA|EC)$/i;
/** Compiled resources, libraries and signatures: what build tools put into every app. */
const BUILD_OUTPUT_PATTERN =
  /^(res\/(?!raw).*\.(xml|png|webp|jpg)|lib\/.*\.so|META-INF\/.*\.(MF|SF|RSA|DSA|EC|version)|classes\d*\.dex|resources\.arsc|AndroidManifest\.xml)$/s;
/** ZIP, DEX and ELF. */
const CODE_MAGIC_NUMBERS = new Set([0x504b0304, 0x6465780a, 0x7f454c46]);
const MAX_PROBED_COUNT = 2000;
/** Bounds the work for a deflate stream that starts with empty blocks. */
const MAX_PROBED_INPUT_BYTES = 4096;
const MAX_PAYLOAD_SIZE_BYTES = 128 * 1024 * 1024;
const FEW_ASSETS = { maxCount: 64, maxSizeBytes: 4 * 1024 * 1024 };

export function isDexEntry({ rawName }: ZipEntry): boolean {
  return DEX_PATTERN.test(rawName);
}

export function isSignatureEntry({ rawName }: ZipEntry): boolean {
  return SIGNATURE_PATTERN.test(rawName);
}

/**
 * Returns the ways in which Android may read `entry`. It ignores the encryption flag, and takes an unknown method
 * as deflated or as stored, depending on the component that reads it.
 */
export function listInterpretations(entry: ZipEntry): ZipEntry[] {
  return hasKnownMethod(entry) ? [entry] : [entry, { ...entry, isDeflated: false }];
}

/** Selects the entries of an APK to hash: bundled code and archives, or every asset if there are few. */
export async function selectPayloadEntries(
  zipEntries: ZipEntries,
  { range, entries }: ZipArchive,
): Promise<ZipEntry[]> {
  const assets = entries.filter(
    ({ rawName, sizeBytes }) =>
      sizeBytes > 0 && sizeBytes <= MAX_PAYLOAD_SIZE_BYTES && !BUILD_OUTPUT_PATTERN.test(rawName),
  );
  const totalSizeBytes = assets.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  if (assets.length <= FEW_ASSETS.maxCount && totalSizeBytes <= FEW_ASSETS.maxSizeBytes) {
    return assets.flatMap(listInterpretations);
  }
  const probedEntries = assets
    .sort((first, second) => second.sizeBytes - first.sizeBytes)
    .slice(0, MAX_PROBED_COUNT)
    .flatMap(listInterpretations);
  const magicNumbers = await zipEntries.readMagicNumbers(
    range.path,
    probedEntries.map((entry) => ({
      ...entry,
      compressedSizeBytes: Math.min(entry.compressedSizeBytes, MAX_PROBED_INPUT_BYTES),
    })),
  );
  return probedEntries.filter((_, index) => CODE_MAGIC_NUMBERS.has(magicNumbers[index] ?? 0));
}

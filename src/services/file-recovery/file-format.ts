/** Hex prefixes. Each has at least three bytes, so that ciphertext almost never matches one. */
const SIGNATURES: Record<string, RegExp> = {
  jpeg: /^ffd8ff/,
  png: /^89504e47/,
  gif: /^47494638/,
  tiff: /^(49492a00|4d4d002a)/,
  bmp: /^424d.{8}00000000/,
  photoshop: /^38425053/,
  riff: /^52494646/,
  isoMedia: /^.{8}66747970/,
  matroska: /^1a45dfa3/,
  id3: /^494433/,
  ogg: /^4f676753/,
  flac: /^664c6143/,
  amr: /^2321414d52/,
  pdf: /^25504446/,
  zip: /^504b(0304|0506)/,
  compoundFile: /^d0cf11e0/,
  sqlite: /^53514c69746520/,
  keePass: /^03d9a29a/,
  gzip: /^1f8b08/,
  bzip2: /^425a68/,
  xz: /^fd377a58/,
  zstandard: /^28b52ffd/,
  sevenZip: /^377abcaf/,
  rar: /^52617221/,
  utf16: /^(fffe..0[0-7]..0[0-7]|feff0[0-7]..0[0-7])/,
};
const SIGNATURE_ENTRIES = Object.entries(SIGNATURES);
const SIGNATURE_SIZE_BYTES = 12;
const MIN_RANDOM_SAMPLE_SIZE_BYTES = 32;

export const TEXT_FORMAT = 'text';

/** True for every ASCII-compatible encoding: no control byte except white space and escape. */
export function isText(sample: Uint8Array): boolean {
  return sample.every((byte) => byte >= 0x20 || (byte >= 0x09 && byte <= 0x0d) || byte === 0x1b);
}

/** Returns the format of a file that starts with `head`, or null if it has no known one. */
export function identifyFormat(head: Uint8Array): string | null {
  const prefix = Array.from(head.subarray(0, SIGNATURE_SIZE_BYTES), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  const [format] = SIGNATURE_ENTRIES.find(([, signature]) => signature.test(prefix)) ?? [];
  return format ?? (head.length > 0 && isText(head) ? TEXT_FORMAT : null);
}

/**
 * Counts the pairs of equal bytes, which is a chi-squared test that also holds for short samples: among uniform bytes,
 * the count is close to Poisson-distributed. Compressed data passes too.
 */
export function isRandom(sample: Uint8Array): boolean {
  const byteCounts = new Uint16Array(256);
  let pairCount = 0;
  for (const byte of sample) {
    const count = byteCounts[byte] ?? 0;
    pairCount += count;
    byteCounts[byte] = count + 1;
  }
  const expectedCount = (sample.length * (sample.length - 1)) / 2 / 256;
  return (
    sample.length >= MIN_RANDOM_SAMPLE_SIZE_BYTES &&
    pairCount <= expectedCount + 5 * Math.sqrt(expectedCount) + 3
  );
}

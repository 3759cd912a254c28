import { concatBytes } from '@noble/hashes/utils.js';

/** Encodes little-endian unsigned integers of `sizeBytes` each. */
export function encodeIntegers(sizeBytes: 1 | 2 | 4 | 8, values: readonly number[]): Uint8Array {
  return Uint8Array.from({ length: values.length * sizeBytes }, (_, index) => {
    const value = values[Math.floor(index / sizeBytes)] ?? 0;
    return Math.floor(value / 256 ** (index % sizeBytes));
  });
}

/** Unlike a spread into `concatBytes`, it takes any number of parts. */
export function joinBytes(parts: readonly Uint8Array[]): Uint8Array {
  const groups = [];
  for (let start = 0; start < parts.length; start += 1000) {
    groups.push(concatBytes(...parts.slice(start, start + 1000)));
  }
  return concatBytes(...groups);
}

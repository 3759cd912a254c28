const LOCAL_HEADER_SIGNATURE = Uint8Array.of(0x50, 0x4b, 3, 4);
const END_RECORD_SIGNATURE = Uint8Array.of(0x50, 0x4b, 5, 6);
const TAIL_SIZE_BYTES = 65_557;

export type ByteSearch = (bytes: Uint8Array, sequence: Uint8Array) => boolean;

export const includesSequence: ByteSearch = (bytes, sequence) => {
  const firstByte = sequence[0] ?? 0;
  for (
    let start = bytes.indexOf(firstByte);
    start >= 0;
    start = bytes.indexOf(firstByte, start + 1)
  ) {
    if (sequence.every((byte, index) => bytes[start + index] === byte)) {
      return true;
    }
  }
  return false;
};

/** Returns the last `length` bytes of `previous` followed by `chunk`. It may share memory with `chunk`. */
export function keepLastBytes(previous: Uint8Array, chunk: Uint8Array, length: number): Uint8Array {
  if (previous.length === 0 || chunk.length >= length) {
    return chunk.subarray(Math.max(0, chunk.length - length));
  }
  const kept = previous.subarray(Math.max(0, previous.length + chunk.length - length));
  const bytes = new Uint8Array(kept.length + chunk.length);
  bytes.set(kept);
  bytes.set(chunk, kept.length);
  return bytes;
}

export interface ZipDetector {
  /** `chunk` must not change afterwards. */
  update(chunk: Uint8Array): void;
  isZipCandidate(): boolean;
}

/** Computes `HashedFile.isZipCandidate` from a stream of chunks. */
export function createZipDetector(includes: ByteSearch = includesSequence): ZipDetector {
  const head: number[] = [];
  let tail: Uint8Array = new Uint8Array();
  return {
    update(chunk) {
      head.push(...chunk.subarray(0, LOCAL_HEADER_SIGNATURE.length - head.length));
      tail = keepLastBytes(tail, chunk, TAIL_SIZE_BYTES);
    },
    isZipCandidate: () =>
      LOCAL_HEADER_SIGNATURE.every((byte, index) => head[index] === byte) ||
      includes(tail, END_RECORD_SIGNATURE),
  };
}

/** Thrown by a parser for input that breaks its format. */
export class FormatError extends Error {
  override name = 'FormatError';
}

/** Stays below every engine's limit on the argument count. */
const DECODE_CHUNK_LENGTH = 8192;

export function createView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}

/** Exact up to 2^53. A larger value is rounded, and exceeds every file size either way. */
export function readUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

/** Returns one character per element. The engine runs the loop, so string methods can search bytes at native speed. */
export function decodeCodeUnits(codeUnits: Uint8Array | Uint16Array): string {
  let text = '';
  for (let offset = 0; offset < codeUnits.length; offset += DECODE_CHUNK_LENGTH) {
    const chunk = codeUnits.subarray(offset, offset + DECODE_CHUNK_LENGTH);
    text += Reflect.apply(String.fromCharCode, null, chunk) as string;
  }
  return text;
}

/** Decodes a string of one character per byte as UTF-8. Invalid sequences become U+FFFD. */
export function decodeUtf8(byteString: string): string {
  return /[\x80-\xff]/.test(byteString)
    ? new TextDecoder().decode(Uint8Array.from(byteString, (byte) => byte.charCodeAt(0)))
    : byteString;
}

/** Returns null if `parse` finds its input malformed, which includes a `DataView` read out of bounds. */
export function tryParse<Result>(parse: () => Result): Result | null {
  try {
    return parse();
  } catch (error) {
    if (error instanceof FormatError || error instanceof RangeError) {
      return null;
    }
    throw error;
  }
}

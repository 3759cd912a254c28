// Format: ResChunk_header and ResStringPool_header in Android's androidfw/ResourceTypes.h.
import { createView, decodeCodeUnits, decodeUtf8, tryParse } from '../archives/bytes';

export const CHUNK_HEADER_SIZE = 8;
export const STRING_POOL_TYPE = 0x0001;
export const VALUE_TYPES = { reference: 0x01, string: 0x03, firstInteger: 0x10, lastInteger: 0x1f };

const STRING_POOL = { stringCount: 8, flags: 16, stringsStart: 20 };
const UTF8_FLAG = 0x100;
/** Longer than any name or label. It bounds the work for a pool of overlapping strings. */
const MAX_STRING_LENGTH = 256;

/** Offsets are from the start of the document. */
export interface Chunk {
  type: number;
  start: number;
  bodyStart: number;
  end: number;
}

/** A Res_value. */
export interface TypedValue {
  type: number;
  data: number;
}

/** Returns null if no string has that index. */
export type StringLookup = (index: number) => string | null;

/** Returns null unless a well-formed chunk starts at `start` and ends by `limit`. */
export function readChunk(view: DataView, start: number, limit: number): Chunk | null {
  if (start + CHUNK_HEADER_SIZE > limit) {
    return null;
  }
  const bodyStart = start + view.getUint16(start + 2, true);
  const end = start + view.getUint32(start + 4, true);
  return bodyStart < start + CHUNK_HEADER_SIZE || end < bodyStart || end > limit
    ? null
    : { type: view.getUint16(start, true), start, bodyStart, end };
}

export function readTypedValue(view: DataView, offset: number): TypedValue {
  return { type: view.getUint8(offset + 3), data: view.getUint32(offset + 4, true) };
}

function readUtf8String(bytes: Uint8Array, view: DataView, offset: number): string {
  // The length in characters, then in bytes. Each takes a second byte if its high bit is set.
  const lengthOffset = offset + (view.getUint8(offset) & 0x80 ? 2 : 1);
  const isLong = (view.getUint8(lengthOffset) & 0x80) !== 0;
  const length = isLong ? view.getUint16(lengthOffset) & 0x7fff : view.getUint8(lengthOffset);
  const start = lengthOffset + (isLong ? 2 : 1);
  const end = start + Math.min(length, MAX_STRING_LENGTH);
  return decodeUtf8(decodeCodeUnits(bytes.subarray(start, end)));
}

function readUtf16String(bytes: Uint8Array, view: DataView, offset: number): string {
  const length = view.getUint16(offset, true);
  const start = offset + (length & 0x8000 ? 4 : 2);
  // The copy aligns the bytes. Every Android device is little-endian, as the format is.
  const copy = new Uint8Array(
    bytes.subarray(start, start + 2 * Math.min(length, MAX_STRING_LENGTH)),
  );
  return decodeCodeUnits(new Uint16Array(copy.buffer));
}

/** Decodes on demand, so that a false string count or a broken unused string costs nothing. */
export function createStringLookup(bytes: Uint8Array, pool: Chunk): StringLookup {
  const view = createView(bytes);
  const stringCount = view.getUint32(pool.start + STRING_POOL.stringCount, true);
  const stringsStart = pool.start + view.getUint32(pool.start + STRING_POOL.stringsStart, true);
  const isUtf8 = (view.getUint32(pool.start + STRING_POOL.flags, true) & UTF8_FLAG) !== 0;
  const readString = isUtf8 ? readUtf8String : readUtf16String;
  const strings = new Map<number, string | null>();

  return (index) => {
    let text = index < stringCount ? strings.get(index) : null;
    if (text === undefined) {
      text = tryParse(() =>
        readString(bytes, view, stringsStart + view.getUint32(pool.bodyStart + 4 * index, true)),
      );
      strings.set(index, text);
    }
    return text;
  };
}

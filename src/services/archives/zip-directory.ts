// Format: PKWARE APPNOTE.TXT, sections 4.3.7 to 4.3.16 and 4.5.3.
import type { FileSystem } from '../../platform/file-system';
import type { EntryLocation } from '../../platform/zip-entries';
import { createView, decodeCodeUnits, FormatError, readUint64, tryParse } from './bytes';
import { MAX_DIRECTORY_SIZE_BYTES, MAX_ENTRY_COUNT } from './limits';

const METHOD_STORED = 0;
const METHOD_DEFLATED = 8;

const LOCAL_HEADER = { signature: 'PK\x03\x04', nameLength: 26, extraLength: 28, size: 30 };
const END_RECORD = {
  signature: 'PK\x05\x06',
  entryCount: 10,
  directorySize: 12,
  directoryOffset: 16,
  commentLength: 20,
  size: 22,
};
const ZIP64_LOCATOR = { signature: 0x07064b50, size: 20 };
const ZIP64_END_RECORD = {
  signature: 0x06064b50,
  entryCount: 32,
  directorySize: 40,
  directoryOffset: 48,
  size: 56,
};
const CENTRAL_HEADER = {
  signature: 0x02014b50,
  flags: 8,
  method: 10,
  compressedSize: 20,
  uncompressedSize: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
  size: 46,
};
const ENCRYPTION_FLAG = 1;
const ZIP64_EXTRA_ID = 1;
const ZIP64_MARKER = 0xffffffff;
/** 8 TiB: beyond any file on a device, yet an offset that every file system can seek to. */
const MAX_ZIP64_VALUE = 2 ** 43;
const MAX_TAIL_SIZE = ZIP64_END_RECORD.size + ZIP64_LOCATOR.size + END_RECORD.size + 0xffff;
/** A comment can contain the end record's signature, so several occurrences are tried. */
const MAX_END_RECORD_ATTEMPTS = 8;

export type RangeReader = Pick<FileSystem, 'readRange'>;

/** A whole file, or a stored entry of an outer archive. */
export interface FileRange {
  path: string;
  offset: number;
  sizeBytes: number;
}

export interface ZipEntry extends EntryLocation {
  /** One character per byte; `decodeUtf8` gives the text. */
  rawName: string;
  method: number;
  hasEncryptionFlag: boolean;
}

export interface ZipArchive {
  range: FileRange;
  entries: ZipEntry[];
  /** From the start of the file. */
  directoryOffset: number;
  directorySizeBytes: number;
  hasLeadingBytes: boolean;
  /** True if the file may hold entries that `entries` lacks. */
  isDamaged: boolean;
}

export type ZipFailure = 'not_zip' | 'corrupt_archive' | 'too_many_entries';

/** Offsets are from the start of the archive's range. */
interface EndRecord {
  entryCount: number;
  directorySize: number;
  directoryOffset: number;
  /** Where the end records start, which is where a directory normally ends. */
  offset: number;
  isAtEnd: boolean;
}

function parseEndRecord(tail: DataView, index: number, tailOffset: number): EndRecord {
  const commentLength = tail.getUint16(index + END_RECORD.commentLength, true);
  const isAtEnd = index + END_RECORD.size + commentLength === tail.byteLength;
  const zip64Index = index - ZIP64_LOCATOR.size - ZIP64_END_RECORD.size;
  if (
    zip64Index >= 0 &&
    tail.getUint32(index - ZIP64_LOCATOR.size, true) === ZIP64_LOCATOR.signature &&
    tail.getUint32(zip64Index, true) === ZIP64_END_RECORD.signature
  ) {
    return {
      entryCount: readUint64(tail, zip64Index + ZIP64_END_RECORD.entryCount),
      directorySize: readUint64(tail, zip64Index + ZIP64_END_RECORD.directorySize),
      directoryOffset: readUint64(tail, zip64Index + ZIP64_END_RECORD.directoryOffset),
      offset: tailOffset + zip64Index,
      isAtEnd,
    };
  }
  return {
    entryCount: tail.getUint16(index + END_RECORD.entryCount, true),
    directorySize: tail.getUint32(index + END_RECORD.directorySize, true),
    directoryOffset: tail.getUint32(index + END_RECORD.directoryOffset, true),
    offset: tailOffset + index,
    isAtEnd,
  };
}

/** Returns the plausible end records, last first. */
function listEndRecords(tail: Uint8Array, tailOffset: number): EndRecord[] {
  // Most archives have no comment, and need no search.
  const lastIndex = tail.length - END_RECORD.size;
  const indexes = [];
  if (
    lastIndex >= 0 &&
    decodeCodeUnits(tail.subarray(lastIndex, lastIndex + 4)) === END_RECORD.signature &&
    createView(tail).getUint32(lastIndex + END_RECORD.directorySize, true) > 0
  ) {
    indexes.push(lastIndex);
  } else {
    const text = decodeCodeUnits(tail);
    let index = text.lastIndexOf(END_RECORD.signature);
    while (index >= 0 && indexes.length < MAX_END_RECORD_ATTEMPTS) {
      indexes.push(index);
      index = index === 0 ? -1 : text.lastIndexOf(END_RECORD.signature, index - 1);
    }
  }
  return indexes
    .flatMap((index) => tryParse(() => parseEndRecord(createView(tail), index, tailOffset)) ?? [])
    .filter((record) => record.directoryOffset + record.directorySize <= record.offset);
}

/** Replaces each 32-bit field that holds the marker with its 64-bit value. */
function applyZip64Extra(entry: ZipEntry, view: DataView, start: number, end: number): void {
  for (let offset = start; offset + 4 <= end; offset += 4 + view.getUint16(offset + 2, true)) {
    if (view.getUint16(offset, true) === ZIP64_EXTRA_ID) {
      const fields = (['sizeBytes', 'compressedSizeBytes', 'headerOffset'] as const).filter(
        (field) => entry[field] === ZIP64_MARKER,
      );
      fields.forEach((field, index) => {
        entry[field] = Math.min(readUint64(view, offset + 4 + 8 * index), MAX_ZIP64_VALUE);
      });
      return;
    }
  }
}

/** Returns the entries before any damage. Some writers let the entry count wrap, so it does not end the loop. */
function parseEntries(directory: Uint8Array, range: FileRange, shift: number): ZipEntry[] {
  const view = createView(directory);
  const text = decodeCodeUnits(directory);
  const entries: ZipEntry[] = [];
  tryParse(() => {
    for (let offset = 0; offset < text.length && entries.length <= MAX_ENTRY_COUNT;) {
      if (view.getUint32(offset, true) !== CENTRAL_HEADER.signature) {
        throw new FormatError(`No central header at offset ${offset}`);
      }
      const nameStart = offset + CENTRAL_HEADER.size;
      const nameEnd = nameStart + view.getUint16(offset + CENTRAL_HEADER.nameLength, true);
      const extraEnd = nameEnd + view.getUint16(offset + CENTRAL_HEADER.extraLength, true);
      const method = view.getUint16(offset + CENTRAL_HEADER.method, true);
      const entry: ZipEntry = {
        rawName: text.slice(nameStart, nameEnd),
        method,
        hasEncryptionFlag: (view.getUint8(offset + CENTRAL_HEADER.flags) & ENCRYPTION_FLAG) !== 0,
        headerOffset: view.getUint32(offset + CENTRAL_HEADER.headerOffset, true),
        compressedSizeBytes: view.getUint32(offset + CENTRAL_HEADER.compressedSize, true),
        sizeBytes: view.getUint32(offset + CENTRAL_HEADER.uncompressedSize, true),
        isDeflated: method !== METHOD_STORED,
      };
      if (
        Math.max(entry.headerOffset, entry.compressedSizeBytes, entry.sizeBytes) === ZIP64_MARKER
      ) {
        applyZip64Extra(entry, view, nameEnd, extraEnd);
      }
      entry.headerOffset += range.offset + shift;
      if (entry.compressedSizeBytes > range.sizeBytes) {
        entry.compressedSizeBytes = range.sizeBytes;
      }
      entries.push(entry);
      offset = extraEnd + view.getUint16(offset + CENTRAL_HEADER.commentLength, true);
    }
  });
  return entries;
}

export function hasKnownMethod({ method }: ZipEntry): boolean {
  return method === METHOD_STORED || method === METHOD_DEFLATED;
}

export async function readZipDirectory(
  files: RangeReader,
  range: FileRange,
): Promise<ZipArchive | ZipFailure> {
  const tailOffset = Math.max(0, range.sizeBytes - MAX_TAIL_SIZE);
  const tail = await files.readRange(
    range.path,
    range.offset + tailOffset,
    range.sizeBytes - tailOffset,
  );
  const readBytes = async (offset: number, length: number): Promise<Uint8Array> =>
    offset >= tailOffset
      ? tail.subarray(offset - tailOffset, offset - tailOffset + length)
      : files.readRange(range.path, range.offset + offset, length);
  const hasLeadingBytes = decodeCodeUnits(await readBytes(0, 4)) !== LOCAL_HEADER.signature;

  // A file of another format, such as TAR, can hold a ZIP near its end without being one.
  const records = listEndRecords(tail, tailOffset).filter(
    ({ isAtEnd }) => isAtEnd || !hasLeadingBytes,
  );
  for (const { entryCount, directorySize, directoryOffset, offset } of records) {
    if (entryCount > MAX_ENTRY_COUNT || directorySize > MAX_DIRECTORY_SIZE_BYTES) {
      return 'too_many_entries';
    }
    // Prepending bytes to a finished archive shifts every offset that it declares.
    for (const shift of new Set([0, offset - directorySize - directoryOffset])) {
      const directory = await readBytes(directoryOffset + shift, directorySize);
      const entries = parseEntries(directory, range, shift);
      if (entries.length > MAX_ENTRY_COUNT) {
        return 'too_many_entries';
      }
      if (entries.length > 0) {
        return {
          range,
          entries,
          directoryOffset: range.offset + directoryOffset + shift,
          directorySizeBytes: directorySize,
          hasLeadingBytes,
          isDamaged: entries.length < entryCount || (shift > 0 && !hasLeadingBytes),
        };
      }
    }
  }
  return hasLeadingBytes ? 'not_zip' : 'corrupt_archive';
}

/** Returns where the content of the stored `entry` lies, or null if its local header is invalid. */
export async function findStoredRange(
  files: RangeReader,
  path: string,
  { headerOffset, sizeBytes }: EntryLocation,
): Promise<FileRange | null> {
  const bytes = await files.readRange(path, headerOffset, LOCAL_HEADER.size);
  if (decodeCodeUnits(bytes.subarray(0, 4)) !== LOCAL_HEADER.signature) {
    return null;
  }
  const header = createView(bytes);
  return tryParse(() => {
    const nameLength = header.getUint16(LOCAL_HEADER.nameLength, true);
    const extraLength = header.getUint16(LOCAL_HEADER.extraLength, true);
    return { path, offset: headerOffset + LOCAL_HEADER.size + nameLength + extraLength, sizeBytes };
  });
}

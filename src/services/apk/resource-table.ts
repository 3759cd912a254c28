// Format: ResTable_package, ResTable_type and ResTable_entry in Android's androidfw/ResourceTypes.h.
import { createView } from '../archives/bytes';
import {
  type Chunk,
  createStringLookup,
  readChunk,
  readTypedValue,
  STRING_POOL_TYPE,
  type TypedValue,
  VALUE_TYPES,
} from './resource-chunks';

const CHUNK_TYPES = { package: 0x0200, type: 0x0201 };
const PACKAGE_ID_OFFSET = 8;
const TYPE = { id: 8, flags: 9, entryCount: 12, entriesStart: 16, language: 28 };
const TYPE_FLAGS = { sparse: 0x01, offset16: 0x02 };
const ENTRY_FLAGS = { complex: 0x01, compact: 0x08 };
const MAX_REFERENCE_DEPTH = 4;
/** Per parent: several times the configurations of the largest apps. */
const MAX_CHUNK_COUNT = 20_000;

function listChildChunks(view: DataView, parent: Chunk): Chunk[] {
  const chunks = [];
  let chunk = readChunk(view, parent.bodyStart, parent.end);
  while (chunk && chunks.length < MAX_CHUNK_COUNT) {
    chunks.push(chunk);
    chunk = readChunk(view, chunk.end, parent.end);
  }
  return chunks;
}

/** Returns the entry's offset from the chunk's `entriesStart`, or null if this configuration lacks it. */
function findEntryOffset(view: DataView, chunk: Chunk, entryIndex: number): number | null {
  const flags = view.getUint8(chunk.start + TYPE.flags);
  const entryCount = view.getUint32(chunk.start + TYPE.entryCount, true);
  if (flags & TYPE_FLAGS.sparse) {
    const end = Math.min(chunk.bodyStart + 4 * entryCount, chunk.end);
    for (let offset = chunk.bodyStart; offset < end; offset += 4) {
      if (view.getUint16(offset, true) === entryIndex) {
        return 4 * view.getUint16(offset + 2, true);
      }
    }
    return null;
  }
  if (entryIndex >= entryCount) {
    return null;
  }
  if (flags & TYPE_FLAGS.offset16) {
    const offset = view.getInt16(chunk.bodyStart + 2 * entryIndex, true);
    return offset === -1 ? null : 4 * (offset & 0xffff);
  }
  const offset = view.getInt32(chunk.bodyStart + 4 * entryIndex, true);
  return offset === -1 ? null : offset;
}

function readEntryValue(view: DataView, offset: number): TypedValue | null {
  const flags = view.getUint16(offset + 2, true);
  if (flags & ENTRY_FLAGS.compact) {
    return readTypedValue(view, offset);
  }
  return flags & ENTRY_FLAGS.complex
    ? null
    : readTypedValue(view, offset + view.getUint16(offset, true));
}

function findValue(view: DataView, packages: Chunk[], resourceId: number): TypedValue | null {
  const owner = packages.find(
    ({ start }) => view.getUint32(start + PACKAGE_ID_OFFSET, true) === resourceId >>> 24,
  );
  const typeId = (resourceId >>> 16) & 0xff;
  const getLanguage = ({ start }: Chunk): number => view.getUint16(start + TYPE.language, true);
  // The default language is 0, and sorts first.
  const configurations = (owner ? listChildChunks(view, owner) : [])
    .filter(
      ({ type, start }) => type === CHUNK_TYPES.type && view.getUint8(start + TYPE.id) === typeId,
    )
    .sort((first, second) => getLanguage(first) - getLanguage(second));
  for (const chunk of configurations) {
    const entryOffset = findEntryOffset(view, chunk, resourceId & 0xffff);
    if (entryOffset !== null) {
      const entriesStart = chunk.start + view.getUint32(chunk.start + TYPE.entriesStart, true);
      return readEntryValue(view, entriesStart + entryOffset);
    }
  }
  return null;
}

/** Returns a string of `resources.arsc`, in the default language if it has one. Throws `RangeError` on damage. */
export function findStringResource(table: Uint8Array, resourceId: number): string | null {
  const view = createView(table);
  const root = readChunk(view, 0, table.length);
  const chunks = root ? listChildChunks(view, root) : [];
  const pool = chunks.find(({ type }) => type === STRING_POOL_TYPE);
  const packages = chunks.filter(({ type }) => type === CHUNK_TYPES.package);

  let value = findValue(view, packages, resourceId);
  for (
    let depth = 0;
    value?.type === VALUE_TYPES.reference && depth < MAX_REFERENCE_DEPTH;
    depth += 1
  ) {
    value = findValue(view, packages, value.data);
  }
  return pool && value?.type === VALUE_TYPES.string
    ? createStringLookup(table, pool)(value.data)
    : null;
}

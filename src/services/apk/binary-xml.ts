// Format: ResXMLTree_node, ResXMLTree_attrExt and ResXMLTree_attribute in Android's androidfw/ResourceTypes.h.
import { createView, FormatError, tryParse } from '../archives/bytes';
import {
  type Chunk,
  createStringLookup,
  readChunk,
  readTypedValue,
  STRING_POOL_TYPE,
  type StringLookup,
  type TypedValue,
  VALUE_TYPES,
} from './resource-chunks';

const CHUNK_TYPES = {
  document: 0x0003,
  firstNode: 0x0100,
  startElement: 0x0102,
  endElement: 0x0103,
  lastNode: 0x017f,
  resourceMap: 0x0180,
};
const ELEMENT = { name: 4, attributeStart: 8, attributeSize: 10, attributeCount: 12 };
const ATTRIBUTE = { namespace: 0, name: 4, rawValue: 8, typedValue: 12, size: 20 };
const ANDROID_NAMESPACE = 'http://schemas.android.com/apk/res/android';
/** About ten times the chunks of a 1 MB manifest. */
const MAX_CHUNK_COUNT = 200_000;

export interface XmlElement {
  name: string;
  /** 0 for the root. */
  depth: number;
  attributeOffset: number;
  attributeSize: number;
  attributeCount: number;
}

export interface XmlAttribute extends TypedValue {
  /** Null unless the value is a string. */
  text: string | null;
}

export interface XmlDocument {
  /** In document order, up to any damage. */
  elements: XmlElement[];
  isMalformed: boolean;
  /** Android identifies most attributes by resource id, and ignores their names. */
  findAttributeById(element: XmlElement, resourceId: number): XmlAttribute | null;
  /** Returns the raw text of an attribute that Android identifies by name. */
  findTextByName(element: XmlElement, namespace: 'android' | null, name: string): string | null;
}

interface Preamble {
  getString: StringLookup;
  resourceMap: Chunk | null;
  firstNodeOffset: number;
}

/** As on Android, only chunks before the first node count, and a later one replaces an earlier one of its type. */
function readPreamble(bytes: Uint8Array, view: DataView, end: number): Preamble {
  let pool: Chunk | null = null;
  let resourceMap: Chunk | null = null;
  let chunk = readChunk(view, view.getUint16(2, true), end);
  for (let chunkCount = 0; chunk && chunkCount < MAX_CHUNK_COUNT; chunkCount += 1) {
    if (pool && chunk.type >= CHUNK_TYPES.firstNode && chunk.type <= CHUNK_TYPES.lastNode) {
      const getString = createStringLookup(bytes, pool);
      return { getString, resourceMap, firstNodeOffset: chunk.start };
    }
    if (chunk.type === STRING_POOL_TYPE) {
      pool = chunk;
    } else if (chunk.type === CHUNK_TYPES.resourceMap) {
      resourceMap = chunk;
    }
    chunk = readChunk(view, chunk.end, end);
  }
  throw new FormatError('Binary XML has no string pool followed by a node');
}

/** Throws `FormatError` or `RangeError` if `bytes` is no binary XML at all. */
export function parseBinaryXml(bytes: Uint8Array): XmlDocument {
  const view = createView(bytes);
  const declaredSize = view.getUint32(4, true);
  const end = Math.min(declaredSize, bytes.length);
  const { getString, resourceMap, firstNodeOffset } = readPreamble(bytes, view, end);
  const elements: XmlElement[] = [];
  let isMalformed = view.getUint16(0, true) !== CHUNK_TYPES.document || declaredSize > end;

  function readElement({ bodyStart, end: chunkEnd }: Chunk, depth: number): XmlElement {
    const attributeOffset = bodyStart + view.getUint16(bodyStart + ELEMENT.attributeStart, true);
    const attributeSize = view.getUint16(bodyStart + ELEMENT.attributeSize, true);
    const declaredCount = view.getUint16(bodyStart + ELEMENT.attributeCount, true);
    const capacity = (chunkEnd - attributeOffset) / Math.max(attributeSize, ATTRIBUTE.size);
    const attributeCount = Math.min(declaredCount, Math.floor(capacity));
    isMalformed ||=
      declaredCount > 0 && (attributeSize !== ATTRIBUTE.size || attributeCount < declaredCount);
    const name = getString(view.getUint32(bodyStart + ELEMENT.name, true)) ?? '';
    return { name, depth, attributeOffset, attributeSize, attributeCount };
  }

  /** Returns true if the root element is closed. */
  function readElements(): boolean {
    let depth = 0;
    let chunk = readChunk(view, firstNodeOffset, end);
    for (let chunkCount = 0; chunk && chunkCount < MAX_CHUNK_COUNT; chunkCount += 1) {
      if (chunk.type === CHUNK_TYPES.startElement) {
        elements.push(readElement(chunk, depth));
        depth += 1;
      } else if (chunk.type === CHUNK_TYPES.endElement && depth > 0) {
        depth -= 1;
        if (depth === 0) {
          return true;
        }
      }
      chunk = readChunk(view, chunk.end, end);
    }
    return false;
  }

  function getResourceId(attributeOffset: number): number | null {
    const nameIndex = view.getUint32(attributeOffset + ATTRIBUTE.name, true);
    return resourceMap && resourceMap.bodyStart + 4 * (nameIndex + 1) <= resourceMap.end
      ? view.getUint32(resourceMap.bodyStart + 4 * nameIndex, true)
      : null;
  }

  function getStringAt(offset: number): string | null {
    return getString(view.getUint32(offset, true));
  }

  function readAttribute(offset: number): XmlAttribute {
    const { type, data } = readTypedValue(view, offset + ATTRIBUTE.typedValue);
    return { type, data, text: type === VALUE_TYPES.string ? getString(data) : null };
  }

  const isComplete = tryParse(readElements) ?? false;
  return {
    elements,
    isMalformed: isMalformed || !isComplete,

    findAttributeById({ attributeOffset, attributeSize, attributeCount }, resourceId) {
      for (let index = 0; index < attributeCount; index += 1) {
        const offset = attributeOffset + index * attributeSize;
        if (getResourceId(offset) === resourceId) {
          return readAttribute(offset);
        }
      }
      return null;
    },

    findTextByName({ attributeOffset, attributeSize, attributeCount }, namespace, name) {
      const namespaceUri = namespace && ANDROID_NAMESPACE;
      for (let index = 0; index < attributeCount; index += 1) {
        const offset = attributeOffset + index * attributeSize;
        if (
          getStringAt(offset + ATTRIBUTE.name) === name &&
          getStringAt(offset + ATTRIBUTE.namespace) === namespaceUri
        ) {
          return getStringAt(offset + ATTRIBUTE.rawValue) ?? readAttribute(offset).text;
        }
      }
      return null;
    },
  };
}

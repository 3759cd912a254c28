// Format: Android's androidfw/ResourceTypes.h.
import { strToU8 } from 'fflate';

import { encodeIntegers, joinBytes } from './bytes';

const NONE = 0xffffffff;
const ANDROID_NAMESPACE = 'http://schemas.android.com/apk/res/android';
const ATTRIBUTE_IDS = {
  label: 0x01010001,
  name: 0x01010003,
  permission: 0x01010006,
  enabled: 0x0101000e,
  priority: 0x0101001c,
  versionCode: 0x0101021b,
  targetSdkVersion: 0x01010270,
};

/** The only resource of `buildResourceTable`. */
export const LABEL_RESOURCE_ID = 0x7f010000;

type AttributeValue = string | number | boolean | { resourceId: number };

export interface XmlNode {
  tag: string;
  attributes?: Partial<Record<keyof typeof ATTRIBUTE_IDS | 'package' | 'split', AttributeValue>>;
  children?: XmlNode[];
}

export interface XmlOptions {
  isUtf8?: boolean;
  /** Bytes after each attribute. Android skips them, while many tools lose their position. */
  attributePadding?: number;
  /** Leaves the attributes that have a resource id without a name, as obfuscators do. */
  hasBlankNames?: boolean;
}

function buildChunk(type: number, header: Uint8Array[], body: Uint8Array[]): Uint8Array {
  const headerBytes = joinBytes(header);
  const content = joinBytes([headerBytes, ...body]);
  const padding = new Uint8Array(-content.length & 3);
  return joinBytes([
    encodeIntegers(2, [type, 8 + headerBytes.length]),
    encodeIntegers(4, [8 + content.length + padding.length]),
    content,
    padding,
  ]);
}

function encodeString(text: string, isUtf8: boolean): Uint8Array {
  if (!isUtf8) {
    const codeUnits = text.split('').map((character) => character.charCodeAt(0));
    return encodeIntegers(2, [text.length, ...codeUnits, 0]);
  }
  const bytes = strToU8(text);
  const lengths = [text.length, bytes.length].flatMap((length) =>
    length < 0x80 ? [length] : [0x80 | (length >> 8), length],
  );
  return Uint8Array.of(...lengths, ...bytes, 0);
}

function buildStringPool(strings: readonly string[], isUtf8: boolean): Uint8Array {
  const encodedStrings = strings.map((text) => encodeString(text, isUtf8));
  let end = 0;
  const offsets = encodedStrings.map(({ length }) => (end += length) - length);
  const header = [strings.length, 0, isUtf8 ? 0x100 : 0, 28 + 4 * strings.length, 0];
  return buildChunk(
    1,
    [encodeIntegers(4, header)],
    [encodeIntegers(4, offsets), ...encodedStrings],
  );
}

function encodeTypedValue(type: number, data: number): Uint8Array {
  return joinBytes([Uint8Array.of(8, 0, 0, type), encodeIntegers(4, [data])]);
}

export function buildBinaryXml(root: XmlNode, options: XmlOptions = {}): Uint8Array {
  const { isUtf8 = false, attributePadding = 0, hasBlankNames = false } = options;
  // The resource map gives an id to the first strings of the pool.
  const indexes = new Map(Object.keys(ATTRIBUTE_IDS).map((name, index) => [name, index]));
  const mappedCount = indexes.size;

  function getIndex(text: string): number {
    const index = indexes.get(text) ?? indexes.size;
    indexes.set(text, index);
    return index;
  }

  function encodeValue(value: AttributeValue): Uint8Array {
    if (typeof value === 'object') {
      return encodeTypedValue(0x01, value.resourceId);
    }
    return typeof value === 'string'
      ? encodeTypedValue(0x03, getIndex(value))
      : encodeTypedValue(typeof value === 'boolean' ? 0x12 : 0x10, Number(value));
  }

  function encodeAttribute(name: string, value: AttributeValue): Uint8Array {
    const namespace = name in ATTRIBUTE_IDS ? getIndex(ANDROID_NAMESPACE) : NONE;
    const rawValue = typeof value === 'string' ? getIndex(value) : NONE;
    return joinBytes([
      encodeIntegers(4, [namespace, getIndex(name), rawValue]),
      encodeValue(value),
      new Uint8Array(attributePadding),
    ]);
  }

  function encodeElement({ tag, attributes = {}, children = [] }: XmlNode): Uint8Array[] {
    const nodeHeader = [encodeIntegers(4, [1, NONE])];
    const name = encodeIntegers(4, [NONE, getIndex(tag)]);
    const encodedAttributes = Object.entries(attributes)
      .filter(([, value]) => value !== undefined)
      .map(([key, value]) => encodeAttribute(key, value));
    const layout = [20, 20 + attributePadding, encodedAttributes.length, 0, 0, 0];
    return [
      buildChunk(0x0102, nodeHeader, [name, encodeIntegers(2, layout), ...encodedAttributes]),
      ...children.flatMap(encodeElement),
      buildChunk(0x0103, nodeHeader, [name]),
    ];
  }

  const nodes = encodeElement(root);
  const strings = [...indexes.keys()].fill('', 0, hasBlankNames ? mappedCount : 0);
  const resourceMap = buildChunk(0x0180, [], [encodeIntegers(4, Object.values(ATTRIBUTE_IDS))]);
  return buildChunk(3, [], [buildStringPool(strings, isUtf8), resourceMap, ...nodes]);
}

export type TableLayout = 'dense' | 'sparse' | 'compact';

/** Builds a `resources.arsc` with one string. The key of the default language is the empty string. */
export function buildResourceTable(
  textsByLanguage: Record<string, string>,
  layout: TableLayout = 'dense',
): Uint8Array {
  const typeFlags = { dense: 0, sparse: 1, compact: 2 }[layout];
  const typeChunks = Object.keys(textsByLanguage).map((language, index) => {
    const configuration = new Uint8Array(64);
    configuration.set([64, 0, 0, 0, 0, 0, 0, 0, ...strToU8(language)]);
    const entry =
      layout === 'compact'
        ? [encodeIntegers(2, [0, 0x0308]), encodeIntegers(4, [index])]
        : [encodeIntegers(2, [8, 0, 0, 0]), encodeTypedValue(0x03, index)];
    const header = [Uint8Array.of(1, typeFlags, 0, 0), encodeIntegers(4, [1, 88]), configuration];
    return buildChunk(0x0201, header, [new Uint8Array(4), ...entry]);
  });
  return buildChunk(
    2,
    [encodeIntegers(4, [1])],
    [
      buildStringPool(Object.values(textsByLanguage), true),
      buildChunk(0x0200, [encodeIntegers(4, [0x7f]), new Uint8Array(276)], typeChunks),
    ],
  );
}

import { deflateSync, gzipSync, strToU8 } from 'fflate';

import { createView } from '../../src/services/archives/bytes';
import { encodeIntegers, joinBytes } from './bytes';

const ZIP64_MARKER = 0xffffffff;
const UTF8_FLAG = 0x800;

export interface EntryOptions {
  name: string;
  content: Uint8Array | string;
  isStored?: boolean;
  /** Written to the headers in place of the true method. */
  declaredMethod?: number;
  /** Written to the headers in place of the true size. */
  declaredSizeBytes?: number;
  /** Sets the flag without encrypting. */
  hasEncryptionFlag?: boolean;
}

export interface ZipOptions {
  /** Bytes before the first header, which the archive's offsets take into account. */
  prefix?: Uint8Array;
  /** Bytes between the last entry and the central directory. */
  signingBlock?: Uint8Array;
  comment?: string;
  isZip64?: boolean;
}

/** fflate exports no CRC-32, but gzip's trailer holds it. */
function computeCrc32(bytes: Uint8Array): number {
  return createView(gzipSync(bytes, { level: 0 }).slice(-8)).getUint32(0, true);
}

function buildEntry(
  entry: EntryOptions,
  offset: number,
  isZip64: boolean,
): { local: Uint8Array; central: Uint8Array } {
  const content = typeof entry.content === 'string' ? strToU8(entry.content) : entry.content;
  const data = entry.isStored ? content : deflateSync(content);
  const name = strToU8(entry.name);
  const sizeBytes = entry.declaredSizeBytes ?? content.length;
  const method = entry.declaredMethod ?? (entry.isStored ? 0 : 8);
  const extra = isZip64
    ? joinBytes([encodeIntegers(2, [1, 24]), encodeIntegers(8, [sizeBytes, data.length, offset])])
    : new Uint8Array();
  const narrow = (value: number): number => (isZip64 ? ZIP64_MARKER : value);
  const sharedFields = joinBytes([
    encodeIntegers(2, [20, UTF8_FLAG | Number(entry.hasEncryptionFlag ?? false), method, 0, 33]),
    encodeIntegers(4, [computeCrc32(content), narrow(data.length), narrow(sizeBytes)]),
    encodeIntegers(2, [name.length, extra.length]),
  ]);
  return {
    local: joinBytes([strToU8('PK\x03\x04'), sharedFields, name, extra, data]),
    central: joinBytes([
      strToU8('PK\x01\x02\x14\x00'),
      sharedFields,
      new Uint8Array(10),
      encodeIntegers(4, [narrow(offset)]),
      name,
      extra,
    ]),
  };
}

/** Unlike a ZIP library, it can also write the oddities that malware uses. */
export function buildZip(entries: readonly EntryOptions[], options: ZipOptions = {}): Uint8Array {
  const { prefix = new Uint8Array(), signingBlock = new Uint8Array(), isZip64 = false } = options;
  let offset = prefix.length;
  const records = entries.map((entry) => {
    const record = buildEntry(entry, offset, isZip64);
    offset += record.local.length;
    return record;
  });
  const directory = joinBytes(records.map(({ central }) => central));
  const directoryOffset = offset + signingBlock.length;
  const comment = strToU8(options.comment ?? '');
  const zip64Records = [
    strToU8('PK\x06\x06'),
    encodeIntegers(8, [44]),
    encodeIntegers(2, [45, 45, 0, 0, 0, 0]),
    encodeIntegers(8, [entries.length, entries.length, directory.length, directoryOffset]),
    strToU8('PK\x06\x07\0\0\0\0'),
    encodeIntegers(8, [directoryOffset + directory.length]),
    encodeIntegers(4, [1]),
  ];
  const entryCount = isZip64 ? 0xffff : entries.length;
  return joinBytes([
    prefix,
    ...records.map(({ local }) => local),
    signingBlock,
    directory,
    ...(isZip64 ? zip64Records : []),
    strToU8('PK\x05\x06'),
    encodeIntegers(2, [0, 0, entryCount, entryCount]),
    encodeIntegers(4, [directory.length, isZip64 ? ZIP64_MARKER : directoryOffset]),
    encodeIntegers(2, [comment.length]),
    comment,
  ]);
}

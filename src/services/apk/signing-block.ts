// Format: https://source.android.com/docs/security/features/apksigning/v2 and /v3.
import { createView, decodeCodeUnits, FormatError, readUint64, tryParse } from '../archives/bytes';
import type { RangeReader, ZipArchive } from '../archives/zip-directory';

const MAGIC = 'APK Sig Block 42';
const SIZE_FIELD_SIZE = 8;
const FOOTER_SIZE = SIZE_FIELD_SIZE + MAGIC.length;
/** v3.1, v3 and v2. */
const SCHEME_IDS = [0x1b93ad61, 0xf05368c0, 0x7109871a];
const MAX_BLOCK_SIZE_BYTES = 16 * 1024 * 1024;
const MAX_PAIR_COUNT = 10_000;
/** Android accepts at most 10 signers. */
const MAX_FIELD_COUNT = 64;

/** Returns the first `maxCount` fields of `bytes`, each of which has a 32-bit length before it. */
function listFields(bytes: Uint8Array | undefined, maxCount: number): Uint8Array[] {
  const fields: Uint8Array[] = [];
  let offset = 0;
  while (bytes && offset < bytes.length && fields.length < maxCount) {
    const end = offset + 4 + createView(bytes).getUint32(offset, true);
    if (end > bytes.length) {
      throw new FormatError(`Signing block field at offset ${offset} ends at ${end}, past the end`);
    }
    fields.push(bytes.subarray(offset + 4, end));
    offset = end;
  }
  return fields;
}

function listSchemeCertificates(schemeBlock: Uint8Array | undefined): Uint8Array[] {
  const [signers] = listFields(schemeBlock, 1);
  return listFields(signers, MAX_FIELD_COUNT).flatMap((signer) => {
    const [signedData] = listFields(signer, 1);
    const [, certificates] = listFields(signedData, 2);
    return listFields(certificates, 1);
  });
}

/** `pairs` is the block's sequence of ids and values. Returns each signer's own certificate, newest scheme first. */
export function listBlockCertificates(pairs: Uint8Array): Uint8Array[] {
  const view = createView(pairs);
  const valuesById = new Map<number, Uint8Array>();
  let offset = 0;
  for (let count = 0; count < MAX_PAIR_COUNT && offset + 12 <= pairs.length; count += 1) {
    const end = offset + SIZE_FIELD_SIZE + readUint64(view, offset);
    const id = view.getUint32(offset + SIZE_FIELD_SIZE, true);
    // Android uses the first pair with an id.
    if (!valuesById.has(id)) {
      valuesById.set(id, pairs.subarray(offset + SIZE_FIELD_SIZE + 4, end));
    }
    offset = end;
  }
  return SCHEME_IDS.flatMap(
    (id) => tryParse(() => listSchemeCertificates(valuesById.get(id))) ?? [],
  );
}

/** Returns the pairs of the APK Signing Block, up to a size limit. Empty if there is no block. */
export async function readSigningBlock(
  files: RangeReader,
  { range, directoryOffset }: ZipArchive,
): Promise<Uint8Array> {
  const footerOffset = directoryOffset - FOOTER_SIZE;
  if (footerOffset >= range.offset) {
    const footer = await files.readRange(range.path, footerOffset, FOOTER_SIZE);
    if (decodeCodeUnits(footer.subarray(SIZE_FIELD_SIZE)) === MAGIC) {
      const pairsOffset = directoryOffset - readUint64(createView(footer), 0);
      if (pairsOffset >= range.offset && pairsOffset < footerOffset) {
        const length = Math.min(footerOffset - pairsOffset, MAX_BLOCK_SIZE_BYTES);
        return files.readRange(range.path, pairsOffset, length);
      }
    }
  }
  return new Uint8Array();
}

// Format: SignedData and SignerInfo in RFC 5652, Certificate in RFC 5280, and BER in ITU-T X.690.
import { createView, decodeCodeUnits, FormatError } from '../archives/bytes';

const TAGS = { integer: 0x02, sequence: 0x30, context0: 0xa0 };
const INDEFINITE_LENGTH = 0x80;
const MAX_NESTING_DEPTH = 16;
const MAX_CHILD_COUNT = 256;

interface BerValue {
  tag: number;
  start: number;
  contentStart: number;
  contentEnd: number;
  end: number;
}

function readValue(view: DataView, start: number, depth = 0): BerValue {
  const tag = view.getUint8(start);
  const lengthByte = view.getUint8(start + 1);
  let contentStart = start + 2;
  if (lengthByte === INDEFINITE_LENGTH) {
    if (depth >= MAX_NESTING_DEPTH) {
      throw new FormatError(`BER nesting at offset ${start} exceeds ${MAX_NESTING_DEPTH}`);
    }
    let contentEnd = contentStart;
    while (view.getUint16(contentEnd) !== 0) {
      contentEnd = readValue(view, contentEnd, depth + 1).end;
    }
    return { tag, start, contentStart, contentEnd, end: contentEnd + 2 };
  }
  let length = lengthByte;
  if (lengthByte > INDEFINITE_LENGTH) {
    length = 0;
    for (; contentStart < start + 2 + lengthByte - INDEFINITE_LENGTH; contentStart += 1) {
      length = length * 256 + view.getUint8(contentStart);
    }
  }
  const end = contentStart + length;
  if (end > view.byteLength) {
    throw new FormatError(`BER value at offset ${start} has length ${length}, past the end`);
  }
  return { tag, start, contentStart, contentEnd: end, end };
}

function listChildren(view: DataView, parent: BerValue | undefined): BerValue[] {
  const children: BerValue[] = [];
  let offset = parent?.contentStart ?? 0;
  while (parent && offset < parent.contentEnd && children.length < MAX_CHILD_COUNT) {
    const child = readValue(view, offset);
    children.push(child);
    offset = child.end;
  }
  return children;
}

/**
 * Returns the signers' certificates in a v1 signature block, without the rest of their chains. Throws `FormatError`
 * or `RangeError` on damage.
 */
export function listPkcs7Certificates(bytes: Uint8Array): Uint8Array[] {
  const view = createView(bytes);
  /** `parent` is a TBSCertificate or an IssuerAndSerialNumber; in both, the serial number is the first integer. */
  function getSerialNumber(parent: BerValue | undefined): string {
    const fields = parent?.tag === TAGS.sequence ? listChildren(view, parent) : [];
    const serial = fields.find(({ tag }) => tag === TAGS.integer);
    return serial ? decodeCodeUnits(bytes.subarray(serial.contentStart, serial.contentEnd)) : '';
  }

  const [, content] = listChildren(view, readValue(view, 0));
  const fields = listChildren(view, listChildren(view, content)[0]);
  const certificateSet = fields.find(({ tag }) => tag === TAGS.context0);
  const certificates = listChildren(view, certificateSet);
  const serialNumbers = listChildren(view, fields.pop()).map((signerInfo) =>
    getSerialNumber(listChildren(view, signerInfo)[1]),
  );
  const signerCertificates = certificates.filter((certificate) =>
    serialNumbers.includes(getSerialNumber(listChildren(view, certificate)[0])),
  );
  // If the signer is identified in another way, any of the certificates may be its own.
  return (signerCertificates.length > 0 ? signerCertificates : certificates).map(({ start, end }) =>
    bytes.subarray(start, end),
  );
}

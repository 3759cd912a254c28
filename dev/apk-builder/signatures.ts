// These structures hold certificates but no key or signature, so Android refuses to install the APK.
import { strToU8 } from 'fflate';

import { encodeIntegers, joinBytes } from './bytes';

const SCHEME_IDS = { v2: 0x7109871a, v3: 0xf05368c0 };
const SIGNED_DATA_OID = Uint8Array.of(0x2a, 0x86, 0x48, 0x86, 0xf7, 0x0d, 1, 7, 2);

function encodeBer(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const content = joinBytes(parts);
  const { length } = content;
  const lengthBytes = length < 0x80 ? [length] : [0x82, length >> 8, length];
  return joinBytes([Uint8Array.of(tag, ...lengthBytes), content]);
}

function encodeIdentity(name: string): { issuer: Uint8Array; serialNumber: Uint8Array } {
  return {
    issuer: encodeBer(0x30, encodeBer(0x0c, strToU8(name))),
    serialNumber: encodeBer(0x02, strToU8(name).reverse()),
  };
}

export function buildCertificate(signerName: string): Uint8Array {
  const { issuer, serialNumber } = encodeIdentity(signerName);
  return encodeBer(0x30, encodeBer(0x30, serialNumber, encodeBer(0x30), issuer));
}

/** Builds a v1 signature block. `chainNames` are the other certificates, which precede the signer's. */
export function buildPkcs7(signerName: string, chainNames: readonly string[] = []): Uint8Array {
  const { issuer, serialNumber } = encodeIdentity(signerName);
  const version = encodeBer(0x02, Uint8Array.of(1));
  const signedData = encodeBer(
    0x30,
    version,
    encodeBer(0x31),
    encodeBer(0x30),
    encodeBer(0xa0, ...[...chainNames, signerName].map(buildCertificate)),
    encodeBer(0x31, encodeBer(0x30, version, encodeBer(0x30, issuer, serialNumber))),
  );
  return encodeBer(0x30, encodeBer(0x06, SIGNED_DATA_OID), encodeBer(0xa0, signedData));
}

function prefixLength(...parts: Uint8Array[]): Uint8Array {
  const content = joinBytes(parts);
  return joinBytes([encodeIntegers(4, [content.length]), content]);
}

export function buildSigningBlock(signerNames: { v2?: string; v3?: string }): Uint8Array {
  const pairs = (['v2', 'v3'] as const).flatMap((scheme) => {
    const name = signerNames[scheme];
    if (name === undefined) {
      return [];
    }
    const certificates = prefixLength(prefixLength(buildCertificate(name)));
    const value = prefixLength(prefixLength(prefixLength(prefixLength(), certificates)));
    return [encodeIntegers(8, [4 + value.length]), encodeIntegers(4, [SCHEME_IDS[scheme]]), value];
  });
  const size = encodeIntegers(8, [joinBytes(pairs).length + 24]);
  return joinBytes([size, ...pairs, size, strToU8('APK Sig Block 42')]);
}

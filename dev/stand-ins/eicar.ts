import { strToU8 } from 'fflate';

/** Stored in reverse, so that neither this file nor a bundle matches an antivirus signature. */
const REVERSED_TEXT = '*H+H$!ELIF-TSET-SURIVITNA-DRADNATS-RACIE$}7)CC7)^P(45XZP\\4[PA@%P!O5X';

/** Returns the 68 bytes of the harmless EICAR antivirus test file. */
export function createEicarBytes(): Uint8Array {
  return strToU8(REVERSED_TEXT).reverse();
}

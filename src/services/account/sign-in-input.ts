import * as z from 'zod';

export const CODE_LENGTH = 6;

/** Pasted text often carries zero-width characters and direction marks. */
function normalizeInput(input: string): string {
  return input.normalize('NFKC').replace(/\p{Cf}/gu, '');
}

/** Returns the address in the server's form, or null if `input` is not an address. */
export function parseEmail(input: string): string | null {
  const email = normalizeInput(input).trim().toLowerCase();
  const isValid = z
    .email({ pattern: /^[^\s@]+@[^\s@.,]+(\.[^\s@.,]+)+$/ })
    .safeParse(email).success;
  return isValid ? email : null;
}

/** Returns the digits of a code typed with or without spaces and dashes, or null if `input` is not a code. */
export function parseCode(input: string): string | null {
  const code = normalizeInput(input).replace(/[\s-]/g, '');
  return code.length === CODE_LENGTH && /^\d+$/.test(code) ? code : null;
}

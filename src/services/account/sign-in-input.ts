import * as z from 'zod';

/** The server mails the long form while others are guessing an address's codes. */
const CODE_PATTERN = /^(\d{6}|\d{12})$/;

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
  return CODE_PATTERN.test(code) ? code : null;
}

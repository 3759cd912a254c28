const KEY_PATTERN = /^[0-9A-Z]{20}$/;

/** Returns the key's 20 characters in upper case, or null if `input` is not a key. Separators are ignored. */
export function parseDesktopKey(input: string): string | null {
  const key = input
    .normalize('NFKC')
    .replace(/[^\p{L}\p{N}]/gu, '')
    .toUpperCase();
  return KEY_PATTERN.test(key) ? key : null;
}

const CONTROL_CHARACTERS = /[\p{Cc}\p{Zl}\p{Zp}\p{Bidi_Control}]/gu;

/**
 * Replaces line breaks and directional controls with U+FFFD. A right-to-left override would
 * otherwise show a name that ends in "gpj.apk" as one that ends in "kpa.jpg".
 */
export function replaceControlCharacters(text: string): string {
  return text.replace(CONTROL_CHARACTERS, '\uFFFD');
}

const NON_ASCII_CHARACTER = /[^ -~]/;

/** Removes case, accents and outer spaces, so that "pokemon " finds "Pokémon". */
export function normalizeSearchText(text: string): string {
  // A search calls this for each row, and most names have no accent to remove.
  const plainText = NON_ASCII_CHARACTER.test(text)
    ? text.normalize('NFKD').replace(/\p{M}/gu, '')
    : text;
  return plainText.toLowerCase().trim();
}

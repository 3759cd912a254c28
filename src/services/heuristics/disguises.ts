/** Cyrillic and Greek letters and digits, and the Latin letters that they pass for. */
const LOOKALIKES = 'аеорсухіѕкмтнвαορτνκιl10';
const LATIN_LETTERS = 'aeopcyxiskmthbaoptvkiiio';
const LOOKALIKE_PATTERN = new RegExp(`[${LOOKALIKES}]`, 'g');

/** Returns the same string for labels that look alike, ignoring case, accents, spacing and punctuation. */
export function normalizeLabel(label: string): string {
  return label
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replace(LOOKALIKE_PATTERN, (letter) => LATIN_LETTERS.charAt(LOOKALIKES.indexOf(letter)));
}

/**
 * Returns the lower-case extension that `fileName` presents to the user: `pdf` for both `bill.pdf` and
 * `bill.pdf.apk`, but `apk` for a file named after its package, such as `com.example.pdf.apk`.
 */
export function getApparentExtension(fileName: string, packageName: string): string {
  const name = fileName.toLowerCase();
  const extensions = name
    .split('.')
    .slice(1)
    .map((part) => part.trim());
  const lastExtension = extensions.pop() ?? '';
  const isNamedAfterPackage = packageName !== '' && name.includes(packageName.toLowerCase());
  return lastExtension === 'apk' && !isNamedAfterPackage
    ? (extensions.pop() ?? lastExtension)
    : lastExtension;
}

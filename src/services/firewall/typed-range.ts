export type ParseResult<Value, Problem> =
  | { isValid: true; value: Value }
  | { isValid: false; problem: Problem };

export function acceptValue<Value>(value: Value): { isValid: true; value: Value } {
  return { isValid: true, value };
}

export function rejectInput<const Problem>(problem: Problem): { isValid: false; problem: Problem } {
  return { isValid: false, problem };
}

/** Soft hyphen, zero-width characters and directional marks, which come with pasted text. */
const INVISIBLE_CHARACTERS = /[\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;

/** Maps full-width forms and every dash to ASCII, and removes the whitespace around separators. */
export function normalizeRangeText(text: string): string {
  return text
    .normalize('NFKC')
    .replace(INVISIBLE_CHARACTERS, '')
    .replace(DASHES, '-')
    .replace(/\s+/g, ' ')
    .replace(/ ?([-/]) ?/g, '$1')
    .trim();
}

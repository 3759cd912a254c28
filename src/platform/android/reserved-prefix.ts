import type { SqlValue } from '../sqlite';

/*
 * Expo takes a native string that starts with `__expo_dynamic_extension__#` for a reference to a byte array, and crashes
 * the process if there is none. The author of an archive chooses its entry names, so the database must never hold one.
 * Escaping adds an underscore before the `#`, also where one was added before, which makes it reversible.
 */
const MARKER = '__expo_dynamic_extension__';
const UNESCAPED_PREFIX = new RegExp(`${MARKER}(?=_*#)`, 'g');
const ESCAPED_PREFIX = new RegExp(`${MARKER}_(?=_*#)`, 'g');

/** Escapes every occurrence, because SQL can extract a column from the middle of a JSON parameter. */
export function escapeParameter(value: SqlValue): SqlValue {
  return typeof value === 'string' && value.includes(MARKER)
    ? value.replace(UNESCAPED_PREFIX, `${MARKER}_`)
    : value;
}

/** Changes `row` in place. */
export function unescapeRow(row: Record<string, unknown>): void {
  for (const name in row) {
    const value = row[name];
    if (typeof value === 'string' && value.includes(MARKER)) {
      row[name] = value.replace(ESCAPED_PREFIX, MARKER);
    }
  }
}

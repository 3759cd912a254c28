/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_CHARACTERS = '-=+@＝＋－＠';
/** A spreadsheet may skip these before it looks for a formula. */
const BLANK_CHARACTERS = '\u0001-\u0020\u00a0\u1680\u2000-\u200f\u2028-\u202f\u205f\u3000\ufeff';

/**
 * Text that a spreadsheet could evaluate gets a leading apostrophe. All text is quoted, because Excel splits at
 * semicolons in many locales. The format `%w` doubles quotation marks.
 */
function buildCellSql(column: string): string {
  return `CASE
    WHEN typeof(${column}) != 'text' THEN ifnull(${column}, '')
    WHEN ${column} GLOB '[${FORMULA_CHARACTERS}${BLANK_CHARACTERS}]*' THEN printf('"''%w"', ${column})
    ELSE printf('"%w"', ${column}) END`;
}

/** Returns the SQL expression of one CSV line. SQLite formats it off the JavaScript thread. */
export function buildCsvLineSql(columnNames: string[]): string {
  return `${columnNames.map(buildCellSql).join(" || ',' || ")} || char(13, 10)`;
}

export function formatCsvHeader(columnNames: string[]): string {
  return `${BYTE_ORDER_MARK}${columnNames.map((name) => `"${name}"`).join()}\r\n`;
}

import Papa from 'papaparse';

import type { SqlValue } from '../../platform/sqlite';

/** Without it, Excel reads UTF-8 in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Papa Parse's default pattern misses leading spaces and cells of several lines. */
const FORMULA_PATTERN = /^\s*[=+\-@＝＋－＠]|^[\t\r]/;

/** A cell that a spreadsheet would evaluate gets a leading apostrophe, so that it stays text. */
export function formatCsvRows(rows: SqlValue[][]): string {
  // Excel splits at semicolons in many locales, which would start a new cell in an unquoted name.
  const quotes = (value: unknown): boolean => typeof value === 'string';
  return rows.length === 0
    ? ''
    : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN, quotes })}\r\n`;
}

export function formatCsvHeader(columnNames: string[]): string {
  return BYTE_ORDER_MARK + formatCsvRows([columnNames]);
}

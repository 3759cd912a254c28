import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export interface SourceFile {
  path: string;
  /** For Kotlin and XML, the text without comments. Empty for other files. */
  text: string;
}

// String literals are matched too, so that "//" inside one does not start a comment.
const KOTLIN_STRING_OR_COMMENT = /("(?:\\.|[^"\\\n])*")|\/\/.*|\/\*[\s\S]*?\*\//g;
const XML_COMMENT = /<!--[\s\S]*?-->/g;

/** Reads every file under `directory`, recursively. */
export function readSourceFiles(directory: string): SourceFile[] {
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .map((filePath) => ({ path: filePath, text: readCode(filePath) }));
}

/** Returns the first capture group of each match of the global `pattern`. */
export function listCaptures(text: string, pattern: RegExp): string[] {
  return [...text.matchAll(pattern)].flatMap((match) => match[1] ?? []);
}

function readCode(filePath: string): string {
  switch (path.extname(filePath)) {
    case '.kt':
      return readFileSync(filePath, 'utf8').replace(KOTLIN_STRING_OR_COMMENT, '$1');
    case '.xml':
      return readFileSync(filePath, 'utf8').replace(XML_COMMENT, '');
    default:
      return '';
  }
}

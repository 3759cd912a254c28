import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MACOS_PATHS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns the path of the installed Chromium, so that Playwright downloads no browser. */
export function findChromium(): string {
  const { CHROMIUM_PATH, PATH = '' }: Record<string, string | undefined> = process.env;
  const searchPaths = EXECUTABLE_NAMES.flatMap((name) =>
    PATH.split(delimiter).map((directory) => join(directory, name)),
  );
  const path = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...searchPaths, ...MACOS_PATHS]).find(
    existsSync,
  );
  if (path === undefined) {
    throw new Error(
      CHROMIUM_PATH
        ? `CHROMIUM_PATH "${CHROMIUM_PATH}" does not exist`
        : 'Chromium is not on PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return path;
}

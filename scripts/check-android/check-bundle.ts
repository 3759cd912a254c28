const DEVELOPMENT_SOURCE = /^\/?(dev|server|e2e|bench)\/|\.test\.tsx?$/;

/** `sourcePaths` are the `sources` of the bundle's source map, relative to the project root. */
export function checkBundleSources(sourcePaths: readonly string[]): string[] {
  // Without this, a change in the source map's path format would disable the check.
  if (!sourcePaths.some((sourcePath) => /^\/?index\.ts$/.test(sourcePath))) {
    return ['The source map does not list index.ts relative to the project root'];
  }
  return sourcePaths
    .filter((sourcePath) => DEVELOPMENT_SOURCE.test(sourcePath))
    .map((sourcePath) => `The release bundle contains development code: ${sourcePath}`);
}

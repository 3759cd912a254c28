// Runs scan.ts from a bundle that is built again whenever one of its sources changes. Loading the sources through
// tsx takes longer than a repeat scan.
const fs = require('node:fs');
const { join } = require('node:path');

const PROJECT_DIRECTORY = join(__dirname, '../..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules/.cache/parapet-scan');
const SOURCES_PATH = join(OUTPUT_DIRECTORY, 'sources.json');

/**
 * @param {string} sourcePath Relative to the project.
 * @returns {number | undefined}
 */
function getChangeTime(sourcePath) {
  return fs.statSync(join(PROJECT_DIRECTORY, sourcePath), { throwIfNoEntry: false })?.ctimeMs;
}

/** @returns {boolean} */
function isBundleCurrent() {
  return (
    fs.existsSync(SOURCES_PATH) &&
    JSON.parse(fs.readFileSync(SOURCES_PATH, 'utf8')).every(
      ([sourcePath, changeTime]) => getChangeTime(sourcePath) === changeTime,
    )
  );
}

/**
 * Another scan may be loading the file.
 *
 * @param {string} path
 * @param {string} text
 */
function writeAtomically(path, text) {
  fs.writeFileSync(`${path}.${process.pid}`, text);
  fs.renameSync(`${path}.${process.pid}`, path);
}

function buildBundle() {
  const { outputFiles, metafile } = require('esbuild').buildSync({
    absWorkingDir: PROJECT_DIRECTORY,
    entryPoints: {
      scan: 'dev/commands/scan.ts',
      'hash-worker': 'dev/node-platform/hash-worker.js',
    },
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    platform: 'node',
    // It loads its WebAssembly file from its own directory.
    external: ['node-sqlite3-wasm'],
    metafile: true,
    write: false,
  });
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  outputFiles.forEach(({ path, text }) => writeAtomically(path, text));
  const sources = Object.keys(metafile.inputs).map((path) => [path, getChangeTime(path)]);
  writeAtomically(SOURCES_PATH, JSON.stringify(sources));
}

if (!isBundleCurrent()) {
  buildBundle();
}
require(join(OUTPUT_DIRECTORY, 'scan.js'));

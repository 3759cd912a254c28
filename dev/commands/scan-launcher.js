// Runs scan.ts from a bundle that is built again whenever one of its sources changes. Loading the sources through
// tsx takes longer than a repeat scan.
const { createHash } = require('node:crypto');
const fs = require('node:fs');
const { wrap } = require('node:module');
const { join } = require('node:path');
const { Script } = require('node:vm');

const PROJECT_DIRECTORY = join(__dirname, '../..');
const OUTPUT_DIRECTORY = join(PROJECT_DIRECTORY, 'node_modules/.cache/parapet-scan');
const SOURCES_PATH = join(OUTPUT_DIRECTORY, 'sources.json');
const BUNDLE_PATH = join(OUTPUT_DIRECTORY, 'scan.js');
const BYTECODE_PATH = join(OUTPUT_DIRECTORY, 'scan.bytecode');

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
 * @param {string | Buffer} content
 */
function writeAtomically(path, content) {
  fs.writeFileSync(`${path}.${process.pid}`, content);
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
    minifyWhitespace: true,
    platform: 'node',
    // It loads its native library from its own directory.
    external: ['@photostructure/sqlite'],
    metafile: true,
    write: false,
  });
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  outputFiles.forEach(({ path, text }) => writeAtomically(path, text));
  const sources = Object.keys(metafile.inputs).map((path) => [path, getChangeTime(path)]);
  writeAtomically(SOURCES_PATH, JSON.stringify(sources));
}

/** Reuses V8's bytecode from an earlier run, as the app ships Hermes bytecode. */
function runBundle() {
  const source = fs.readFileSync(BUNDLE_PATH);
  // V8 compares only the length of the source, so the file starts with its digest.
  const digest = createHash('sha256').update(source).digest();
  const stored = fs.existsSync(BYTECODE_PATH) ? fs.readFileSync(BYTECODE_PATH) : Buffer.alloc(0);
  const isCurrent = digest.equals(stored.subarray(0, digest.length));
  const script = new Script(wrap(source.toString()), {
    filename: BUNDLE_PATH,
    cachedData: isCurrent ? stored.subarray(digest.length) : undefined,
  });
  if (!isCurrent || script.cachedDataRejected) {
    // At exit, it also holds the functions that were compiled on their first call.
    process.once('exit', () =>
      writeAtomically(BYTECODE_PATH, Buffer.concat([digest, script.createCachedData()])),
    );
  }
  script.runInThisContext()(exports, require, module, BUNDLE_PATH, OUTPUT_DIRECTORY);
}

if (!isBundleCurrent()) {
  buildBundle();
}
runBundle();

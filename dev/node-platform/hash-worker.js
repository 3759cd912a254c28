// Plain JavaScript, because loading the TypeScript loader in each thread would delay the start.
const { createHash } = require('node:crypto');
const { closeSync, constants, fstatSync, openSync, readSync } = require('node:fs');
const { parentPort } = require('node:worker_threads');

const buffer = Buffer.allocUnsafe(256 * 1024);

/**
 * @param {string} path
 * @param {Int32Array} abortFlag
 * @returns {import('./hash-pool').WorkerResult}
 */
function hashFile(path, abortFlag) {
  // Without O_NONBLOCK, opening a FIFO waits for a writer.
  const descriptor = openSync(path, constants.O_RDONLY | constants.O_NONBLOCK);
  try {
    if (!fstatSync(descriptor).isFile()) {
      return { path, code: 'EINVAL' };
    }
    const hash = createHash('sha256');
    while (Atomics.load(abortFlag, 0) === 0) {
      const byteCount = readSync(descriptor, buffer);
      if (byteCount === 0) {
        return { path, sha256: hash.digest('hex') };
      }
      hash.update(buffer.subarray(0, byteCount));
    }
    return { path, code: 'ECANCELED' };
  } finally {
    closeSync(descriptor);
  }
}

parentPort.on('message', ({ paths, abortFlag }) => {
  const results = paths.map((path) => {
    try {
      return hashFile(path, abortFlag);
    } catch (error) {
      return { path, code: error.code };
    }
  });
  parentPort.postMessage(results);
});

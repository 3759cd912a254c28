// Plain JavaScript, because loading the TypeScript loader in each thread would delay the start.
const { createHash } = require('node:crypto');
const { closeSync, constants, fstatSync, openSync, readSync } = require('node:fs');
const { parentPort } = require('node:worker_threads');

const { getFingerprint } = require('./fingerprint');

const LOCAL_HEADER_SIGNATURE = Buffer.from('PK\x03\x04');
const END_RECORD_SIGNATURE = Buffer.from('PK\x05\x06');
const TAIL_SIZE_BYTES = 65_557;

const buffer = Buffer.allocUnsafe(256 * 1024);

/**
 * Reads both ends again, from the page cache, which is cheaper than copying them out of each chunk.
 *
 * @param {number} descriptor
 * @param {number} sizeBytes
 * @returns {boolean}
 */
function isZipCandidate(descriptor, sizeBytes) {
  const readBytes = (offset, length) =>
    buffer.subarray(0, readSync(descriptor, buffer, 0, length, offset));
  return (
    readBytes(0, LOCAL_HEADER_SIGNATURE.length).equals(LOCAL_HEADER_SIGNATURE) ||
    readBytes(Math.max(0, sizeBytes - TAIL_SIZE_BYTES), TAIL_SIZE_BYTES).includes(
      END_RECORD_SIGNATURE,
    )
  );
}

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
    let sizeBytes = 0;
    while (Atomics.load(abortFlag, 0) === 0) {
      const byteCount = readSync(descriptor, buffer);
      if (byteCount === 0) {
        return {
          path,
          sha256: hash.digest('hex'),
          sizeBytes,
          isZipCandidate: isZipCandidate(descriptor, sizeBytes),
          fingerprint: getFingerprint(fstatSync(descriptor)),
        };
      }
      hash.update(buffer.subarray(0, byteCount));
      sizeBytes += byteCount;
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

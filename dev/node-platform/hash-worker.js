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
 * A file of several chunks has its ends read again, which is cheaper than copying them out of each chunk.
 *
 * @param {number} descriptor
 * @param {number} sizeBytes
 * @param {boolean} isInBuffer True if `buffer` holds the whole file.
 * @returns {boolean}
 */
function isZipCandidate(descriptor, sizeBytes, isInBuffer) {
  const getBytes = (start, end) =>
    isInBuffer
      ? buffer.subarray(start, end)
      : buffer.subarray(0, readSync(descriptor, buffer, 0, end - start, start));
  return (
    getBytes(0, Math.min(sizeBytes, LOCAL_HEADER_SIGNATURE.length)).equals(
      LOCAL_HEADER_SIGNATURE,
    ) ||
    getBytes(Math.max(0, sizeBytes - TAIL_SIZE_BYTES), sizeBytes).includes(END_RECORD_SIGNATURE)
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
    for (let chunkCount = 0; Atomics.load(abortFlag, 0) === 0; chunkCount += 1) {
      const byteCount = readSync(descriptor, buffer, 0, buffer.length, sizeBytes);
      if (byteCount === 0) {
        return {
          path,
          sha256: hash.digest('hex'),
          sizeBytes,
          isZipCandidate: isZipCandidate(descriptor, sizeBytes, chunkCount <= 1),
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

parentPort.on('message', ({ batchId, paths, abortFlag, claimFlag }) => {
  if (Atomics.exchange(claimFlag, 0, 1) === 1) {
    return;
  }
  const results = paths.map((path) => {
    try {
      return hashFile(path, abortFlag);
    } catch (error) {
      return { path, code: error.code };
    }
  });
  parentPort.postMessage({ batchId, results });
});

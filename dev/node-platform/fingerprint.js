// Plain JavaScript, because hash-worker.js loads it.

/**
 * @param {import('node:fs').Stats} stats
 * @returns {string}
 */
exports.getFingerprint = ({ size, mtimeMs, ino, ctimeMs }) =>
  `${size}:${Math.round(mtimeMs)}:${ino}:${Math.round(ctimeMs)}`;

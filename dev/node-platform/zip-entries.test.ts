import { createHash, randomBytes } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { readZipDirectory } from '../../src/services/archives/zip-directory';
import { buildZip } from '../apk-builder/zip';
import { createPortableZipEntries } from '../stand-ins/zip-entries';
import { createNodeFileSystem } from './file-system';
import { createNodeZipEntries } from './zip-entries';

const files = createNodeFileSystem();
const { signal } = new AbortController();
const SMALL = Buffer.from('small content');
// The marker lies across the boundary of two chunks.
const LARGE = Buffer.concat([
  randomBytes(256 * 1024 - 3),
  Buffer.from('marker'),
  Buffer.alloc(2e6),
]);
const CONTENTS = [SMALL, LARGE, SMALL, LARGE];

let directory;
let path;
let entries;

beforeAll(async () => {
  directory = mkdtempSync(join(tmpdir(), 'parapet-zip-'));
  path = join(directory, 'archive.zip');
  const bytes = buildZip(
    CONTENTS.map((content, index) => ({ name: `${index}`, content, isStored: index >= 2 })),
  );
  writeFileSync(path, bytes);
  ({ entries } = await readZipDirectory(files, { path, offset: 0, sizeBytes: bytes.length }));
});

afterAll(() => rmSync(directory, { recursive: true }));

describe.each([
  ['Node', createNodeZipEntries(files)],
  ['portable', createPortableZipEntries(files)],
])('%s implementation', (_, zipEntries) => {
  it('hashes deflated and stored entries', async () => {
    const expected = CONTENTS.map((content) => ({
      sha256: createHash('sha256').update(content).digest('hex'),
      sizeBytes: content.length,
      isZipCandidate: false,
    }));

    expect(await zipEntries.hashEntries(path, entries, signal)).toEqual(expected);
  });

  it('reads magic numbers', async () => {
    const expected = CONTENTS.map((content) => content.readUInt32BE());

    expect(await zipEntries.readMagicNumbers(path, entries)).toEqual(expected);
  });

  it('reads no more than maxSizeBytes', async () => {
    expect(await zipEntries.readEntry(path, entries[1], 100)).toEqual(
      new Uint8Array(LARGE.subarray(0, 100)),
    );
  });

  it('extracts an entry', async () => {
    await zipEntries.extractEntry(path, entries[1], join(directory, 'copy'), signal);

    expect(readFileSync(join(directory, 'copy')).equals(LARGE)).toBe(true);
  });

  it('finds a string across chunks', async () => {
    const found = await zipEntries.findStrings(path, [entries[3]], ['absent', 'marker'], signal);

    expect(found).toEqual(['marker']);
  });

  it('reports corrupt entries as null', async () => {
    const corruptEntries = [
      { ...entries[0], sizeBytes: 3 },
      { ...entries[1], sizeBytes: 1.5e6 },
      { ...entries[1], compressedSizeBytes: 1000 },
      { ...entries[2], headerOffset: 1 },
      { ...entries[2], headerOffset: 2 ** 43 },
      { ...entries[3], sizeBytes: 1e9 },
    ];

    expect(await zipEntries.hashEntries(path, corruptEntries, signal)).toEqual(Array(6).fill(null));
  });

  it('rejects after a cancellation', async () => {
    await expect(zipEntries.hashEntries(path, entries, AbortSignal.abort())).rejects.toMatchObject({
      code: 'io_error',
    });
  });

  it('rejects for a missing file', async () => {
    await expect(zipEntries.readEntry(`${path}.missing`, entries[0], 4)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

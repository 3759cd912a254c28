import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

import { createSimulatedDevice } from '../stand-ins/simulated-device';
import { createNodeFileSystem } from './file-system';

const MODIFIED_AT = Date.UTC(2026, 5, 1);
const nodeFiles = createNodeFileSystem();
const temporaryDirectory = fs.realpathSync(fs.mkdtempSync(join(tmpdir(), 'parapet-contract-')));

afterAll(() => fs.rmSync(temporaryDirectory, { recursive: true }));

async function createNodeFixture() {
  return {
    files: nodeFiles,
    root: fs.mkdtempSync(join(temporaryDirectory, 'case-')),
    writeFile(path, text) {
      fs.mkdirSync(dirname(path), { recursive: true });
      fs.writeFileSync(path, text);
      fs.utimesSync(path, new Date(MODIFIED_AT), new Date(MODIFIED_AT));
    },
    createLink: (path, target) => fs.symlinkSync(target, path),
  };
}

async function createInMemoryFixture() {
  const { files } = await createSimulatedDevice({ http: { fetch: jest.fn() } });
  return {
    files,
    root: '/case',
    writeFile: (path, text) => files.writeFile(path, text, MODIFIED_AT),
    createLink: (path, target) => files.createLink(path, target),
  };
}

describe.each([
  ['Node', createNodeFixture],
  ['in-memory', createInMemoryFixture],
])('the %s file system', (_name, createFixture) => {
  let files, root, writeFile, createLink, file, missing;

  const readText = async (path) => Buffer.from(await files.readRange(path, 0, 100)).toString();

  beforeEach(async () => {
    ({ files, root, writeFile, createLink } = await createFixture());
    file = `${root}/file.txt`;
    missing = `${root}/missing`;
    writeFile(file, 'content');
  });

  it('resolves a link to the canonical path, and reports failures in input order', async () => {
    createLink(`${root}/link`, 'file.txt');

    expect(await files.resolvePaths([missing, `${root}/link`])).toMatchObject([
      { path: missing, error: 'not_found' },
      { path: file, type: 'file', sizeBytes: 7, modifiedAt: MODIFIED_AT },
    ]);
  });

  it('fails to resolve a link loop', async () => {
    const path = `${root}/loop`;
    createLink(path, path);

    expect(await files.resolvePaths([path])).toEqual([{ path, error: 'io_error' }]);
  });

  it('lists direct children without following links', async () => {
    writeFile(`${root}/directory/nested.txt`, '');
    createLink(`${root}/link`, root);

    const [{ entries }] = await files.listDirectories([root]);

    expect(Object.fromEntries(entries.map(({ path, type }) => [path, type]))).toEqual({
      [`${root}/directory`]: 'directory',
      [file]: 'file',
      [`${root}/link`]: 'link',
    });
  });

  it('fails to list a missing directory', async () => {
    expect(await files.listDirectories([missing])).toEqual([{ path: missing, error: 'not_found' }]);
  });

  it.each([0, 700_001])('hashes a file of %i bytes', async (sizeBytes) => {
    const text = 'a'.repeat(sizeBytes);
    writeFile(file, text);

    const sha256 = createHash('sha256').update(text).digest('hex');
    const [{ fingerprint }] = await files.resolvePaths([file]);

    expect(await files.hashFiles([file])).toEqual([
      { path: file, sha256, sizeBytes, isZipCandidate: false, fingerprint },
    ]);
  });

  it.each([
    ['a local header at the start', 'PK\x03\x04', true],
    ['a local header elsewhere', ' PK\x03\x04', false],
    ['an end record before the longest comment', ` PK\x05\x06${' '.repeat(65_553)}`, true],
    ['an end record before a longer comment', ` PK\x05\x06${' '.repeat(65_554)}`, false],
    ['an end record across two chunks', `${' '.repeat(256 * 1024 - 2)}PK\x05\x06`, true],
  ])('reports whether a file with %s can be a ZIP', async (_description, text, isZipCandidate) => {
    writeFile(file, text);

    expect(await files.hashFiles([file])).toMatchObject([{ isZipCandidate }]);
  });

  it('fails to hash a directory and a missing file', async () => {
    expect(await files.hashFiles([root, missing])).toEqual([
      { path: root, error: 'io_error' },
      { path: missing, error: 'not_found' },
    ]);
  });

  it('fails to hash after the signal aborts', async () => {
    expect(await files.hashFiles([file], AbortSignal.abort())).toEqual([
      { path: file, error: 'io_error' },
    ]);
  });

  it('reads a short range at the end of a file', async () => {
    expect(Buffer.from(await files.readRange(file, 4, 100)).toString()).toBe('ent');
  });

  it('replaces a file with the parts that a writer receives', async () => {
    const writer = await files.openWriter(file);
    await writer.write(Buffer.from('ab'));
    await writer.write(Buffer.from('c'));
    await writer.close();

    expect(await readText(file)).toBe('abc');
  });

  it('copies content and modification time', async () => {
    await files.copyFile(file, `${root}/copy`);

    expect(await readText(`${root}/copy`)).toBe('content');
    expect(await files.resolvePaths([`${root}/copy`])).toMatchObject([{ modifiedAt: MODIFIED_AT }]);
  });

  it('does not copy into a missing directory', async () => {
    await expect(files.copyFile(file, `${missing}/copy`)).rejects.toMatchObject({
      code: 'not_found',
    });
  });

  it('renames a file', async () => {
    await files.renameFile(file, `${root}/renamed`);

    expect(await readText(`${root}/renamed`)).toBe('content');
    await expect(readText(file)).rejects.toMatchObject({ code: 'not_found' });
  });

  it.each(['copyFile', 'renameFile'])('does not overwrite the target of %s', async (method) => {
    writeFile(`${root}/other`, 'other');

    await expect(files[method](file, `${root}/other`)).rejects.toMatchObject({
      code: 'already_exists',
    });
    expect([await readText(file), await readText(`${root}/other`)]).toEqual(['content', 'other']);
  });

  it('deletes a file, also twice', async () => {
    await files.deleteFile(file);
    await files.deleteFile(file);

    expect(await files.resolvePaths([file])).toEqual([{ path: file, error: 'not_found' }]);
  });

  it('does not delete a directory', async () => {
    await expect(files.deleteFile(root)).rejects.toMatchObject({ code: 'io_error' });
  });
});

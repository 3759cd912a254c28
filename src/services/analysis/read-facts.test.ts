import { buildApk } from '../../../dev/apk-builder/apk';
import { joinBytes } from '../../../dev/apk-builder/bytes';
import { buildZip } from '../../../dev/apk-builder/zip';
import { PRIVATE_DIRECTORIES } from '../../../dev/stand-ins/paths';
import {
  buildLibraryZip,
  createTestAnalyzer,
  hashBytes,
  SIDELOADED,
} from '../../../dev/testing/test-analyzer';
import { createView } from '../archives/bytes';
import { MAX_DEPTH, MAX_ENTRY_COUNT, MAX_NESTED_ARCHIVE_COUNT } from '../archives/limits';

const CONTENT = new TextEncoder().encode('The content of a member');
const ENTRY = { name: 'member.txt', content: CONTENT };
const MEMBER = { path: 'member.txt', sha256: hashBytes(CONTENT) };

let analyzer;

beforeEach(() => {
  analyzer = createTestAnalyzer();
});

function nestArchives(depth) {
  return buildZip([depth === 1 ? ENTRY : { name: 'inner', content: nestArchives(depth - 1) }]);
}

describe('archives', () => {
  it('reads nothing of a file that is no ZIP', async () => {
    const readRange = jest.spyOn(analyzer.files, 'readRange');

    expect(await analyzer.readFacts(CONTENT)).toEqual({ sha256: MEMBER.sha256 });
    expect(readRange).not.toHaveBeenCalled();
  });

  it.each([
    ['written by a library', buildLibraryZip({ empty: {}, 'member.txt': CONTENT })],
    ['with a stored entry', buildZip([{ ...ENTRY, isStored: true }])],
    ['in ZIP64 format', buildZip([ENTRY], { isZip64: true })],
    ['with the longest comment', buildZip([ENTRY], { comment: 'c'.repeat(65_535) })],
    ['with a false end record', buildZip([ENTRY], { comment: `PK\x05\x06${'\0'.repeat(18)}` })],
    ['with a prefix in its offsets', buildZip([ENTRY], { prefix: new Uint8Array(100) })],
    ['appended to another file', joinBytes([new Uint8Array(100_000), buildZip([ENTRY])])],
    ['with trailing bytes', joinBytes([buildZip([ENTRY]), new Uint8Array(100)])],
  ])('hashes the members of an archive %s', async (_, bytes) => {
    expect(await analyzer.readFacts(bytes)).toEqual({
      sha256: hashBytes(bytes),
      members: [MEMBER],
    });
  });

  it.each([
    ['an empty archive', buildZip([])],
    ['a file with an archive near its end', joinBytes([CONTENT, buildZip([ENTRY]), CONTENT])],
  ])('does not skip %s', async (_, bytes) => {
    expect(await analyzer.readFacts(bytes)).toEqual({ sha256: hashBytes(bytes) });
  });

  it('decodes a Unicode name', async () => {
    const facts = await analyzer.readFacts(buildZip([{ ...ENTRY, name: 'Фото/résumé.txt' }]));

    expect(facts.members[0].path).toBe('Фото/résumé.txt');
  });

  it.each([true, false])('reads an APK in a nested archive (isStored %s)', async (isStored) => {
    const bundle = buildZip([{ name: 'base.apk', content: buildApk(), isStored }]);

    const facts = await analyzer.readFacts(
      buildZip([{ name: 'a.xapk', content: bundle, isStored }]),
    );

    expect(facts.members[1]).toMatchObject({
      path: 'a.xapk/base.apk',
      apk: { packageName: 'test.parapet.sample' },
    });
    expect(analyzer.files.listFilePaths(PRIVATE_DIRECTORIES.cache)).toEqual([]);
  });

  it('takes an archive with a text manifest for an ordinary one', async () => {
    const manifest = { name: 'AndroidManifest.xml', content: '<manifest package="a.b" />' };

    const facts = await analyzer.readFacts(buildZip([manifest, { ...ENTRY, name: 'classes.dex' }]));

    expect(facts.apk).toBeUndefined();
    expect(facts.members).toHaveLength(2);
  });
});

describe('skipping', () => {
  it.each([
    ['encrypted_archive', { hasEncryptionFlag: true }],
    ['unsupported_compression', { declaredMethod: 14 }],
    ['corrupt_archive', { declaredSizeBytes: 3 }],
    ['corrupt_archive', { isStored: true, declaredMethod: 8 }],
    ['archive_too_large', { declaredSizeBytes: 1e9 }],
  ])('reports %s for %j and checks the other members', async (skipReason, oddity) => {
    const facts = await analyzer.readFacts(buildZip([{ ...ENTRY, name: 'odd', ...oddity }, ENTRY]));

    expect(facts).toMatchObject({ skipReason, members: [MEMBER] });
  });

  it('reports a truncated archive', async () => {
    const facts = await analyzer.readFacts(buildZip([ENTRY]).slice(0, -10));

    expect(facts.skipReason).toBe('corrupt_archive');
  });

  it('reports an archive that is truncated after a stored archive', async () => {
    const inner = buildZip([ENTRY]);
    const outer = buildZip([{ name: 'inner', content: inner, isStored: true }]);

    const facts = await analyzer.readFacts(outer.slice(0, 35 + inner.length));

    expect(facts).toMatchObject({ skipReason: 'corrupt_archive', members: [MEMBER] });
  });

  it('reads to the depth limit and no deeper', async () => {
    const deepest = await analyzer.readFacts(nestArchives(MAX_DEPTH));
    const tooDeep = await analyzer.readFacts(nestArchives(MAX_DEPTH + 1));

    expect(deepest.members.at(-1).sha256).toBe(MEMBER.sha256);
    expect(deepest.skipReason).toBeUndefined();
    expect(tooDeep.skipReason).toBe('archive_too_deep');
  });

  it('refuses an archive that declares too many entries', async () => {
    const bytes = buildZip([ENTRY], { isZip64: true });
    const entryCountOffset = bytes.length - 22 - 20 - 56 + 32;
    createView(bytes).setUint32(entryCountOffset, MAX_ENTRY_COUNT + 1, true);

    expect((await analyzer.readFacts(bytes)).skipReason).toBe('too_many_entries');
  });

  it('limits the nested archives of a file', async () => {
    const entry = { name: 'inner', content: buildZip([ENTRY]), isStored: true };

    const facts = await analyzer.readFacts(
      buildZip(Array(MAX_NESTED_ARCHIVE_COUNT + 1).fill(entry)),
    );

    expect(facts.skipReason).toBe('too_many_entries');
  });

  it('shares the size limit among nested archives', async () => {
    const entry = { name: 'inner', content: buildZip([{ ...ENTRY, declaredSizeBytes: 2e8 }]) };

    const facts = await analyzer.readFacts(buildZip([entry, entry]));

    expect(facts.members.map(({ path }) => path)).toEqual(['inner', 'inner', 'inner/member.txt']);
  });

  it('keeps the hashes and removes the copy when the disk is full', async () => {
    analyzer.files.setDiskFull(true);

    const facts = await analyzer.readFacts(buildZip([{ name: 'a', content: buildApk() }, ENTRY]));

    expect(facts).toMatchObject({ skipReason: 'unreadable', members: [{ path: 'a' }, MEMBER] });
    expect(analyzer.files.listFilePaths(PRIVATE_DIRECTORIES.cache)).toEqual([]);
  });

  it('stops after a cancellation', async () => {
    const facts = await analyzer.readFacts(buildZip([ENTRY]), SIDELOADED, AbortSignal.abort());

    expect(facts.skipReason).toBe('unreadable');
    expect(facts.members).toBeUndefined();
  });
});

describe('members of an APK', () => {
  const createEntries = (count, getName) =>
    Array.from({ length: count }, (_, index) => ({ name: getName(index), content: CONTENT }));

  it('hashes a few assets but no compiled resource', async () => {
    const extraEntries = [...createEntries(100, (index) => `res/drawable/${index}.png`), ENTRY];

    expect((await analyzer.readFacts(buildApk({ extraEntries }))).members).toEqual([MEMBER]);
  });

  it('hashes only code and archives among many assets', async () => {
    const extraEntries = [
      ...createEntries(100, (index) => `assets/${index}.png`),
      { name: 'assets/logo.png', content: buildApk() },
      { name: 'res/raw/sound.ogg', content: 'dex\n035' },
    ];

    const facts = await analyzer.readFacts(buildApk({ extraEntries }));

    expect(facts.members.map(({ path }) => path)).toEqual(['assets/logo.png', 'res/raw/sound.ogg']);
    expect(facts.apk.embeddedApkPaths).toEqual(['assets/logo.png']);
  });

  it('does not skip an app for an encrypted asset', async () => {
    const content = buildZip([{ ...ENTRY, hasEncryptionFlag: true }]);

    const facts = await analyzer.readFacts(
      buildApk({ extraEntries: [{ name: 'assets/a', content }] }),
    );

    expect(facts.skipReason).toBeUndefined();
  });
});

import { createHash } from 'node:crypto';

import { buildApk, buildManifest, LAUNCHER_ACTIVITY } from '../../../dev/apk-builder/apk';
import { joinBytes } from '../../../dev/apk-builder/bytes';
import {
  buildBinaryXml,
  buildResourceTable,
  LABEL_RESOURCE_ID,
} from '../../../dev/apk-builder/resources';
import { DEVICE_ADMIN, SMS_INTERCEPTOR } from '../../../dev/apk-builder/samples';
import { buildCertificate, buildPkcs7 } from '../../../dev/apk-builder/signatures';
import { createTestAnalyzer, hashBytes } from '../../../dev/testing/test-analyzer';
import { parseManifest } from './manifest';
import { listPkcs7Certificates } from './pkcs7';
import { findStringResource } from './resource-table';

const OPTIONS = {
  packageName: 'test.parapet.notes',
  versionCode: 7,
  label: 'Заметки',
  permissions: ['READ_SMS', 'INTERNET', 'READ_SMS'],
  components: [DEVICE_ADMIN, SMS_INTERCEPTOR],
};
const FACTS = {
  packageName: 'test.parapet.notes',
  versionCode: 7,
  label: 'Заметки',
  targetSdk: 34,
  permissions: ['android.permission.INTERNET', 'android.permission.READ_SMS'],
  componentPermissions: ['android.permission.BIND_DEVICE_ADMIN'],
  actions: ['android.intent.action.MAIN', 'android.provider.Telephony.SMS_RECEIVED'],
  priorityActions: ['android.provider.Telephony.SMS_RECEIVED'],
  activityCount: 9,
  hasLauncherIcon: true,
};

async function readApk(bytes) {
  return (await createTestAnalyzer().readFacts(bytes)).apk;
}

function editManifest(offset, values) {
  const content = buildManifest(OPTIONS);
  content.set(values, offset);
  return { manifestEntry: { content } };
}

describe('manifest', () => {
  it.each([
    ['UTF-16 strings', {}],
    ['UTF-8 strings', { xml: { isUtf8: true } }],
    ['blank attribute names', { xml: { hasBlankNames: true } }],
    ['a false string count', editManifest(16, [0xff, 0xff, 0xff, 0x0f])],
  ])('reads one with %s', async (_, options) => {
    expect(await readApk(buildApk({ ...OPTIONS, ...options }))).toMatchObject({
      ...FACTS,
      anomalies: [],
    });
  });

  it('does not count a disabled launcher activity as an icon', () => {
    const components = [{ ...LAUNCHER_ACTIVITY, isEnabled: false }];

    const { facts } = parseManifest(buildManifest({ hasLauncherIcon: false, components }));

    expect(facts.hasLauncherIcon).toBe(false);
  });

  it('reads permissions only where Android does', () => {
    const request = (tag, name) => ({ tag, attributes: { name } });
    const children = [
      request('uses-permission-sdk-23', 'runtime'),
      { tag: 'application', children: [request('uses-permission', 'misplaced')] },
    ];

    const { facts } = parseManifest(buildBinaryXml({ tag: 'manifest', children }));

    expect(facts).toMatchObject({ permissions: [], sdk23Permissions: ['runtime'] });
  });

  it.each(['dense', 'sparse', 'compact'])('finds the default label in a %s table', (layout) => {
    const table = buildResourceTable({ de: 'Notizen', '': 'Notes' }, layout);

    expect(findStringResource(table, LABEL_RESOURCE_ID)).toBe('Notes');
    expect(findStringResource(table, LABEL_RESOURCE_ID + 1)).toBeNull();
  });
});

describe('signers', () => {
  const createSigner = (name, isTestKey = false) => ({
    sha1: createHash('sha1').update(buildCertificate(name)).digest('hex'),
    sha256: hashBytes(buildCertificate(name)),
    isTestKey,
  });

  it.each([
    [{}, []],
    [{ v1: 'A' }, [createSigner('A')]],
    [{ v3: 'A' }, [createSigner('A')]],
    [{ v1: 'A', v2: 'A' }, [createSigner('A')]],
    [{ v1: 'A', v2: 'B', v3: 'C' }, ['C', 'B', 'A'].map((name) => createSigner(name))],
    [{ v2: 'Android Debug' }, [createSigner('Android Debug', true)]],
  ])('reads %j', async (signers, expected) => {
    expect((await readApk(buildApk({ signers }))).signers).toEqual(expected);
  });

  it("leaves out the rest of a v1 signer's chain", () => {
    expect(listPkcs7Certificates(buildPkcs7('Signer', ['Root']))).toEqual([
      buildCertificate('Signer'),
    ]);
  });

  it('reads a v1 block of indefinite length', () => {
    const content = buildPkcs7('A').slice(2);
    const block = joinBytes([Uint8Array.of(0x30, 0x80), content, new Uint8Array(2)]);

    expect(listPkcs7Certificates(block)).toEqual([buildCertificate('A')]);
  });
});

describe('anomalies', () => {
  const signatureEntries = Array.from({ length: 17 }, (_, index) => ({
    name: `META-INF/${index}.RSA`,
    content: 'decoy',
  }));

  it.each([
    ['false_encryption_flag', { manifestEntry: { hasEncryptionFlag: true } }],
    ['unknown_compression', { manifestEntry: { declaredMethod: 0x1234 } }],
    ['unknown_compression', { manifestEntry: { declaredMethod: 0x1234, isStored: true } }],
    ['duplicate_entry', { extraEntries: [{ name: 'classes.dex', content: 'second' }] }],
    [
      'duplicate_entry',
      {
        manifestEntry: { content: 'decoy' },
        extraEntries: [{ name: 'AndroidManifest.xml', content: buildManifest(OPTIONS) }],
      },
    ],
    ['leading_bytes', { zip: { prefix: new Uint8Array(1000) } }],
    ['malformed_manifest', { xml: { attributePadding: 4 } }],
    ['malformed_manifest', editManifest(0, [0, 0])],
    ['excess_signers', { extraEntries: signatureEntries }],
  ])('reports %s and still reads the app (%#)', async (anomaly, options) => {
    const apk = await readApk(buildApk({ ...OPTIONS, ...options }));

    expect(apk).toMatchObject({ ...FACTS, anomalies: [anomaly], signers: [expect.anything()] });
  });

  it('reads a manifest that declares a huge size', async () => {
    const apk = await readApk(buildApk({ ...OPTIONS, manifestEntry: { declaredSizeBytes: 2e9 } }));

    expect(apk).toMatchObject(FACTS);
  });

  it('reads the signer of an app whose manifest cannot be parsed', async () => {
    const apk = await readApk(buildApk({ manifestEntry: { content: new Uint8Array(100) } }));

    expect(apk).toMatchObject({ anomalies: ['malformed_manifest'], signers: [expect.anything()] });
  });

  it('takes a truly encrypted APK for an encrypted archive', async () => {
    const manifestEntry = { content: new Uint8Array(100), isStored: true, hasEncryptionFlag: true };

    const facts = await createTestAnalyzer().readFacts(buildApk({ manifestEntry }));

    expect(facts.apk).toBeUndefined();
    expect(facts.skipReason).toBe('encrypted_archive');
  });
});

import fc from 'fast-check';

import { buildApk, buildManifest } from '../../../dev/apk-builder/apk';
import { buildResourceTable, LABEL_RESOURCE_ID } from '../../../dev/apk-builder/resources';
import { buildSample, SMS_INTERCEPTOR } from '../../../dev/apk-builder/samples';
import { buildPkcs7, buildSigningBlock } from '../../../dev/apk-builder/signatures';
import { buildZip } from '../../../dev/apk-builder/zip';
import { createMutations, createTestAnalyzer } from '../../../dev/testing/test-analyzer';
import { parseManifest } from '../apk/manifest';
import { listPkcs7Certificates } from '../apk/pkcs7';
import { findStringResource } from '../apk/resource-table';
import { listBlockCertificates } from '../apk/signing-block';
import { tryParse } from '../archives/bytes';
import { loadRules } from '../heuristics/rules';

const SEED = 20_270_110;
const MANIFEST_OPTIONS = { permissions: ['SEND_SMS'], components: [SMS_INTERCEPTOR] };
const LABELS = { de: 'Notizen', '': 'Notes' };
const findLabel = (bytes) => findStringResource(bytes, LABEL_RESOURCE_ID);

it.each([
  ['UTF-16 manifest', buildManifest(MANIFEST_OPTIONS), parseManifest],
  ['UTF-8 manifest', buildManifest({ ...MANIFEST_OPTIONS, xml: { isUtf8: true } }), parseManifest],
  ['dense resource table', buildResourceTable(LABELS), findLabel],
  ['sparse resource table', buildResourceTable(LABELS, 'sparse'), findLabel],
  ['compact resource table', buildResourceTable(LABELS, 'compact'), findLabel],
  ['v1 signature', buildPkcs7('Signer', ['Root']), listPkcs7Certificates],
  ['signing block', buildSigningBlock({ v2: 'A', v3: 'B' }).slice(8, -24), listBlockCertificates],
])('parses or rejects a mutated %s', (_, original, parse) => {
  fc.assert(
    fc.property(createMutations(original), (bytes) => {
      expect(() => tryParse(() => parse(bytes))).not.toThrow();
    }),
    { seed: SEED, numRuns: 3000 },
  );
});

it.each([
  ['APK', buildApk({ signers: { v1: 'A', v2: 'A' }, manifestEntry: { isStored: true } })],
  ['APK whose code is searched', buildSample('locker')],
  ['ZIP64 archive', buildZip([{ name: 'a', content: 'text' }], { isZip64: true, comment: 'c' })],
  ['nested archive', buildZip([{ name: 'a', content: buildSample('dropper'), isStored: true }])],
])('reads and judges a mutated %s', async (_, original) => {
  const { readFacts, judgeFacts } = createTestAnalyzer();

  await fc.assert(
    fc.asyncProperty(createMutations(original), async (bytes) => {
      const facts = await readFacts(bytes);

      expect(facts.skipReason).not.toBe('unreadable');
      expect((await judgeFacts(facts)).needsReading).toBe(false);
    }),
    { seed: SEED, numRuns: 600 },
  );
});

it('ignores arbitrary JSON as a rule', () => {
  fc.assert(
    fc.property(fc.jsonValue(), (value) => {
      const rule = { threatName: 'A', threshold: 1, signals: [{ weight: -1, when: value }] };

      expect(loadRules(new Map(Object.entries({ value, rule })))).toEqual([]);
    }),
    { seed: SEED, numRuns: 500 },
  );
});

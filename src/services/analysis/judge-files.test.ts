import { createHash } from 'node:crypto';

import { buildApk } from '../../../dev/apk-builder/apk';
import { buildSample } from '../../../dev/apk-builder/samples';
import { buildCertificate } from '../../../dev/apk-builder/signatures';
import { buildZip } from '../../../dev/apk-builder/zip';
import { createEicarBytes } from '../../../dev/stand-ins/eicar';
import {
  createInstalledContext,
  createTestAnalyzer,
  hashBytes,
  SIDELOADED,
} from '../../../dev/testing/test-analyzer';
import { createProtectedApp } from '../../../dev/testing/test-app';
import { createAnalyzer } from './analyzer';

const MALWARE = ['malware', 'Test.Malware'];
const CERTIFICATE = buildCertificate('Sample signer');

describe('signatures', () => {
  it('names the member of a nested archive that is in the installed database', async () => {
    const { device, services } = await createProtectedApp();
    const inner = buildZip([{ name: 'test.com', content: createEicarBytes() }]);
    const facts = await createTestAnalyzer().readFacts(
      buildZip([{ name: 'a.zip', content: inner }]),
    );

    const [{ threat }] = await createAnalyzer(device, services.threatDb).judgeFiles([
      { facts, context: SIDELOADED },
    ]);

    expect(threat).toMatchObject({ verdict: 'malware', memberPath: 'a.zip/test.com' });
  });

  it.each(['sha1', 'sha256'])("matches a signer's %s digest", async (algorithm) => {
    const digest = createHash(algorithm).update(CERTIFICATE).digest('hex');
    const { findThreat } = createTestAnalyzer({ certificates: { [digest]: MALWARE } });

    expect(await findThreat(buildApk())).toEqual({
      verdict: 'malware',
      threatName: 'Test.Malware',
      kind: 'signature',
      reasons: [{ id: 'known_signer', text: null }],
      memberPath: null,
    });
  });

  it('gives only a suspicious verdict for a package name', async () => {
    const { findThreat } = createTestAnalyzer({ packages: { 'test.parapet.sample': MALWARE } });

    expect(await findThreat(buildApk())).toMatchObject({
      verdict: 'suspicious',
      reasons: [{ id: 'known_package_name' }],
    });
  });

  it('reports malware before an earlier suspicious member', async () => {
    const { findThreat } = createTestAnalyzer({
      file_hashes: { [hashBytes(buildApk())]: MALWARE },
    });
    const archive = buildZip([
      { name: 'first.apk', content: buildSample('locker') },
      { name: 'second.apk', content: buildApk() },
    ]);

    expect(await findThreat(archive)).toMatchObject({
      verdict: 'malware',
      memberPath: 'second.apk',
    });
  });

  it('applies signatures to a system app', async () => {
    const { findThreat } = createTestAnalyzer({
      certificates: { [hashBytes(CERTIFICATE)]: MALWARE },
    });

    const threat = await findThreat(buildApk(), createInstalledContext(null, true));

    expect(threat.verdict).toBe('malware');
  });
});

describe('code strings', () => {
  const rule = {
    threatName: 'Heuristic.New',
    threshold: 10,
    signals: [{ reason: 'new', text: 'New.', weight: 10, when: { codeString: ['new marker'] } }],
  };

  it('searches no code when the manifest leaves no doubt', async () => {
    const { readFacts, zipEntries } = createTestAnalyzer();
    const findStrings = jest.spyOn(zipEntries, 'findStrings');

    await readFacts(buildApk({ permissions: ['INTERNET', 'CAMERA'] }));
    await readFacts(buildSample('stalkerware'));

    expect(findStrings).not.toHaveBeenCalled();
  });

  it('asks to read a file again for the strings of a new rule', async () => {
    const apk = buildApk({ extraEntries: [{ name: 'classes2.dex', content: 'a new marker' }] });
    const cachedFacts = await createTestAnalyzer().readFacts(apk);
    const { judgeFacts, readFacts } = createTestAnalyzer({ heuristic_rules: { rule } });

    expect(await judgeFacts(cachedFacts)).toEqual({ threat: null, needsReading: true });
    expect(await judgeFacts(await readFacts(apk))).toMatchObject({
      threat: { threatName: 'Heuristic.New', reasons: [{ id: 'new', text: 'New.' }] },
      needsReading: false,
    });
  });

  it('does not ask again for strings that were not found', async () => {
    const { judgeFacts, readFacts } = createTestAnalyzer({ heuristic_rules: { rule } });

    expect(await judgeFacts(await readFacts(buildApk()))).toEqual({
      threat: null,
      needsReading: false,
    });
  });
});

import { execFileSync, spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { mkdirSync, mkdtempSync, realpathSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createEicarBytes } from '../stand-ins/eicar';
import { buildPayload } from '../threat-db/build-payload';

const PROJECT_DIRECTORY = join(__dirname, '../..');
let directory;

beforeEach(() => {
  directory = realpathSync(mkdtempSync(join(tmpdir(), 'parapet-scan-test-')));
  mkdirSync(join(directory, 'files'));
  writeFileSync(join(directory, 'files/notes.txt'), 'notes');
});

afterEach(() => rmSync(directory, { recursive: true }));

function runScan(...scanArguments) {
  const { status, stdout, stderr } = spawnSync(
    'npm',
    ['--prefix', PROJECT_DIRECTORY, 'run', '-s', 'scan', '--', ...scanArguments],
    { cwd: directory, encoding: 'utf8' },
  );
  return { status, stderr, report: stdout ? JSON.parse(stdout) : null };
}

function writeThreatDb(name, options) {
  const payload = buildPayload({ fromVersion: null, version: 1, releasedAt: 0, ...options });
  writeFileSync(join(directory, name), payload);
}

it('reports the test file below a relative path and exits with 1', () => {
  const path = join(directory, 'files/résumé.pdf');
  writeFileSync(path, createEicarBytes());

  const { status, report } = runScan('files');

  expect(report).toEqual({
    filesChecked: 2,
    detections: [{ path, threatName: 'EICAR-Test-File', kind: 'signature' }],
    skipped: [],
  });
  expect(status).toBe(1);
});

it('skips a FIFO and a link loop and exits with 0', () => {
  execFileSync('mkfifo', [join(directory, 'files/fifo')]);
  symlinkSync('.', join(directory, 'files/loop'));

  const { status, report } = runScan('files');

  expect(report.skipped).toEqual([
    { path: join(directory, 'files/fifo'), reason: 'special_file' },
    { path: join(directory, 'files/loop'), reason: 'link' },
  ]);
  expect(status).toBe(0);
});

it('writes a report that exceeds the pipe buffer in full', () => {
  for (let index = 0; index < 2_000; index += 1) {
    symlinkSync('notes.txt', join(directory, `files/link-${index}`));
  }

  expect(runScan('files').report.skipped).toHaveLength(2_000);
});

it('names a missing path and exits with 2', () => {
  expect(runScan('files', 'missing')).toEqual({
    status: 2,
    report: null,
    stderr: expect.stringContaining(join(directory, 'missing')),
  });
});

it('refuses a threat database with an unknown signer', () => {
  writeThreatDb('forged.ptdb', { privateKey: '11'.repeat(32) });

  expect(runScan('--threatdb', 'forged.ptdb', 'files')).toEqual({
    status: 2,
    report: null,
    stderr: expect.stringContaining('signature'),
  });
});

it('uses the given threat database when the state directory holds another', () => {
  const notesHash = createHash('sha256').update('notes').digest('hex');
  writeThreatDb('notes.ptdb', { upserts: { file_hashes: { [notesHash]: ['malware', 'Notes'] } } });
  runScan('--state-directory', 'state', 'files');

  const { report } = runScan('--state-directory', 'state', '--threatdb', 'notes.ptdb', 'files');

  expect(report.detections).toMatchObject([{ threatName: 'Notes' }]);
});

it('refuses a state directory that a running process has locked', () => {
  mkdirSync(join(directory, 'state/parapet/lock'), { recursive: true });
  writeFileSync(join(directory, `state/parapet/lock/${process.pid}`), '');

  expect(runScan('--state-directory', 'state', 'files')).toMatchObject({
    status: 2,
    stderr: expect.stringContaining(`Process ${process.pid} holds the lock`),
  });
});

it('takes over the lock of a killed process', () => {
  const { pid } = spawnSync('true');
  mkdirSync(join(directory, 'state/parapet/lock'), { recursive: true });
  writeFileSync(join(directory, `state/parapet/lock/${pid}`), '');

  expect(runScan('--state-directory', 'state', 'files').status).toBe(0);
});

import type { Finding, Verdict } from '../detections/detection';
import type { ServiceContext } from '../service-context';
import type { ThreatDatabase } from '../threat-db/threat-database';
import { createSkippedFile, type ScanTarget, type SkippedFile } from './scan';

type SignatureEntry = [verdict: Verdict, threatName: string];

export interface CheckResult {
  checkedCount: number;
  findings: Finding[];
  skippedFiles: SkippedFile[];
}

export interface FileChecker {
  /** Exclusions are the caller's concern. After `signal` aborts, unfinished files count as neither checked nor skipped. */
  checkFiles(targets: readonly ScanTarget[], signal: AbortSignal): Promise<CheckResult>;
}

export function createFileChecker(
  { platform }: ServiceContext,
  threatDb: ThreatDatabase,
): FileChecker {
  return {
    async checkFiles(targets, signal) {
      const paths = targets.map(({ path }) => path);
      const results = await platform.files.hashFiles(paths, signal);
      const hashes = results.filter((result) => 'sha256' in result);
      const failures = signal.aborted ? [] : results.filter((result) => 'error' in result);
      const signatures = await threatDb.findEntries<SignatureEntry>(
        'file_hashes',
        hashes.map(({ sha256 }) => sha256),
      );

      const findings = hashes.flatMap(({ path, sha256 }): Finding[] => {
        const signature = signatures.get(sha256);
        const target = signature && targets[paths.indexOf(path)];
        if (!signature || !target) {
          return [];
        }
        const [verdict, threatName] = signature;
        return [{ ...target, sha256, verdict, threatName, kind: 'signature' }];
      });
      return {
        checkedCount: hashes.length,
        findings,
        skippedFiles: failures.map(({ path, error }) => createSkippedFile(path, error)),
      };
    },
  };
}

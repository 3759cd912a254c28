import type { Analyzer } from '../analysis/analyzer';
import type { Judgement, Threat } from '../analysis/judgement';
import type { Detection, DetectionSubject, Finding } from '../detections/detection';
import type { DetectionRepository, FindingSource } from '../detections/detection-repository';
import type { Exclusions } from '../exclusions/exclusions';
import type { ThreatDatabase } from '../threat-db/threat-database';
import type { FileReader, KnownFile, ReadFile } from './file-reader';
import type { ScanTarget, SkippedFile } from './scan';

export interface CheckOptions extends FindingSource {
  /** If false, every file is read. The cache is updated either way. */
  useCache: boolean;
  signal: AbortSignal;
}

export interface CheckResult {
  checkedCount: number;
  /** Includes the threats that were already pending. */
  threatCount: number;
  /** Threats whose content the user has excluded. They do not count as checked. */
  excludedCount: number;
  newDetections: Detection[];
  skippedFiles: SkippedFile[];
}

export interface FileChecker {
  /** Judges the files and records their threats. After `signal` aborts, unfinished files are neither checked nor skipped. */
  checkFiles(targets: readonly ScanTarget[], options: CheckOptions): Promise<CheckResult>;
}

interface Dependencies {
  analyzer: Analyzer;
  detections: DetectionRepository;
  exclusions: Exclusions;
  reader: FileReader;
  threatDb: ThreatDatabase;
}

/** An app's split APKs share its signer and package name, which the base APK's detection already reports. */
function isReportedByBaseApk(subject: DetectionSubject, threat: Threat): boolean {
  return (
    subject.type === 'app' &&
    subject.isSplit &&
    threat.memberPath === null &&
    threat.reasons.every(({ id }) => id === 'known_signer' || id === 'known_package_name')
  );
}

export function createFileChecker(dependencies: Dependencies): FileChecker {
  const { analyzer, detections, exclusions, reader, threatDb } = dependencies;

  async function omitExcluded(findings: Finding[]): Promise<Finding[]> {
    if (findings.length === 0) {
      return findings;
    }
    // Read each time, because the user can restore or ignore a file during a scan.
    const { isContentExcluded } = await exclusions.createMatcher();
    return findings.filter(({ path, facts }) => !isContentExcluded(path, facts.sha256));
  }

  async function judgeAndStore(files: readonly ReadFile[]): Promise<Judgement[]> {
    const revision = threatDb.getRevision();
    const judgements = await analyzer.judgeFiles(files);
    await reader.storeFiles(files, judgements, revision);
    // The re-check of an update that arrived meanwhile may have read the cache before these entries were in it.
    return threatDb.getRevision() === revision ? judgements : analyzer.judgeFiles(files);
  }

  async function checkFiles(
    targets: readonly ScanTarget[],
    options: CheckOptions,
  ): Promise<CheckResult> {
    const findings: Finding[] = [];
    const skippedFiles: SkippedFile[] = [];
    const cleanFiles: KnownFile[] = [];
    const revision = threatDb.getRevision();

    function addOutcome(file: KnownFile, threat: Threat | null | undefined): void {
      const { target, facts } = file;
      const { path, sizeBytes, subject } = target;
      if (threat && !isReportedByBaseApk(subject, threat)) {
        findings.push({ path, sizeBytes, subject, facts, threat });
      } else if (facts.skipReason) {
        skippedFiles.push({ path, reason: facts.skipReason });
      } else {
        cleanFiles.push(file);
      }
    }

    const { knownFiles: cachedFiles, uncachedTargets } = options.useCache
      ? await reader.findCachedFiles(targets, revision)
      : { knownFiles: [], uncachedTargets: [...targets] };
    const markedCount = targets.length - cachedFiles.length - uncachedTargets.length;
    const cachedJudgements = await analyzer.judgeFiles(cachedFiles);
    cachedFiles.forEach((file, index) => {
      if (cachedJudgements[index]?.needsReading) {
        uncachedTargets.push(file.target);
      } else {
        addOutcome(file, cachedJudgements[index]?.threat);
      }
    });
    await reader.markClean(cleanFiles, revision);

    if (uncachedTargets.length > 0) {
      const read = await reader.readFiles(uncachedTargets, options.signal);
      const judgements = await judgeAndStore(read.knownFiles);
      read.knownFiles.forEach((file, index) => addOutcome(file, judgements[index]?.threat));
      skippedFiles.push(...read.skippedFiles);
    }

    const threats = await omitExcluded(findings);
    const newDetections = await detections.recordFindings(threats, options);
    return {
      checkedCount: markedCount + cleanFiles.length + threats.length,
      threatCount: threats.length,
      excludedCount: findings.length - threats.length,
      newDetections,
      skippedFiles,
    };
  }

  return { checkFiles };
}

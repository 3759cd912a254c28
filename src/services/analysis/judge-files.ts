import type { ApkFacts } from '../apk/apk-facts';
import type { Verdict } from '../detections/detection';
import { evaluateRules, type RuleMatch } from '../heuristics/evaluate-rules';
import type { Rule } from '../heuristics/rules';
import type { ThreatDatabase } from '../threat-db/threat-database';
import type { FileFacts, MemberFacts } from './facts';
import type { JudgedFile, Judgement, Threat } from './judgement';
import { getMemberContext } from './member-context';

type SignatureEntry = [verdict: Verdict, threatName: string];
type SignatureTable = 'file_hashes' | 'certificates' | 'packages';
type Signatures = Record<SignatureTable, Map<string, SignatureEntry>>;
type EntryFinder = Pick<ThreatDatabase, 'findEntries'>;
type Content = FileFacts | MemberFacts;

function listContents({ facts }: JudgedFile): Content[] {
  return facts.members ? [facts, ...facts.members] : [facts];
}

function listSignerDigests({ signers }: ApkFacts): string[] {
  return signers.flatMap(({ sha256, sha1 }) => [sha256, sha1]);
}

async function findSignatures(
  threatDb: EntryFinder,
  hashes: readonly string[],
  apks: readonly ApkFacts[],
): Promise<Signatures> {
  const findEntries = async (
    table: SignatureTable,
    keys: readonly string[],
  ): Promise<Map<string, SignatureEntry>> =>
    keys.length === 0 ? new Map() : threatDb.findEntries(table, keys);
  const packageNames = apks.map(({ packageName }) => packageName);
  return {
    file_hashes: await findEntries('file_hashes', hashes),
    certificates: await findEntries('certificates', apks.flatMap(listSignerDigests)),
    packages: await findEntries('packages', packageNames),
  };
}

function listSignatureThreats(
  { sha256, apk }: Content,
  memberPath: string | null,
  signatures: Signatures,
): Threat[] {
  const threats: Threat[] = [];
  function addThreat(entry: SignatureEntry | undefined, reasonId: string): void {
    if (entry) {
      const [verdict, threatName] = entry;
      const reasons = [{ id: reasonId, text: null }];
      threats.push({ verdict, threatName, kind: 'signature', reasons, memberPath });
    }
  }

  addThreat(signatures.file_hashes.get(sha256), 'known_file');
  if (apk) {
    for (const digest of listSignerDigests(apk)) {
      addThreat(signatures.certificates.get(digest), 'known_signer');
    }
    // Anyone can choose any package name, so it never proves malware.
    const packageEntry = signatures.packages.get(apk.packageName);
    addThreat(packageEntry && ['suspicious', packageEntry[1]], 'known_package_name');
  }
  return threats;
}

/** The strongest match names the threat, and every match contributes its reasons. */
function listHeuristicThreats(matches: readonly RuleMatch[], memberPath: string | null): Threat[] {
  const reasonsById = new Map(
    matches.flatMap(({ reasons }) => reasons).map((reason) => [reason.id, reason]),
  );
  return matches.slice(0, 1).map(({ threatName }) => ({
    verdict: 'suspicious',
    threatName,
    kind: 'heuristic',
    reasons: [...reasonsById.values()],
    memberPath,
  }));
}

function judgeFile(file: JudgedFile, signatures: Signatures, rules: readonly Rule[]): Judgement {
  const threats: Threat[] = [];
  let needsReading = false;
  for (const content of listContents(file)) {
    const { apk, sha256 } = content;
    if (!apk && !signatures.file_hashes.has(sha256)) {
      continue;
    }
    const memberPath = 'path' in content ? content.path : null;
    threats.push(...listSignatureThreats(content, memberPath, signatures));
    if (apk) {
      const context =
        memberPath === null ? file.context : getMemberContext(file.context, memberPath);
      const { matches, undecidedStrings } = evaluateRules(rules, { apk, context });
      threats.push(...listHeuristicThreats(matches, memberPath));
      needsReading ||= undecidedStrings.length > 0;
    }
  }
  const threat =
    threats.find(({ verdict }) => verdict === 'malware') ??
    threats.find(({ kind }) => kind === 'signature') ??
    threats[0];
  return { threat: threat ?? null, needsReading };
}

export async function judgeFiles(
  files: readonly JudgedFile[],
  threatDb: EntryFinder,
  getRules: () => Promise<Rule[]>,
): Promise<Judgement[]> {
  const contents = files.flatMap(listContents);
  const hashes = contents.map(({ sha256 }) => sha256);
  const apks = contents.map(({ apk }) => apk).filter((apk) => apk !== undefined);
  const signatures = await findSignatures(threatDb, hashes, apks);
  const rules = apks.length > 0 ? await getRules() : [];
  return files.map((file) => judgeFile(file, signatures, rules));
}

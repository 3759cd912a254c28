/** Oddities that build tools do not produce, and that malware uses to break analysis tools. */
export const APK_ANOMALIES = [
  'false_encryption_flag',
  'unknown_compression',
  'duplicate_entry',
  'leading_bytes',
  'malformed_manifest',
  'excess_signers',
] as const;

export type ApkAnomaly = (typeof APK_ANOMALIES)[number];

/** Each list is sorted and has no duplicates. */
export interface ManifestFacts {
  /** Empty if the manifest has none. */
  packageName: string;
  versionCode: number;
  /** True for a split APK, which holds only part of an app. */
  isSplit: boolean;
  targetSdk: number;
  label: string | null;
  /** From `<uses-permission>`. */
  permissions: string[];
  /** From `<uses-permission-sdk-23>`. */
  sdk23Permissions: string[];
  /** The permissions that guard components, such as BIND_ACCESSIBILITY_SERVICE. */
  componentPermissions: string[];
  /** The platform's (`android.`) actions in intent filters. */
  actions: string[];
  /** The `actions` in a filter that asks to run before other apps. */
  priorityActions: string[];
  activityCount: number;
  /** True if an enabled activity appears in a phone's or TV's launcher, or is a launcher. */
  hasLauncherIcon: boolean;
}

/** Signatures are not verified, so a signer may incriminate a file but must never exempt it. */
export interface Signer {
  sha1: string;
  sha256: string;
  /** True if the certificate has the name of a debug key or of Android's public test keys. */
  isTestKey: boolean;
}

export interface ApkFacts extends ManifestFacts {
  /** Newest signature scheme first. Empty if unsigned. */
  signers: Signer[];
  anomalies: ApkAnomaly[];
  /** The `MemberFacts.path` of each APK inside this one. */
  embeddedApkPaths: string[];
  /** Whether the DEX files contain each string that was searched for. Other strings are unknown. */
  codeStrings: Record<string, boolean>;
}

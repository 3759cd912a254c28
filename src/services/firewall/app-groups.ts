import type { InstalledApp } from '../../platform/installed-apps';

/** The installed apps of one UID. Android reports their traffic as one app's. */
export interface AppGroup {
  /** Identifies the group in routes and in new rules. */
  packageName: string;
  packageNames: string[];
  labels: string[];
  isSystem: boolean;
}

export function groupApps(apps: InstalledApp[], sharedUidGroups: string[][]): AppGroup[] {
  const uidKeys = new Map(
    sharedUidGroups.flatMap((packageNames) => packageNames.map((name) => [name, packageNames[0]])),
  );
  const groups = new Map<string, AppGroup>();
  for (const { packageName, label, isSystem } of [...apps].sort((left, right) =>
    left.packageName < right.packageName ? -1 : 1,
  )) {
    const key = uidKeys.get(packageName) ?? packageName;
    const group = groups.get(key) ?? { packageName, packageNames: [], labels: [], isSystem };
    group.packageNames.push(packageName);
    group.labels.push(label);
    group.isSystem &&= isSystem;
    groups.set(key, group);
  }
  return [...groups.values()];
}

import type { Platform } from '../../platform/platform';
import type { ScanRequest, ScanSectionName } from './scan';
import { createAppRoots, createPathRoots, type ScanRoot } from './scan-roots';

export interface ScopeSection {
  name: ScanSectionName;
  listRoots(): Promise<ScanRoot[]>;
}

async function listAppRoots({ apps }: Platform): Promise<ScanRoot[]> {
  const installedApps = await apps.listApps();
  // Apps that the user installed come first: a threat is far more likely among them.
  installedApps.sort((left, right) => Number(left.isSystem) - Number(right.isSystem));
  return installedApps.flatMap(createAppRoots);
}

/** Returns the sections of a scan in checking order, or null if it needs the storage permission and lacks it. */
export function getScanScope(
  platform: Platform,
  request: ScanRequest,
  canReadStorage: boolean,
): ScopeSection[] | null {
  if (request.type === 'custom') {
    const documentRoots = (request.documents ?? []).map(({ copyPath, name }): ScanRoot => ({
      path: copyPath,
      subject: { type: 'document', name },
    }));
    const roots = [...documentRoots, ...createPathRoots(request.paths)];
    const isReadable = canReadStorage || request.paths.length === 0;
    return isReadable ? [{ name: 'other', listRoots: () => Promise.resolve(roots) }] : null;
  }

  const apps: ScopeSection = { name: 'apps', listRoots: () => listAppRoots(platform) };
  if (!canReadStorage) {
    return request.type === 'quick' ? [apps] : null;
  }

  const { sharedStorage } = platform;
  const listOtherPaths = async (): Promise<string[]> =>
    request.type === 'quick'
      ? sharedStorage.listMediaPaths()
      : (await sharedStorage.listVolumes()).map(({ path }) => path);
  return [
    apps,
    {
      name: 'downloads',
      listRoots: async () => createPathRoots([await sharedStorage.getDownloadsDirectory()]),
    },
    { name: 'other', listRoots: async () => createPathRoots(await listOtherPaths()) },
  ];
}

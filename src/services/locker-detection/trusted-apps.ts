import * as z from 'zod';

import type { InstalledApp } from '../../platform/installed-apps';
import type { ServiceContext } from '../service-context';

export interface TrustedApps {
  /** Trust ends with the installation, so another app cannot inherit it by taking the package name. */
  isTrusted(app: InstalledApp): Promise<boolean>;
  listTrustedApps(): Promise<InstalledApp[]>;
  addTrustedApp(app: InstalledApp): Promise<void>;
  removeTrustedApp(packageName: string): Promise<void>;
}

export function createTrustedApps({ changes, documents, platform }: ServiceContext): TrustedApps {
  const installations = documents.openDocument(
    {
      key: 'trusted-apps',
      hasBackup: true,
      version: 1,
      schema: z.array(z.object({ packageName: z.string(), installedAt: z.number() })),
      createDefault: () => [],
    },
    () => changes.publishChange('unlock-assistant'),
  );

  async function filterTrusted(apps: InstalledApp[]): Promise<InstalledApp[]> {
    const entries = await installations.read();
    return apps.filter((app) =>
      entries.some(
        ({ packageName, installedAt }) =>
          packageName === app.packageName && installedAt === app.installedAt,
      ),
    );
  }

  return {
    isTrusted: async (app) => (await filterTrusted([app])).length > 0,
    listTrustedApps: async () => filterTrusted(await platform.apps.listApps()),
    async addTrustedApp({ packageName, installedAt }) {
      await installations.update((entries) => [...entries, { packageName, installedAt }]);
    },
    async removeTrustedApp(packageName) {
      await installations.update((entries) =>
        entries.filter((entry) => entry.packageName !== packageName),
      );
    },
  };
}

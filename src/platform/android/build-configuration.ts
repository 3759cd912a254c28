import Constants from 'expo-constants';
import * as z from 'zod';

import type { BuildConfiguration } from '../platform';

const expoConfigSchema = z.object({
  version: z.string(),
  extra: z.object({ apiUrl: z.string(), threatDbPublicKeys: z.array(z.string()) }),
});

/** Reads the values that app.config.ts validated and embedded at build time. */
export function readBuildConfiguration(): BuildConfiguration {
  const { version, extra } = expoConfigSchema.parse(Constants.expoConfig);
  return { ...extra, appVersion: version };
}

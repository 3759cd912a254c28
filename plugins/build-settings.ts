import * as z from 'zod';

/** Its private key is in the repository, so anyone can sign a threat database with it. */
export const DEVELOPMENT_PUBLIC_KEY =
  '222bcc0b6511336e1dd0afdf546a607e6c839bd8cfe57627a665f5a207cbcba9';

const profileSchema = z.enum(['release', 'development'], 'must be "release" or "development"');

export type BuildProfile = z.infer<typeof profileSchema>;

export interface BuildSettings {
  buildProfile: BuildProfile;
  apiUrl: string;
  threatDbPublicKeys: string[];
}

const requiredSchema = z.string('is required').trim().min(1, 'is required');

const apiUrlSchema = requiredSchema
  .pipe(z.url({ protocol: /^https?$/, error: 'must be a URL such as https://api.example.com' }))
  .transform((value) => new URL(value))
  .refine(
    (url) => url.href === url.origin + url.pathname,
    'must have no credentials, query or fragment',
  )
  .transform((url) => url.href.replace(/\/+$/, ''));

const publicKeysSchema = requiredSchema
  .transform((value) => value.toLowerCase().match(/[^,\s]+/g) ?? [])
  .refine(
    (keys) => keys.length > 0 && keys.every((key) => /^[0-9a-f]{64}$/.test(key)),
    'must be comma-separated Ed25519 public keys of 64 hex digits each',
  );

const environmentSchema = z.object({
  PARAPET_BUILD_PROFILE: profileSchema.default('release'),
  PARAPET_API_URL: apiUrlSchema,
  PARAPET_THREATDB_PUBLIC_KEYS: publicKeysSchema,
});

/** Validates the `PARAPET_*` variables. The error names each invalid one. */
export function readBuildSettings(environment: Record<string, string | undefined>): BuildSettings {
  const { data, error } = environmentSchema.safeParse(environment);
  if (error) {
    throw createSettingsError(error.issues.map(({ path, message }) => `${path.join()} ${message}`));
  }
  const settings = {
    buildProfile: data.PARAPET_BUILD_PROFILE,
    apiUrl: data.PARAPET_API_URL,
    threatDbPublicKeys: data.PARAPET_THREATDB_PUBLIC_KEYS,
  };
  const violations = settings.buildProfile === 'release' ? listReleaseViolations(settings) : [];
  if (violations.length > 0) {
    throw createSettingsError(violations);
  }
  return settings;
}

function listReleaseViolations({ apiUrl, threatDbPublicKeys }: BuildSettings): string[] {
  const violations = [];
  if (!apiUrl.startsWith('https:')) {
    violations.push(`PARAPET_API_URL must use HTTPS in a release build, but is "${apiUrl}"`);
  }
  if (threatDbPublicKeys.includes(DEVELOPMENT_PUBLIC_KEY)) {
    violations.push(
      'PARAPET_THREATDB_PUBLIC_KEYS must not contain the development key in a release build',
    );
  }
  return violations;
}

function createSettingsError(violations: string[]): Error {
  return new Error(['Invalid build settings (see docs/android.md):', ...violations].join('\n- '));
}

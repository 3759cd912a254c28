import seed from '../../../server/dev/seed.json';
import heuristicRules from '../../../server/parapet/threatdb/heuristic_rules.json';
import type { components } from '../../../src/api/schema.generated';
import type { TableRows } from '../../threat-db/build-payload';

export type Schemas = components['schemas'];

export interface Mail {
  to: string;
  subject: string;
  text: string;
  /** ISO 8601. */
  receivedAt: string;
}

export interface Session {
  email: string;
  deviceId: string | null;
}

interface AccountRecord {
  id: string;
  license: Schemas['LicenseResponse'];
}

export interface DeviceRecord {
  email: string;
  installationId: string;
  device: Schemas['DeviceResponse'];
}

/** The API stand-in's store. It can be passed to `structuredClone`. */
export interface ApiState {
  idCount: number;
  /** Oldest first. */
  mail: Mail[];
  /** Keyed by purpose and address, as is `codeFailures`. */
  codes: Map<string, { code: string; expiresAt: number }>;
  codeFailures: Map<string, { count: number; expiresAt: number }>;
  accountsByEmail: Map<string, AccountRecord>;
  /** Keyed by desktop key or receipt. */
  entitlements: Map<string, { email: string | null; isRevoked: boolean }>;
  sessionsByToken: Map<string, Session>;
  devices: DeviceRecord[];
  isDeviceLimitForced: boolean;
  /** The whole content of each version. Version `n` is at index `n - 1`. */
  threatDbReleases: { releasedAt: number; rows: TableRows }[];
}

export function createApiState(releasedAt: number): ApiState {
  return {
    idCount: 0,
    mail: [],
    codes: new Map(),
    codeFailures: new Map(),
    accountsByEmail: new Map(),
    entitlements: new Map(),
    sessionsByToken: new Map(),
    devices: [],
    isDeviceLimitForced: false,
    threatDbReleases: [{ releasedAt, rows: { ...seed, heuristic_rules: heuristicRules } }],
  };
}

export function getAccount(state: ApiState, email: string): AccountRecord {
  const account = state.accountsByEmail.get(email);
  if (!account) {
    throw new Error(`No account has email "${email}"`);
  }
  return account;
}

export function createId(state: ApiState): string {
  state.idCount += 1;
  return `00000000-0000-4000-8000-${String(state.idCount).padStart(12, '0')}`;
}

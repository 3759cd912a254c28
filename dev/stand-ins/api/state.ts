import seed from '../../../server/dev/seed.json';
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
  codesByEmail: Map<string, { code: string; expiresAt: number; attemptCount: number }>;
  accountIdsByEmail: Map<string, string>;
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
    codesByEmail: new Map(),
    accountIdsByEmail: new Map(),
    sessionsByToken: new Map(),
    devices: [],
    isDeviceLimitForced: false,
    threatDbReleases: [{ releasedAt, rows: seed }],
  };
}

export function createId(state: ApiState): string {
  state.idCount += 1;
  return `00000000-0000-4000-8000-${String(state.idCount).padStart(12, '0')}`;
}

import { TABLE_NAMES } from '../../../src/services/threat-db/threat-db-schema';
import {
  buildPayload,
  countEntries,
  type TableKeys,
  type TableRows,
} from '../../threat-db/build-payload';
import { getLicense } from './license-routes';
import { createErrorResponse, requireSession, type Route, type RouteRequest } from './route';
import type { ApiState, Session } from './state';

export interface ThreatDbChanges {
  upserts?: TableRows;
  deletes?: TableKeys;
}

/** Returns the new version. */
export function publishRelease(state: ApiState, changes: ThreatDbChanges, now: number): number {
  const previousRows = state.threatDbReleases.at(-1)?.rows;
  const rows: TableRows = {};
  for (const table of TABLE_NAMES) {
    const deletedKeys = new Set(changes.deletes?.[table]);
    const entries = Object.entries({ ...previousRows?.[table], ...changes.upserts?.[table] });
    rows[table] = Object.fromEntries(entries.filter(([key]) => !deletedKeys.has(key)));
  }
  return state.threatDbReleases.push({ releasedAt: now, rows });
}

function computeChanges(oldRows: TableRows, newRows: TableRows): ThreatDbChanges {
  const upserts: TableRows = {};
  const deletes: TableKeys = {};
  for (const table of TABLE_NAMES) {
    const oldTable = oldRows[table] ?? {};
    const newTable = newRows[table] ?? {};
    upserts[table] = Object.fromEntries(
      Object.entries(newTable).filter(([key, value]) => oldTable[key] !== value),
    );
    deletes[table] = Object.keys(oldTable).filter((key) => !Object.hasOwn(newTable, key));
  }
  return { upserts, deletes };
}

function downloadThreatDb({ state, url, now }: RouteRequest, session: Session): Response {
  if (session.deviceId === null) {
    return createErrorResponse(401, 'unauthorized');
  }
  const { status } = getLicense(state, session.email, now);
  if (status === 'expired' || status === 'revoked') {
    return createErrorResponse(403, 'license_required');
  }
  const releases = state.threatDbReleases;
  const latest = releases.at(-1);
  if (!latest) {
    return createErrorResponse(503, 'service_unavailable');
  }
  const clientVersion = Number(url.searchParams.get('from'));
  const base = releases[clientVersion - 1];
  if (base === latest) {
    return new Response(null, { status: 304 });
  }
  const payload = buildPayload({
    fromVersion: base ? clientVersion : null,
    version: releases.length,
    releasedAt: latest.releasedAt,
    entryCounts: countEntries(latest.rows),
    ...computeChanges(base?.rows ?? {}, latest.rows),
  });
  return new Response(payload, {
    headers: { 'Content-Type': 'application/octet-stream', 'Content-Length': `${payload.length}` },
  });
}

export const threatDbRoutes: Route[] = [
  { method: 'GET', path: /^\/threatdb$/, handle: requireSession(downloadThreatDb) },
];

import type { ThreatDatabase } from './threat-database';

/** A feed that contributes to the threat database. */
export interface Source {
  id: string;
  title: string;
  license: string;
  url: string | null;
}

/** Sorted by title. Empty without a database. */
export async function listSources(threatDb: ThreatDatabase): Promise<Source[]> {
  if (threatDb.getInfo() === null) {
    return [];
  }
  const entries = await threatDb.listEntries<Omit<Source, 'id'>>('sources');
  return [...entries]
    .map(([id, source]) => ({ ...source, id }))
    .sort((left, right) => left.title.localeCompare(right.title));
}

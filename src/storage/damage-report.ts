import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../platform/key-value-store';
import type { Logger } from '../platform/logger';

const DAMAGE_KINDS = ['document', 'database'] as const;

export type DamageKind = (typeof DAMAGE_KINDS)[number];

/** The kinds of store that lost data. It is persisted, because a headless task often finds the damage first. */
export interface DamageReport {
  kinds: StoreApi<readonly DamageKind[]>;
  loadReport(): Promise<void>;
  /** Never rejects. */
  addDamage(kind: DamageKind): Promise<void>;
  removeDamage(kind: DamageKind): Promise<void>;
}

export function createDamageReport(keyValueStore: KeyValueStore, logger: Logger): DamageReport {
  const enqueue = pLimit(1);
  const kinds = createStore<readonly DamageKind[]>(() => []);

  function setMembership(kind: DamageKind, isMember: boolean): void {
    const others = kinds.getState().filter((other) => other !== kind);
    kinds.setState(isMember ? [...others, kind] : others, true);
  }

  return {
    kinds,
    loadReport: () =>
      enqueue(async () => {
        for (const kind of DAMAGE_KINDS) {
          if ((await keyValueStore.getItem(`damage.${kind}`)) !== null) {
            setMembership(kind, true);
          }
        }
      }),
    addDamage: (kind) =>
      enqueue(() => {
        setMembership(kind, true);
        return keyValueStore.setItem(`damage.${kind}`, 'true');
      }).catch((error: unknown) => logger.logError(`Cannot persist damage kind "${kind}"`, error)),
    removeDamage: (kind) =>
      enqueue(async () => {
        await keyValueStore.removeItem(`damage.${kind}`);
        setMembership(kind, false);
      }),
  };
}

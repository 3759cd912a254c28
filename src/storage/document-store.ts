import pLimit from 'p-limit';
import * as z from 'zod';

import type { KeyValueStore } from '../platform/key-value-store';
import type { Logger } from '../platform/logger';
import type { DocumentBackups } from './document-backups';

/** AsyncStorage accepts a larger value, but cannot read back one that exceeds Android's 2 MiB cursor window. */
export const MAX_DOCUMENT_SIZE_BYTES = 2_000_000;

export interface DocumentDefinition<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  /** Keeps a second copy, which replaces an unreadable or missing document. Set it for the user's choices. */
  hasBackup?: boolean;
  createDefault(): Value | Promise<Value>;
}

export interface StoredDocument<Value> {
  read(): Promise<Value>;
  /** Updates run one at a time. If the write fails, this rejects and `read` keeps the previous value. */
  update(transform: (value: Value) => Value): Promise<Value>;
  /** Like `update`, but also succeeds if the store cannot read the previous value. */
  replace(value: Value): Promise<Value>;
}

export interface DocumentStore {
  /** Call once per key. `onChange` runs after each successful update. */
  openDocument<Value>(
    definition: DocumentDefinition<Value>,
    onChange?: () => void,
  ): StoredDocument<Value>;
  /** Writes the backups of the loaded documents again. Never rejects. */
  refreshBackups(): Promise<void>;
}

interface StoreOptions {
  backups?: DocumentBackups;
  /** Runs if an unreadable document has no backup, and so takes its default. */
  onReset?(): Promise<void>;
}

export function createDocumentStore(
  keyValueStore: KeyValueStore,
  logger: Logger,
  options: StoreOptions = {},
): DocumentStore {
  const backupRefreshers: (() => Promise<void>)[] = [];

  function openDocument<Value>(
    definition: DocumentDefinition<Value>,
    onChange?: () => void,
  ): StoredDocument<Value> {
    const { key, version, schema } = definition;
    const backups = definition.hasBackup ? options.backups : undefined;
    const enqueue = pLimit(1);
    let cache: { value: Value } | null = null;
    /** The text of the last valid write. */
    let storedText: string | null = null;
    /** Must be preserved before anything overwrites it. */
    let unreadableText: string | null = null;

    function parseText(text: string | null): { value: Value } | null {
      if (text === null) {
        return null;
      }
      try {
        const envelope = z.object({ version: z.literal(version), value: schema });
        return { value: envelope.parse(JSON.parse(text)).value as Value };
      } catch (error) {
        logger.logError(`Document "${key}" is not a valid version ${version} document`, error);
        return null;
      }
    }

    async function writeText(text: string | null): Promise<void> {
      if (unreadableText !== null) {
        await keyValueStore.setItem(`${key}.unreadable`, unreadableText);
        unreadableText = null;
      }
      await (text === null ? keyValueStore.removeItem(key) : keyValueStore.setItem(key, text));
    }

    async function saveBackup(): Promise<void> {
      if (storedText !== null) {
        await backups
          ?.saveText(key, storedText)
          .catch((error: unknown) => logger.logError(`Cannot back up document "${key}"`, error));
      }
    }

    async function loadValue(): Promise<{ value: Value }> {
      const text = await keyValueStore.getItem(key);
      const stored = parseText(text);
      if (stored !== null) {
        storedText = text;
        await saveBackup();
        return stored;
      }
      unreadableText = text;
      const backupText = (await backups?.findText(key)) ?? null;
      const backup = parseText(backupText);
      storedText = backup === null ? null : backupText;
      if (text !== null || backupText !== null) {
        if (backup === null) {
          await options.onReset?.();
        }
        // A full disk must not prevent reading. The next update or process repeats the repair.
        await writeText(storedText).catch((error: unknown) =>
          logger.logError(`Cannot repair document "${key}"`, error),
        );
      }
      return backup ?? { value: await definition.createDefault() };
    }

    async function getValue(): Promise<Value> {
      cache ??= await loadValue();
      return cache.value;
    }

    async function storeValue(value: Value): Promise<Value> {
      const text = JSON.stringify({ version, value });
      if (new TextEncoder().encode(text).length > MAX_DOCUMENT_SIZE_BYTES) {
        throw new RangeError(`Document "${key}" would exceed ${MAX_DOCUMENT_SIZE_BYTES} bytes`);
      }
      await writeText(text);
      storedText = text;
      cache = { value };
      await saveBackup();
      onChange?.();
      return value;
    }

    backupRefreshers.push(() => enqueue(saveBackup));
    return {
      read: () => enqueue(getValue),
      update: (transform) => enqueue(async () => storeValue(transform(await getValue()))),
      replace: (value) => enqueue(() => storeValue(value)),
    };
  }

  return {
    openDocument,
    async refreshBackups() {
      await Promise.all(backupRefreshers.map((refreshBackup) => refreshBackup()));
    },
  };
}

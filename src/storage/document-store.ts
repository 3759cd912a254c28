import pLimit from 'p-limit';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStore } from '../platform/key-value-store';
import type { Logger } from '../platform/logger';

export interface DocumentDefinition<Value> {
  key: string;
  version: number;
  schema: z.ZodType<Value>;
  createDefault(): Value;
}

export interface StoredDocument<Value> {
  read(): Promise<Value>;
  /** Updates run one at a time. If the write fails, this rejects and `read` keeps the previous value. */
  update(transform: (value: Value) => Value): Promise<Value>;
}

export interface DocumentStore {
  /** Keys of the documents that could not be parsed and now have their defaults. Home reports them. */
  unreadableKeys: StoreApi<readonly string[]>;
  /** Call once per key. `onChange` runs after each successful update. */
  openDocument<Value>(
    definition: DocumentDefinition<Value>,
    onChange?: () => void,
  ): StoredDocument<Value>;
}

export function createDocumentStore(keyValueStore: KeyValueStore, logger: Logger): DocumentStore {
  const unreadableKeys = createStore<readonly string[]>(() => []);

  async function loadValue<Value>(definition: DocumentDefinition<Value>): Promise<Value> {
    const { key, version, schema } = definition;
    const text = await keyValueStore.getItem(key);
    if (text === null) {
      return definition.createDefault();
    }
    try {
      return z.object({ version: z.literal(version), value: schema }).parse(JSON.parse(text))
        .value as Value;
    } catch (error) {
      logger.logError(`Document "${key}" is not a valid version ${version} document`, error);
      await keyValueStore.setItem(`${key}.unreadable`, text);
      await keyValueStore.removeItem(key);
      unreadableKeys.setState((keys) => [...keys, key], true);
      return definition.createDefault();
    }
  }

  function openDocument<Value>(
    definition: DocumentDefinition<Value>,
    onChange?: () => void,
  ): StoredDocument<Value> {
    const enqueue = pLimit(1);
    let cache: { value: Value } | null = null;

    async function getValue(): Promise<Value> {
      cache ??= { value: await loadValue(definition) };
      return cache.value;
    }

    return {
      read: () => enqueue(getValue),
      update: (transform) =>
        enqueue(async () => {
          const value = transform(await getValue());
          const text = JSON.stringify({ version: definition.version, value });
          await keyValueStore.setItem(definition.key, text);
          cache = { value };
          onChange?.();
          return value;
        }),
    };
  }

  return { unreadableKeys, openDocument };
}

import type { KeyValueStore } from '../../src/platform/key-value-store';

export interface InMemoryKeyValueStore extends KeyValueStore {
  readonly items: Map<string, string>;
  /** Makes each write reject with `error`. */
  setWriteError(error: Error | null): void;
}

export function createKeyValueStore(
  items = new Map<string, string>(),
  onChange = (): void => {},
): InMemoryKeyValueStore {
  let writeError: Error | null = null;

  async function applyWrite(write: () => void): Promise<void> {
    if (writeError) {
      throw writeError;
    }
    write();
    onChange();
  }

  return {
    items,
    getItem: async (key) => items.get(key) ?? null,
    setItem: (key, value) => applyWrite(() => items.set(key, value)),
    removeItem: (key) => applyWrite(() => items.delete(key)),
    setWriteError(error) {
      writeError = error;
    },
  };
}

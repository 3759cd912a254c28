import pLimit from 'p-limit';

import type { StoredDocument } from './document-store';

/** Native code's own copy of what it needs from a document while JavaScript is not running. */
export interface Mirror<Value, Configuration> {
  getConfiguration(value: Value): Configuration;
  /** If it rejects, native code keeps its previous configuration. */
  setConfiguration(configuration: Configuration): Promise<void>;
}

/** `read` returns only a value that native code enforces: if the mirror refuses an update, the update is undone. */
export interface MirroredDocument<Value> extends Pick<StoredDocument<Value>, 'read' | 'update'> {
  /** Call at each start. Repairs a crash between storing a value and sending it. */
  syncMirror(): Promise<void>;
}

export function mirrorDocument<Value, Configuration>(
  document: StoredDocument<Value>,
  { getConfiguration, setConfiguration }: Mirror<Value, Configuration>,
): MirroredDocument<Value> {
  const enqueue = pLimit(1);
  /** Set while a refused update could not be undone on disk. The next process applies that update. */
  let enforced: { value: Value } | null = null;

  const readValue = async (): Promise<Value> => (enforced ? enforced.value : document.read());

  async function updateValue(transform: (value: Value) => Value): Promise<Value> {
    const previousValue = await readValue();
    const value = await document.replace(transform(previousValue));
    enforced = null;
    const configuration = getConfiguration(value);
    try {
      if (JSON.stringify(configuration) !== JSON.stringify(getConfiguration(previousValue))) {
        await setConfiguration(configuration);
      }
      return value;
    } catch (error) {
      const [undo] = await Promise.allSettled([document.replace(previousValue)]);
      enforced = undo.status === 'rejected' ? { value: previousValue } : null;
      throw error;
    }
  }

  return {
    read: () => enqueue(readValue),
    update: (transform) => enqueue(() => updateValue(transform)),
    syncMirror: () => enqueue(async () => setConfiguration(getConfiguration(await readValue()))),
  };
}

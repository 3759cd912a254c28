import * as z from 'zod';

import { createKeyValueStore } from '../../dev/stand-ins/key-value-store';
import { createDocumentStore, MAX_DOCUMENT_SIZE_BYTES } from './document-store';

function openCounter(keyValueStore) {
  const onReset = jest.fn();
  const documents = createDocumentStore(keyValueStore, { logError: jest.fn() }, { onReset });
  const definition = { key: 'counter', version: 1, schema: z.int(), createDefault: () => 0 };
  return { onReset, counter: documents.openDocument(definition) };
}

const increment = (count) => count + 1;

it('stores every one of several concurrent updates', async () => {
  const keyValueStore = createKeyValueStore();
  const { counter } = openCounter(keyValueStore);

  await Promise.all([counter.update(increment), counter.update(increment)]);

  expect(await openCounter(keyValueStore).counter.read()).toBe(2);
});

it('rejects a failed write and keeps the previous value', async () => {
  const keyValueStore = createKeyValueStore();
  const { counter } = openCounter(keyValueStore);
  keyValueStore.setWriteError(new Error('Write failed'));

  await expect(counter.update(increment)).rejects.toThrow('Write failed');
  expect(await counter.read()).toBe(0);
});

it('refuses a value that AsyncStorage could not read back', async () => {
  const { counter } = openCounter(createKeyValueStore());

  await expect(counter.replace('é'.repeat(MAX_DOCUMENT_SIZE_BYTES / 2))).rejects.toThrow(
    RangeError,
  );
});

describe.each([
  ['invalid JSON', '{"version":1,'],
  ['an invalid value', '{"version":1,"value":"seven"}'],
  ['an unknown version', '{"version":2,"value":7}'],
])('a document with %s', (_description, text) => {
  it('is preserved before an update replaces it', async () => {
    const keyValueStore = createKeyValueStore(new Map([['counter', text]]));

    await openCounter(keyValueStore).counter.update(increment);

    expect(await keyValueStore.getItem('counter.unreadable')).toBe(text);
  });

  it('is reported', async () => {
    const { onReset, counter } = openCounter(createKeyValueStore(new Map([['counter', text]])));

    await counter.read();

    expect(onReset).toHaveBeenCalledTimes(1);
  });
});

import { processBatches } from './process-batches';

const { signal } = new AbortController();

function createPages(pageCount, targetCountPerPage, sizeBytes = 1) {
  return Array.from({ length: pageCount }, () => ({
    targets: Array.from({ length: targetCountPerPage }, () => ({ path: '/file', sizeBytes })),
  }));
}

function createPageReader(pages) {
  return async () => pages.shift() ?? null;
}

it('fills a batch from several small pages', async () => {
  const batchLengths = [];

  await processBatches(createPageReader(createPages(100, 3)), signal, async (batch) => {
    batchLengths.push(batch.length);
  });

  expect(batchLengths).toEqual([256, 44]);
});

it('alternates between batches of small and of large files', async () => {
  const pages = [...createPages(3, 256), ...createPages(3, 1, 1e9)];
  const batchLengths = [];

  await processBatches(createPageReader(pages), signal, async (batch) => {
    batchLengths.push(batch.length);
  });

  expect(batchLengths).toEqual([256, 1, 256, 1, 256, 1]);
});

it('takes no further batch after a failure', async () => {
  const processBatch = jest.fn().mockRejectedValue(new Error('Batch failed'));

  await expect(
    processBatches(createPageReader(createPages(100, 256)), signal, processBatch),
  ).rejects.toThrow('Batch failed');
  expect(processBatch.mock.calls.length).toBeLessThanOrEqual(4);
});

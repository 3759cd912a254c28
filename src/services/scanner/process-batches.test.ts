import { processBatches } from './process-batches';

const { signal } = new AbortController();

function createPageReader(pageCount, targetCountPerPage) {
  const pages = Array.from({ length: pageCount }, (_page, pageIndex) => ({
    targets: Array.from({ length: targetCountPerPage }, (_target, index) => ({
      path: `/${pageIndex}/${index}`,
      sizeBytes: 1,
    })),
  }));
  return async () => pages.shift() ?? null;
}

it('fills a batch from several small pages', async () => {
  const batchLengths = [];

  await processBatches(createPageReader(100, 3), signal, async (batch) => {
    batchLengths.push(batch.length);
  });

  expect(batchLengths).toEqual([256, 44]);
});

it('takes no further batch after a failure', async () => {
  const processBatch = jest.fn().mockRejectedValue(new Error('Batch failed'));

  await expect(processBatches(createPageReader(100, 256), signal, processBatch)).rejects.toThrow(
    'Batch failed',
  );
  expect(processBatch.mock.calls.length).toBeLessThanOrEqual(3);
});

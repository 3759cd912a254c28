import { ParapetFiles } from '../../../modules/parapet-files';
import { files } from './file-system';

jest.mock('../../../modules/parapet-files', () => ({
  ParapetFiles: {
    appendBytes: jest.fn(),
    cancelHashing: jest.fn(),
    copyFile: jest.fn(),
    createEmptyFile: jest.fn(),
    hashFiles: jest.fn(),
  },
}));

const nativeFiles = jest.mocked(ParapetFiles);

beforeEach(() => {
  jest.resetAllMocks();
  nativeFiles.cancelHashing.mockResolvedValue();
  nativeFiles.hashFiles.mockResolvedValue([]);
});

it.each([
  ['disk_full', 'disk_full'],
  ['already_exists', 'already_exists'],
  ['ERR_UNEXPECTED', 'io_error'],
  [undefined, 'io_error'],
])('translates native error code %s to %s', async (code, expectedCode) => {
  nativeFiles.copyFile.mockRejectedValue(Object.assign(new Error('rejected'), { code }));

  await expect(files.copyFile('/source', '/target')).rejects.toMatchObject({
    name: 'FileError',
    code: expectedCode,
  });
});

it('cancels only the batch whose signal aborts', async () => {
  const controller = new AbortController();
  const batches = [files.hashFiles(['/first']), files.hashFiles(['/second'], controller.signal)];

  controller.abort();
  await Promise.all(batches);

  const [firstBatchId, secondBatchId] = nativeFiles.hashFiles.mock.calls.map(([id]) => id);
  expect(secondBatchId).not.toBe(firstBatchId);
  expect(nativeFiles.cancelHashing.mock.calls).toEqual([[secondBatchId]]);
});

it('fails every path if the signal has already aborted', async () => {
  const results = await files.hashFiles(['/file'], AbortSignal.abort());

  expect(results).toEqual([{ path: '/file', error: 'io_error' }]);
});

it('writes nothing after a failed write', async () => {
  nativeFiles.appendBytes.mockRejectedValueOnce({ code: 'disk_full' });
  const writer = await files.openWriter('/file');

  const results = await Promise.allSettled([
    writer.write(Uint8Array.of(1)),
    writer.write(Uint8Array.of(2)),
    writer.close(),
  ]);

  expect(results.map(({ status }) => status)).toEqual(['rejected', 'rejected', 'fulfilled']);
  expect(nativeFiles.appendBytes).toHaveBeenCalledTimes(1);
});

import { ParapetArchives } from '../../../modules/parapet-archives';
import { zipEntries } from './zip-entries';

jest.mock('../../../modules/parapet-files', () => ({}));
jest.mock('../../../modules/parapet-archives', () => ({
  ParapetArchives: { hashEntries: jest.fn(), cancelOperation: jest.fn(async () => {}) },
}));

const ENTRY = { headerOffset: 1, compressedSizeBytes: 2, sizeBytes: 3, isDeflated: true };

beforeEach(() => jest.clearAllMocks());

it('passes four numbers per entry', async () => {
  const entries = [ENTRY, { ...ENTRY, isDeflated: false }];

  await zipEntries.hashEntries('/a.zip', entries, new AbortController().signal);

  expect(ParapetArchives.hashEntries).toHaveBeenCalledWith(
    expect.any(Number),
    '/a.zip',
    [1, 2, 3, 1, 1, 2, 3, 0],
  );
});

it('cancels the running operation when the signal aborts', async () => {
  const controller = new AbortController();
  ParapetArchives.hashEntries.mockRejectedValueOnce({ code: 'io_error' });

  const hashing = zipEntries.hashEntries('/a.zip', [ENTRY], controller.signal);
  controller.abort();

  await expect(hashing).rejects.toMatchObject({ name: 'FileError', code: 'io_error' });
  const [operationId] = ParapetArchives.hashEntries.mock.calls[0];
  expect(ParapetArchives.cancelOperation).toHaveBeenCalledWith(operationId);
});

it('starts nothing after the signal has aborted', async () => {
  const hashing = zipEntries.hashEntries('/a.zip', [ENTRY], AbortSignal.abort());

  await expect(hashing).rejects.toMatchObject({ code: 'io_error' });
  expect(ParapetArchives.hashEntries).not.toHaveBeenCalled();
});

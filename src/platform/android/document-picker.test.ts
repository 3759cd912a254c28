import { getDocumentAsync } from 'expo-document-picker';

import { ParapetFiles } from '../../../modules/parapet-files';
import { documentPicker } from './document-picker';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('../../../modules/parapet-files', () => ({
  ParapetFiles: { copyDocumentToCache: jest.fn(), deleteFile: jest.fn() },
}));

it('returns no documents if the user cancels', async () => {
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

  await expect(documentPicker.pickDocuments()).resolves.toEqual([]);
});

it('deletes earlier copies if a later copy fails', async () => {
  const assets = ['a', 'b'].map((name) => ({
    name,
    uri: `content://test/${name}`,
    lastModified: 0,
  }));
  jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: false, assets });
  jest
    .mocked(ParapetFiles.copyDocumentToCache)
    .mockResolvedValueOnce('/cache/a')
    .mockRejectedValueOnce({ code: 'disk_full' });

  await expect(documentPicker.pickDocuments()).rejects.toMatchObject({ code: 'disk_full' });
  expect(ParapetFiles.deleteFile).toHaveBeenCalledWith('/cache/a');
});

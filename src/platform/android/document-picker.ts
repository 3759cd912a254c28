import { getDocumentAsync } from 'expo-document-picker';

import { ParapetFiles } from '../../../modules/parapet-files';
import type { DocumentPicker, PickedDocument } from '../document-picker';
import { files, translateFileError } from './file-system';

export const documentPicker: DocumentPicker = {
  async pickDocuments() {
    // The library would copy on the main thread, where a large or remote file freezes the app.
    const { assets } = await getDocumentAsync({ multiple: true, copyToCacheDirectory: false });
    const documents: PickedDocument[] = [];
    try {
      for (const { name, uri } of assets ?? []) {
        const copyPath = await translateFileError(uri, () => ParapetFiles.copyDocumentToCache(uri));
        documents.push({ name, copyPath });
      }
    } catch (error) {
      await Promise.all(documents.map(({ copyPath }) => files.deleteFile(copyPath)));
      throw error;
    }
    return documents;
  },
};

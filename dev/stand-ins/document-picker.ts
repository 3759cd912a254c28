import type { DocumentPicker } from '../../src/platform/document-picker';
import type { InMemoryFileSystem } from './file-system';
import { PRIVATE_DIRECTORIES } from './paths';

interface SimulatedDocument {
  name: string;
  bytes: Uint8Array | string;
}

export interface SimulatedDocumentPicker extends DocumentPicker {
  /** Sets what the user picks the next time only. */
  setNextDocuments(documents: SimulatedDocument[]): void;
  /** Sets what the user picks at other times. By default the user cancels. */
  setPickHandler(handler: () => Promise<SimulatedDocument[]>): void;
}

export function createDocumentPicker(files: InMemoryFileSystem): SimulatedDocumentPicker {
  let nextDocuments: SimulatedDocument[] | null = null;
  let askUser = async (): Promise<SimulatedDocument[]> => [];
  let copyCount = 0;

  return {
    async pickDocuments() {
      const documents = nextDocuments ?? (await askUser());
      nextDocuments = null;
      return documents.map(({ name, bytes }) => {
        copyCount += 1;
        const copyPath = `${PRIVATE_DIRECTORIES.cache}/DocumentPicker/${copyCount}`;
        files.writeFile(copyPath, bytes);
        return { name, copyPath };
      });
    },
    setNextDocuments(documents) {
      nextDocuments = documents;
    },
    setPickHandler(handler) {
      askUser = handler;
    },
  };
}

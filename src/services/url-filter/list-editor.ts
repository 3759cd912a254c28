import type { MirroredDocument } from '../../storage/mirrored-document';
import type { ServiceContext } from '../service-context';
import type { FilterSettings, ListName, SiteLists } from './filter-settings';
import { parseListText } from './list-text';
import { addItems, type AdditionReport, getOtherList, removeHost } from './site-lists';

/** In bytes for a file and in UTF-16 code units for pasted text. It holds a full list of long URLs. */
export const MAX_IMPORT_SIZE = 250_000;
/** Bounds the time for which an import blocks the JavaScript thread. */
export const MAX_IMPORT_ITEM_COUNT = 10_000;

export class ImportError extends Error {
  override name = 'ImportError';
  readonly code: 'too_large' | 'not_text';

  constructor(code: ImportError['code']) {
    super(`The list import failed with code "${code}"`);
    this.code = code;
  }
}

export interface ListEditor {
  /** Adds every site in `text`, in one write. Rejects with `ImportError` past either import limit. */
  addSites(list: ListName, text: string): Promise<AdditionReport>;
  /** Takes `host` from the other list. If `list` refuses it, both lists stay as they are. */
  moveSite(list: ListName, host: string): Promise<AdditionReport>;
  removeSite(list: ListName, host: string): Promise<void>;
  /** Returns the text of the files that the user picks, or null on cancel. Rejects with `ImportError`. */
  pickListText(): Promise<string | null>;
}

export function createListEditor(
  { platform, guard }: ServiceContext,
  settings: MirroredDocument<FilterSettings>,
): ListEditor {
  const { documentPicker, files } = platform;

  async function updateLists(transform: (lists: SiteLists) => SiteLists): Promise<void> {
    await guard.requireSettingsAccess();
    await settings.update((value) => ({ ...value, lists: transform(value.lists) }));
  }

  async function applyAddition(
    addToLists: (lists: SiteLists) => ReturnType<typeof addItems>,
  ): Promise<AdditionReport> {
    let report: AdditionReport = { addedHosts: [], rejections: [] };
    await updateLists((lists) => {
      const result = addToLists(lists);
      report = result.report;
      return report.addedHosts.length > 0 ? result.lists : lists;
    });
    return report;
  }

  async function readTextFile(path: string): Promise<string> {
    const bytes = await files.readRange(path, 0, MAX_IMPORT_SIZE + 1);
    if (bytes.length > MAX_IMPORT_SIZE) {
      throw new ImportError('too_large');
    }
    const text = new TextDecoder().decode(bytes);
    if (text.includes('\0')) {
      throw new ImportError('not_text');
    }
    return text;
  }

  return {
    async addSites(list, text) {
      if (text.length > MAX_IMPORT_SIZE) {
        throw new ImportError('too_large');
      }
      const items = parseListText(text);
      if (items.length > MAX_IMPORT_ITEM_COUNT) {
        throw new ImportError('too_large');
      }
      return applyAddition((lists) => addItems(lists, list, items));
    },

    moveSite: (list, host) =>
      applyAddition((lists) =>
        addItems(removeHost(lists, getOtherList(list), host), list, [
          { lineNumber: 1, text: host },
        ]),
      ),

    removeSite: (list, host) => updateLists((lists) => removeHost(lists, list, host)),

    async pickListText() {
      const paths = (await documentPicker.pickDocuments()).map(({ copyPath }) => copyPath);
      try {
        return paths.length === 0 ? null : (await Promise.all(paths.map(readTextFile))).join('\n');
      } finally {
        await Promise.all(paths.map((path) => files.deleteFile(path)));
      }
    },
  };
}

import { usePreventRemove } from '@react-navigation/native';
import { useMutation, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { Services } from '../../services/create-services';
import type { BrowserEntry } from '../../services/files/file-browser';
import { useStackNavigation } from '../routes';
import { useScanStart } from '../scanner/useScanner';
import { useServices } from '../shared/services-context';
import { useServiceQuery } from '../shared/useServiceQuery';
import { isPathSelected, type Selection, togglePath } from './selection';

export type Entry =
  | BrowserEntry
  | { type: 'volume'; name: string; path: string; isRemovable: boolean };

interface FileBrowser {
  /** Undefined at the list of volumes. */
  directory: Entry | undefined;
  query: UseQueryResult<Entry[]>;
  selectedCount: number;
  isSelected: (path: string) => boolean;
  toggleSelection: (path: string) => void;
  openDirectory: (entry: Entry) => void;
  scanSelection: () => void;
  pickDocuments: () => void;
}

interface OpenDirectory {
  entry: Entry;
  /** The paths in the listing from which it was opened. */
  siblingPaths: string[];
}

interface DirectoryStack extends Pick<FileBrowser, 'directory' | 'query' | 'openDirectory'> {
  stack: OpenDirectory[];
  listEntryPaths: () => string[];
}

async function listVolumeEntries({ fileBrowser }: Services): Promise<Entry[]> {
  const volumes = await fileBrowser.listVolumes();
  return volumes.map(({ label, ...volume }) => ({ ...volume, type: 'volume', name: label }));
}

/** Navigation from the list of volumes into their directories. */
export function useDirectoryStack(): DirectoryStack {
  const { fileBrowser } = useServices();
  const navigation = useStackNavigation();
  const [stack, setStack] = useState<OpenDirectory[]>([]);
  const directory = stack.at(-1)?.entry;
  const query = useServiceQuery<Entry[]>(
    ['permissions', 'directory', directory?.path ?? null],
    (services) =>
      directory ? fileBrowser.listEntries(directory.path) : listVolumeEntries(services),
  );
  const listEntryPaths = (): string[] => query.data?.map(({ path }) => path) ?? [];

  // Back leaves the open directory before it leaves the screen.
  usePreventRemove(stack.length > 0, ({ data: { action } }) => {
    if (action.type === 'GO_BACK' || action.type === 'POP') {
      setStack(stack.slice(0, -1));
    } else {
      navigation.dispatch(action);
    }
  });

  return {
    stack,
    directory,
    query,
    listEntryPaths,
    openDirectory: (entry) => setStack([...stack, { entry, siblingPaths: listEntryPaths() }]),
  };
}

export function useFileBrowser(): FileBrowser {
  const { fileBrowser } = useServices();
  const startScan = useScanStart('replace');
  const { stack, directory, query, listEntryPaths, openDirectory } = useDirectoryStack();
  const [selection, setSelection] = useState<Selection>(new Set());

  const picker = useMutation({
    mutationFn: () => fileBrowser.pickDocuments(),
    onSuccess(documents) {
      if (documents.length > 0) {
        startScan({ type: 'custom', paths: [...selection], documents });
      }
    },
  });

  function toggleSelection(path: string): void {
    const listings = new Map(
      stack.map(({ entry }, index) => [
        entry.path,
        stack[index + 1]?.siblingPaths ?? listEntryPaths(),
      ]),
    );
    setSelection(togglePath(selection, path, listings));
  }

  return {
    directory,
    query,
    selectedCount: selection.size,
    isSelected: (path) => isPathSelected(selection, path),
    toggleSelection,
    openDirectory,
    scanSelection: () => startScan({ type: 'custom', paths: [...selection] }),
    pickDocuments: () => picker.mutate(),
  };
}

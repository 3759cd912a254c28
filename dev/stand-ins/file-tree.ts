import { FileError } from '../../src/platform/file-system';
import { getParentDirectory, joinPath } from '../../src/services/files/paths';

/** The file system sets `changedAt` when it links a node into the tree. */
export type FileNode = { modifiedAt: number; changedAt?: number } & (
  | { type: 'file'; bytes: Uint8Array }
  | { type: 'directory'; children: Map<string, FileNode> }
  | { type: 'link'; target: string }
);

export type DirectoryNode = Extract<FileNode, { type: 'directory' }>;

/** Linux's MAXSYMLINKS. */
const MAX_LINK_COUNT = 40;

export function createDirectoryNode(modifiedAt: number): DirectoryNode {
  return { type: 'directory', children: new Map(), modifiedAt };
}

export function splitPath(path: string): string[] {
  return path.split('/').filter((name) => name !== '' && name !== '.');
}

/** Returns the node at `path` without following links. */
export function findNode(root: DirectoryNode, path: string): FileNode | undefined {
  return splitPath(path).reduce<FileNode | undefined>(
    (node, name) => (node?.type === 'directory' ? node.children.get(name) : undefined),
    root,
  );
}

/** Follows links and `..` as `realpath` does. The returned path need not exist. */
export function getCanonicalPath(root: DirectoryNode, path: string): string {
  const pendingNames = splitPath(path);
  let canonicalPath = '/';
  let linkCount = 0;
  for (let name = pendingNames.shift(); name !== undefined; name = pendingNames.shift()) {
    const childPath =
      name === '..' ? getParentDirectory(canonicalPath) : joinPath(canonicalPath, name);
    const node = findNode(root, childPath);
    if (node?.type !== 'link') {
      canonicalPath = childPath;
      continue;
    }
    linkCount += 1;
    if (linkCount > MAX_LINK_COUNT) {
      throw new FileError('io_error', path);
    }
    pendingNames.unshift(...splitPath(node.target));
    canonicalPath = node.target.startsWith('/') ? '/' : canonicalPath;
  }
  return canonicalPath;
}

export function listFilePaths(node: FileNode | undefined, path: string): string[] {
  if (node?.type === 'directory') {
    return [...node.children].flatMap(([name, child]) =>
      listFilePaths(child, joinPath(path, name)),
    );
  }
  return node?.type === 'file' ? [path] : [];
}

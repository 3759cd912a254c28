import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, concatBytes } from '@noble/hashes/utils.js';
import { strToU8 } from 'fflate';

import type { Clock } from '../../src/platform/clock';
import {
  type DirectoryListing,
  FileError,
  type FileErrorCode,
  type FileHash,
  type FileInfo,
  type FileSystem,
  type FileWriter,
  type PathFailure,
} from '../../src/platform/file-system';
import { getFileName, getParentDirectory, joinPath } from '../../src/services/files/paths';
import {
  createDirectoryNode,
  type DirectoryNode,
  type FileNode,
  findNode,
  getCanonicalPath,
  listFilePaths,
  splitPath,
} from './file-tree';
import { createZipDetector } from './zip-detector';

interface FileSystemOptions {
  root: DirectoryNode;
  clock: Clock;
  isAccessible: (path: string) => boolean;
  onChange: () => void;
}

/** The synchronous methods act as the user or another app does: no injected fault applies to them. */
export class InMemoryFileSystem implements FileSystem {
  /** Every path passed to `hashFiles`, in call order. */
  readonly hashedPaths: string[] = [];
  private readonly pathErrors = new Map<string, FileErrorCode>();
  private readonly options: FileSystemOptions;
  private isDiskFull = false;
  private hashDelayMs = 0;

  constructor(options: FileSystemOptions) {
    this.options = options;
  }

  /** Creates missing parent directories. */
  writeFile(path: string, content: Uint8Array | string, modifiedAt = this.getTime()): void {
    const bytes = typeof content === 'string' ? strToU8(content) : content.slice();
    this.createDirectory(getParentDirectory(path));
    this.setNode(path, { type: 'file', bytes, modifiedAt });
  }

  readFile(path: string): Uint8Array | null {
    const node = findNode(this.options.root, getCanonicalPath(this.options.root, path));
    return node?.type === 'file' ? node.bytes.slice() : null;
  }

  getModificationTime(path: string): number {
    return this.getNode(path).modifiedAt;
  }

  /** Removes a file, a link or a directory with its content. */
  removePath(path: string): void {
    this.findParent(path)?.children.delete(getFileName(path));
    this.options.onChange();
  }

  /** Creates missing parent directories. */
  createDirectory(path: string): void {
    let currentPath = '/';
    for (const name of splitPath(getCanonicalPath(this.options.root, path))) {
      currentPath = joinPath(currentPath, name);
      if (!findNode(this.options.root, currentPath)) {
        this.setNode(currentPath, createDirectoryNode(this.getTime()));
      }
    }
  }

  createLink(path: string, target: string): void {
    this.createDirectory(getParentDirectory(path));
    this.setNode(path, { type: 'link', target, modifiedAt: this.getTime() });
  }

  /** Returns the sorted paths of the regular files at any depth below `directory`. */
  listFilePaths(directory: string): string[] {
    return listFilePaths(findNode(this.options.root, directory), directory).sort();
  }

  /** Makes reading or changing `path` fail. Its metadata stays visible, as after `chmod 000`. */
  setPathError(path: string, code: FileErrorCode | null): void {
    if (code === null) {
      this.pathErrors.delete(path);
    } else {
      this.pathErrors.set(path, code);
    }
  }

  setDiskFull(isDiskFull: boolean): void {
    this.isDiskFull = isDiskFull;
  }

  /** Makes hashing take `delayMs` of clock time for each file. */
  setHashDelay(delayMs: number): void {
    this.hashDelayMs = delayMs;
  }

  async resolvePaths(paths: readonly string[]): Promise<(FileInfo | PathFailure)[]> {
    return paths.map((path) =>
      catchFailure(path, () => {
        const canonicalPath = this.resolveAccessiblePath(path);
        return createFileInfo(canonicalPath, this.getNode(canonicalPath));
      }),
    );
  }

  async listDirectories(paths: readonly string[]): Promise<(DirectoryListing | PathFailure)[]> {
    return paths.map((path) =>
      catchFailure(path, () => {
        const node = this.getNode(this.resolveUsablePath(path));
        if (node.type !== 'directory') {
          throw new FileError('io_error', path);
        }
        const entries = [...node.children].map(([name, child]) =>
          createFileInfo(joinPath(path, name), child),
        );
        return { path, entries };
      }),
    );
  }

  async hashFiles(
    paths: readonly string[],
    signal?: AbortSignal,
  ): Promise<(FileHash | PathFailure)[]> {
    const results: (FileHash | PathFailure)[] = [];
    for (const path of paths) {
      this.hashedPaths.push(path);
      if (this.hashDelayMs > 0 && !signal?.aborted) {
        await this.waitForHashDelay(signal);
      }
      results.push(
        signal?.aborted
          ? { path, error: 'io_error' }
          : catchFailure(path, () => createFileHash(path, this.openFile(path))),
      );
    }
    return results;
  }

  async readRange(path: string, offset: number, length: number): Promise<Uint8Array> {
    return this.openFile(path).bytes.slice(offset, offset + length);
  }

  async openWriter(path: string): Promise<FileWriter> {
    const parts: Uint8Array[] = [];
    const storeParts = (): void => {
      this.setNode(path, {
        type: 'file',
        bytes: concatBytes(...parts),
        modifiedAt: this.getTime(),
      });
    };
    this.resolveUsablePath(path);
    storeParts();
    return {
      write: async (bytes) => {
        this.assertFreeSpace(path);
        parts.push(bytes.slice());
      },
      close: async () => storeParts(),
    };
  }

  async copyFile(sourcePath: string, targetPath: string): Promise<void> {
    const source = this.openFile(sourcePath);
    this.assertUnusedPath(targetPath);
    this.assertFreeSpace(targetPath);
    this.setNode(targetPath, { ...source });
  }

  async renameFile(sourcePath: string, targetPath: string): Promise<void> {
    const source = this.openFile(sourcePath);
    this.assertUnusedPath(targetPath);
    this.setNode(targetPath, source);
    this.removePath(sourcePath);
  }

  async deleteFile(path: string): Promise<void> {
    this.resolveUsablePath(path);
    if (this.findParent(path)?.children.get(getFileName(path))?.type === 'directory') {
      throw new FileError('io_error', path);
    }
    this.removePath(path);
  }

  private getTime(): number {
    return this.options.clock.getWallTime();
  }

  private waitForHashDelay(signal: AbortSignal | undefined): Promise<void> {
    return new Promise((resolve) => {
      const finish = (): void => {
        cancelTimer();
        signal?.removeEventListener('abort', finish);
        resolve();
      };
      const cancelTimer = this.options.clock.startTimer(this.hashDelayMs, finish);
      signal?.addEventListener('abort', finish);
    });
  }

  private resolveAccessiblePath(path: string): string {
    const canonicalPath = getCanonicalPath(this.options.root, path);
    if (!this.options.isAccessible(canonicalPath)) {
      throw new FileError('permission_denied', path);
    }
    return canonicalPath;
  }

  private resolveUsablePath(path: string): string {
    const canonicalPath = this.resolveAccessiblePath(path);
    const code = this.pathErrors.get(canonicalPath);
    if (code) {
      throw new FileError(code, path);
    }
    return canonicalPath;
  }

  private getNode(canonicalPath: string): FileNode {
    const node = findNode(this.options.root, canonicalPath);
    if (!node) {
      throw new FileError('not_found', canonicalPath);
    }
    return node;
  }

  private openFile(path: string): Extract<FileNode, { type: 'file' }> {
    const node = this.getNode(this.resolveUsablePath(path));
    if (node.type !== 'file') {
      throw new FileError('io_error', path);
    }
    return node;
  }

  private findParent(path: string): DirectoryNode | undefined {
    const { root } = this.options;
    const parent = findNode(root, getCanonicalPath(root, getParentDirectory(path)));
    return parent?.type === 'directory' ? parent : undefined;
  }

  private setNode(path: string, node: FileNode): void {
    const parent = this.findParent(path);
    if (!parent) {
      throw new FileError('not_found', path);
    }
    parent.children.set(getFileName(path), { ...node, changedAt: this.getTime() });
    this.options.onChange();
  }

  private assertUnusedPath(path: string): void {
    this.resolveUsablePath(path);
    if (this.findParent(path)?.children.has(getFileName(path))) {
      throw new FileError('already_exists', path);
    }
  }

  private assertFreeSpace(path: string): void {
    if (this.isDiskFull) {
      throw new FileError('disk_full', path);
    }
  }
}

function createFileInfo(path: string, node: FileNode): FileInfo {
  const sizeBytes = node.type === 'file' ? node.bytes.length : 0;
  const { type, modifiedAt, changedAt = modifiedAt } = node;
  const fingerprint = `${sizeBytes}:${modifiedAt}:${changedAt}`;
  return { path, type, sizeBytes, modifiedAt, changedAt, fingerprint };
}

function createFileHash(path: string, node: Extract<FileNode, { type: 'file' }>): FileHash {
  const { sizeBytes, fingerprint } = createFileInfo(path, node);
  const detector = createZipDetector();
  detector.update(node.bytes);
  const isZipCandidate = detector.isZipCandidate();
  return { path, sha256: bytesToHex(sha256(node.bytes)), sizeBytes, isZipCandidate, fingerprint };
}

function catchFailure<Result>(path: string, getResult: () => Result): Result | PathFailure {
  try {
    return getResult();
  } catch (error) {
    if (error instanceof FileError) {
      return { path, error: error.code };
    }
    throw error;
  }
}

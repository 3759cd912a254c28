export interface Sharing {
  /**
   * Opens the system's share sheet for a file in the cache directory, under the file's own name. The receiving app
   * may read it after this resolves, so overwrite the file at the next export instead of deleting it.
   */
  shareFile(path: string, mimeType: string): Promise<void>;
}

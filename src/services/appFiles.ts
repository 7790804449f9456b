/**
 * A path inside the app's sandbox: the root, then one segment per level.
 * Persist paths, never URIs: iOS relocates the sandbox on an app update.
 */
export type AppPath = readonly ['cache' | 'documents', string, ...string[]];

export interface FileWriter {
  /** The caller may reuse `bytes` once the promise resolves. */
  append(bytes: Uint8Array): Promise<void>;
  /** Resolves to the URI of the file. */
  close(): Promise<string>;
}

/**
 * The app's own files. Methods that write create missing parent directories
 * and expect a `path` that does not exist yet.
 */
export interface AppFiles {
  openWriter(path: AppPath): Promise<FileWriter>;
  /** Copies natively and resolves to the URI of the copy. */
  copyFile(sourceUri: string, path: AppPath): Promise<string>;
  /** Resolves to null when no file exists at `path`. */
  findFileUri(path: AppPath): Promise<string | null>;
  /** Resolves to an empty array when no directory exists at `path`. */
  listNames(path: AppPath): Promise<string[]>;
  /** Deletes a file or a directory tree. A missing `path` is not an error. */
  deletePath(path: AppPath): Promise<void>;
  /** Deletes a file that a service created in the cache. Ignores other URIs. */
  deleteTemporaryFile(uri: string): Promise<void>;
  /** The total size in bytes of the files that `clearCache` deletes. */
  getCacheSize(): Promise<number>;
  /** Deletes shared copies, picker copies and temporary files. */
  clearCache(): Promise<void>;
}

export interface OutputDirectory {
  uri: string;
  name: string;
}

export interface WrittenFileInfo {
  name: string;
  sizeBytes: number;
}

/** A handle to a new file. No other file in a directory can be modified. */
export interface NewFile {
  copyFrom(sourceUri: string): Promise<void>;
  /** Queries the provider, which may have renamed or truncated the file. */
  readInfo(): Promise<WrittenFileInfo>;
  discard(): Promise<void>;
}

/** Access to a user-selected directory. Errors carry the provider's message. */
export interface OutputStorage {
  /** Whether a directory URI remains usable after the process ends. */
  hasPersistentAccess: boolean;
  /** Resolves to null when the picker is cancelled. */
  pickDirectory(): Promise<OutputDirectory | null>;
  /** Lists files and subdirectories. Rejects when the listing fails. */
  listNames(directoryUri: string): Promise<string[]>;
  /** Whether a file or subdirectory occupies `name` at this moment. */
  hasEntry(directoryUri: string, name: string): Promise<boolean>;
  /** Never replaces an existing entry. */
  createFile(
    directoryUri: string,
    name: string,
    mimeType: string,
  ): Promise<NewFile>;
}

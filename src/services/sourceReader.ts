/** Read-only access to any URI that another service returned. */
export interface SourceReader {
  getSize(uri: string): Promise<number>;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readRange(uri: string, offset: number, length: number): Promise<Uint8Array>;
}

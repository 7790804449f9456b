export interface SharedFile {
  /** A file in the app's cache whose last path segment is `name`. */
  uri: string;
  name: string;
  mimeType: string;
}

export interface ShareSheet {
  /** Opens one sheet for all files. Not every system reports a dismissal. */
  shareFiles(files: SharedFile[]): Promise<'shared' | 'dismissed'>;
}

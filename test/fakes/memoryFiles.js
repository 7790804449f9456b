/** A `SourceReader` and `AppFiles` over one map from URI to bytes. */
export function createMemoryFiles() {
  const files = new Map();
  const getUri = (path) => path.join('/');
  const listUris = (rootUri) =>
    [...files.keys()].filter((uri) => `${uri}/`.startsWith(`${rootUri}/`));
  const deleteTree = (rootUri) =>
    listUris(rootUri).forEach((uri) => files.delete(uri));

  function readFile(uri) {
    if (!files.has(uri)) throw new Error(`uri ${uri} does not exist`);
    return files.get(uri);
  }

  const sourceReader = {
    getSize: async (uri) => readFile(uri).length,
    readRange: async (uri, offset, length) =>
      new Uint8Array(readFile(uri).subarray(offset, offset + length)),
  };

  const appFiles = {
    async openWriter(path) {
      const uri = getUri(path);
      files.set(uri, Buffer.alloc(0));
      return {
        append: async (bytes) =>
          void files.set(uri, Buffer.concat([readFile(uri), bytes])),
        close: async () => uri,
      };
    },
    async copyFile(sourceUri, path) {
      files.set(getUri(path), Buffer.from(readFile(sourceUri)));
      return getUri(path);
    },
    findFileUri: async (path) =>
      files.has(getUri(path)) ? getUri(path) : null,
    listNames: async (path) =>
      listUris(getUri(path)).map((uri) => uri.split('/')[path.length]),
    deletePath: async (path) => deleteTree(getUri(path)),
    async deleteTemporaryFile(uri) {
      if (uri.startsWith('cache/')) files.delete(uri);
    },
    getCacheSize: async () =>
      Buffer.concat(listUris('cache').map(readFile)).length,
    clearCache: async () => deleteTree('cache'),
  };

  return { files, readFile, listUris, sourceReader, appFiles };
}

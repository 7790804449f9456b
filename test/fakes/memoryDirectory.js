export const DIRECTORY = { uri: 'directory/Lisbon', name: 'Lisbon' };

/**
 * An `OutputStorage` that renames on a clash, as Android's providers do.
 * `getFault(operation, name)` runs before each operation. It may throw, or
 * return "rename" for createFile, and "truncate" or "fill" for copyFrom.
 */
export function createMemoryDirectory(readFile, getFault = () => null) {
  const entries = new Map();

  function createHandle(name) {
    return {
      async copyFrom(sourceUri) {
        const fault = getFault('copyFrom', name);
        const bytes = readFile(sourceUri);
        const isPartial = fault === 'truncate' || fault === 'fill';
        entries.set(
          name,
          Buffer.from(isPartial ? bytes.subarray(0, bytes.length / 2) : bytes),
        );
        if (fault === 'fill') throw new Error('No space left on device');
      },
      async readInfo() {
        getFault('readInfo', name);
        return { name, sizeBytes: entries.get(name).length };
      },
      async discard() {
        getFault('discard', name);
        entries.delete(name);
      },
    };
  }

  const outputStorage = {
    hasPersistentAccess: true,
    pickDirectory: async () => DIRECTORY,
    async listNames() {
      getFault('listNames');
      return [...entries.keys()];
    },
    async hasEntry(directoryUri, name) {
      getFault('hasEntry', name);
      return entries.has(name);
    },
    async createFile(directoryUri, requestedName) {
      const renameFile = (name) => name.replace(/\.\w+$/, ' (1)$&');
      let name =
        getFault('createFile', requestedName) === 'rename'
          ? renameFile(requestedName)
          : requestedName;
      while (entries.has(name)) name = renameFile(name);
      entries.set(name, Buffer.alloc(0));
      return createHandle(name);
    },
  };

  return { entries, outputStorage };
}

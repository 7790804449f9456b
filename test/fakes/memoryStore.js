export function createMemoryStore(initialEntries = {}) {
  const entries = new Map(Object.entries(initialEntries));
  return {
    get: async (key) => entries.get(key) ?? null,
    set: async (key, value) => void entries.set(key, value),
    delete: async (key) => void entries.delete(key),
    list: async (keyPrefix) =>
      [...entries]
        .filter(([key]) => key.startsWith(keyPrefix))
        .map(([key, value]) => ({ key, value })),
  };
}

export interface StoreEntry {
  key: string;
  value: string;
}

/** Holds JSON strings under keys such as `preset:<id>` and `setting:<key>`. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  list(keyPrefix: string): Promise<StoreEntry[]>;
  delete(key: string): Promise<void>;
}

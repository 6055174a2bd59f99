export interface KeyValueStorage {
  /** Resolves to null if `key` has no value. */
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  /** Not atomic. On iOS every call rewrites an index of all keys, so bulk writes must use these. */
  setItems(entries: [key: string, value: string][]): Promise<void>;
  removeItems(keys: string[]): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
}

/** Accepts any string as a key. Operations take effect in the order of their calls. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface EnumerableKeyValueStorage extends KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
}

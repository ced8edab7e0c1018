export type StorageEntry = [key: string, value: string];

export interface KeyValueStorage {
  getAllKeys(): Promise<readonly string[]>;
  /** Resolves with one item per key, in the order of `keys`; null for a missing key. */
  multiGet(keys: string[]): Promise<(string | null)[]>;
  /** Not atomic: after a rejection, any subset of `entries` may have been written. */
  multiSet(entries: StorageEntry[]): Promise<void>;
  multiRemove(keys: string[]): Promise<void>;
}

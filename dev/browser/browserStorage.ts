import { createStore, delMany, getMany, keys, setMany } from "idb-keyval";

import type { KeyValueStorage } from "src/services/storage/KeyValueStorage";

/** IndexedDB, because AsyncStorage's 5 MB of localStorage cannot hold ten years of sample data. */
export function createBrowserStorage(databaseName: string): KeyValueStorage {
  const store = createStore(databaseName, "values");
  return {
    getAllKeys: () => keys<string>(store),
    async multiGet(storageKeys) {
      const values = await getMany<string | undefined>(storageKeys, store);
      return values.map((value) => value ?? null);
    },
    multiSet: (entries) => setMany(entries, store),
    multiRemove: (storageKeys) => delMany(storageKeys, store),
  };
}

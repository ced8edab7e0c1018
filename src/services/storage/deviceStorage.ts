import AsyncStorage from "@react-native-async-storage/async-storage";

import type { KeyValueStorage } from "src/services/storage/KeyValueStorage";

export const deviceStorage: KeyValueStorage = {
  getAllKeys: () => AsyncStorage.getAllKeys(),
  async multiGet(keys) {
    // Android returns the pairs in database order, not in the order of `keys`.
    const valuesByKey = new Map(await AsyncStorage.multiGet(keys));
    return keys.map((key) => valuesByKey.get(key) ?? null);
  },
  multiSet: (entries) => AsyncStorage.multiSet(entries),
  multiRemove: (keys) => AsyncStorage.multiRemove(keys),
};

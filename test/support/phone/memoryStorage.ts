/** A KeyValueStorage in memory that records its calls and can be made to fail. */
export function createMemoryStorage() {
  const storage = {
    values: new Map<string, string>(),
    readCount: 0,
    /** The entries of every successful write, oldest first. */
    writtenEntries: [] as [string, string][],
    /** Reading a key for which this returns true rejects. */
    shouldFailRead: (() => false) as (key: string) => boolean,
    /** Writing or removing a key for which this returns true rejects; earlier keys are written. */
    shouldFailWrite: (() => false) as (key: string) => boolean,

    async getAllKeys() {
      storage.readCount += 1;
      return [...storage.values.keys()];
    },
    async multiGet(keys) {
      storage.readCount += 1;
      if (keys.some((key) => storage.shouldFailRead(key))) {
        throw new Error("Injected read failure");
      }
      return keys.map((key) => storage.values.get(key) ?? null);
    },
    async multiSet(entries) {
      for (const [key, value] of entries) {
        if (storage.shouldFailWrite(key)) {
          throw new Error("Injected write failure");
        }
        storage.values.set(key, value);
        storage.writtenEntries.push([key, value]);
      }
    },
    async multiRemove(keys) {
      for (const key of keys) {
        if (storage.shouldFailWrite(key)) {
          throw new Error("Injected write failure");
        }
        storage.values.delete(key);
      }
    },
  };
  return storage;
}

import * as v from "valibot";

import type { JsonStorage } from "src/services/database/jsonStorage";

/**
 * A stored list of key suffixes that avoids a scan of all keys. It is always a superset: add a
 * suffix before writing its key and remove it afterwards, so an interrupted write hides nothing.
 */
interface KeyIndex {
  read(): Promise<string[]>;
  add(suffixes: string[]): Promise<void>;
  remove(suffixes: string[]): Promise<void>;
}

const suffixesSchema = v.array(v.string());

export function createKeyIndex(
  jsonStorage: JsonStorage,
  indexKey: string,
  keyPrefix: string,
): KeyIndex {
  async function read(): Promise<string[]> {
    const { status, value } = await jsonStorage.readValue(indexKey, suffixesSchema);
    return status === "invalid" ? jsonStorage.listKeySuffixes(keyPrefix) : (value ?? []);
  }

  async function update(getNextSuffixes: (suffixes: string[]) => string[]): Promise<void> {
    const suffixes = await read();
    const nextSuffixes = getNextSuffixes(suffixes);
    if (nextSuffixes.length !== suffixes.length) {
      await jsonStorage.writeValues([[indexKey, nextSuffixes]]);
    }
  }

  return {
    read,
    async add(addedSuffixes) {
      if (addedSuffixes.length > 0) {
        await update((suffixes) => [...new Set([...suffixes, ...addedSuffixes])]);
      }
    },
    async remove(removedSuffixes) {
      if (removedSuffixes.length > 0) {
        const removedSet = new Set(removedSuffixes);
        await update((suffixes) => suffixes.filter((suffix) => !removedSet.has(suffix)));
      }
    },
  };
}

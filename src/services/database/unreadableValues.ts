import { TABLE_NAMES } from "contracts/rows";
import {
  GATE_EVENT_DAY_PREFIX,
  getRowKeyPrefix,
  QUARANTINE_PREFIX,
} from "src/services/database/storageKeys";
import type { KeyValueStorage } from "src/services/storage/KeyValueStorage";

interface UnreadableValue {
  key: string;
  text: string;
}

const ROW_PREFIXES = [...TABLE_NAMES.map((table) => getRowKeyPrefix(table)), GATE_EVENT_DAY_PREFIX];

/** Resolves with the stored text of the rows at `invalidKeys` and of every quarantined row. */
export async function readUnreadableValues(
  storage: KeyValueStorage,
  invalidKeys: string[],
): Promise<UnreadableValue[]> {
  const allKeys = await storage.getAllKeys();
  const keys = [
    ...invalidKeys,
    ...allKeys.filter((key) => key.startsWith(QUARANTINE_PREFIX)),
  ].filter((key) => ROW_PREFIXES.some((prefix) => key.includes(prefix)));
  const texts = keys.length > 0 ? await storage.multiGet(keys) : [];
  return keys.flatMap((key, index) => {
    const text = texts[index] ?? null;
    return text === null ? [] : [{ key, text }];
  });
}

import * as v from "valibot";

import type { Clock } from "src/services/clock/Clock";
import { getQuarantineKey } from "src/services/database/storageKeys";
import type { KeyValueStorage, StorageEntry } from "src/services/storage/KeyValueStorage";

type JsonEntry = [key: string, value: unknown];

export type StoredValue<Value> =
  { status: "valid"; value: Value } | { status: "missing" | "invalid"; value: undefined };

/** Validated JSON values. A storage failure rejects; it never reads as a missing value. */
export interface JsonStorage {
  /** Resolves with the part after `prefix` of each key that starts with it. */
  listKeySuffixes(prefix: string): Promise<string[]>;
  readValue<Value>(key: string, schema: Schema<Value>): Promise<StoredValue<Value>>;
  readValues<Value>(keys: string[], schema: Schema<Value>): Promise<StoredValue<Value>[]>;
  /** A value that was read as invalid is copied to a quarantine key before it is replaced. */
  writeValues(entries: JsonEntry[]): Promise<void>;
  removeValues(keys: string[]): Promise<void>;
}

export type Schema<Value> = v.GenericSchema<unknown, Value>;

/** Throws if `value` would not read back. The message omits values, which may be journal text. */
export function assertValidValue<Value>(key: string, schema: Schema<Value>, value: Value): void {
  const { issues } = v.safeParse(schema, value);
  if (issues) {
    const paths = issues.map((issue) => v.getDotPath(issue) ?? "value").join(", ");
    throw new TypeError(`Cannot write ${key}: invalid ${paths}`);
  }
}

export function createJsonStorage(
  storage: KeyValueStorage,
  clock: Clock,
  onInvalidValue: (key: string) => void,
): JsonStorage {
  const invalidTextsByKey = new Map<string, string>();

  async function readValues<Value>(
    keys: string[],
    schema: Schema<Value>,
  ): Promise<StoredValue<Value>[]> {
    const texts = keys.length > 0 ? await storage.multiGet(keys) : [];
    const jsonSchema = v.pipe(v.string(), v.parseJson(), schema);
    return keys.map((key, index) => {
      const text = texts[index] ?? null;
      if (text === null) {
        return { status: "missing", value: undefined };
      }
      const result = v.safeParse(jsonSchema, text);
      if (result.success) {
        return { status: "valid", value: result.output };
      }
      invalidTextsByKey.set(key, text);
      onInvalidValue(key);
      return { status: "invalid", value: undefined };
    });
  }

  async function quarantineInvalidValues(keys: string[]): Promise<void> {
    for (const key of keys) {
      const invalidText = invalidTextsByKey.get(key);
      if (invalidText !== undefined) {
        await storage.multiSet([[getQuarantineKey(key, clock.now()), invalidText]]);
        invalidTextsByKey.delete(key);
      }
    }
  }

  return {
    readValues,
    async readValue(key, schema) {
      const [storedValue] = await readValues([key], schema);
      return storedValue ?? { status: "missing", value: undefined };
    },
    async listKeySuffixes(prefix) {
      const keys = await storage.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async writeValues(entries) {
      if (entries.length > 0) {
        await quarantineInvalidValues(entries.map(([key]) => key));
        await storage.multiSet(
          entries.map(([key, value]): StorageEntry => [key, JSON.stringify(value)]),
        );
      }
    },
    async removeValues(keys) {
      if (keys.length > 0) {
        await storage.multiRemove(keys);
        for (const key of keys) {
          invalidTextsByKey.delete(key);
        }
      }
    },
  };
}

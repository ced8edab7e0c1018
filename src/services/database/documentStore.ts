import { assertValidValue, type Schema, type StoredValue } from "src/services/database/jsonStorage";
import { DOCUMENT_PREFIX } from "src/services/database/storageKeys";
import type { StoreContext } from "src/services/database/TableStore";

/** A value that stays on this device, such as the settings or a draft. */
export interface DocumentDefinition<Value> {
  name: string;
  schema: Schema<Value>;
}

export interface DocumentStore {
  read<Value>(definition: DocumentDefinition<Value>): Promise<StoredValue<Value>>;
  /** Resolves with every valid document whose name starts with `namePrefix`. It scans all keys. */
  readAll<Value>(namePrefix: string, schema: Schema<Value>): Promise<Value[]>;
  write<Value>(definition: DocumentDefinition<Value>, value: Value): Promise<void>;
  /** Reads, transforms and writes with no other storage task in between. */
  update<Value>(
    definition: DocumentDefinition<Value>,
    getNextValue: (storedValue: Value | undefined) => Value,
  ): Promise<Value>;
  remove<Value>(definition: DocumentDefinition<Value>): Promise<void>;
}

export function createDocumentStore({ jsonStorage, enqueueTask }: StoreContext): DocumentStore {
  async function writeDocument<Value>(
    { name, schema }: DocumentDefinition<Value>,
    value: Value,
  ): Promise<void> {
    assertValidValue(name, schema, value);
    await jsonStorage.writeValues([[DOCUMENT_PREFIX + name, value]]);
  }

  return {
    read: ({ name, schema }) =>
      enqueueTask(() => jsonStorage.readValue(DOCUMENT_PREFIX + name, schema)),
    readAll: (namePrefix, schema) =>
      enqueueTask(async () => {
        const keyPrefix = DOCUMENT_PREFIX + namePrefix;
        const suffixes = await jsonStorage.listKeySuffixes(keyPrefix);
        const keys = suffixes.map((suffix) => keyPrefix + suffix);
        const storedValues = await jsonStorage.readValues(keys, schema);
        return storedValues.flatMap((stored) => (stored.status === "valid" ? [stored.value] : []));
      }),
    write: (definition, value) => enqueueTask(() => writeDocument(definition, value)),
    update: (definition, getNextValue) =>
      enqueueTask(async () => {
        const key = DOCUMENT_PREFIX + definition.name;
        const { value } = await jsonStorage.readValue(key, definition.schema);
        const nextValue = getNextValue(value);
        await writeDocument(definition, nextValue);
        return nextValue;
      }),
    remove: ({ name }) => enqueueTask(() => jsonStorage.removeValues([DOCUMENT_PREFIX + name])),
  };
}

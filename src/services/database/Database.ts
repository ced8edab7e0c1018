import * as v from "valibot";

import type { Row, TableName } from "contracts/rows";
import type { Clock } from "src/services/clock/Clock";
import { createTaskQueue, type EnqueueTask } from "src/services/concurrency/taskQueue";
import { createDocumentStore, type DocumentStore } from "src/services/database/documentStore";
import { createGateEventStore, type GateEventStore } from "src/services/database/gateEventStore";
import { createJsonStorage } from "src/services/database/jsonStorage";
import { createRowStore } from "src/services/database/rowStore";
import { DOCUMENT_PREFIX, FORMAT_VERSION_KEY, KEY_PREFIX } from "src/services/database/storageKeys";
import type { DatabaseObserver, TableStore } from "src/services/database/TableStore";
import { createThoughtCache, type ThoughtCache } from "src/services/database/thoughtCache";
import type { KeyValueStorage } from "src/services/storage/KeyValueStorage";

/** Increase this, and migrate in `open`, when a stored value would no longer be valid. */
const STORAGE_FORMAT_VERSION = 1;

export class NewerFormatError extends Error {
  override readonly name = "NewerFormatError";

  constructor(formatVersion: number) {
    super(`Stored formatVersion ${formatVersion} is newer than ${STORAGE_FORMAT_VERSION}`);
  }
}

export interface Database {
  /** Call first. If a later release wrote the data, it and all later calls reject with NewerFormatError. */
  open(): Promise<void>;
  tables: { [Table in TableName]: TableStore<Row<Table>> };
  /** The same object as `tables.gateEvents`, with its additional queries. */
  gateEvents: GateEventStore;
  documents: DocumentStore;
  thoughtCache: ThoughtCache;
  /** Removes every row, document and cached thought. The observer is not called. */
  clear(): Promise<void>;
}

export function createDatabase(
  storage: KeyValueStorage,
  clock: Clock,
  observer: DatabaseObserver,
): Database {
  const jsonStorage = createJsonStorage(storage, clock, observer.onInvalidValue);
  const enqueueUncheckedTask = createTaskQueue();
  let newerFormatError: NewerFormatError | undefined;
  const enqueueTask: EnqueueTask = (task) =>
    enqueueUncheckedTask(() => (newerFormatError ? Promise.reject(newerFormatError) : task()));
  const context = { jsonStorage, enqueueTask, observer };
  const gateEvents = createGateEventStore(context);

  return {
    open: () =>
      enqueueTask(async () => {
        const { value: formatVersion } = await jsonStorage.readValue(
          FORMAT_VERSION_KEY,
          v.number(),
        );
        if (formatVersion === undefined) {
          await jsonStorage.writeValues([[FORMAT_VERSION_KEY, STORAGE_FORMAT_VERSION]]);
        } else if (formatVersion > STORAGE_FORMAT_VERSION) {
          newerFormatError = new NewerFormatError(formatVersion);
          throw newerFormatError;
        }
      }),
    tables: {
      journalEntries: createRowStore("journalEntries", context),
      prayerLogs: createRowStore("prayerLogs", context),
      prayerRequests: createRowStore("prayerRequests", context),
      savedThoughts: createRowStore("savedThoughts", context),
      savedVerses: createRowStore("savedVerses", context),
      reminders: createRowStore("reminders", context),
      guardedApps: createRowStore("guardedApps", context),
      gateSchedules: createRowStore("gateSchedules", context),
      gateEvents,
    },
    gateEvents,
    documents: createDocumentStore(context),
    thoughtCache: createThoughtCache(storage, enqueueTask),
    clear: () =>
      enqueueTask(async () => {
        const suffixes = await jsonStorage.listKeySuffixes(KEY_PREFIX);
        const keys = suffixes
          .map((suffix) => KEY_PREFIX + suffix)
          .filter((key) => key !== FORMAT_VERSION_KEY);
        // Documents are removed last, because one records the account to which the rows belong.
        await jsonStorage.removeValues(keys.filter((key) => !key.startsWith(DOCUMENT_PREFIX)));
        await jsonStorage.removeValues(keys.filter((key) => key.startsWith(DOCUMENT_PREFIX)));
      }),
  };
}

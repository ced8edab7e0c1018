import * as v from "valibot";

import { lockedThoughtSchema, thoughtSchema } from "contracts/content";
import { splitIntoBatches } from "src/domain/arrays";
import type { ListedThought } from "src/domain/thoughts/thoughts";
import type { EnqueueTask } from "src/services/concurrency/taskQueue";
import { THOUGHT_PREFIX } from "src/services/database/storageKeys";
import type { KeyValueStorage } from "src/services/storage/KeyValueStorage";

/** Bounds the time for which parsing one batch blocks the JavaScript thread. */
const THOUGHTS_PER_BATCH = 100;

const storedThoughtSchema = v.pipe(
  v.string(),
  v.parseJson(),
  v.union([thoughtSchema, lockedThoughtSchema]),
);

/**
 * One key per thought. Unlike a row, an invalid value is neither reported nor quarantined: the
 * server has the original, and a quarantined premium body would outlive the subscription.
 */
export interface ThoughtCache {
  readAll(): Promise<ListedThought[]>;
  /** Call after `readAll`. Writes only the objects that it has not already read or written. */
  replaceAll(thoughts: ListedThought[]): Promise<void>;
}

export function createThoughtCache(
  storage: KeyValueStorage,
  enqueueTask: EnqueueTask,
): ThoughtCache {
  /** Null marks a key whose value is invalid, or unknown after a failed write. */
  const storedThoughtsByKey = new Map<string, ListedThought | null>();

  async function readAll(): Promise<ListedThought[]> {
    storedThoughtsByKey.clear();
    const allKeys = await storage.getAllKeys();
    const keys = allKeys.filter((key) => key.startsWith(THOUGHT_PREFIX));
    for (const batchKeys of splitIntoBatches(keys, THOUGHTS_PER_BATCH)) {
      const texts = await storage.multiGet(batchKeys);
      for (const [index, key] of batchKeys.entries()) {
        const result = v.safeParse(storedThoughtSchema, texts[index]);
        storedThoughtsByKey.set(key, result.success ? result.output : null);
      }
    }
    return [...storedThoughtsByKey.values()].filter((thought) => thought !== null);
  }

  async function replaceAll(thoughts: ListedThought[]): Promise<void> {
    const thoughtsByKey = new Map(
      thoughts.map((thought) => [THOUGHT_PREFIX + thought.id, thought]),
    );
    const removedKeys = [...storedThoughtsByKey.keys()].filter((key) => !thoughtsByKey.has(key));
    const changedEntries = [...thoughtsByKey].filter(
      ([key, thought]) => storedThoughtsByKey.get(key) !== thought,
    );
    for (const key of [...removedKeys, ...changedEntries.map(([changedKey]) => changedKey)]) {
      storedThoughtsByKey.set(key, null);
    }

    if (removedKeys.length > 0) {
      await storage.multiRemove(removedKeys);
    }
    if (changedEntries.length > 0) {
      await storage.multiSet(
        changedEntries.map(([key, thought]) => [key, JSON.stringify(thought)]),
      );
    }

    storedThoughtsByKey.clear();
    for (const [key, thought] of thoughtsByKey) {
      storedThoughtsByKey.set(key, thought);
    }
  }

  return {
    readAll: () => enqueueTask(readAll),
    replaceAll: (thoughts) => enqueueTask(() => replaceAll(thoughts)),
  };
}

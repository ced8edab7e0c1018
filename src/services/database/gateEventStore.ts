import * as v from "valibot";

import { type GateEvent, rowSchemas } from "contracts/rows";
import { DAY_MS } from "contracts/timeZones";
import { splitIntoBatches, sumNumbers } from "src/domain/arrays";
import { createKeyIndex } from "src/services/database/keyIndex";
import { planRowUpdates, type RowUpdatePlan } from "src/services/database/rowUpdates";
import {
  DIRTY_GATE_EVENT_DAYS_KEY,
  GATE_EVENT_DAY_PREFIX,
} from "src/services/database/storageKeys";
import type { RowLocator, StoreContext, TableStore } from "src/services/database/TableStore";

export interface GateEventStore extends TableStore<GateEvent> {
  /** Resolves with the events of every UTC day from that of `startAt` to that of `endAt`. */
  readRange(startAt: number, endAt: number): Promise<GateEvent[]>;
  /** Resolves with at most `maxCount` dirty events, reading only the days that may hold one. */
  readDirty(maxCount: number): Promise<GateEvent[]>;
  /** The first call reads every day that may hold a dirty event; later calls use a cache. */
  countDirty(): Promise<number>;
}

interface StoredDay {
  day: string;
  events: GateEvent[];
  /** Items that failed validation. They are written back unchanged. */
  invalidItems: unknown[];
}

const DAYS_PER_BATCH = 10;
const daySchema = v.array(v.unknown());

function getUtcDay(instant: number): string {
  return new Date(instant).toISOString().slice(0, 10);
}

function getEventDay({ id, shownAt }: RowLocator): string {
  if (shownAt === undefined) {
    throw new TypeError(`shownAt is required to locate gate event ${id}`);
  }
  return getUtcDay(shownAt);
}

function groupByDay<Input extends RowLocator>(inputs: Input[]): Map<string, Input[]> {
  const inputsByDay = new Map<string, Input[]>();
  for (const input of inputs) {
    const day = getEventDay(input);
    const dayInputs = inputsByDay.get(day) ?? [];
    dayInputs.push(input);
    inputsByDay.set(day, dayInputs);
  }
  return inputsByDay;
}

function applyPlan(storedDay: StoredDay, plan: RowUpdatePlan<GateEvent>): StoredDay {
  const replacedIds = new Set([...plan.removedIds, ...plan.changedRows.map(({ id }) => id)]);
  const keptEvents = storedDay.events.filter(({ id }) => !replacedIds.has(id));
  return { ...storedDay, events: [...keptEvents, ...plan.changedRows] };
}

function hasDirtyEvent({ events }: StoredDay): boolean {
  return events.some((event) => event.dirty);
}

/** Stores the gate events of each UTC day under one key. */
export function createGateEventStore(context: StoreContext): GateEventStore {
  const { jsonStorage, enqueueTask, observer } = context;
  const dirtyDayIndex = createKeyIndex(
    jsonStorage,
    DIRTY_GATE_EVENT_DAYS_KEY,
    GATE_EVENT_DAY_PREFIX,
  );
  const dirtyCountsByDay = new Map<string, number>();

  function parseDay(day: string, items: unknown[]): StoredDay {
    const storedDay: StoredDay = { day, events: [], invalidItems: [] };
    for (const item of items) {
      if (v.is(rowSchemas.gateEvents, item)) {
        storedDay.events.push(item);
      } else {
        storedDay.invalidItems.push(item);
        observer.onInvalidValue(GATE_EVENT_DAY_PREFIX + day);
      }
    }
    return storedDay;
  }

  async function readDays(days: string[]): Promise<StoredDay[]> {
    const keys = days.map((day) => GATE_EVENT_DAY_PREFIX + day);
    const storedValues = await jsonStorage.readValues(keys, daySchema);
    return days.map((day, index) => parseDay(day, storedValues[index]?.value ?? []));
  }

  async function readEvents(days: string[]): Promise<GateEvent[]> {
    const storedDays = await readDays(days);
    return storedDays.flatMap(({ events }) => events);
  }

  async function sumDirtyCounts(days: string[]): Promise<number> {
    const uncountedDays = await readDays(days.filter((day) => !dirtyCountsByDay.has(day)));
    for (const { day, events } of uncountedDays) {
      dirtyCountsByDay.set(day, events.filter((event) => event.dirty).length);
    }
    return sumNumbers(days.map((day) => dirtyCountsByDay.get(day) ?? 0));
  }

  async function writeDays(storedDays: StoredDay[]): Promise<void> {
    for (const { day } of storedDays) {
      dirtyCountsByDay.delete(day);
    }
    await dirtyDayIndex.add(storedDays.filter((item) => hasDirtyEvent(item)).map(({ day }) => day));
    await jsonStorage.writeValues(
      storedDays.map(({ day, events, invalidItems }) => [
        GATE_EVENT_DAY_PREFIX + day,
        [...invalidItems, ...events],
      ]),
    );
    await dirtyDayIndex.remove(
      storedDays.filter((item) => !hasDirtyEvent(item)).map(({ day }) => day),
    );
  }

  return {
    async readAll(onBatch) {
      const days = await enqueueTask(() => jsonStorage.listKeySuffixes(GATE_EVENT_DAY_PREFIX));
      for (const batchDays of splitIntoBatches(days, DAYS_PER_BATCH)) {
        await enqueueTask(async () => onBatch(await readEvents(batchDays)));
      }
    },

    readRange(startAt, endAt) {
      const dayCount = Math.floor(endAt / DAY_MS) - Math.floor(startAt / DAY_MS) + 1;
      const days = Array.from({ length: dayCount }, (_, index) =>
        getUtcDay(startAt + index * DAY_MS),
      );
      return enqueueTask(() => readEvents(days));
    },

    async readDirty(maxCount) {
      const days = await enqueueTask(() => dirtyDayIndex.read());
      const dirtyEvents: GateEvent[] = [];
      for (const batchDays of splitIntoBatches(days, DAYS_PER_BATCH)) {
        if (dirtyEvents.length >= maxCount) {
          break;
        }
        const events = await enqueueTask(() => readEvents(batchDays));
        dirtyEvents.push(...events.filter((event) => event.dirty));
      }
      return dirtyEvents.slice(0, maxCount);
    },

    async countDirty() {
      const days = await enqueueTask(() => dirtyDayIndex.read());
      const uncountedDays = days.filter((day) => !dirtyCountsByDay.has(day));
      for (const batchDays of splitIntoBatches(uncountedDays, DAYS_PER_BATCH)) {
        await enqueueTask(() => sumDirtyCounts(batchDays));
      }
      // One task computes the total, so that it includes the writes between the batches.
      return enqueueTask(async () => sumDirtyCounts(await dirtyDayIndex.read()));
    },

    update: (inputs, getNextRow) =>
      enqueueTask(async () => {
        const inputsByDay = groupByDay(inputs);
        const plans: RowUpdatePlan<GateEvent>[] = [];
        const changedDays: StoredDay[] = [];
        for (const storedDay of await readDays([...inputsByDay.keys()])) {
          const dayInputs = inputsByDay.get(storedDay.day) ?? [];
          const plan = planRowUpdates("gateEvents", storedDay.events, dayInputs, getNextRow);
          plans.push(plan);
          if (plan.changedRows.length > 0 || plan.removedIds.length > 0) {
            changedDays.push(applyPlan(storedDay, plan));
          }
        }
        await writeDays(changedDays);
        observer.onRowsChanged("gateEvents", {
          rows: plans.flatMap(({ rows }) => rows),
          removedIds: plans.flatMap(({ removedIds }) => removedIds),
        });
      }),
  };
}

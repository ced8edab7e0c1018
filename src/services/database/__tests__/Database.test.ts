import * as v from "valibot";

import { DAY_MS } from "contracts/timeZones";
import { createDatabase, NewerFormatError } from "src/services/database/Database";
import { buildGateEvent, buildGuardedApp, buildJournalEntry } from "test/support/builders/rows";
import { createMemoryStorage } from "test/support/phone/memoryStorage";

const NOW = Date.parse("2027-01-10T12:00:00Z");
const TODAY_KEY = "doorpost:gateEvents:2027-01-10";

function setUpDatabase() {
  const storage = createMemoryStorage();
  const observer = { onRowsChanged: jest.fn(), onInvalidValue: jest.fn() };
  const database = createDatabase(storage, { now: () => NOW }, observer);
  const writeRows = (table, rows) => database.tables[table].update(rows, (_storedRow, row) => row);

  async function readRows(table) {
    const rows = [];
    await database.tables[table].readAll((batch) => rows.push(...batch));
    return rows;
  }

  return { storage, observer, database, writeRows, readRows };
}

describe("the format version", () => {
  it("is recorded at the first launch", async () => {
    const { database, storage } = setUpDatabase();

    await database.open();

    expect(storage.values.get("doorpost:formatVersion")).toBe("1");
  });

  it("leaves data from a newer release untouched", async () => {
    const { database, storage } = setUpDatabase();
    storage.values.set("doorpost:formatVersion", "2");

    await expect(database.open()).rejects.toThrow(NewerFormatError);
    expect(storage.writtenEntries).toEqual([]);
  });

  it("refuses a write to data from a newer release", async () => {
    const { database, storage, writeRows } = setUpDatabase();
    storage.values.set("doorpost:formatVersion", "2");
    await expect(database.open()).rejects.toThrow(NewerFormatError);

    await expect(writeRows("guardedApps", [buildGuardedApp()])).rejects.toThrow(NewerFormatError);
    expect(storage.writtenEntries).toEqual([]);
  });
});

describe("rows", () => {
  it("writes only the key of the changed row", async () => {
    const { storage, writeRows } = setUpDatabase();
    await writeRows("journalEntries", [buildJournalEntry(), buildJournalEntry()]);
    storage.writtenEntries = [];

    await writeRows("journalEntries", [buildJournalEntry({ id: "new" })]);

    expect(storage.writtenEntries.map(([key]) => key)).toEqual(["doorpost:row:journalEntries:new"]);
  });

  it("rejects on a read error instead of returning no rows", async () => {
    const { storage, writeRows, readRows } = setUpDatabase();
    await writeRows("journalEntries", [buildJournalEntry()]);
    storage.shouldFailRead = () => true;

    await expect(readRows("journalEntries")).rejects.toThrow("Injected read failure");
  });

  it("does not notify the observer of a failed write", async () => {
    const { storage, observer, writeRows } = setUpDatabase();
    storage.shouldFailWrite = () => true;

    await expect(writeRows("journalEntries", [buildJournalEntry()])).rejects.toThrow();
    expect(observer.onRowsChanged).not.toHaveBeenCalled();
  });

  it("refuses an invalid row with an error that names the field and omits its text", async () => {
    const { writeRows } = setUpDatabase();
    const entry = buildJournalEntry({ id: "long", body: "x".repeat(10_001) });

    await expect(writeRows("journalEntries", [entry])).rejects.toThrow(
      /^Cannot write journalEntries row long: invalid body$/,
    );
  });

  it("loses no row whose write failed after the index was written", async () => {
    const { storage, writeRows, readRows } = setUpDatabase();
    const firstApp = buildGuardedApp();
    storage.shouldFailWrite = (key) => key.endsWith(":second");

    await expect(
      writeRows("guardedApps", [firstApp, buildGuardedApp({ id: "second" })]),
    ).rejects.toThrow();

    expect(await readRows("guardedApps")).toEqual([firstApp]);
  });

  it("finds indexed rows when the index is corrupt", async () => {
    const { storage, writeRows, readRows } = setUpDatabase();
    const app = buildGuardedApp();
    await writeRows("guardedApps", [app]);

    storage.values.set("doorpost:rowIndex:guardedApps", "{");

    expect(await readRows("guardedApps")).toEqual([app]);
  });
});

describe("an invalid row", () => {
  const INVALID_KEY = "doorpost:row:journalEntries:invalid";

  it("is reported while the other rows load", async () => {
    const { storage, observer, writeRows, readRows } = setUpDatabase();
    const entry = buildJournalEntry();
    await writeRows("journalEntries", [entry]);
    storage.values.set(INVALID_KEY, '{"body": "trunc');

    expect(await readRows("journalEntries")).toEqual([entry]);
    expect(observer.onInvalidValue).toHaveBeenCalledWith(INVALID_KEY);
  });

  it("is preserved when a row with its id is written", async () => {
    const { storage, writeRows } = setUpDatabase();
    storage.values.set(INVALID_KEY, '{"body": "trunc');

    await writeRows("journalEntries", [buildJournalEntry({ id: "invalid" })]);

    expect([...storage.values.values()]).toContain('{"body": "trunc');
  });
});

describe("gate events", () => {
  it("keeps every event of concurrent writes to one day", async () => {
    const { writeRows, readRows } = setUpDatabase();
    const events = Array.from({ length: 5 }, () => buildGateEvent({ shownAt: NOW }));

    await Promise.all(events.map((event) => writeRows("gateEvents", [event])));

    expect(await readRows("gateEvents")).toEqual(events);
  });

  it("keeps an invalid item when its day is written", async () => {
    const { storage, writeRows } = setUpDatabase();
    storage.values.set(TODAY_KEY, '[{"id":"invalid"}]');

    await writeRows("gateEvents", [buildGateEvent({ shownAt: NOW })]);

    expect(JSON.parse(storage.values.get(TODAY_KEY))).toContainEqual({ id: "invalid" });
  });

  it("reads the days of a range only", async () => {
    const { database, writeRows } = setUpDatabase();
    const events = [0, 1, 5].map((dayCount) =>
      buildGateEvent({ shownAt: NOW - dayCount * DAY_MS }),
    );
    await writeRows("gateEvents", events);

    expect(await database.gateEvents.readRange(NOW - DAY_MS, NOW)).toEqual([events[1], events[0]]);
  });

  it("stores no dirty event before its day is in the dirty list", async () => {
    const { storage, writeRows } = setUpDatabase();
    storage.shouldFailWrite = (key) => key === "doorpost:dirtyGateEventDays";

    await expect(writeRows("gateEvents", [buildGateEvent({ shownAt: NOW })])).rejects.toThrow();
    expect(storage.values.has(TODAY_KEY)).toBe(false);
  });

  it("returns only the dirty events from readDirty", async () => {
    const { database, writeRows } = setUpDatabase();
    const dirtyEvent = buildGateEvent({ shownAt: NOW });
    await writeRows("gateEvents", [dirtyEvent, buildGateEvent({ shownAt: NOW, dirty: false })]);

    expect(await database.gateEvents.readDirty(10)).toEqual([dirtyEvent]);
  });
});

describe("clear", () => {
  it("keeps only the format version and other libraries' keys", async () => {
    const { database, storage, writeRows } = setUpDatabase();
    await database.open();
    await writeRows("guardedApps", [buildGuardedApp()]);
    await database.documents.write({ name: "note", schema: v.string() }, "text");
    storage.values.set("firebase:authUser", "{}");

    await database.clear();

    expect([...storage.values.keys()]).toEqual(["doorpost:formatVersion", "firebase:authUser"]);
  });
});

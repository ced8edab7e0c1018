import { TABLE_NAMES } from "contracts/rows";
import { MAX_BATCH_ROW_COUNT } from "contracts/sync";
import { DAY_MS } from "contracts/timeZones";
import { rowSlices } from "src/redux/rows/rowSlices";
import { deleteRows, saveRows } from "src/redux/rows/writeRows";
import { selectLastSyncedAt } from "src/redux/sync/syncSlice";
import { countDirtyGateEvents } from "src/redux/sync/syncThunks";
import * as builders from "test/support/builders/rows";
import { createInMemoryServer } from "test/sync/createInMemoryServer";

jest.useFakeTimers();

let server;
let device;

beforeEach(async () => {
  server = createInMemoryServer();
  device = await server.createDevice("owner");
});

function saveDailyGateEvents(dayCount) {
  const events = Array.from({ length: dayCount }, (_, index) =>
    builders.buildGateEvent({ shownAt: Date.now() - index * DAY_MS }),
  );
  return device.dispatch(saveRows("gateEvents", events));
}

async function createSyncedDevice() {
  const otherDevice = await server.createDevice("owner");
  await otherDevice.sync();
  return otherDevice;
}

describe("a sync", () => {
  const BUILDERS_BY_TABLE = {
    journalEntries: builders.buildJournalEntry,
    prayerLogs: builders.buildPrayerLog,
    prayerRequests: builders.buildPrayerRequest,
    savedThoughts: builders.buildSavedThought,
    savedVerses: builders.buildSavedVerse,
    reminders: builders.buildReminder,
    guardedApps: builders.buildGuardedApp,
    gateSchedules: builders.buildGateSchedule,
    gateEvents: builders.buildGateEvent,
  };

  it.each(TABLE_NAMES)("transfers a row of %s to another device", async (table) => {
    const row = BUILDERS_BY_TABLE[table]();
    await device.dispatch(saveRows(table, [row]));

    await device.sync();

    const otherDevice = await createSyncedDevice();
    expect(otherDevice.select(rowSlices[table].selectAll)).toEqual([
      { ...row, dirty: false, serverVersion: 1 },
    ]);
  });

  it("splits long entries into batches within the byte limit", async () => {
    const entries = Array.from({ length: 120 }, () =>
      builders.buildJournalEntry({ body: "祈".repeat(10_000) }),
    );
    await device.dispatch(saveRows("journalEntries", entries));

    await device.sync();

    const otherDevice = await createSyncedDevice();
    expect(otherDevice.getEntries()).toHaveLength(120);
  });

  it("uploads a gate history that spans several batches", async () => {
    await saveDailyGateEvents(2 * MAX_BATCH_ROW_COUNT + 1);

    await device.sync();

    expect(server.getStore("owner").getRecords()).toHaveLength(2 * MAX_BATCH_ROW_COUNT + 1);
  });

  it("is followed by one sync for all the requests that arrive during it", async () => {
    const requests = [];
    device.backend.runBeforeNextResponse("syncPull", () => {
      requests.push(device.sync(), device.sync(), device.sync());
    });

    await device.sync();
    await Promise.all(requests);

    expect(device.backend.countCalls("syncPull")).toBe(2);
  });

  it("does not overwrite a dirty row with a pulled one", async () => {
    await device.saveEntry("a", "original");
    await device.sync();
    const otherDevice = await createSyncedDevice();
    await otherDevice.editEntry("a", "remote");
    await otherDevice.sync();
    device.backend.runBeforeNextResponse("syncPull", () => device.editEntry("a", "local"));

    await device.sync();

    expect(device.getEntries()).toMatchObject([{ body: "local", dirty: true, serverVersion: 1 }]);
  });

  it("pulls a page again if storing it failed", async () => {
    await device.saveEntry("a", "A");
    await device.sync();
    const otherDevice = await server.createDevice("owner");
    otherDevice.storage.shouldFailWrite = (key) => key.includes("journalEntries");
    await otherDevice.sync();
    await otherDevice.restart();

    await otherDevice.sync();

    expect(otherDevice.getBodies()).toEqual(["A"]);
  });

  it("shows the rows of a page that was only partly stored", async () => {
    await device.saveEntry("a", "A");
    await device.saveEntry("b", "B");
    await device.sync();
    const otherDevice = await server.createDevice("owner");
    otherDevice.storage.shouldFailWrite = (key) => key.endsWith("journalEntries:b");

    await otherDevice.sync();

    expect(otherDevice.getBodies()).toEqual(["A"]);
  });

  it("reports the last sync time after a restart without a network", async () => {
    await device.sync();
    const syncedAt = Date.now();
    device.clock.skipTime(DAY_MS);
    device.setOnline(false);
    await device.restart();

    await device.sync();

    expect(device.select(selectLastSyncedAt)).toBe(syncedAt);
  });
});

describe("a row that the server refuses", () => {
  beforeEach(async () => {
    device.backend.interceptor = (send, request) =>
      send({
        ...request,
        ...(request.rows && {
          rows: request.rows.map((item) => (item.row.body === "refused" ? null : item)),
        }),
      });
    await device.saveEntry("a", "refused");
    await device.saveEntry("b", "B");
    await device.sync();
  });

  it("blocks no other row", () => {
    expect(server.getBodies("owner")).toEqual(["B"]);
  });

  it("stays pending", async () => {
    await device.sync();

    expect(device.getPendingCount()).toBe(1);
  });

  it("is not sent again", async () => {
    await device.sync();

    expect(device.backend.countCalls("syncPush")).toBe(1);
  });

  it("is sent again after an edit", async () => {
    await device.editEntry("a", "A");

    await device.sync();

    expect(server.getBodies("owner")).toEqual(["A", "B"]);
  });
});

describe("the pending count", () => {
  it("includes the gate events of every day while signed out", async () => {
    device.switchAccount(null);
    await device.saveEntry("a", "A");
    await saveDailyGateEvents(25);

    await device.dispatch(countDirtyGateEvents());

    expect(device.getPendingCount()).toBe(26);
  });

  it("drops the gate events that a sync has uploaded", async () => {
    await saveDailyGateEvents(25);
    await device.dispatch(countDirtyGateEvents());
    await device.sync();

    await device.dispatch(countDirtyGateEvents());

    expect(device.getPendingCount()).toBe(0);
  });
});

describe("a row that was deleted before it had synced", () => {
  it.each([
    ["journalEntries", builders.buildJournalEntry({ title: "private", body: "private" })],
    ["prayerRequests", builders.buildPrayerRequest({ name: "private", note: "private" })],
  ])("of %s is pushed without its text", async (table, row) => {
    await device.dispatch(saveRows(table, [row]));
    await device.dispatch(deleteRows(table, [row.id]));

    await device.sync();

    expect(server.getStore("owner").getRecords()).toMatchObject([{ row: { deleted: true } }]);
    expect(JSON.stringify(device.backend.calls)).not.toContain("private");
  });

  it("stays deleted if the server stored a push whose response was lost", async () => {
    await device.saveEntry("entry", "text");
    device.backend.dropNextResponse("syncPush");
    await device.sync();
    await device.deleteEntry("entry");

    await device.sync();

    expect(server.getBodies("owner")).toEqual([]);
  });
});

import { clearLocalData } from "src/redux/localData/clearLocalData";
import { saveRows } from "src/redux/rows/writeRows";
import { selectLastSyncedAt } from "src/redux/sync/syncSlice";
import { detachFromDeletedAccount, mergeIntoCurrentAccount } from "src/redux/sync/syncThunks";
import { buildGateEvent } from "test/support/builders/rows";
import { createInMemoryServer } from "test/sync/createInMemoryServer";

const SYNC_DOCUMENT_KEY = "doorpost:document:sync";

jest.useFakeTimers();

let server;
let device;

beforeEach(async () => {
  server = createInMemoryServer();
  device = await server.createDevice("first");
  await device.saveEntry("a", "A");
  await device.saveEntry("b", "B");
  await device.sync();
});

async function signInToSecondAccount() {
  device.switchAccount("second");
  await device.sync();
}

async function addEntryOnAnotherDevice() {
  const otherDevice = await server.createDevice("first");
  await otherDevice.saveEntry("c", "C");
  await otherDevice.sync();
}

describe("signing in to another account", () => {
  it("transfers nothing before the user's choice", async () => {
    await device.editEntry("a", "edited");
    device.backend.calls.length = 0;

    await signInToSecondAccount();

    expect(device.getStatus()).toBe("needsAccountChoice");
    expect(device.backend.calls).toEqual([]);
  });

  it("asks while offline too", async () => {
    device.setOnline(false);

    await signInToSecondAccount();

    expect(device.getStatus()).toBe("needsAccountChoice");
  });

  it("does not show the previous account's last sync time", async () => {
    await signInToSecondAccount();

    expect(device.select(selectLastSyncedAt)).toBeNull();
  });

  it("uploads every row after a merge, old gate events included", async () => {
    await device.dispatch(saveRows("gateEvents", [buildGateEvent({ shownAt: 1000 })]));
    await device.sync();
    await signInToSecondAccount();

    await device.dispatch(mergeIntoCurrentAccount());

    const records = server.getStore("second").getRecords();
    expect(records.map(({ table }) => table)).toEqual([
      "journalEntries",
      "journalEntries",
      "gateEvents",
    ]);
  });

  it("uploads nothing after the local data is cleared", async () => {
    await signInToSecondAccount();

    await device.dispatch(clearLocalData());
    await device.sync();

    expect(device.getStatus()).toBe("idle");
    expect(server.getBodies("second")).toEqual([]);
  });

  it("does not ask when the previous account returns", async () => {
    await signInToSecondAccount();

    device.switchAccount("first");
    await device.sync();

    expect(device.getStatus()).toBe("idle");
  });

  it("still asks after an account that did not own the rows was deleted", async () => {
    await signInToSecondAccount();
    await device.dispatch(detachFromDeletedAccount("second"));

    device.switchAccount("third");
    await device.sync();

    expect(device.getStatus()).toBe("needsAccountChoice");
  });
});

describe("a merge that is interrupted while it resets the rows", () => {
  beforeEach(async () => {
    await signInToSecondAccount();
    device.storage.shouldFailWrite = (key) => key.endsWith("journalEntries:b");
    await device.dispatch(mergeIntoCurrentAccount());
    await device.restart();
  });

  it("is completed after a restart", async () => {
    await device.sync();

    expect(server.getBodies("second")).toEqual(["A", "B"]);
  });

  it("needs another choice if the previous account returns", async () => {
    device.switchAccount("first");
    await device.sync();

    expect(device.getStatus()).toBe("needsAccountChoice");
  });
});

describe("a corrupt sync document", () => {
  it.each([
    ["unreadable", (values) => values.set(SYNC_DOCUMENT_KEY, "{")],
    ["missing", (values) => values.delete(SYNC_DOCUMENT_KEY)],
  ])("uploads nothing to the next account if it is %s", async (_, corruptDocument) => {
    await device.editEntry("a", "edited");
    corruptDocument(device.storage.values);

    await signInToSecondAccount();

    expect(device.getStatus()).toBe("needsAccountChoice");
    expect(server.getBodies("second")).toEqual([]);
  });

  it("fails the sync if it cannot be read", async () => {
    device.storage.shouldFailRead = (key) => key === SYNC_DOCUMENT_KEY;

    await signInToSecondAccount();

    expect(device.getStatus()).toBe("failed");
    expect(server.getBodies("second")).toEqual([]);
  });

  it("adds no copies when the rows are merged into their own account", async () => {
    device.storage.values.set(SYNC_DOCUMENT_KEY, "{");
    await device.sync();

    await device.dispatch(mergeIntoCurrentAccount());

    expect(device.getBodies()).toEqual(["A", "B"]);
    expect(device.getPendingCount()).toBe(0);
  });
});

describe.each(["syncPush", "syncPull"])("a response of %s", (name) => {
  it.each([
    ["a clear", () => device.dispatch(clearLocalData())],
    ["a sign-out", () => device.switchAccount(null)],
    ["an account switch", () => device.switchAccount("second")],
  ])("writes nothing if it arrives after %s", async (_, interruptSync) => {
    await addEntryOnAnotherDevice();
    await device.editEntry("a", "edited");
    let expectedValues;
    device.backend.runBeforeNextResponse(name, async () => {
      await interruptSync();
      expectedValues = new Map(device.storage.values);
    });

    await device.sync();

    expect(device.storage.values).toEqual(expectedValues);
  });
});

describe("a clear", () => {
  it("leaves no row of a page that arrives while it runs", async () => {
    await addEntryOnAnotherDevice();
    let clearResult;
    device.backend.runBeforeNextResponse("syncPull", () => {
      clearResult = device.dispatch(clearLocalData());
    });

    await device.sync();
    await clearResult;

    expect([...device.storage.values.keys()]).toEqual(["doorpost:formatVersion"]);
  });

  describe("that fails halfway", () => {
    beforeEach(async () => {
      device.storage.shouldFailWrite = (key) => key.endsWith("journalEntries:b");
      await Promise.allSettled([device.dispatch(clearLocalData())]);
      await device.restart();
    });

    it("is repaired by the next sync", async () => {
      await device.sync();

      expect(device.getBodies()).toEqual(["A", "B"]);
    });

    it("keeps the remaining rows from another account", async () => {
      await device.editEntry("b", "edited");

      await signInToSecondAccount();

      expect(server.getBodies("second")).toEqual([]);
    });
  });
});

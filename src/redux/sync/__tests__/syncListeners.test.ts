import { DAY_MS } from "contracts/timeZones";
import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { rowSlices } from "src/redux/rows/rowSlices";
import { saveRows } from "src/redux/rows/writeRows";
import { startSyncListeners } from "src/redux/sync/syncListeners";
import { BackendError } from "src/services/backend/BackendClient";
import { buildGateEvent } from "test/support/builders/rows";
import { createInMemoryServer } from "test/sync/createInMemoryServer";

jest.useFakeTimers();

const advanceTimeBy = (durationMs) => jest.advanceTimersByTimeAsync(durationMs);

let server;
let device;

async function launchDevice(uid) {
  server = createInMemoryServer();
  device = await server.createDevice(uid);
  await device.restart(startSyncListeners);
  await advanceTimeBy(0);
}

afterEach(() => device.stop());

describe("while signed in", () => {
  beforeEach(() => launchDevice("owner"));

  it("syncs at launch", () => {
    expect(device.backend.countCalls("syncPull")).toBe(1);
  });

  it("pulls every 30 s in the foreground", async () => {
    await advanceTimeBy(90_000);

    expect(device.backend.countCalls("syncPull")).toBe(4);
  });

  it("does not poll in the background", async () => {
    device.appLifecycle.showApp(LAUNCHER);

    await advanceTimeBy(90_000);

    expect(device.backend.countCalls("syncPull")).toBe(1);
  });

  it("syncs on returning to the foreground", async () => {
    device.appLifecycle.showApp(LAUNCHER);

    device.appLifecycle.showApp(DOORPOST);
    await advanceTimeBy(0);

    expect(device.backend.countCalls("syncPull")).toBe(2);
  });

  it("pushes 10 s after a write", async () => {
    await device.saveEntry("a", "A");

    await advanceTimeBy(9999);
    expect(server.getBodies("owner")).toEqual([]);
    await advanceTimeBy(1);
    expect(server.getBodies("owner")).toEqual(["A"]);
  });

  it("pushes a waiting write when the app leaves the foreground", async () => {
    await device.saveEntry("a", "A");

    device.appLifecycle.showApp(LAUNCHER);
    await advanceTimeBy(0);

    expect(server.getBodies("owner")).toEqual(["A"]);
  });

  it("pushes on reconnecting", async () => {
    device.setOnline(false);
    await device.saveEntry("a", "A");
    await advanceTimeBy(15_000);

    device.setOnline(true);
    await advanceTimeBy(0);

    expect(server.getBodies("owner")).toEqual(["A"]);
  });

  it("retries after 30 s, doubling to 30 min", async () => {
    const attemptTimes = [];
    device.backend.interceptor = () => {
      attemptTimes.push(Date.now());
      throw new BackendError("server-error");
    };

    await advanceTimeBy(5_520_000);

    const delays = attemptTimes.slice(1).map((time, index) => (time - attemptTimes[index]) / 1000);
    expect(delays).toEqual([30, 60, 120, 240, 480, 960, 1800, 1800]);
  });

  it("counts an old gate event as pending until it is pushed", async () => {
    await device.dispatch(saveRows("gateEvents", [buildGateEvent({ shownAt: 1000 })]));

    await advanceTimeBy(0);
    expect(device.getPendingCount()).toBe(1);
    await advanceTimeBy(10_000);
    expect(device.getPendingCount()).toBe(0);
  });

  it("keeps the background task registered until the sign-out", () => {
    expect(device.backgroundSync.isRegistered()).toBe(true);

    device.switchAccount(null);

    expect(device.backgroundSync.isRegistered()).toBe(false);
  });
});

describe("while signed out", () => {
  beforeEach(async () => {
    await launchDevice(null);
    await device.saveEntry("a", "A");
  });

  it("calls no function", async () => {
    await advanceTimeBy(90_000);

    expect(device.backend.calls).toEqual([]);
  });

  it("uploads at the first sign-in without an account choice", async () => {
    device.switchAccount("owner");
    await advanceTimeBy(0);

    expect(server.getBodies("owner")).toEqual(["A"]);
  });

  it("purges an expired deletion at launch", async () => {
    await device.deleteEntry("a");
    device.clock.skipTime(31 * DAY_MS);

    await device.restart(startSyncListeners);
    await advanceTimeBy(0);

    expect(device.select(rowSlices.journalEntries.selectAllIncludingDeleted)).toEqual([]);
  });
});

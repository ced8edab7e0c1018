import { screen } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "contracts/timeZones";
import { APP_SWITCHER, DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { JOURNAL_LOCK_DOCUMENT } from "src/redux/journalLock/journalLockThunks";
import {
  buildGateEvent,
  buildGateSchedule,
  buildGuardedApp,
  buildPrayerLog,
  buildPrayerRequest,
} from "test/builders";
import {
  advanceTimeBy,
  launchApp,
  openSampleApp,
  perform,
  press,
  renderApp,
  restartApp,
} from "test/renderApp";
import { createTestPhone } from "test/testPhone";

async function renderGate(options = {}) {
  const phone = await renderApp({ guardedApps: [buildGuardedApp({ id: "app" })], ...options });
  await openSampleApp(phone);
  return phone;
}

const queryButton = (name) => screen.queryByRole("button", { name });
const getUnlockExpiry = (phone) => phone.gateGuard.state.get().unlockExpiryByAppId.app;

describe("quiet hours", () => {
  const buildSchedules = (startTime) => [buildGateSchedule({ startTime, endTime: "14:00" })];

  it("make the wait 60 s and say so", async () => {
    await renderGate({ gateSchedules: buildSchedules("11:00") });

    expect(queryButton("Continue to app in 60")).toBeOnTheScreen();
    expect(screen.getByText(/your quiet hours/)).toBeOnTheScreen();
  });

  it("limit the unlock window to 5 minutes", async () => {
    const phone = await renderGate({ gateSchedules: buildSchedules("11:00") });
    await advanceTimeBy(MINUTE_MS);

    await press("Continue to app");

    expect(getUnlockExpiry(phone)).toBe(Date.now() + 5 * MINUTE_MS);
  });

  it("end a window that was opened before they begin", async () => {
    const phone = await renderGate({ gateSchedules: buildSchedules("12:03") });
    await advanceTimeBy(5000);

    await press("Continue to app");

    expect(getUnlockExpiry(phone)).toBe(Date.parse("2027-01-10T12:03:00-05:00"));
  });
});

describe("the increasing wait", () => {
  const settings = { waitIncrementSeconds: 5 };
  const buildContinue = (guardedAppId) =>
    buildGateEvent({ guardedAppId, outcome: "continued", shownAt: Date.now() - MINUTE_MS });

  it("lengthens the wait and says why", async () => {
    await renderGate({ settings, gateEvents: [buildContinue("app"), buildContinue("app")] });

    expect(queryButton("Continue to app in 15")).toBeOnTheScreen();
    expect(screen.getByText(/2 times in the past hour/)).toBeOnTheScreen();
  });

  it("ignores another app's events", async () => {
    await renderGate({ settings, gateEvents: [buildContinue("other-app")] });

    expect(queryButton("Continue to app in 5")).toBeOnTheScreen();
  });
});

describe("Pray for 2 minutes instead", () => {
  it("counts as put down", async () => {
    const phone = await renderGate();

    await press("Pray for 2 minutes instead");

    expect(await phone.readStoredRows("gateEvents")).toMatchObject([{ outcome: "put_down" }]);
  });

  it("starts a session in Doorpost", async () => {
    const phone = await renderGate();

    await press("Pray for 2 minutes instead");

    expect(phone.appLifecycle.state.get().foregroundApp).toBe(DOORPOST);
    expect(screen.getByText(/^Step 1 of/)).toBeOnTheScreen();
  });
});

describe("prayer first", () => {
  const settings = { isDailyPrayerRequired: true };

  it("leads the day's first gate with a prayer instead of Continue", async () => {
    await renderGate({
      settings,
      prayerLogs: [buildPrayerLog({ startedAt: Date.now() - DAY_MS })],
    });

    expect(queryButton("Pray for 2 minutes")).toBeOnTheScreen();
    expect(queryButton(/Continue to app/)).toBeNull();
  });

  it("offers Continue after the prayer", async () => {
    await renderGate({ settings });
    await press("Pray for 2 minutes");

    for (let second = 0; second < 121; second += 1) {
      await advanceTimeBy(1000);
    }

    expect(queryButton(/Continue to app/)).toBeOnTheScreen();
  });

  it("is skipped if the user has prayed today, before the logs have loaded", async () => {
    const phone = await renderGate({ settings, prayerLogs: [buildPrayerLog()] });
    phone.storage.shouldFailRead = (key) => key.includes("prayerLogs");

    await restartApp(phone);

    expect(queryButton(/Continue to app/)).toBeOnTheScreen();
  });

  it("does not lead the day's second gate", async () => {
    const phone = await renderGate({ settings });
    await press("Put phone down");

    await openSampleApp(phone);

    expect(queryButton(/Continue to app/)).toBeOnTheScreen();
  });

  it("keeps the invitation on screen while the shield's events are imported", async () => {
    const phone = await renderApp({ settings, platform: "ios", guardedApps: [buildGuardedApp()] });
    phone.storage.shouldFailWrite = (key) => key.includes("gateEvents:");
    await openSampleApp(phone);
    await perform(() => phone.gateGuard.pressShieldPutDown());
    await openSampleApp(phone);
    await perform(() => phone.gateGuard.pressShieldOpenGate());
    phone.storage.shouldFailWrite = () => false;

    await perform(() => phone.appLifecycle.showApp(LAUNCHER));
    await perform(() => phone.appLifecycle.showApp(DOORPOST));

    expect(queryButton("Pray for 2 minutes")).toBeOnTheScreen();
  });

  it("cannot be skipped with Back", async () => {
    const phone = await renderGate({ settings });
    await perform(() => phone.appLifecycle.pressBack());

    await openSampleApp(phone);

    expect(queryButton("Pray for 2 minutes")).toBeOnTheScreen();
  });
});

describe("pray for someone", () => {
  const GATE_COUNT = 12;

  const createPhone = (settings) =>
    createTestPhone({
      settings,
      guardedApps: [buildGuardedApp()],
      prayerRequests: [buildPrayerRequest({ name: "My neighbor" })],
    });

  async function countGatesWithRequest(phone) {
    await launchApp(phone);
    let gateCount = 0;
    for (let index = 0; index < GATE_COUNT; index += 1) {
      await perform(() => phone.appLifecycle.showApp(LAUNCHER));
      await openSampleApp(phone);
      gateCount += screen.queryAllByText(/My neighbor/).length;
      await press("Put phone down");
    }
    return gateCount;
  }

  it("names a request at some gates", async () => {
    const gateCount = await countGatesWithRequest(
      await createPhone({ showsPrayerRequestsAtGate: true }),
    );

    expect(gateCount).toBeGreaterThan(0);
    expect(gateCount).toBeLessThan(GATE_COUNT);
  });

  it("names every request in turn, the least recently prayed for first", async () => {
    const names = ["Friend A", "Friend B", "Friend C"];
    const phone = await renderApp({
      settings: { showsPrayerRequestsAtGate: true },
      guardedApps: [buildGuardedApp()],
      prayerRequests: names.map((name, index) =>
        buildPrayerRequest({
          name,
          id: `request-${names.length - index}`,
          lastPrayedAt: index + 1,
        }),
      ),
    });
    const shownNames = [];

    for (let index = 0; index < 2 * GATE_COUNT; index += 1) {
      await advanceTimeBy(1000);
      await openSampleApp(phone);
      shownNames.push(...names.filter((name) => screen.queryByText(new RegExp(name))));
      await press("Put phone down");
    }

    expect(shownNames.slice(0, 6)).toEqual([...names, ...names]);
  });

  it("does not mark a request as prayed for while the journal is locked", async () => {
    const phone = await createPhone({ showsPrayerRequestsAtGate: true });
    await phone.database.documents.write(JOURNAL_LOCK_DOCUMENT, { isEnabled: true });

    await countGatesWithRequest(phone);

    expect(await phone.readStoredRows("prayerRequests")).toMatchObject([{ lastPrayedAt: null }]);
  });

  it("names no request by default", async () => {
    expect(await countGatesWithRequest(await createPhone({}))).toBe(0);
  });

  it("names no request while the journal is locked", async () => {
    const phone = await createPhone({ showsPrayerRequestsAtGate: true });
    await phone.database.documents.write(JOURNAL_LOCK_DOCUMENT, { isEnabled: true });

    expect(await countGatesWithRequest(phone)).toBe(0);
  });

  it("covers the request of an unlocked journal in the app switcher", async () => {
    const phone = await createPhone({ showsPrayerRequestsAtGate: true });
    await launchApp(phone);
    await press("Settings");
    await press("Journal lock", "switch");
    const { id: guardedAppId } = (await phone.readStoredRows("guardedApps"))[0];
    // `hashString("c")` is a multiple of 3, so this gate names a request.
    const pendingRequest = { requestId: "c", guardedAppId, requestedAt: Date.now() };
    await perform(() => phone.gateGuard.state.set({ pendingRequest }));
    expect(screen.getByText(/My neighbor/)).toBeOnTheScreen();

    await perform(() => phone.appLifecycle.showApp(APP_SWITCHER));

    expect(screen.queryByText(/My neighbor/)).toBeNull();
  });

  it("sends no request to the native shield", async () => {
    const phone = await createPhone({ showsPrayerRequestsAtGate: true });

    await launchApp(phone);

    expect(JSON.stringify(phone.gateGuard.state.get().configuration)).not.toContain("My neighbor");
  });
});

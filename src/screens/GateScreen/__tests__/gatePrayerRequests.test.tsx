import { screen } from "@testing-library/react-native";
import { APP_SWITCHER, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import {
  advanceTimeBy,
  launchApp,
  openSampleApp,
  performAction,
  press,
  renderApp,
} from "test/support/app/renderApp";
import { buildGuardedApp, buildPrayerRequest } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import { storeJournalLock, switchToApp } from "test/support/steps/phoneSteps";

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
      await switchToApp(phone, LAUNCHER);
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

  it("shows every request in rotation, the least recently prayed for first", async () => {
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
    await storeJournalLock(phone);

    await countGatesWithRequest(phone);

    expect(await phone.readStoredRows("prayerRequests")).toMatchObject([{ lastPrayedAt: null }]);
  });

  it("names no request by default", async () => {
    expect(await countGatesWithRequest(await createPhone({}))).toBe(0);
  });

  it("names no request while the journal is locked", async () => {
    const phone = await createPhone({ showsPrayerRequestsAtGate: true });
    await storeJournalLock(phone);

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
    await performAction(() => phone.gateGuard.state.set({ pendingRequest }));
    expect(screen.getByText(/My neighbor/)).toBeOnTheScreen();

    await switchToApp(phone, APP_SWITCHER);

    expect(screen.queryByText(/My neighbor/)).toBeNull();
  });

  it("sends no request to the native shield", async () => {
    const phone = await createPhone({ showsPrayerRequestsAtGate: true });

    await launchApp(phone);

    expect(JSON.stringify(phone.gateGuard.state.get().configuration)).not.toContain("My neighbor");
  });
});

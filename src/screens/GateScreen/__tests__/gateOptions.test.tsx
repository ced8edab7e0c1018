import { screen } from "@testing-library/react-native";

import { DAY_MS, MINUTE_MS } from "contracts/timeZones";
import { DOORPOST } from "dev/fakes/fakeAppLifecycle";
import {
  advanceTimeBy,
  openSampleApp,
  performAction,
  press,
  renderApp,
  restartApp,
} from "test/support/app/renderApp";
import {
  buildGateEvent,
  buildGateSchedule,
  buildGuardedApp,
  buildPrayerLog,
} from "test/support/builders/rows";
import { GUARDED_APP_ID, renderGate } from "test/support/steps/gateSteps";
import { backgroundAndResumeApp, pressAndroidBack } from "test/support/steps/phoneSteps";

const queryButton = (name) => screen.queryByRole("button", { name });
const getUnlockExpiry = (phone) => phone.gateGuard.state.get().unlockExpiryByAppId[GUARDED_APP_ID];

describe("quiet hours", () => {
  const buildSchedules = (startTime) => [buildGateSchedule({ startTime, endTime: "14:00" })];

  it("set the wait to 60 s", async () => {
    await renderGate({ gateSchedules: buildSchedules("11:00") });

    expect(queryButton("Continue to app in 60")).toBeOnTheScreen();
  });

  it("are shown as the reason for the wait", async () => {
    await renderGate({ gateSchedules: buildSchedules("11:00") });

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
  const buildContinuedEvent = (guardedAppId) =>
    buildGateEvent({ guardedAppId, outcome: "continued", shownAt: Date.now() - MINUTE_MS });

  it("adds 5 s for each recent Continue", async () => {
    await renderGate({
      settings,
      gateEvents: [buildContinuedEvent(GUARDED_APP_ID), buildContinuedEvent(GUARDED_APP_ID)],
    });

    expect(queryButton("Continue to app in 15")).toBeOnTheScreen();
  });

  it("shows the count of recent Continues", async () => {
    await renderGate({
      settings,
      gateEvents: [buildContinuedEvent(GUARDED_APP_ID), buildContinuedEvent(GUARDED_APP_ID)],
    });

    expect(screen.getByText(/2 times in the past hour/)).toBeOnTheScreen();
  });

  it("ignores another app's events", async () => {
    await renderGate({ settings, gateEvents: [buildContinuedEvent("other-app")] });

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

  it("starts the day's first gate with a prayer instead of Continue", async () => {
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

  it("is skipped at the day's second gate", async () => {
    const phone = await renderGate({ settings });
    await press("Put phone down");

    await openSampleApp(phone);

    expect(queryButton(/Continue to app/)).toBeOnTheScreen();
  });

  it("keeps the invitation on screen while the shield's events are imported", async () => {
    const phone = await renderApp({ settings, platform: "ios", guardedApps: [buildGuardedApp()] });
    phone.storage.shouldFailWrite = (key) => key.includes("gateEvents:");
    await openSampleApp(phone);
    await performAction(() => phone.gateGuard.pressShieldPutDown());
    await openSampleApp(phone);
    await performAction(() => phone.gateGuard.pressShieldOpenGate());
    phone.storage.shouldFailWrite = () => false;

    await backgroundAndResumeApp(phone);

    expect(queryButton("Pray for 2 minutes")).toBeOnTheScreen();
  });

  it("cannot be skipped with Back", async () => {
    const phone = await renderGate({ settings });
    await pressAndroidBack(phone);

    await openSampleApp(phone);

    expect(queryButton("Pray for 2 minutes")).toBeOnTheScreen();
  });
});

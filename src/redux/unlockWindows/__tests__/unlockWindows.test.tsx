import { screen } from "@testing-library/react-native";

import { MINUTE_MS } from "contracts/timeZones";
import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import {
  advanceTimeBy,
  openSampleApp,
  performAction,
  press,
  renderApp,
  restartApp,
} from "test/support/app/renderApp";
import { buildGateSchedule, buildGuardedApp } from "test/support/builders/rows";

/** Opens a 10-minute window at 12:00, beside a disabled schedule from `startTime` to 14:00. */
async function openWindow(startTime) {
  const phone = await renderApp({
    guardedApps: [buildGuardedApp({ id: "app", waitSeconds: 0 })],
    gateSchedules: [buildGateSchedule({ id: "a", startTime, endTime: "14:00", enabled: false })],
  });
  await openSampleApp(phone);
  await press("Continue to app");
  await performAction(() => phone.appLifecycle.showApp(DOORPOST));
  return phone;
}

async function enableSchedule() {
  await press("Settings");
  await press("Gate options");
  await press(/^Quiet hours/, "switch");
}

async function opensGate(phone) {
  await performAction(() => phone.appLifecycle.showApp(LAUNCHER));
  await openSampleApp(phone);
  return screen.queryByText("Before you open Instagram") !== null;
}

it.each([
  ["11:00", true],
  ["12:05", true],
  ["12:10", false],
])("quiet hours from %s that are enabled in a window end it: %s", async (startTime, expected) => {
  const phone = await openWindow(startTime);

  await enableSchedule();

  expect(await opensGate(phone)).toBe(expected);
});

it("revokes a window that was granted before a restart", async () => {
  const phone = await openWindow("12:05");
  await restartApp(phone);

  await enableSchedule();

  expect(await opensGate(phone)).toBe(true);
});

it("revokes a window at launch if the process ended after the schedule was stored", async () => {
  const phone = await openWindow("12:05");
  await phone.database.tables.gateSchedules.update([{ id: "a" }], (schedule) => ({
    ...schedule,
    enabled: true,
  }));

  await restartApp(phone);

  expect(await opensGate(phone)).toBe(true);
});

describe("the Continue after a revocation", () => {
  async function continueAfterRevocation() {
    const phone = await openWindow("12:05");
    await enableSchedule();
    await opensGate(phone);
    await press("Continue to app");
    return phone;
  }

  it("opens a window that survives a restart", async () => {
    const phone = await continueAfterRevocation();
    await performAction(() => phone.appLifecycle.showApp(DOORPOST));

    await restartApp(phone);

    expect(await opensGate(phone)).toBe(false);
  });

  it("opens a window that ends when quiet hours begin", async () => {
    const phone = await continueAfterRevocation();

    await advanceTimeBy(5 * MINUTE_MS);

    expect(await opensGate(phone)).toBe(true);
  });

  it("is stored under the app's row id", async () => {
    const phone = await continueAfterRevocation();

    const events = await phone.readStoredRows("gateEvents");

    expect(events.map(({ guardedAppId }) => guardedAppId)).toEqual(["app", "app"]);
  });
});

import { screen } from "@testing-library/react-native";

import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { getSampleApp } from "dev/fakes/sampleApps";
import {
  advanceTimeBy,
  launchApp,
  openSampleApp,
  performAction,
  press,
  renderApp,
  restartApp,
} from "test/support/app/renderApp";
import { buildGuardedApp } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";

const INSTAGRAM = getSampleApp("Instagram").platformToken;

function failReads(phone) {
  phone.storage.shouldFailRead = () => true;
}

function storeNewerFormat(phone) {
  phone.storage.values.set("doorpost:formatVersion", "2");
}

async function renderFailedLaunch(injectFailure) {
  const phone = await renderApp({ guardedApps: [buildGuardedApp()] });
  injectFailure(phone);
  await restartApp(phone);
  return phone;
}

describe.each([
  ["a read error", failReads],
  ["a newer format", storeNewerFormat],
])("after a launch that failed on %s", (_description, injectFailure) => {
  it("the Gate still opens the guarded app", async () => {
    const phone = await renderFailedLaunch(injectFailure);
    await openSampleApp(phone);
    await advanceTimeBy(5000);

    await press("Continue to app");

    expect(phone.appLifecycle.state.get().foregroundApp).toBe(INSTAGRAM);
  });

  it("the outcome stays in the native queue", async () => {
    const phone = await renderFailedLaunch(injectFailure);
    await openSampleApp(phone);

    await press("Put phone down");

    expect(phone.gateGuard.state.get().queuedEvents).toHaveLength(1);
  });

  it("the Gate offers no prayer session", async () => {
    const phone = await renderFailedLaunch(injectFailure);

    await openSampleApp(phone);

    expect(screen.getByRole("button", { name: "Put phone down" })).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /^Pray/ })).toBeNull();
  });
});

it("repeats a launch that failed in the background when the user opens the app", async () => {
  const phone = await createTestPhone();
  phone.appLifecycle.showApp(LAUNCHER);
  failReads(phone);
  await launchApp(phone);
  phone.storage.shouldFailRead = () => false;

  await performAction(() => phone.appLifecycle.showApp(DOORPOST));

  expect(screen.getByRole("heading", { name: "Good afternoon" })).toBeOnTheScreen();
});

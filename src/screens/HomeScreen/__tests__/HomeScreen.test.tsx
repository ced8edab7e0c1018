import { screen } from "@testing-library/react-native";

import { DAY_MS, HOUR_MS } from "contracts/timeZones";
import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import { getDailyVerse } from "src/domain/verses";
import {
  advanceTimeBy,
  launchApp,
  performAction,
  press,
  renderApp,
  restartApp,
} from "test/support/app/renderApp";
import { buildGateEvent, buildGuardedApp } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import { switchToApp } from "test/support/steps/phoneSteps";

const queryVerse = (dayIndex, translation = "WEB") =>
  screen.queryByText(getDailyVerse(dayIndex, translation).text);

describe("a fresh install without permissions", () => {
  async function skipOnboarding() {
    await renderApp({ permissions: "undetermined", settings: { hasCompletedOnboarding: false } });
    await press("Skip");
  }

  it("shows today's verse", async () => {
    await skipOnboarding();

    expect(queryVerse(10)).toBeOnTheScreen();
  });

  it("shows gate stats of 0", async () => {
    await skipOnboarding();

    expect(screen.getByLabelText(/Gates today: 0, Continued: 0, Put down: 0/)).toBeOnTheScreen();
  });

  it("prompts the user to choose apps", async () => {
    await skipOnboarding();

    expect(screen.getByRole("button", { name: "Choose apps" })).toBeOnTheScreen();
  });
});

describe("the daily verse", () => {
  it("follows the translation setting", async () => {
    await renderApp({ settings: { translation: "KJV" } });

    expect(queryVerse(10, "KJV")).toBeOnTheScreen();
  });

  it("changes at local midnight", async () => {
    jest.setSystemTime(Date.parse("2027-01-10T23:59:30-05:00"));
    await renderApp();

    await advanceTimeBy(29_999);
    expect(queryVerse(10)).toBeOnTheScreen();

    await advanceTimeBy(1);
    expect(queryVerse(11)).toBeOnTheScreen();
  });

  it("changes on resume although no timer fired", async () => {
    const phone = await renderApp();
    await switchToApp(phone, LAUNCHER);

    jest.setSystemTime(Date.now() + DAY_MS);
    await switchToApp(phone, DOORPOST);

    expect(queryVerse(11)).toBeOnTheScreen();
  });

  it("changes with the time zone", async () => {
    const phone = await renderApp();

    await performAction(() => phone.clock.state.set({ timeZone: "Pacific/Auckland" }));

    expect(queryVerse(11)).toBeOnTheScreen();
  });

  it("stays saved after a restart", async () => {
    const phone = await renderApp();
    await press("Save");

    await restartApp(phone);

    expect(screen.getByRole("button", { name: "Saved" })).toBeOnTheScreen();
  });

  it("is not shown as saved if the write fails", async () => {
    const phone = await renderApp();
    phone.storage.shouldFailWrite = () => true;

    await press("Save");

    expect(screen.getByRole("alert")).toHaveTextContent("That couldn’t be saved.");
    expect(screen.queryByRole("button", { name: "Saved" })).toBeNull();
  });

  it("is shared as an image", async () => {
    const phone = await renderApp();
    const shareViewAsImage = jest.spyOn(phone.sharing, "shareViewAsImage");

    await press("Share");

    expect(shareViewAsImage).toHaveBeenCalledTimes(1);
  });
});

it("counts only today's gates, with dismissed ones under the total", async () => {
  await renderApp({
    gateEvents: [
      ...["continued", "put_down", "put_down", "dismissed"].map((outcome) =>
        buildGateEvent({ outcome }),
      ),
      buildGateEvent({ shownAt: Date.now() - 13 * HOUR_MS }),
    ],
  });

  expect(screen.getByLabelText(/Gates today: 4, Continued: 1, Put down: 2/)).toBeOnTheScreen();
});

describe("the guard status", () => {
  it("reports that the gate is off without the permission", async () => {
    await renderApp({ permissions: "denied", guardedApps: [buildGuardedApp()] });

    expect(screen.getByRole("alert")).toHaveTextContent(/Your gate is off/);
  });

  it("opens the permission request on Fix it", async () => {
    await renderApp({ permissions: "denied", guardedApps: [buildGuardedApp()] });

    await press("Fix it");

    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen();
  });

  it.each([
    [{ isStopped: true }, /not working/],
    [{ lastInterruptedAt: Date.parse("2027-01-10T09:00:00-05:00") }, /stopped the gate earlier/],
    [{ hasInvalidTokens: true }, /needs its apps again/],
  ])("reports the native state %j", async (guardState, expectedMessage) => {
    const phone = await createTestPhone({ guardedApps: [buildGuardedApp()] });
    phone.gateGuard.state.set(guardState);

    await launchApp(phone);

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it("shows an error if applyConfiguration rejects", async () => {
    const phone = await createTestPhone({ guardedApps: [buildGuardedApp()] });
    jest.spyOn(phone.gateGuard, "applyConfiguration").mockRejectedValue(new Error("Injected"));

    await launchApp(phone);

    expect(screen.getByRole("alert")).toHaveTextContent(/not working/);
  });

  it("offers to choose the apps again if only another installation has rows", async () => {
    await renderApp({ guardedApps: [buildGuardedApp({ installationId: "previous-phone" })] });

    expect(screen.getByRole("button", { name: "Choose your apps again" })).toBeOnTheScreen();
  });

  it("enforces no app of another installation", async () => {
    const phone = await renderApp({ guardedApps: [buildGuardedApp({ installationId: "other" })] });

    expect(phone.gateGuard.state.get().configuration.apps).toEqual([]);
  });
});

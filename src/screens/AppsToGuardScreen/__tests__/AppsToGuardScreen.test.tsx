import { fireEvent, screen, within } from "@testing-library/react-native";

import { getSampleApp } from "dev/fakes/sampleApps";
import { launchApp, performAction, press, renderApp, typeText } from "test/support/app/renderApp";
import { buildGuardedApp } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";

const INSTAGRAM = getSampleApp("Instagram").platformToken;
const getShieldedTokens = (phone) =>
  phone.gateGuard.state.get().configuration.apps.map((app) => app.platformToken);

async function renderWithoutApps(options = {}) {
  const phone = await renderApp(options);
  await press("Choose apps");
  return phone;
}

async function renderWithInstagram() {
  const phone = await renderApp({ guardedApps: [buildGuardedApp()] });
  await press("1 app guarded");
  return phone;
}

async function chooseInstagram() {
  await press("Choose apps");
  await press("Instagram", "checkbox");
  await press(/^Done/);
}

async function typeInstagramSetting(label, text) {
  await press(/Instagram/);
  const field = within(screen.getByLabelText("Instagram settings")).getByLabelText(label);
  await performAction(() => fireEvent.changeText(field, text));
}

describe("on Android", () => {
  it("writes a row with the default timing on Save", async () => {
    const phone = await renderWithoutApps();
    await chooseInstagram();

    await press("Save");

    expect(await phone.readStoredRows("guardedApps")).toMatchObject([
      { label: "Instagram", waitSeconds: 5, unlockWindowMin: 10, enabled: true },
    ]);
  });

  it("applies the shield on Save", async () => {
    const phone = await renderWithoutApps();
    await chooseInstagram();

    await press("Save");

    expect(getShieldedTokens(phone)).toEqual([INSTAGRAM]);
  });

  it("gives a newly chosen app the changed defaults", async () => {
    await renderWithoutApps();
    await chooseInstagram();

    await press("Increase Wait before Continue");

    expect(screen.getByText("Wait 6 s · open for 10 min")).toBeOnTheScreen();
  });

  it("searches the installed apps ignoring case and accents", async () => {
    await renderWithoutApps();
    await press("Choose apps");

    await typeText("Search apps", "METEO");

    expect(screen.getByRole("checkbox")).toHaveAccessibleName("Météo");
  });

  it("lists the apps on a retry after listing failed", async () => {
    const phone = await createTestPhone();
    jest.spyOn(phone.gateGuard, "listInstalledApps").mockRejectedValueOnce(new Error("Injected"));
    await launchApp(phone);
    await press("Choose apps");
    await press("Choose apps");

    await press("Try again");

    expect(screen.getByRole("checkbox", { name: "Instagram" })).toBeOnTheScreen();
  });
});

describe("on iOS", () => {
  it("guards the apps from the system picker", async () => {
    const phone = await renderWithoutApps({ platform: "ios" });
    phone.systemUi.pickApps.mockResolvedValue([INSTAGRAM]);
    await press("Choose apps");

    await press("Save");

    expect(getShieldedTokens(phone)).toEqual([INSTAGRAM]);
  });

  it("reports a working gate after the same apps are chosen again", async () => {
    const phone = await createTestPhone({ platform: "ios", guardedApps: [buildGuardedApp()] });
    phone.gateGuard.state.set({ hasInvalidTokens: true });
    phone.systemUi.pickApps.mockResolvedValue([INSTAGRAM]);
    await launchApp(phone);
    await press("Choose your apps again");
    await press("Choose your apps again");

    await press("Save");

    expect(screen.getByRole("button", { name: "1 app guarded" })).toBeOnTheScreen();
  });

  it("rejects more than 50 apps", async () => {
    const phone = await renderWithoutApps({ platform: "ios" });
    phone.components.AppTokenLabel = () => null;
    phone.systemUi.pickApps.mockResolvedValue(
      Array.from({ length: 51 }, (_, index) => `token${index}`),
    );

    await press("Choose apps");

    expect(screen.getByRole("alert")).toHaveTextContent(/up to 50 apps. Remove 1/);
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });
});

describe("a guarded app", () => {
  it("keeps its row when its timing changes", async () => {
    const phone = await renderWithInstagram();
    await typeInstagramSetting("Stay open for", "60");

    await press("Save");

    expect(await phone.readStoredRows("guardedApps")).toMatchObject([{ unlockWindowMin: 60 }]);
  });

  it.each([
    ["Wait before Continue", "16", "Choose 0 to 15 seconds."],
    ["Wait before Continue", "", "Choose 0 to 15 seconds."],
    ["Stay open for", "0", "Choose 1 to 60 minutes."],
    ["Stay open for", "61", "Choose 1 to 60 minutes."],
  ])("cannot be saved with %s set to '%s'", async (label, text, expectedError) => {
    await renderWithInstagram();

    await typeInstagramSetting(label, text);

    expect(screen.getByRole("alert")).toHaveTextContent(expectedError);
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("loses its shield when it is paused", async () => {
    const phone = await renderWithInstagram();
    await press("Guard Instagram", "switch");

    await press("Save");

    expect(getShieldedTokens(phone)).toEqual([]);
  });

  it("loses its shield when it is removed", async () => {
    const phone = await renderWithInstagram();
    await press(/Instagram/);
    await press("Remove app");

    await press("Save");

    expect(getShieldedTokens(phone)).toEqual([]);
  });
});

it("keeps the selection after a failed write, and saves it on Retry", async () => {
  const phone = await renderWithoutApps();
  await chooseInstagram();
  phone.storage.shouldFailWrite = (key) => key.includes("row:guardedApps");
  await press("Save");
  phone.storage.shouldFailWrite = () => false;

  await press("Retry");

  expect(await phone.readStoredRows("guardedApps")).toHaveLength(1);
});

it("writes only the row of the app that changed", async () => {
  const guardedApps = [buildGuardedApp(), buildGuardedApp({ label: "News" })];
  const phone = await renderApp({ guardedApps });
  await press("2 apps guarded");
  await press("Guard News", "switch");
  phone.storage.writtenEntries = [];

  await press("Save");

  const rowEntries = phone.storage.writtenEntries.filter(([key]) => key.includes(":row:"));
  expect(rowEntries).toHaveLength(1);
});

it("asks before unsaved changes are discarded", async () => {
  await renderWithoutApps();
  await chooseInstagram();

  await press("Back");

  expect(screen.getByRole("heading", { name: "Leave without saving?" })).toBeOnTheScreen();
});

it("continues after a denied permission is granted in the system settings", async () => {
  await renderWithoutApps({ platform: "ios", permissions: "denied" });

  await press("Open settings");

  expect(screen.getByRole("heading", { name: "Which apps pull at you?" })).toBeOnTheScreen();
});

describe("while a permission is missing", () => {
  async function renderWithoutPermission() {
    const phone = await renderApp({ guardedApps: [buildGuardedApp()], permissions: "denied" });
    await press("Fix it");
    return phone;
  }

  it("lets the user remove a saved app", async () => {
    const phone = await renderWithoutPermission();
    await press(/Instagram/);
    await press("Remove app");

    await press("Save");

    expect(await phone.readStoredRows("guardedApps")).toMatchObject([{ deleted: true }]);
  });

  it("offers no Save before a change", async () => {
    await renderWithoutPermission();

    expect(screen.queryByRole("button", { name: "Save" })).toBeNull();
  });
});

it("keeps the error of an invalid default visible after the last app is removed", async () => {
  await renderWithInstagram();
  await typeText("Stay open for", "61");

  await press(/Instagram/);
  await press("Remove app");

  expect(screen.getByRole("alert")).toHaveTextContent("Choose 1 to 60 minutes.");
});

it("records nothing for a practice gate", async () => {
  const phone = await renderWithInstagram();
  await press("Try it");

  await press("Put phone down");

  expect(screen.getByRole("heading", { name: "That’s the gate" })).toBeOnTheScreen();
  expect(await phone.readStoredRows("gateEvents")).toEqual([]);
});

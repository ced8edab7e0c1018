import { screen } from "@testing-library/react-native";

import { SETTINGS_DOCUMENT } from "src/redux/settings/settingsThunks";
import { pickDateTime, press, renderApp, typeText } from "test/support/app/renderApp";
import { buildGateSchedule } from "test/support/builders/rows";

async function renderGateOptions(options = {}) {
  const phone = await renderApp(options);
  await press("Settings");
  await press("Gate options");
  return phone;
}

async function readSettings(phone) {
  const { value } = await phone.database.documents.read(SETTINGS_DOCUMENT);
  return value;
}

it.each([
  ["Prayer first", { isDailyPrayerRequired: true }],
  ["Pray for someone", { showsPrayerRequestsAtGate: true }],
  ["Increasing wait", { waitIncrementSeconds: 5 }],
])("stores the option %s", async (label, expectedSettings) => {
  const phone = await renderGateOptions();

  await press(label, "switch");

  expect(await readSettings(phone)).toMatchObject(expectedSettings);
});

it("stores an option on Retry after a failed write", async () => {
  const phone = await renderGateOptions();
  phone.storage.shouldFailWrite = () => true;
  await press("Prayer first", "switch");
  phone.storage.shouldFailWrite = () => false;

  await press("Retry");

  expect(screen.getByRole("switch", { name: "Prayer first" })).toBeChecked();
});

describe("the gate defaults", () => {
  it("are stored when they change", async () => {
    const phone = await renderGateOptions();

    await typeText("Stay open for", "20");

    expect(await readSettings(phone)).toMatchObject({ defaultGateTiming: { unlockWindowMin: 20 } });
  });

  it("are not stored while out of range", async () => {
    const phone = await renderGateOptions();

    await typeText("Stay open for", "90");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose 1 to 60 minutes.");
    expect(await readSettings(phone)).toMatchObject({ defaultGateTiming: { unlockWindowMin: 10 } });
  });
});

describe("quiet hours", () => {
  it("appear in the list after they are added", async () => {
    await renderGateOptions();
    await press("Add quiet hours");
    await pickDateTime("From", "23:30");
    await press("Saturday", "checkbox");
    await press("Sunday", "checkbox");

    await press("Save");

    expect(screen.getByRole("button", { name: "11:30 PM – 6:00 AM, Weekdays" })).toBeOnTheScreen();
  });

  it("cannot end at their start time", async () => {
    await renderGateOptions();
    await press("Add quiet hours");

    await pickDateTime("Until", "22:00");

    expect(screen.getByRole("alert")).toHaveTextContent(/differs from the start/);
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("can be switched off", async () => {
    const phone = await renderGateOptions({ gateSchedules: [buildGateSchedule()] });

    await press(/^Quiet hours/, "switch");

    expect(await phone.readStoredRows("gateSchedules")).toMatchObject([{ enabled: false }]);
  });

  it("can be removed", async () => {
    const phone = await renderGateOptions({ gateSchedules: [buildGateSchedule()] });
    await press(/^10:00 PM/);

    await press("Remove these quiet hours");

    expect(await phone.readStoredRows("gateSchedules")).toMatchObject([{ deleted: true }]);
  });
});

import { screen } from "@testing-library/react-native";

import { DOORPOST, LAUNCHER } from "dev/fakes/fakeAppLifecycle";
import {
  launchApp,
  performAction,
  pickDateTime,
  press,
  renderApp,
} from "test/support/app/renderApp";
import {
  buildHourlyReminders,
  buildReminder,
  MONDAY_TO_SATURDAY,
} from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import { switchToApp } from "test/support/steps/phoneSteps";
import { activatePremium, lapsePremium, renderPremiumApp } from "test/support/steps/premiumSteps";

const VERSE_SWITCH = "Verse reminder at 9:00 AM";
const THOUGHT_SWITCH = "Thought reminder at 9:00 AM";

async function openReminders() {
  await press("Settings");
  await press(/^Reminders/);
}

async function renderReminders(options?) {
  const phone = await renderApp(options);
  await openReminders();
  return phone;
}

describe("the form", () => {
  it("lists a new reminder", async () => {
    await renderReminders();

    await press("Add a reminder");
    await press("Prayer", "tab");
    await pickDateTime("Time", "21:30");
    await press("Sunday", "checkbox");
    await press("Save");

    expect(screen.getByText("9:30 PM")).toBeVisible();
  });

  it("schedules a new reminder", async () => {
    const phone = await renderReminders();

    await press("Add a reminder");
    await press("Prayer", "tab");
    await pickDateTime("Time", "21:30");
    await press("Sunday", "checkbox");
    await press("Save");

    expect(phone.reminderScheduler.state.get().pending[0]).toMatchObject({
      type: "prayer",
      fireAt: Date.parse("2027-01-11T21:30-05:00"),
    });
  });

  it("rejects a time slot that a reminder of the same type has", async () => {
    await renderReminders({ reminders: [buildReminder({ time: "08:00", days: 0b000_0010 })] });

    await press("Add a reminder");
    await pickDateTime("Time", "08:00");

    expect(screen.getByRole("alert")).toHaveTextContent(/verse reminder at this time \(Mon\)/);
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("accepts the time slot of a reminder of another type", async () => {
    await renderReminders({ reminders: [buildReminder({ type: "prayer", time: "08:00" })] });

    await press("Add a reminder");
    await pickDateTime("Time", "08:00");

    expect(screen.getByRole("button", { name: "Save" })).toBeEnabled();
  });

  it("opens at a time that no reminder has", async () => {
    await renderReminders({ reminders: [buildReminder({ time: "08:00" })] });

    await press("Add a reminder");

    expect(screen.getByRole("button", { name: "Time, 9:00 PM" })).toBeVisible();
  });

  it("requires a weekday", async () => {
    await renderReminders({ reminders: [buildReminder({ days: 0b000_0010 })] });

    await press(/^9:00 AM/);
    await press("Monday", "checkbox");

    expect(screen.getByRole("alert")).toHaveTextContent("Choose at least one day.");
  });

  it("rejects a 21st enabled reminder", async () => {
    await renderReminders({ reminders: buildHourlyReminders(20) });

    await press("Add a reminder");

    expect(screen.getByRole("alert")).toHaveTextContent(/Up to 20/);
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("keeps the draft for a retry when the write fails", async () => {
    const phone = await renderReminders();
    await press("Add a reminder");
    await pickDateTime("Time", "06:45");
    phone.storage.shouldFailWrite = () => true;
    await press("Save");

    phone.storage.shouldFailWrite = () => false;
    await press("Retry");

    expect(await phone.readStoredRows("reminders")).toMatchObject([{ time: "06:45" }]);
  });

  it("cancels the notifications of a deleted reminder", async () => {
    const phone = await renderReminders({ reminders: [buildReminder()] });

    await press(/^9:00 AM/);
    await press("Delete reminder");
    await press("Delete");

    expect(phone.reminderScheduler.state.get().pending).toEqual([]);
  });
});

describe("the list", () => {
  it("cancels the notifications of a reminder that is turned off", async () => {
    const phone = await renderReminders({ reminders: [buildReminder()] });

    await press(VERSE_SWITCH, "switch");

    expect(phone.reminderScheduler.state.get().pending).toEqual([]);
  });

  it("does not turn on a 21st reminder", async () => {
    const disabledReminder = buildReminder({ time: "00:00", enabled: false });
    await renderReminders({ reminders: [disabledReminder, ...buildHourlyReminders(20)] });

    await press("Verse reminder at 12:00 AM", "switch");

    expect(screen.getByRole("alert")).toHaveTextContent(/Up to 20/);
  });

  it("reports that a merge exceeded the limit", async () => {
    await renderReminders({ reminders: buildHourlyReminders(21) });

    expect(screen.getByText(/More than 20 reminders are on/)).toBeVisible();
  });

  it("shows the end date of the 64 pending notifications on iOS", async () => {
    const reminders = buildHourlyReminders(20, { days: MONDAY_TO_SATURDAY });
    await renderReminders({ platform: "ios", reminders });

    expect(screen.getByText(/last until Thursday, January 14/)).toBeVisible();
  });

  it("follows the 24-hour setting", async () => {
    const phone = await renderReminders({ reminders: [buildReminder({ time: "21:30" })] });

    await performAction(() => phone.clock.state.set({ uses24HourClock: true }));

    expect(screen.getByText("21:30")).toBeVisible();
  });

  it("loads the reminders on Try again after a read error", async () => {
    const phone = await createTestPhone({ reminders: [buildReminder()] });
    phone.storage.shouldFailRead = (key) => key.includes("reminders");
    await launchApp(phone);
    await openReminders();

    phone.storage.shouldFailRead = () => false;
    await press("Try again");

    expect(screen.getByRole("switch", { name: VERSE_SWITCH })).toBeChecked();
  });
});

describe("the notification permission", () => {
  it("is not required to save a verse reminder", async () => {
    const phone = await renderReminders({ permissions: "denied" });

    await press("Add a reminder");
    await press("Save");

    expect(await phone.readStoredRows("reminders")).toMatchObject([{ type: "verse" }]);
  });

  it("can be changed in the system settings after a denial", async () => {
    await renderReminders({ permissions: "denied" });

    await press("Add a reminder");
    await press("Save");

    expect(screen.getByRole("button", { name: "Open settings" })).toBeVisible();
  });

  it("is requested when the first reminder is saved", async () => {
    const phone = await renderReminders({ permissions: "undetermined" });

    await press("Add a reminder");
    await press("Save");

    expect(phone.notificationPermission.state.get().permission).toBe("granted");
  });

  it("is read again on return from the system settings", async () => {
    const phone = await renderReminders({ permissions: "denied" });

    await switchToApp(phone, LAUNCHER);
    phone.notificationPermission.state.set({ permission: "granted" });
    await switchToApp(phone, DOORPOST);

    expect(screen.queryByRole("button", { name: "Open settings" })).toBeNull();
  });
});

describe("a thought reminder", () => {
  async function renderThoughtReminder() {
    const phone = await renderPremiumApp({ reminders: [buildReminder({ type: "thought" })] });
    await openReminders();
    return phone;
  }

  it("cannot be saved without premium", async () => {
    await renderReminders();

    await press("Add a reminder");
    await press("Thought", "tab");

    expect(screen.getByRole("button", { name: "See Premium" })).toBeVisible();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  it("is off with a note after a lapse", async () => {
    await lapsePremium(await renderThoughtReminder());

    expect(screen.getByRole("switch", { name: THOUGHT_SWITCH })).not.toBeChecked();
    expect(screen.getByText("Paused without Premium")).toBeVisible();
  });

  it("resumes after a renewal", async () => {
    const phone = await renderThoughtReminder();
    await lapsePremium(phone);

    await activatePremium(phone);

    expect(screen.getByRole("switch", { name: THOUGHT_SWITCH })).toBeChecked();
  });

  it("is unavailable until the registration succeeds", async () => {
    const phone = await renderThoughtReminder();
    expect(screen.getByText("Unavailable")).toBeVisible();

    phone.backend.setHandler("registerInstallation", () => null);
    await press("Retry");

    expect(screen.queryByText("Unavailable")).toBeNull();
  });
});

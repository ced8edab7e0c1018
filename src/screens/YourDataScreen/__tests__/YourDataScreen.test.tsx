import { screen } from "@testing-library/react-native";

import { getRowKeyPrefix } from "src/services/database/storageKeys";
import { launchApp, performAction, press } from "test/support/app/renderApp";
import { buildGuardedApp, buildJournalEntry, buildReminder } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import { lockJournal } from "test/support/steps/accountSteps";
import { goOffline, isTextStored } from "test/support/steps/phoneSteps";

function createPhone() {
  return createTestPhone({
    journalEntries: [buildJournalEntry({ body: "Kept close" })],
    guardedApps: [buildGuardedApp()],
    reminders: [buildReminder()],
  });
}

async function openYourData(existingPhone?) {
  const phone = existingPhone ?? (await createPhone());
  await launchApp(phone);
  await press("Settings");
  await press(/^Your data/);
  return phone;
}

async function openLockedPhone() {
  const phone = await createPhone();
  await lockJournal(phone);
  return openYourData(phone);
}

async function deleteAllData() {
  await press("Delete all local data");
  await press("Delete everything");
}

function signIn(phone) {
  return performAction(() => phone.auth.signIn({ provider: "google", idToken: "me@example.com" }));
}

describe("export", () => {
  it("shares a dated file with the journal", async () => {
    const phone = await openYourData();

    await press(/^Export/);

    expect(phone.files.sharedFiles).toEqual([
      { fileName: "doorpost-2027-01-10.json", text: expect.stringContaining("Kept close") },
    ]);
  });

  it("shares nothing while the journal stays locked", async () => {
    const phone = await openLockedPhone();

    await press(/^Export/);

    expect(phone.files.sharedFiles).toEqual([]);
  });

  it("reports unreadable rows", async () => {
    const phone = await openYourData();
    phone.storage.values.set(`${getRowKeyPrefix("journalEntries")}a`, "{");

    await press(/^Export/);

    expect(screen.getByText(/Some items on this phone are damaged/)).toBeOnTheScreen();
  });

  it("reports a failure", async () => {
    const phone = await openYourData();
    phone.storage.shouldFailRead = () => true;

    await press(/^Export/);

    expect(screen.getByRole("alert")).toHaveTextContent(/export couldn’t be made/);
  });
});

describe("delete all", () => {
  it("tells a signed-out user that there is no other copy", async () => {
    await openYourData();

    await press("Delete all local data");

    expect(screen.getByText(/there is no other copy/)).toBeOnTheScreen();
  });

  it("names the number of unsynced rows", async () => {
    const phone = await openYourData();
    await goOffline(phone);
    await signIn(phone);

    await press("Delete all local data");

    expect(screen.getByText(/3 changes haven’t synced/)).toBeOnTheScreen();
  });

  it("exports from the confirmation", async () => {
    const phone = await openYourData();
    await press("Delete all local data");

    await press("Export first");

    expect(phone.files.sharedFiles).toHaveLength(1);
  });

  it("waits for a running export", async () => {
    const phone = await openYourData();
    phone.files.shareJsonFile = () => new Promise(() => undefined);
    await press("Delete all local data");

    await press("Export first");

    expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  });

  it("disables Cancel while the deletion is running", async () => {
    const phone = await openYourData();
    phone.storage.multiRemove = () => new Promise(() => undefined);

    await deleteAllData();

    expect(screen.getByRole("button", { name: "Cancel" })).toBeDisabled();
  });

  it("removes the rows", async () => {
    const phone = await openYourData();

    await deleteAllData();

    expect(isTextStored(phone, "Kept close")).toBe(false);
  });

  it("returns to onboarding", async () => {
    await openYourData();

    await deleteAllData();

    expect(screen.getByRole("button", { name: "Continue" })).toBeOnTheScreen();
  });

  it("removes the shields", async () => {
    const phone = await openYourData();

    await deleteAllData();

    expect(phone.gateGuard.state.get().configuration.apps).toEqual([]);
  });

  it("cancels the scheduled reminders", async () => {
    const phone = await openYourData();

    await deleteAllData();

    expect(phone.reminderScheduler.state.get().pending).toEqual([]);
  });

  it("discards the guard's queued events", async () => {
    const phone = await openYourData();
    phone.storage.shouldFailWrite = (key) => key.includes("gateEvents:");
    const event = { requestId: "a", guardedAppId: "b", requestedAt: Date.now(), verseId: "c" };
    await performAction(() =>
      phone.gateGuard.state.set({
        queuedEvents: [{ ...event, outcome: "put_down", waitedSeconds: 0 }],
      }),
    );

    await deleteAllData();

    expect(await phone.gateGuard.readQueuedEvents()).toEqual([]);
  });

  it("signs out", async () => {
    const phone = await openYourData();
    await signIn(phone);

    await deleteAllData();

    expect(await phone.auth.getCurrentUser()).toBeNull();
  });

  it("deletes nothing while the journal stays locked", async () => {
    const phone = await openLockedPhone();

    await deleteAllData();

    expect(await phone.readStoredRows("journalEntries")).toHaveLength(1);
  });

  it("reports a storage failure", async () => {
    const phone = await openYourData();
    phone.storage.shouldFailWrite = () => true;

    await deleteAllData();

    expect(screen.getByRole("alert")).toHaveTextContent(/Not everything could be deleted/);
  });

  it("restores the shields after a storage failure", async () => {
    const phone = await openYourData();
    phone.storage.shouldFailWrite = () => true;

    await deleteAllData();

    expect(phone.gateGuard.state.get().configuration.apps).toHaveLength(1);
  });
});

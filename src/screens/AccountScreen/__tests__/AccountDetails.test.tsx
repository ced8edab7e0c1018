import { screen } from "@testing-library/react-native";

import { BackendError } from "src/services/backend/BackendClient";
import { launchApp, press } from "test/support/app/renderApp";
import { buildJournalEntry } from "test/support/builders/rows";
import {
  acceptSyncRequests,
  createSignedInPhone,
  openAccount,
} from "test/support/steps/accountSteps";
import { goOffline } from "test/support/steps/phoneSteps";

/** The backend is unreachable, so the entry stays unsynced. */
async function renderWithUnsyncedEntry() {
  const phone = await createSignedInPhone({ journalEntries: [buildJournalEntry()] });
  await launchApp(phone);
  await openAccount();
  return phone;
}

it("shows the pending row count", async () => {
  await renderWithUnsyncedEntry();

  expect(screen.getByText("1 change")).toBeOnTheScreen();
});

it("reports a failed sync", async () => {
  await renderWithUnsyncedEntry();

  expect(screen.getByText(/The last sync didn’t finish/)).toBeOnTheScreen();
});

it("shows the local time of the sync after Sync now", async () => {
  acceptSyncRequests(await renderWithUnsyncedEntry());

  await press("Sync now");

  expect(screen.getByText("Today, 12:00 PM")).toBeOnTheScreen();
  expect(screen.getByText("0 changes")).toBeOnTheScreen();
});

it("replaces Sync now with an offline notice while offline", async () => {
  const phone = await renderWithUnsyncedEntry();

  await goOffline(phone);

  expect(screen.getByText(/You’re offline/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Sync now" })).toBeNull();
});

it("counts the unsynced changes before a sign-out", async () => {
  await renderWithUnsyncedEntry();

  await press("Sign out");

  expect(screen.getByText(/including 1 change/)).toBeOnTheScreen();
});

it("keeps unsynced rows after a sign-out", async () => {
  const phone = await renderWithUnsyncedEntry();
  await press("Sign out");

  await press("Yes, sign out");

  expect(screen.getByLabelText("Email address")).toBeOnTheScreen();
  expect(await phone.readStoredRows("journalEntries")).toMatchObject([{ dirty: true }]);
});

describe("when another device deleted the account", () => {
  async function renderWithDeletedAccount() {
    const phone = await createSignedInPhone({ journalEntries: [buildJournalEntry()] });
    phone.backend.setHandler("syncPush", () => Promise.reject(new BackendError("account-deleted")));
    await launchApp(phone);
    return phone;
  }

  it("reports the deletion", async () => {
    await renderWithDeletedAccount();

    expect(screen.getByText(/Your account has been deleted/)).toBeOnTheScreen();
  });

  it("signs out", async () => {
    const phone = await renderWithDeletedAccount();

    expect(await phone.auth.getCurrentUser()).toBeNull();
  });

  it("uploads the rows to the next account without a question", async () => {
    const phone = await renderWithDeletedAccount();
    acceptSyncRequests(phone);
    phone.identityProviders.state.set({ email: "second@example.com" });

    await press("Continue with Google");

    expect(await phone.readStoredRows("journalEntries")).toMatchObject([{ dirty: false }]);
  });
});

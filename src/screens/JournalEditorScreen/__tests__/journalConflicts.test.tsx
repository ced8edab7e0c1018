import { screen } from "@testing-library/react-native";

import { advanceTimeBy, launchApp, press, restartApp, typeText } from "test/support/app/renderApp";
import { buildJournalEntry } from "test/support/builders/rows";
import { createTestPhone } from "test/support/phone/testPhone";
import {
  chooseKind,
  getEditorBody,
  openJournalTab,
  waitForAutosave,
} from "test/support/steps/journalSteps";

const PULL_INTERVAL_MS = 30_000;

/** Opens a synced entry while signed in. `pullChange` delivers another device's edit of it. */
async function openSyncedEntry() {
  const phone = await createTestPhone();
  const entry = buildJournalEntry({ body: "Original", dirty: false, serverVersion: 1 });
  let serverRow = entry;
  phone.auth.setUser({ uid: "uid", isAnonymous: false, email: "a@example.com", providers: [] });
  phone.backend.setHandler("syncPull", () => ({
    rows: [{ table: "journalEntries", id: entry.id, row: serverRow }],
    lastPulledAt: serverRow.serverVersion,
    hasMore: false,
  }));
  await launchApp(phone);
  await openJournalTab();
  await press(/Original/);

  async function pullChange(changes) {
    serverRow = { ...entry, ...changes, serverVersion: 2, updatedAt: Date.now() + 1 };
    await advanceTimeBy(PULL_INTERVAL_MS);
  }
  return { phone, entry, pullChange };
}

async function saveOverPulledText() {
  const { phone, entry, pullChange } = await openSyncedEntry();
  await typeText("Entry", "Mine");
  await pullChange({ body: "Theirs" });
  await press("Save");
  return { phone, entry };
}

it("keeps the typed text on screen when a pull changes the entry", async () => {
  const { pullChange } = await openSyncedEntry();
  await typeText("Entry", "Mine");

  await pullChange({ body: "Theirs" });

  expect(getEditorBody()).toBe("Mine");
});

it("shows a conflict notice when a pull changes the edited entry", async () => {
  const { pullChange } = await openSyncedEntry();
  await typeText("Entry", "Mine");

  await pullChange({ body: "Theirs" });

  expect(screen.getByText(/Saving keeps both versions/)).toBeOnTheScreen();
});

it("keeps a pulled text as a separate entry", async () => {
  const { phone, entry } = await saveOverPulledText();

  expect(await phone.readStoredRows("journalEntries")).toMatchObject([
    { id: entry.id, body: "Mine", conflictOfId: null, serverVersion: 2 },
    { body: "Theirs", conflictOfId: entry.id, dirty: true, serverVersion: 0 },
  ]);
});

it("marks the separate entry in the list", async () => {
  await saveOverPulledText();

  expect(screen.getByRole("button", { name: /Theirs/ })).toHaveTextContent(
    /Kept as a second version/,
  );
});

it("marks a saved edit as waiting to sync", async () => {
  await openSyncedEntry();
  await typeText("Entry", "Mine");

  await press("Save");

  expect(screen.getByRole("button", { name: /Mine/ })).toHaveTextContent(/Waiting to sync/);
});

it("removes the mark on request", async () => {
  await saveOverPulledText();
  await press(/Theirs/);

  await press("Remove label");
  await press("Back");

  expect(screen.queryByText("Kept as a second version")).not.toBeOnTheScreen();
});

it("does not overwrite the pulled text if writing its copy fails", async () => {
  const { phone, entry, pullChange } = await openSyncedEntry();
  await typeText("Entry", "Mine");
  await pullChange({ body: "Theirs" });
  phone.storage.shouldFailWrite = (key) => !key.endsWith(entry.id);

  await press("Save");

  expect(await phone.readStoredRows("journalEntries")).toMatchObject([{ body: "Theirs" }]);
});

it("keeps one copy of the pulled text after a failed save and Retry", async () => {
  const { phone, entry, pullChange } = await openSyncedEntry();
  await typeText("Entry", "Mine");
  await pullChange({ body: "Theirs" });
  phone.storage.shouldFailWrite = (key) => key.endsWith(`journalEntries:${entry.id}`);
  await press("Save");
  phone.storage.shouldFailWrite = () => false;

  await press("Retry");

  const entries = await phone.readStoredRows("journalEntries");
  expect(entries.map(({ body }) => body)).toEqual(["Mine", "Theirs"]);
});

it("keeps a text that was pulled after the draft was stored", async () => {
  const { phone, pullChange } = await openSyncedEntry();
  await typeText("Entry", "Mine");
  await waitForAutosave();
  await restartApp(phone);
  await pullChange({ body: "Theirs" });

  await openJournalTab();
  await press(/^Unsaved changes/);
  await press("Save");

  const entries = await phone.readStoredRows("journalEntries");
  expect(entries.map(({ body }) => body)).toEqual(["Mine", "Theirs"]);
});

it("applies a changed kind to the pulled text", async () => {
  const { phone, pullChange } = await openSyncedEntry();
  await chooseKind("Prayer note");
  await pullChange({ body: "Theirs" });

  await press("Save");

  expect(await phone.readStoredRows("journalEntries")).toMatchObject([
    { kind: "prayer_note", body: "Theirs" },
  ]);
});

it("offers to show the pulled text in an unchanged editor", async () => {
  const { pullChange } = await openSyncedEntry();
  await pullChange({ body: "Theirs" });

  await press("Show");

  expect(getEditorBody()).toBe("Theirs");
});

it("restores an entry that a pull deleted during the edit", async () => {
  const { phone, pullChange } = await openSyncedEntry();
  await typeText("Entry", "Mine");
  await pullChange({ deleted: true });
  expect(screen.getByText(/deleted on another device/)).toBeOnTheScreen();

  await press("Save");

  expect(await phone.readStoredRows("journalEntries")).toMatchObject([
    { body: "Mine", deleted: false },
  ]);
});

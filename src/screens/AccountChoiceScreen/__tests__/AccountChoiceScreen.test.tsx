import { screen } from "@testing-library/react-native";

import { createEditDraft, journalDraftSchema } from "src/domain/journal/journalDrafts";
import { createSyncDocument, SYNC_DOCUMENT } from "src/redux/sync/syncDocument";
import { launchApp, press, restartApp } from "test/support/app/renderApp";
import { buildJournalEntry } from "test/support/builders/rows";
import {
  acceptSyncRequests,
  createSignedInPhone,
  lockJournal,
} from "test/support/steps/accountSteps";

const HEADING = "This phone’s data is from another account";

async function renderAccountChoice() {
  const phone = await createSignedInPhone({ journalEntries: [buildJournalEntry()] });
  await phone.database.documents.write(SYNC_DOCUMENT, createSyncDocument("previous-uid"));
  const handlePush = acceptSyncRequests(phone);
  await launchApp(phone);
  return Object.assign(phone, { handlePush });
}

it("covers the rest of the app", async () => {
  await renderAccountChoice();

  expect(screen.getByText(HEADING)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: "Settings" })).toBeNull();
});

it("returns after a restart without a network, having uploaded nothing", async () => {
  const phone = await renderAccountChoice();
  phone.networkStatus.state.set({ isOnline: false });

  await restartApp(phone);

  expect(screen.getByText(HEADING)).toBeOnTheScreen();
  expect(phone.handlePush).not.toHaveBeenCalled();
});

it("uploads the rows after a merge", async () => {
  const phone = await renderAccountChoice();

  await press("Add it to this account");

  expect(screen.queryByText(HEADING)).toBeNull();
  expect(await phone.readStoredRows("journalEntries")).toMatchObject([{ dirty: false }]);
});

it("does not merge while the journal stays locked", async () => {
  const phone = await renderAccountChoice();
  await lockJournal(phone);
  await restartApp(phone);

  await press("Add it to this account");

  expect(screen.getByText(HEADING)).toBeOnTheScreen();
  expect(phone.handlePush).not.toHaveBeenCalled();
});

it("warns of unsynced rows before removing them", async () => {
  await renderAccountChoice();

  await press("Remove it from this phone");

  expect(screen.getByRole("alert")).toHaveTextContent(/1 change never synced/);
});

it("removes the rows without uploading them", async () => {
  const phone = await renderAccountChoice();
  await press("Remove it from this phone");

  await press("Remove data");

  expect(screen.queryByText(HEADING)).toBeNull();
  expect(await phone.readStoredRows("journalEntries")).toEqual([]);
  expect(phone.handlePush).not.toHaveBeenCalled();
});

it("stays signed in after removing the rows", async () => {
  const phone = await renderAccountChoice();
  await press("Remove it from this phone");

  await press("Remove data");

  expect(await phone.auth.getCurrentUser()).not.toBeNull();
});

it("signs out if it is cancelled", async () => {
  const phone = await renderAccountChoice();

  await press("Cancel and sign out");

  expect(screen.queryByText(HEADING)).toBeNull();
  expect(await phone.auth.getCurrentUser()).toBeNull();
});

it("keeps the rows if it is cancelled", async () => {
  const phone = await renderAccountChoice();

  await press("Cancel and sign out");

  expect(await phone.readStoredRows("journalEntries")).toHaveLength(1);
});

it("warns of drafts, which never sync, before removing them", async () => {
  const phone = await renderAccountChoice();
  const draft = createEditDraft(buildJournalEntry(), "UTC");
  const definition = { name: `journalDraft:${draft.id}`, schema: journalDraftSchema };
  await phone.database.documents.write(definition, draft);
  await restartApp(phone);

  await press("Remove it from this phone");

  expect(screen.getByText(/1 draft would be lost/)).toBeOnTheScreen();
});

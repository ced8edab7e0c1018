import { screen } from "@testing-library/react-native";

import { openSampleApp, press, restartApp, typeText } from "test/support/app/renderApp";
import { buildJournalEntry } from "test/support/builders/rows";
import {
  chooseKind,
  getDraftKeys,
  getEditorBody,
  openJournalTab,
  renderJournal,
  waitForAutosave,
} from "test/support/steps/journalSteps";

async function startEntry(body: string) {
  await press("New entry");
  await typeText("Entry", body);
}

async function editStoredEntry() {
  const entry = buildJournalEntry({ body: "Saved words" });
  const phone = await renderJournal({ journalEntries: [entry] });
  await press(/Saved words/);
  await typeText("Entry", "Unsaved words");
  await waitForAutosave();
  return phone;
}

it.each([
  ["a short text", "Half a thought"],
  ["a text over the limit", "a".repeat(12_000)],
])("offers %s again after the app is killed", async (_description, body) => {
  const phone = await renderJournal();
  await startEntry(body);
  await waitForAutosave();

  await restartApp(phone);
  await openJournalTab();
  await press(/^Draft/);

  expect(getEditorBody()).toBe(body);
});

it("stores the draft immediately when the app enters the background", async () => {
  const phone = await renderJournal();
  await startEntry("Half a thought");

  await openSampleApp(phone);

  expect(getDraftKeys(phone)).toHaveLength(1);
});

it("opens an entry with its unsaved changes", async () => {
  const phone = await editStoredEntry();

  await restartApp(phone);
  await openJournalTab();
  await press(/Saved words/);

  expect(getEditorBody()).toBe("Unsaved words");
});

it("shows a notice for restored unsaved changes", async () => {
  const phone = await editStoredEntry();

  await restartApp(phone);
  await openJournalTab();
  await press(/Saved words/);

  expect(screen.getByText(/haven’t saved yet/)).toBeOnTheScreen();
});

it("stores a separate draft for each new entry", async () => {
  await renderJournal();

  for (const body of ["First", "Second"]) {
    await startEntry(body);
    await press("Back");
    await press("Keep draft");
  }

  expect(screen.getByRole("button", { name: "Draft, First" })).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Draft, Second" })).toBeOnTheScreen();
});

it.each([
  ["saving", ["Save"]],
  ["deleting", ["Delete entry", "Delete"]],
  ["discarding", ["Back", "Discard changes"]],
])("leaves no draft after %s with an autosave pending", async (_description, buttons) => {
  const phone = await editStoredEntry();
  await typeText("Entry", "More unsaved words");

  for (const button of buttons) {
    await press(button);
  }
  await waitForAutosave();

  expect(getDraftKeys(phone)).toEqual([]);
});

it("removes the draft when the text is changed back", async () => {
  const phone = await editStoredEntry();

  await typeText("Entry", "Saved words");
  await waitForAutosave();

  expect(getDraftKeys(phone)).toEqual([]);
});

it("leaves an empty new entry without asking", async () => {
  await renderJournal();
  await press("New entry");
  await chooseKind("Prayer note");

  await press("Back");

  expect(screen.getByText("Write your first reflection.")).toBeOnTheScreen();
});

it("warns when an autosave fails", async () => {
  const phone = await renderJournal();
  phone.storage.shouldFailWrite = () => true;

  await startEntry("Half a thought");
  await waitForAutosave();

  expect(screen.getByText(/A draft couldn’t be kept/)).toBeOnTheScreen();
});

it("stays in the editor when Keep draft fails", async () => {
  const phone = await renderJournal();
  await startEntry("Half a thought");
  phone.storage.shouldFailWrite = () => true;

  await press("Back");
  await press("Keep draft");
  await press("Keep writing");

  expect(getEditorBody()).toBe("Half a thought");
});

it("asks before leaving while a save is still running", async () => {
  const phone = await renderJournal();
  await startEntry("Half a thought");
  phone.storage.multiSet = () => new Promise(() => undefined);
  await press("Save");

  await press("Back");

  expect(screen.getByText("Finish this later?")).toBeOnTheScreen();
});

it("changes nothing when the editor is left before its entry has loaded", async () => {
  const phone = await editStoredEntry();
  // The Timeline needs no drafts, so it can open the editor while they have not loaded.
  phone.storage.shouldFailRead = (key) => key.includes("journalDraft");
  await restartApp(phone);
  await openJournalTab();
  await press("Timeline", "tab");
  const storedValues = new Map(phone.storage.values);
  await press(/Saved words/);
  expect(screen.queryByLabelText("Entry")).not.toBeOnTheScreen();

  await press("Back");
  await waitForAutosave();

  expect(phone.storage.values).toEqual(storedValues);
});

it("creates no second entry from a draft that remained after its save", async () => {
  const phone = await renderJournal();
  await startEntry("Saved once");
  await waitForAutosave();
  phone.storage.shouldFailWrite = (key) => key.includes("journalDraft");
  await press("Save");
  phone.storage.shouldFailWrite = () => false;
  await restartApp(phone);
  await openJournalTab();

  await press(/^Draft/);
  await typeText("Entry", "Saved twice");
  await press("Save");

  expect(await phone.readStoredRows("journalEntries")).toMatchObject([{ body: "Saved twice" }]);
});

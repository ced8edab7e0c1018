import { getRowKeyPrefix } from "src/services/database/storageKeys";
import { signIn } from "test/e2e/support/accountSteps";
import type { Simulator } from "test/e2e/support/browser";
import type { Flow } from "test/screenshots/Scene";
import {
  LONG_TEXT,
  breakReads,
  breakWrites,
  combineSteps,
  fillField,
  loadSampleData,
  pickDateTime,
  restartApp,
  tapInPanel,
  tapRole,
  tapTab,
  toggleInPanel,
  waitForText,
} from "test/screenshots/steps";

const openJournal = combineSteps(restartApp, tapTab("Journal"));

/** Turns the only stored entry into a conflict copy, from the next restart on. */
function storeConflictCopy({ page }: Simulator) {
  return page.evaluate(async (keyPrefix) => {
    const { storage } = globalThis.phone;
    const keys = await storage.getAllKeys();
    const entryKey = keys.find((key) => key.startsWith(keyPrefix));
    const [json] = await storage.multiGet([entryKey]);
    const copy = { ...JSON.parse(json), conflictOfId: "original" };
    await storage.multiSet([[entryKey, JSON.stringify(copy)]]);
  }, getRowKeyPrefix("journalEntries"));
}

export const journalFlows: Flow[] = [
  [
    ["journal-entries", loadSampleData, tapTab("Journal")],
    ["journal-timeline", tapTab("Timeline")],
    ["journal-editor", /At the café.*teach me/],
    ["journal-delete-sheet", "Delete entry"],
    ["journal-year-sheet", "Cancel", "Back", /^Jump to a year/],
    ["journal-search", "Dismiss", "Search", fillField("Search your journal", "thankful")],
    ["journal-search-no-match", fillField("Search your journal", "zzz")],
    ["journal-editor-empty", "Close search", tapTab("Entries"), "New entry"],
    [
      "journal-editor-long-text",
      fillField("Title", LONG_TEXT),
      fillField("Entry", `${LONG_TEXT}. `.repeat(6)),
    ],
    ["journal-editor-answered", /^Kind of entry/, tapRole("radio", "Answered prayer")],
    ["journal-editor-draft-sheet", "Back"],
    ["journal-draft", "Keep draft"],
    ["journal-editor-save-error", /^Draft/, breakWrites, "Save"],
    ["journal-loading", breakReads(/journalEntries/, "hang"), openJournal],
    ["journal-error", breakReads(/journalEntries/, "reject"), openJournal],
  ],
  [
    ["journal-empty", "Skip", tapTab("Journal")],
    [
      "journal-locked",
      tapTab("Settings"),
      tapRole("switch", "Journal lock"),
      "Recognize me",
      tapInPanel("Launcher"),
      tapInPanel("Doorpost"),
      tapTab("Journal"),
      "Cancel",
    ],
  ],
  [
    [
      "journal-pending-sync",
      "Skip",
      (simulator) => signIn(simulator, "writer@example.com"),
      toggleInPanel("Airplane mode"),
      tapTab("Journal"),
      "New entry",
      fillField("Entry", LONG_TEXT),
      "Save",
      waitForText("Waiting to sync"),
    ],
    [
      "journal-conflict-copy",
      storeConflictCopy,
      openJournal,
      waitForText("Kept as a second version"),
    ],
    ["journal-editor-conflict-copy", /For everyone/],
    [
      "journal-editor-date-error",
      "Remove label",
      /^Kind of entry/,
      tapRole("radio", "Answered prayer"),
      pickDateTime("Answered on", "2026-12-24"),
      /^Answered on/,
      "Save",
    ],
  ],
];

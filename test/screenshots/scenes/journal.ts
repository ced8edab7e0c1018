import type { Flow } from "test/screenshots/Scene";
import {
  LONG_TEXT,
  breakReads,
  breakWrites,
  combineSteps,
  fillField,
  loadSampleData,
  restartApp,
  tapInPanel,
  tapRole,
  tapTab,
} from "test/screenshots/steps";

const openJournal = combineSteps(restartApp, tapTab("Journal"));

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
];

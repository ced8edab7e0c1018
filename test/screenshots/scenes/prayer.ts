import type { Simulator } from "test/e2e/support/browser";
import type { Flow } from "test/screenshots/Scene";
import {
  LONG_TEXT,
  breakCallable,
  breakWrites,
  fillField,
  loadSampleData,
  scrollToText,
  tapInPanel,
  tapTab,
  toggleInPanel,
  waitForText,
} from "test/screenshots/steps";

async function finishSession({ phone, tap }: Simulator) {
  while (await phone.getByRole("button", { name: "Skip step" }).isVisible()) {
    await tap("Skip step");
    await phone.page().waitForTimeout(500);
  }
}

export const prayerFlows: Flow[] = [
  [
    ["prayer", loadSampleData, tapTab("Prayer")],
    ["prayer-list", /^Prayer list/],
    ["prayer-list-sheet", /^My mother/],
    ["prayer-list-delete-sheet", "Delete"],
    ["prayer-request-editor", "Cancel", "Dismiss", "Add a person or need"],
    [
      "prayer-list-long-text",
      fillField("Person or need", LONG_TEXT.slice(0, 80)),
      fillField("Note (optional)", LONG_TEXT),
      "Save",
      scrollToText(/^For everyone/),
    ],
    ["prayer-session", "Back", "Three Small Gifts, 2 minutes", "Skip step"],
    ["prayer-session-paused", "Skip step", "Pause"],
    ["prayer-session-closing", "Resume", waitForText(/^Step/), finishSession],
    ["prayer-session-requests", "Not now", "Someone on Your Heart, 2 minutes", "Skip step"],
  ],
  [
    ["prayer-list-empty", "Skip", tapTab("Prayer"), /^Prayer list/],
    ["prayer-offline", "Back", toggleInPanel("Airplane mode"), scrollToText(/You’re offline/)],
  ],
  [
    [
      "prayer-session-unavailable",
      "Skip",
      tapTab("Prayer"),
      waitForText("After Sharp Words"),
      breakCallable("listPrayerSessions", "reject"),
      tapInPanel("Active"),
      "After Sharp Words, 5 minutes",
      waitForText("This session isn’t on your phone"),
    ],
    [
      "prayer-session-save-error",
      "Back",
      "Three Small Gifts, 2 minutes",
      waitForText(/^Step/),
      breakWrites,
      finishSession,
      waitForText(/couldn’t be added/),
    ],
  ],
];

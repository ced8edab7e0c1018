import type { Flow } from "test/screenshots/Scene";
import {
  breakCallable,
  loadSampleData,
  restartApp,
  tapRole,
  tapTab,
  toggleInPanel,
  waitForText,
} from "test/screenshots/steps";

export const feedFlows: Flow[] = [
  [
    ["feed", loadSampleData, tapTab("Feed"), waitForText("In the full library")],
    ["feed-stories", tapRole("radio", "Stories")],
    ["thought", /^Rags for the ropes/, waitForText("Journal about this")],
    ["journal-editor-from-thought", "Journal about this"],
    ["feed-saved", "Back", "Back", tapTab("Saved")],
    ["feed-offline", tapTab("Latest"), toggleInPanel("Airplane mode")],
  ],
  [
    ["feed-error", breakCallable("listThoughts", "reject"), restartApp, "Skip", tapTab("Feed")],
    ["feed-saved-empty", tapTab("Saved")],
    ["feed-loading", breakCallable("listThoughts", "hang"), restartApp, tapTab("Feed")],
  ],
];

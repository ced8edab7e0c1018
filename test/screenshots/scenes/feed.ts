import type { Flow, Step } from "test/screenshots/Scene";
import {
  breakCallable,
  loadSampleData,
  restartApp,
  tapInPanel,
  tapRole,
  tapTab,
  toggleInPanel,
  waitForText,
} from "test/screenshots/steps";

function tapThoughtPush(thoughtId: string): Step {
  return ({ page }) =>
    page.evaluate((data) => globalThis.phone.pushChannel.emitMessage(data), { thoughtId });
}

const breakHtmlView: Step = ({ page }) =>
  page.evaluate(() => {
    globalThis.phone.components.HtmlView = () => {
      throw new Error("Simulated failure of HtmlView");
    };
  });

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
  [
    [
      "thought-locked",
      "Skip",
      tapTab("Feed"),
      tapThoughtPush("he-knows-the-material"),
      waitForText("This thought is in the full library"),
    ],
    ["thought-quote", tapInPanel("Active"), waitForText("Journal about this")],
    [
      "thought-removed",
      "Back",
      tapThoughtPush("withdrawn-thought"),
      waitForText(/no longer in the library/),
    ],
    [
      "error-boundary",
      "Back",
      breakHtmlView,
      tapThoughtPush("rags-for-the-ropes"),
      waitForText("Something went wrong"),
    ],
  ],
];

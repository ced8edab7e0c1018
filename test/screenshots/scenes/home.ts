import { addDays } from "contracts/timeZones";
import { listVerses } from "src/domain/verses";
import { FORMAT_VERSION_KEY } from "src/services/database/storageKeys";
import type { Simulator } from "test/e2e/support/browser";
import type { Flow } from "test/screenshots/Scene";
import {
  breakReads,
  breakWrites,
  loadSampleData,
  restartApp,
  scrollToText,
  setTime,
  toggleInPanel,
} from "test/screenshots/steps";

const [longestVerse] = listVerses("WEB").sort(
  (first, second) => second.text.length - first.text.length,
);
const longestVerseDate = addDays("2028-01-01", longestVerse.dayIndex - 1);

function storeNewerFormat({ page }: Simulator) {
  return page.evaluate(
    (key) => globalThis.phone.storage.multiSet([[key, "999"]]),
    FORMAT_VERSION_KEY,
  );
}

export const homeFlows: Flow[] = [
  [
    ["home-dawn", loadSampleData],
    ["home-day", setTime("13:10")],
    ["home-dusk", setTime("18:30")],
    ["home-night", setTime("22:15")],
    ["home-focus-sheet", /^Kind of prayer/],
    ["home-end", "Dismiss", scrollToText("Latest saved thought")],
    ["review", /Weekly review/],
    ["review-end", scrollToText("Days prayed")],
    ["home-permission-denied", "Back", toggleInPanel("Usage access"), scrollToText(/^Good/)],
    ["home-save-error", toggleInPanel("Usage access"), breakWrites, /^Saved?$/],
    ["review-loading", breakReads(/prayerLogs/, "hang"), restartApp, /Weekly review/],
    ["review-error", breakReads(/prayerLogs/, "reject"), restartApp, /Weekly review/],
  ],
  [
    ["home-empty", "Skip"],
    ["home-longest-verse", setTime("13:10", longestVerseDate)],
    ["review-empty", /Weekly review/],
    ["launch-error", breakReads(/document:/, "reject"), restartApp],
  ],
  [["launch-newer-format", "Skip", storeNewerFormat, restartApp]],
];

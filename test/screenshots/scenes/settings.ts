import { MAX_LOCAL_REMINDER_COUNT } from "src/domain/reminders/reminderRules";
import type { Simulator } from "test/e2e/support/browser";
import type { Flow } from "test/screenshots/Scene";
import {
  breakReads,
  loadSampleData,
  pickDateTime,
  restartApp,
  runSteps,
  tapInPanel,
  tapTab,
  toggleInPanel,
  waitForText,
} from "test/screenshots/steps";

async function chooseInvalidFile({ page, tap }: Simulator) {
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap(/^Choose a/)]);
  await chooser.setFiles({ name: "notes.json", mimeType: "text/plain", buffer: Buffer.from("{}") });
}

async function importOwnExport({ page, tap }: Simulator) {
  const [download] = await Promise.all([page.waitForEvent("download"), tap(/^Export/)]);
  await tap("Delete all local data");
  await tap("Delete everything");
  await tap("Skip");
  await tap("Back");
  await tap("Settings", "tab");
  await tap(/^Your data/);
  await tap(/^Import/);
  const [chooser] = await Promise.all([page.waitForEvent("filechooser"), tap("Choose a file")]);
  await chooser.setFiles(await download.path());
}

async function addMaxReminders(simulator: Simulator) {
  for (let index = 0; index < MAX_LOCAL_REMINDER_COUNT; index += 1) {
    await runSteps(simulator, ["Add a reminder", pickDateTime("Time", `06:${10 + index}`), "Save"]);
  }
}

export const settingsFlows: Flow[] = [
  [
    ["settings", loadSampleData, tapTab("Settings")],
    ["settings-theme-sheet", /^Theme/],
    ["settings-translation", "Dismiss", /^Bible translation/],
    ["settings-about", "Back", /^About Doorpost/],
    ["settings-privacy-policy", "Privacy policy"],
    ["settings-terms", "Back", "Terms of use"],
    ["data", "Back", "Back", /^Your data/],
    ["data-delete-sheet", "Delete all local data"],
    ["data-import", "Cancel", /^Import/],
    ["data-import-invalid", chooseInvalidFile],
    ["data-import-summary", "Back", importOwnExport, waitForText("Will be added")],
    ["data-import-complete", "Add to this phone", waitForText("Import complete")],
  ],
  [
    ["reminders-empty", "Skip", tapTab("Settings"), /^Reminders/],
    ["reminder-editor", "Add a reminder"],
    ["reminder-editor-locked", tapTab("Thought")],
    ["reminders", loadSampleData, tapTab("Settings"), /^Reminders/],
    ["reminders-denied", toggleInPanel("Notifications")],
    ["reminder-delete-sheet", /^7:30/, "Delete reminder"],
    [
      "reminders-error",
      breakReads(/reminders/, "reject"),
      restartApp,
      tapTab("Settings"),
      /^Reminders/,
    ],
  ],
  [
    [
      "reminders-thought-unavailable",
      "Skip",
      toggleInPanel("Notifications"),
      toggleInPanel("Push registration fails"),
      tapInPanel("Active"),
      tapTab("Settings"),
      /^Reminders/,
      "Add a reminder",
      tapTab("Thought"),
      "Save",
      waitForText(/Thought reminders are unavailable/),
    ],
    ["reminders-thought-lapsed", tapInPanel("Lapsed"), waitForText("Paused without Premium")],
    ["reminder-editor-limit", addMaxReminders, "Add a reminder", waitForText(/Turn one off first/)],
  ],
];

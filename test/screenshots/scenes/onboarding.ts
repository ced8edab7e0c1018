import type { Flow } from "test/screenshots/Scene";
import {
  breakService,
  breakWrites,
  fillField,
  restartWith,
  tapInPanel,
  tapRole,
  toggleInPanel,
  waitForText,
} from "test/screenshots/steps";

/** The screen lists the installed apps when it opens. */
const reopenPicker = ["Back", "Choose apps", "Choose apps"];

export const onboardingFlows: Flow[] = [
  [
    ["onboarding-welcome", waitForText("A moment with God")],
    ["onboarding-usage-access", "Continue"],
    ["onboarding-overlay", "Allow usage access", "Allow"],
    ["onboarding-ready", "Allow display over apps", "Allow"],
    ["onboarding-notifications", "Continue"],
    ["apps-empty", "Not now"],
    ["apps-picker", "Choose apps", tapRole("checkbox", "Instagram"), tapRole("checkbox", "News")],
    ["apps-picker-no-match", fillField("Search apps", "zzz")],
    ["apps-unsaved", /^Done/, tapRole("switch", "Guard News"), /^Instagram/],
    ["apps-discard-sheet", "Back"],
    ["apps-save-error", "Keep editing", breakWrites, "Save"],
  ],
  [
    ["onboarding-screen-time-ios", restartWith("iOS"), "Continue"],
    ["apps-denied-ios", "Allow Screen Time", "Don’t allow", "Skip", /^(Choose apps|Fix it)$/],
    [
      "apps-ios",
      toggleInPanel("Screen Time"),
      "Choose apps",
      tapRole("switch", "Instagram"),
      "Done",
    ],
    ["gate-ios", "Save", waitForText("1 app"), tapInPanel("Instagram"), "Pause and continue"],
    ["gate-unlocked-ios", "Continue to app"],
  ],
  [
    ["apps-denied", "Skip", /^(Choose apps|Fix it)$/],
    [
      "apps-picker-loading",
      breakService("gateGuard", "listInstalledApps", "hang"),
      toggleInPanel("Usage access"),
      toggleInPanel("Display over other apps"),
      ...reopenPicker,
    ],
    [
      "apps-picker-error",
      breakService("gateGuard", "listInstalledApps", "reject"),
      "Back",
      ...reopenPicker,
    ],
  ],
];

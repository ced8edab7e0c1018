import type { Flow } from "test/screenshots/Scene";
import {
  breakService,
  combineSteps,
  loadSampleData,
  setTime,
  tapInPanel,
  tapRole,
  tapTab,
  toggleInPanel,
  waitForText,
} from "test/screenshots/steps";

const openGate = tapInPanel("Instagram");
const leaveGate = combineSteps("Put phone down", tapInPanel("Doorpost"));

export const gateFlows: Flow[] = [
  [
    ["gate-waiting", loadSampleData, openGate],
    ["gate-ready", waitForText(/^Continue to app$/)],
    ["apps", leaveGate, /guarded$/],
    ["gate-practice-closing", "Try it", "Put phone down"],
    ["apps-interrupted", "Done", toggleInPanel("Battery saver paused it")],
    ["gate-options", "Back", tapTab("Settings"), "Gate options"],
    ["gate-quiet-hours-editor", "Add quiet hours"],
    ["gate-quiet-hours", "Back", tapRole("switch", /^Quiet hours/), setTime("22:15"), openGate],
    [
      "gate-prayer-first",
      leaveGate,
      tapRole("switch", "Prayer first"),
      tapInPanel("+1 day"),
      openGate,
    ],
    ["gate-error", breakService("gateGuard", "resolveRequest", "reject"), "Put phone down"],
  ],
];

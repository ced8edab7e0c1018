import type { GuardState } from "src/domain/guard/guardState";

export const GUARD_STATE_MESSAGES: Record<GuardState, string> = {
  checking: "Checking your gate…",
  noApps: "No apps are guarded yet.",
  selectionLost: "Your gate needs its apps again on this phone.",
  paused: "Your gate is paused for every app.",
  permissionMissing: "Your gate is off. It needs a permission.",
  stopped: "Your gate is not working right now.",
  interrupted: "Your phone stopped the gate earlier to save battery.",
  active: "Your gate is working",
};

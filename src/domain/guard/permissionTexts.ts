import type { GatePermission } from "src/services/gateGuard/GateGuard";

interface PermissionText {
  title: string;
  /** Google Play requires both usage-access texts directly before the request. */
  explanation: string;
  privacyNote?: string;
  requestTitle: string;
}

export const PERMISSION_TEXTS: Record<GatePermission, PermissionText> = {
  screenTime: {
    title: "Let Doorpost stand at the door",
    explanation: "Screen Time access lets Doorpost pause the apps you choose.",
    privacyNote: "It never sees what you do in them, or even their names.",
    requestTitle: "Allow Screen Time",
  },
  usageAccess: {
    title: "Let Doorpost stand at the door",
    explanation:
      "Doorpost uses usage access to see which app is open, even while Doorpost is closed, so it can pause the ones you choose.",
    privacyNote:
      "It records only those apps and your choice at each gate. They leave this phone only if you sign in to sync.",
    requestTitle: "Allow usage access",
  },
  overlay: {
    title: "One more step",
    explanation:
      "Allow Doorpost to display over other apps, so the verse can appear before a guarded app does.",
    requestTitle: "Allow display over apps",
  },
};

import { APP_LABEL_MAX_LENGTH, type GuardedApp } from "contracts/rows";
import { type GateTiming, isValidGateTiming } from "src/domain/gate/gateTiming";

export type SelectedApp = Pick<GuardedApp, "platformToken" | "label">;

/** A guarded app as the Apps to Guard screen edits it before Save. */
export interface GuardedAppDraft extends SelectedApp {
  enabled: boolean;
  /** Null for a newly selected app that still follows the defaults. */
  timing: GateTiming | null;
}

export function createGuardedAppDraft(app: GuardedApp): GuardedAppDraft {
  const { platformToken, label, enabled, waitSeconds, unlockWindowMin } = app;
  return { platformToken, label, enabled, timing: { waitSeconds, unlockWindowMin } };
}

/** Keeps the drafts that are still selected, in their order, and appends the new apps. */
export function applySelection(
  drafts: GuardedAppDraft[],
  selectedApps: SelectedApp[],
): GuardedAppDraft[] {
  const selectedTokens = new Set(selectedApps.map(({ platformToken }) => platformToken));
  const existingTokens = new Set(drafts.map(({ platformToken }) => platformToken));
  const newDrafts = selectedApps
    .filter(({ platformToken }) => !existingTokens.has(platformToken))
    .map(({ platformToken, label }) => ({
      platformToken,
      label: label.slice(0, APP_LABEL_MAX_LENGTH),
      enabled: true,
      timing: null,
    }));
  return [...drafts.filter(({ platformToken }) => selectedTokens.has(platformToken)), ...newDrafts];
}

export function hasValidTimings(drafts: GuardedAppDraft[], defaultTiming: GateTiming): boolean {
  return (
    isValidGateTiming(defaultTiming) &&
    drafts.every(({ timing }) => timing === null || isValidGateTiming(timing))
  );
}

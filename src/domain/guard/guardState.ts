import type { GuardedApp } from "contracts/rows";
import { DAY_MS } from "contracts/timeZones";
import type { GatePermission, GateStatus } from "src/services/gateGuard/GateGuard";

export type GuardState =
  | "checking"
  | "noApps"
  | "selectionLost"
  | "paused"
  | "permissionMissing"
  | "stopped"
  | "interrupted"
  | "active";

interface GuardStateInput {
  /** Null until the first status has been read. */
  status: GateStatus | null;
  /** Whether the latest attempt to configure the guard or to read its status failed. */
  hasGuardError: boolean;
  ownApps: GuardedApp[];
  hasAppsOnOtherInstallations: boolean;
  now: number;
}

export function getMissingPermissions(status: GateStatus): GatePermission[] {
  return status.permissions
    .filter(({ state }) => state !== "granted")
    .map(({ permission }) => permission);
}

/** Returns the first condition that prevents enforcement, or `active`. */
export function getGuardState(input: GuardStateInput): GuardState {
  const { status, ownApps } = input;
  if (ownApps.length === 0) {
    return input.hasAppsOnOtherInstallations ? "selectionLost" : "noApps";
  }
  if (!ownApps.some((app) => app.enabled)) {
    return "paused";
  }
  if (status && getMissingPermissions(status).length > 0) {
    return "permissionMissing";
  }
  if (input.hasGuardError) {
    return "stopped";
  }
  if (!status) {
    return "checking";
  }
  if (status.hasInvalidTokens) {
    return "selectionLost";
  }
  if (status.enforcement !== "active") {
    return status.enforcement === "stopped" ? "stopped" : "checking";
  }
  const { lastInterruptedAt } = status;
  return lastInterruptedAt !== null && input.now - lastInterruptedAt < DAY_MS
    ? "interrupted"
    : "active";
}

/** False while `status` is unknown. */
export function hasAllPermissions(status: GateStatus | null): boolean {
  return status !== null && getMissingPermissions(status).length === 0;
}

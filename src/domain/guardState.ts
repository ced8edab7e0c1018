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

export interface GuardFacts {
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

/** Returns the first obstacle between the user and a working gate, or `active`. */
export function getGuardState(facts: GuardFacts): GuardState {
  const { status, ownApps } = facts;
  if (ownApps.length === 0) {
    return facts.hasAppsOnOtherInstallations ? "selectionLost" : "noApps";
  }
  if (!ownApps.some((app) => app.enabled)) {
    return "paused";
  }
  if (status && getMissingPermissions(status).length > 0) {
    return "permissionMissing";
  }
  if (facts.hasGuardError) {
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
  return lastInterruptedAt !== null && facts.now - lastInterruptedAt < DAY_MS
    ? "interrupted"
    : "active";
}

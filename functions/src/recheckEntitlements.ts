import type { GlobalOptions } from "firebase-functions/options";
import { onSchedule, type ScheduleFunction } from "firebase-functions/scheduler";

import { getEntitlementCollection } from "functions/src/documents";
import { processDueDocuments } from "functions/src/processDueDocuments";
import { loadEntitlement } from "functions/src/purchases/loadEntitlement";
import type { GetPurchaseVerifier } from "functions/src/purchases/PurchaseVerifier";

export function recheckDueEntitlements(
  getVerifier: GetPurchaseVerifier,
  now: number,
): Promise<void> {
  return processDueDocuments(getEntitlementCollection(), "nextCheckAt", now, ({ id }) =>
    loadEntitlement(getVerifier, id, now),
  );
}

export function createRecheckEntitlements(
  getVerifier: GetPurchaseVerifier,
  options?: Pick<GlobalOptions, "secrets">,
): ScheduleFunction {
  return onSchedule({ schedule: "every 15 minutes", timeoutSeconds: 540, ...options }, () =>
    recheckDueEntitlements(getVerifier, Date.now()),
  );
}

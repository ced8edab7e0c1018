import { type Entitlement, getAccessEndsAt } from "contracts/entitlement";
import { MINUTE_MS } from "contracts/timeZones";
import type { StoreTransaction } from "src/services/storeBilling/StoreBilling";

/** The Gate foregrounds the app many times a day, and each verification is a store request. */
const REFRESH_INTERVAL_MS = 15 * MINUTE_MS;

export type RefreshStatus =
  | "succeeded"
  /** The server sent no response, and the device has no purchase. */
  | "failed"
  /** The device has a purchase that the server has not verified or rejected. */
  | "unverified"
  /** The store denied a purchase of this device. */
  | "rejected";

interface RefreshInput {
  uid: string | null;
  transactions: StoreTransaction[];
  now: number;
}

export interface CompletedRefresh extends Omit<RefreshInput, "now"> {
  startedAt: number;
  status: RefreshStatus;
}

/** Whether `entitlement` has reached `expiresAt` without a renewal or a lapse. */
export function isAwaitingRenewal({ premium, expiresAt }: Entitlement, now: number): boolean {
  return premium && expiresAt !== null && expiresAt <= now;
}

export function isRefreshDue(
  entitlement: Entitlement,
  lastRefresh: CompletedRefresh | null,
  { uid, transactions, now }: RefreshInput,
): boolean {
  if (lastRefresh?.uid !== uid) {
    return true;
  }
  const { startedAt, status } = lastRefresh;
  const submittedIds = new Set(lastRefresh.transactions.map(({ transactionId }) => transactionId));
  return (
    status === "failed" ||
    status === "unverified" ||
    transactions.some(({ transactionId }) => !submittedIds.has(transactionId)) ||
    (isAwaitingRenewal(entitlement, now) && !isAwaitingRenewal(entitlement, startedAt)) ||
    // The difference is negative after the device's clock is set back.
    Math.abs(now - startedAt) >= REFRESH_INTERVAL_MS
  );
}

/** Returns `expiresAt` or the end of access, whichever is the first after `now`. */
export function getNextDeadline(entitlement: Entitlement, now: number): number | null {
  const deadlines = [entitlement.expiresAt, getAccessEndsAt(entitlement)];
  return deadlines.find((deadline) => deadline !== null && deadline > now) ?? null;
}

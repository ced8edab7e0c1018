import * as v from "valibot";

import { timestampSchema } from "contracts/fields";
import { productIdSchema, storePurchaseSchema } from "contracts/storeProducts";
import { DAY_MS } from "contracts/timeZones";

const STORE_UNREACHABLE_GRACE_MS = 3 * DAY_MS;

/** `suspended`: the renewal payment failed or the user paused the subscription. It can resume. */
export const LAPSE_REASONS = ["expired", "refunded", "suspended"] as const;
export type LapseReason = (typeof LAPSE_REASONS)[number];

export const entitlementSchema = v.object({
  /** The store's latest response, which may be stale. Use `hasPremium` to decide access. */
  premium: v.boolean(),
  source: v.picklist(["store", "none"]),
  /** The store that bills the subscription, which may differ from the store of this device. */
  store: v.nullable(storePurchaseSchema.entries.store),
  productId: v.nullable(productIdSchema),
  expiresAt: v.nullable(timestampSchema),
  willRenew: v.boolean(),
  /** Set if the store reported that the subscription grants no access. */
  lapseReason: v.nullable(v.picklist(LAPSE_REASONS)),
  /** Whether the server's latest request to the store failed. The other fields predate it. */
  storeUnreachable: v.boolean(),
});
export type Entitlement = v.InferOutput<typeof entitlementSchema>;

export const NO_ENTITLEMENT: Entitlement = {
  premium: false,
  source: "none",
  store: null,
  productId: null,
  expiresAt: null,
  willRenew: false,
  lapseReason: null,
  storeUnreachable: false,
};

/**
 * Returns the instant at which access ends unless a newer entitlement arrives, or null if
 * `entitlement` grants no access.
 *
 * The holder of an entitlement must refresh it at `expiresAt`. A store that responds then either
 * extends `expiresAt` or clears `premium`, so the grace period applies only while it is unreachable.
 */
export function getAccessEndsAt({ premium, expiresAt }: Entitlement): number | null {
  return premium && expiresAt !== null ? expiresAt + STORE_UNREACHABLE_GRACE_MS : null;
}

export function hasPremium(entitlement: Entitlement, now: number): boolean {
  const accessEndsAt = getAccessEndsAt(entitlement);
  return accessEndsAt !== null && now < accessEndsAt;
}

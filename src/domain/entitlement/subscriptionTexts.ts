import { type Entitlement, getAccessEndsAt, type LapseReason } from "contracts/entitlement";
import { getLocalDate } from "contracts/timeZones";
import { formatDate } from "src/domain/formatting";
import type { Store } from "src/services/storeBilling/StoreBilling";

/** For use in the middle of a sentence. */
export const STORE_NAMES: Record<Store, string> = { apple: "the App Store", google: "Google Play" };

interface SubscriptionSummary {
  title: string;
  message: string;
}

const LAPSE_SUMMARIES: Record<LapseReason, SubscriptionSummary> = {
  expired: {
    title: "Premium has ended",
    message: "Your saved thoughts will open again if you resubscribe.",
  },
  refunded: {
    title: "Premium was refunded",
    message: "Your saved thoughts will open again if you resubscribe.",
  },
  suspended: {
    title: "Premium is on hold",
    message: "It’s paused, or a payment didn’t go through. You can resume it in the store.",
  },
};

export function getSubscriptionSummary(
  entitlement: Entitlement,
  now: number,
  timeZone: string,
): SubscriptionSummary {
  const { expiresAt, lapseReason, willRenew } = entitlement;
  const accessEndsAt = getAccessEndsAt(entitlement);
  const formatInstant = (instant: number): string =>
    formatDate(getLocalDate(instant, timeZone), "MMMM D, YYYY");

  if (lapseReason) {
    return LAPSE_SUMMARIES[lapseReason];
  }
  if (expiresAt === null || accessEndsAt === null) {
    return {
      title: "You’re on the free plan",
      message: "The gate, the daily verse and your journal are always free.",
    };
  }
  if (now >= accessEndsAt) {
    return {
      title: "Your renewal isn’t confirmed",
      message: "Connect to the internet. If it has renewed, Premium comes back on its own.",
    };
  }
  if (now >= expiresAt) {
    return {
      title: "Checking your subscription",
      message: `We haven’t heard from the store yet. Premium stays on until ${formatInstant(accessEndsAt)} while we keep trying.`,
    };
  }
  return {
    title: "Premium is active",
    message: willRenew
      ? `Renews on ${formatInstant(expiresAt)}.`
      : `Ends on ${formatInstant(expiresAt)} and won’t renew.`,
  };
}

import type { ComponentProps, ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { STORE_NAMES } from "src/domain/entitlement/subscriptionTexts";
import { useAppSelector } from "src/hooks/store";
import type { PurchaseActions } from "src/hooks/usePurchaseActions";
import { useServices } from "src/hooks/useServices";
import { selectPurchaseStep, selectRefreshStatus } from "src/redux/entitlement/entitlementSlice";
import type { RootState } from "src/redux/rootReducer";

type NoticeName = NonNullable<PurchaseActions["outcome"]> | "unverified" | "rejected";

function getNotices(
  storeName: string,
  { manage }: PurchaseActions,
): Record<NoticeName, ComponentProps<typeof Banner>> {
  return {
    active: { tone: "success", message: "Your subscription is restored." },
    cancelled: { message: "Cancelled. Nothing has changed." },
    pending: {
      icon: "time",
      message:
        "Your purchase is waiting for approval or payment. Premium starts once it’s through.",
    },
    inactive: { message: "We found your subscription, but it isn’t active right now." },
    nothingToRestore: {
      message: `We found no active subscription for the account you use with ${storeName}.`,
    },
    unverified: {
      icon: "shield-checkmark",
      message: `Your purchase is safe with ${storeName}, but we couldn’t confirm it yet. We’ll keep trying, and there’s no need to buy again.`,
    },
    rejected: {
      tone: "error",
      message: `We asked ${storeName}, and it didn’t confirm your purchase. If you were charged, use Restore purchases or ask ${storeName} for a refund.`,
    },
    alreadyOwned: {
      message: `You already have a subscription with ${storeName}. Use Restore purchases, or manage it there.`,
      action: { title: "Manage subscription", onPress: manage.run },
    },
    notAllowed: {
      tone: "error",
      message: `The purchase wasn’t allowed. Check your purchase restrictions and your payment method for ${storeName}.`,
    },
    productUnavailable: {
      tone: "error",
      message: "This plan isn’t available right now. Please try again later.",
    },
    storeUnreachable: {
      tone: "error",
      message: `We couldn’t reach ${storeName}. Check your connection and try again.`,
    },
    serverUnreachable: {
      tone: "error",
      message: "We couldn’t check your account. Check your connection and try again.",
    },
    failed: { tone: "error", message: `Something went wrong with ${storeName}. Please try again.` },
    managementFailed: {
      tone: "error",
      message: `We couldn’t open your subscriptions. You’ll find them in your account in ${storeName}.`,
    },
  };
}

/** Prefers the state of a purchase that the server has not confirmed to the latest `outcome`. */
function selectNoticeName(
  state: RootState,
  outcome: PurchaseActions["outcome"],
): NoticeName | null {
  const step = selectPurchaseStep(state);
  // A background refresh can supersede these two outcomes.
  const isProvisional = outcome === "inactive" || outcome === "pending";

  if (step === "confirm") {
    return "unverified";
  }
  if (step === "none") {
    return isProvisional ? null : outcome;
  }
  if (selectRefreshStatus(state) === "rejected" && (outcome === null || isProvisional)) {
    return "rejected";
  }
  return outcome === "active" ? null : outcome;
}

export function PurchaseNotice({ actions }: { actions: PurchaseActions }): ReactElement | null {
  const { storeBilling } = useServices();
  const noticeName = useAppSelector((state) => selectNoticeName(state, actions.outcome));
  const notices = getNotices(STORE_NAMES[storeBilling.getStore()], actions);

  return noticeName && <Banner {...notices[noticeName]} />;
}

import type { ComponentProps, ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { STORE_NAMES } from "src/domain/subscriptionTexts";
import { useAppSelector } from "src/hooks/store";
import type { PurchaseActions } from "src/hooks/usePurchaseActions";
import { useServices } from "src/hooks/useServices";
import { selectHasPremium, selectRefreshStatus } from "src/redux/entitlement/entitlementSlice";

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

/** Shows the latest outcome, or else the state of a purchase that grants no access yet. */
export function PurchaseNotice({ actions }: { actions: PurchaseActions }): ReactElement | null {
  const { storeBilling } = useServices();
  const hasPremium = useAppSelector(selectHasPremium);
  const refreshStatus = useAppSelector(selectRefreshStatus);
  const notices = getNotices(STORE_NAMES[storeBilling.getStore()], actions);
  const { outcome } = actions;

  const isUnconfirmed = refreshStatus === "unverified" || refreshStatus === "rejected";
  if (!hasPremium && isUnconfirmed && (outcome === null || outcome === "inactive")) {
    return <Banner {...notices[refreshStatus]} />;
  }
  // A background refresh can change the entitlement after the action has ended.
  const isObsolete = hasPremium ? outcome === "inactive" : outcome === "active";
  return outcome && !isObsolete ? <Banner {...notices[outcome]} /> : null;
}

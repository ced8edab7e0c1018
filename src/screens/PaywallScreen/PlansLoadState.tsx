import type { ReactElement } from "react";

import { Banner } from "src/components/Banner/Banner";
import { LoadingState } from "src/components/LoadingState/LoadingState";
import { STORE_NAMES } from "src/domain/entitlement/subscriptionTexts";
import { useServices } from "src/hooks/useServices";
import type { StoreProducts } from "src/screens/PaywallScreen/useStoreProducts";

/** Replaces the plans while the store's products are loading or have failed to load. */
export function PlansLoadState({ catalog }: { catalog: StoreProducts }): ReactElement {
  const storeName = STORE_NAMES[useServices().storeBilling.getStore()];

  if (catalog.status !== "failed") {
    return <LoadingState message={`Getting prices from ${storeName}…`} />;
  }
  const message =
    catalog.errorCode === "storeUnreachable"
      ? `We couldn’t reach ${storeName} for prices. Check your connection and try again.`
      : `Premium isn’t available from ${storeName} right now. Check that you’re signed in there, or try again later.`;
  return <Banner tone="error" icon="cloud-offline" message={message} />;
}

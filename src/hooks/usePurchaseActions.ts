import { useEffect, useState } from "react";

import type { ProductId } from "contracts/storeProducts";
import { useAppDispatch } from "src/hooks/store";
import { type AsyncAction, useAsyncAction } from "src/hooks/useAsyncAction";
import { useServices } from "src/hooks/useServices";
import { refreshEntitlement } from "src/redux/entitlement/entitlementThunks";
import {
  purchasePremium,
  type PurchaseOutcome,
  restorePurchases,
} from "src/redux/entitlement/purchaseThunks";

export interface PurchaseActions {
  purchase: AsyncAction<[ProductId]>;
  restore: AsyncAction<[]>;
  refresh: AsyncAction<[]>;
  manage: AsyncAction<[]>;
  isBusy: boolean;
  /** The result of the latest action; null while it runs, or if it has nothing to report. */
  outcome: PurchaseOutcome | "managementFailed" | null;
}

/** The actions of the Paywall and the Subscription screen. Refreshes the entitlement on mount. */
export function usePurchaseActions(): PurchaseActions {
  const dispatch = useAppDispatch();
  const { logger, storeBilling } = useServices();
  const [outcome, setOutcome] = useState<PurchaseActions["outcome"]>(null);

  useEffect(() => {
    void dispatch(refreshEntitlement());
  }, [dispatch]);

  const purchase = useAsyncAction(async (productId: ProductId) => {
    setOutcome(null);
    setOutcome(await dispatch(purchasePremium(productId)));
  });
  const restore = useAsyncAction(async () => {
    setOutcome(null);
    setOutcome(await dispatch(restorePurchases()));
  });
  const refresh = useAsyncAction(async () => {
    setOutcome(null);
    await dispatch(refreshEntitlement());
  });
  const manage = useAsyncAction(async () => {
    setOutcome(null);
    try {
      await storeBilling.openSubscriptionManagement();
    } catch (error) {
      logger.logError(error);
      setOutcome("managementFailed");
      return;
    }
    // iOS resolves when its sheet closes. Android resolves at once and leaves the app.
    await dispatch(refreshEntitlement());
  });

  const isBusy = purchase.isRunning || restore.isRunning || refresh.isRunning;
  return { purchase, restore, refresh, manage, isBusy, outcome };
}
